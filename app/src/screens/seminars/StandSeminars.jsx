import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {localised} from '@exhibition/rules/languages';
import Card from '../../components/ui/Card';
import RowText from '../../components/ui/RowText';
import Tappable from '../../components/ui/Tappable';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useTime from '../../hooks/useTime';
import {radii, sizes, space} from '../../theme';
import StatePill from './parts/StatePill';
import useSeminars from './useSeminars';

/** A section of a stand's page: its seminars that can still be watched. */
export default function StandSeminars({stand}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {formatWithZone} = useTime();
  const seminars = useSeminars(useCurrentEvent().eventId).seminars.filter(
    ({exhibitorId, state, recordingUrl}) =>
      exhibitorId === stand.id && (state !== 'ended' || recordingUrl),
  );
  if (seminars.length === 0) {
    return null;
  }
  return (
    <Card title={t('events.tabs.seminars')}>
      {seminars.map(seminar => (
        <Tappable
          key={seminar.id}
          onPress={() =>
            navigation.navigate('Seminar', {seminarId: seminar.id})
          }
          style={styles.row}>
          <RowText
            label={localised(seminar, 'title', i18n.language)}
            description={formatWithZone(seminar.startsAt)}
          />
          <StatePill state={seminar.state} />
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.target,
    borderRadius: radii.sm,
  },
});
