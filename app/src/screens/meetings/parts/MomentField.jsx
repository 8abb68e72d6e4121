import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {instantsAt, offsetLabel, wallClock} from '@exhibition/rules/time';
import DayField from '../../../components/DayField';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import Text from '../../../components/ui/Text';
import {space} from '../../../theme';
import ClockField from './ClockField';

/** What the field holds: a date and a clock reading, and which is meant if it happens twice. */
export function readingOf(instant, zone) {
  const [day, clock] = wallClock(instant, zone).split('T');
  return {day, clock};
}

/** Gives the `instant` that a reading means in `zone`, or the `problem` with it. */
export function readMoment({day, clock, occurrence}, zone) {
  const wall = `${day}T${clock}`;
  const instants = instantsAt(wall, zone);
  const instant = instants[instants.length === 2 ? occurrence : 0];
  if (instant) {
    return {instants, instant};
  }
  if (instants.length === 2) {
    return {instants, problem: {code: 'time_repeated'}};
  }
  const isWhole = instantsAt(wall, 'UTC').length > 0;
  return {instants, problem: {code: isWhole ? 'time_skipped' : 'instant'}};
}

export default function MomentField({labels, zone, value, error, onChange}) {
  const {t} = useTranslation();
  const {instants} = readMoment(value, zone);
  const {day, clock} = value;
  const question = t('problems.time_repeated');
  return (
    <View style={styles.field}>
      <DayField
        label={labels.day}
        value={day}
        onChange={next => onChange({day: next, clock})}
      />
      <ClockField
        label={labels.clock}
        value={clock}
        error={error === question ? undefined : error}
        onChange={next => onChange({day, clock: next})}
      />
      {instants.length === 2 && (
        <View role="radiogroup" aria-label={question} style={styles.field}>
          <Text color={error === question ? 'danger' : 'text'}>{question}</Text>
          {instants.map((instant, occurrence) => (
            <ChoiceRow
              key={instant}
              label={t(
                occurrence ? 'meetings.time.second' : 'meetings.time.first',
                {offset: offsetLabel(instant, zone)},
              )}
              selected={occurrence === value.occurrence}
              onPress={() => onChange({day, clock, occurrence})}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: space.md}});
