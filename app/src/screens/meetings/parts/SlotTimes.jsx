import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MoonIcon from 'react-native-heroicons/solid/MoonIcon';
import {isNight} from '@exhibition/rules/slots';
import {dayOf, offsetMinutes} from '@exhibition/rules/time';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {space} from '../../../theme';
import useMeetingTime from './useMeetingTime';

/** A slot on the chosen clock, then on each other clock that matters and reads differently. */
export default function SlotTimes({slot, minutes, theirZone, children}) {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const own = useTime();
  const time = useMeetingTime();

  const clocks = [
    ['shown', time.zone],
    ['yours', own.zone],
    ['theirs', theirZone],
    ['event', event.timezone],
  ];
  const offsets = clocks.map(([, zone]) => offsetMinutes(slot, zone));
  const [, ...others] = clocks.filter(
    (_clock, index) => offsets.indexOf(offsets[index]) === index,
  );
  const sleepers = [
    isNight(slot, own.zone) && 'yours',
    isNight(slot, theirZone) && 'theirs',
  ].filter(Boolean);

  function reading(zone) {
    const format = style => time.formatIn(zone, slot, style);
    return dayOf(slot, zone) === time.dayOf(slot)
      ? format('time')
      : t('meetings.time.onDay', {
          day: format('weekday'),
          time: format('time'),
        });
  }

  return (
    <View style={styles.times}>
      <Text variant="caption" weight={600} color="muted">
        {time.dayText(time.dayOf(slot))}
      </Text>
      <View style={styles.main}>
        <Text variant="rowTitle" weight={700}>
          {time.hoursText(slot, minutes)}
        </Text>
        {sleepers.length > 0 && (
          <Tag
            icon={MoonIcon}
            tone="warning"
            label={t(`meetings.night.${sleepers[1] ? 'both' : sleepers[0]}`)}
          />
        )}
      </View>
      {others.map(([whose, zone]) => (
        <Text key={whose} variant="caption" color="muted">
          {t(`meetings.clock.${whose}`, {
            time: reading(zone),
            zone: time.zoneLabel(slot, zone),
          })}
        </Text>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  times: {flexGrow: 1, flexShrink: 1, gap: 2},
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
