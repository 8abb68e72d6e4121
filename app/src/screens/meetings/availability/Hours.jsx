import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {MEETING_LIMITS, WEEKDAYS} from '@exhibition/rules/meetings';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Checkbox from '../../../components/ui/Checkbox';
import Field from '../../../components/ui/Field';
import Text from '../../../components/ui/Text';
import useFormField from '../../../components/ui/useFormField';
import useTime from '../../../hooks/useTime';
import {colors, space} from '../../../theme';
import ClockField from '../parts/ClockField';

// The week of 7 January 2001 began on a Sunday, which is weekday 0.
const dateOn = weekday => `2001-01-${String(7 + weekday).padStart(2, '0')}`;

function Clock({name, label}) {
  return <ClockField label={label} {...useFormField(name)} />;
}

/** Checkboxes for a list in the form. */
export function Ticks({name, label, options}) {
  const {value, error, onChange} = useFormField(name);
  return (
    <Field {...{label, error}}>
      <View style={styles.ticks}>
        {options.map(option => (
          <View key={option.value} style={styles.tick}>
            <Checkbox
              label={option.label}
              checked={value.includes(option.value)}
              onChange={checked =>
                onChange(
                  checked
                    ? [...value, option.value]
                    : value.filter(other => other !== option.value),
                )
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

export default function Hours({children}) {
  const {t} = useTranslation();
  const {formatDate} = useTime();
  const {value: hours, onChange} = useFormField('hours');
  return (
    <Card title={t('meetings.availability.hours')}>
      {children}
      {hours.length === 0 && (
        <Text color="muted">{t('meetings.availability.noHours')}</Text>
      )}
      {hours.map(({from, to}, index) => (
        <View key={index} style={styles.period}>
          <Clock
            name={`hours[${index}].from`}
            label={t('meetings.availability.from')}
          />
          <Clock
            name={`hours[${index}].to`}
            label={t('meetings.availability.to')}
          />
          {Boolean(to) && to <= from && (
            <Text variant="caption" color="muted">
              {t('meetings.availability.overnight')}
            </Text>
          )}
          <Button
            compact
            variant="text"
            label={t('meetings.availability.removeHours')}
            onPress={() => onChange(hours.filter((_one, at) => at !== index))}
          />
        </View>
      ))}
      {hours.length < MEETING_LIMITS.hours && (
        <Button
          variant="tonal"
          icon={PlusIcon}
          label={t('meetings.availability.addHours')}
          onPress={() => onChange([...hours, {from: '09:00', to: '17:00'}])}
        />
      )}
      {hours.length > 0 && (
        <Ticks
          name="weekdays"
          label={t('meetings.availability.weekdays')}
          options={WEEKDAYS.map(value => ({
            value,
            label: formatDate(dateOn(value), 'weekday'),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  period: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  ticks: {flexDirection: 'row', flexWrap: 'wrap'},
  tick: {minWidth: '50%'},
});
