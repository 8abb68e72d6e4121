import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import {cutOffAt, startableAt} from '@exhibition/rules/seminars';
import {toIso, toMillis} from '@exhibition/rules/time';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {confirm} from '../../../components/ui/confirm';
import useAttempt from '../../../hooks/useAttempt';
import useServerNow from '../../../hooks/useServerNow';
import useTime from '../../../hooks/useTime';
import {
  useStartSeminarMutation,
  useStopSeminarMutation,
} from '../../../store/seminars';
import {space} from '../../../theme';

/** Starting and ending. With an encoder the browser sends nothing, and only starts the seminar. */
export default function StudioButtons({
  seminar,
  broadcast,
  usesEncoder,
  isReady,
}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {formatWithZone} = useTime();
  const [start, starting] = useStartSeminarMutation();
  const [stop, stopping] = useStopSeminarMutation();
  const opensAt = toIso(startableAt(seminar));
  const now = useServerNow([opensAt, seminar.endsAt]);
  const ids = {eventId: seminar.eventId, id: seminar.id};
  const isLive = seminar.state === 'live';
  const isEarly = !isLive && now < toMillis(opensAt);
  const at = instant => ({time: formatWithZone(instant)});

  async function goLive() {
    const isStarted = isLive || (await attempt(start(ids).unwrap()));
    if (isStarted && !usesEncoder) {
      broadcast.start();
    }
  }

  async function end() {
    const isMeant = await confirm({
      title: t('streams.studio.end'),
      message: t('streams.studio.endMessage'),
      confirmLabel: t('streams.studio.end'),
      danger: true,
    });
    if (isMeant) {
      await attempt(stop(ids).unwrap());
    }
  }

  return (
    <>
      {isEarly && <Banner message={t('streams.studio.early', at(opensAt))} />}
      {isLive && now >= toMillis(seminar.endsAt) && (
        <Banner
          tone="warning"
          message={t('streams.studio.overrun', at(toIso(cutOffAt(seminar))))}
        />
      )}
      <View style={styles.buttons}>
        {broadcast.isOn && (
          <Button
            variant="secondary"
            label={t('streams.studio.stopSending')}
            onPress={broadcast.stop}
            style={styles.button}
          />
        )}
        {!broadcast.isOn && !(usesEncoder && isLive) && (
          <Button
            icon={SignalIcon}
            label={t(
              usesEncoder ? 'streams.studio.start' : 'streams.studio.goLive',
            )}
            disabled={isEarly || !isReady}
            busy={starting.isLoading}
            onPress={goLive}
            style={styles.button}
          />
        )}
        {isLive && (
          <Button
            variant="danger"
            label={t('streams.studio.end')}
            busy={stopping.isLoading}
            onPress={end}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  button: {flexGrow: 1, flexShrink: 1},
});
