import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/ui/Card';
import QueryState from '../../../components/ui/QueryState';
import SwitchRow from '../../../components/ui/SwitchRow';
import useAttempt from '../../../hooks/useAttempt';
import {useWithdrawRecordingMutation} from '../../../store/streams';
import {space} from '../../../theme';
import useStream, {idsOf} from '../useStream';
import CaptionFiles from './CaptionFiles';
import EncoderDetails from './EncoderDetails';

/** A seminar's stream key, recording and caption files. Only an organiser of `event` may withdraw. */
export default function RecordingTools({event, seminar}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const query = useStream(seminar);
  const [withdraw] = useWithdrawRecordingMutation();
  const offer = isOffered =>
    attempt(withdraw({...idsOf(seminar), withdrawn: !isOffered}).unwrap());

  return (
    <View style={styles.tools}>
      {seminar.state !== 'ended' && (
        <Card title={t('streams.source.encoder')}>
          <EncoderDetails seminar={seminar} />
        </Card>
      )}
      <QueryState query={query} isEmpty={() => false}>
        {stream => (
          <Card title={t('streams.recording.title')}>
            {event.role === 'organiser' && (
              <SwitchRow
                label={t('streams.recording.offer')}
                description={t('streams.recording.offerHint')}
                checked={!stream.withdrawn}
                onChange={offer}
              />
            )}
            <CaptionFiles seminar={seminar} languages={stream.captions} />
          </Card>
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({tools: {gap: space.lg}});
