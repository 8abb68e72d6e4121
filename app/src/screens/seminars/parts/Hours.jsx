import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MINUTE, dayOf, toMillis} from '@exhibition/rules/time';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {space} from '../../../theme';
import useMeetingTime from '../../meetings/parts/useMeetingTime';

/** Start and end on the chosen clock, and the start on the other one where that differs. */
export default function Hours({startsAt, endsAt, badge, style}) {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const own = useTime();
  const time = useMeetingTime();
  const [whose, zone] = time.inEventTime
    ? ['yours', own.zone]
    : ['event', event.timezone];

  const there = part => time.formatIn(zone, startsAt, part);
  const reading =
    dayOf(startsAt, zone) === time.dayOf(startsAt)
      ? there('time')
      : t('meetings.time.onDay', {day: there('weekday'), time: there('time')});
  const minutes = (toMillis(endsAt) - toMillis(startsAt)) / MINUTE;

  return (
    <View style={style}>
      <View style={styles.main}>
        <Text variant="label" weight={700}>
          {time.hoursText(startsAt, minutes)}
        </Text>
        {badge}
      </View>
      {time.differsFrom(zone, startsAt) && (
        <Text variant="caption" color="muted">
          {t(`meetings.clock.${whose}`, {
            time: reading,
            zone: time.zoneLabel(startsAt, zone),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
});
