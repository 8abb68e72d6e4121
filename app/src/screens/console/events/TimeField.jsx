import {useId, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {offsetLabel} from '@exhibition/rules/time';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import Field, {frameStyles} from '../../../components/ui/Field';
import Text from '../../../components/ui/Text';
import {textStyle} from '../../../components/ui/textStyle';
import useFormField from '../../../components/ui/useFormField';
import useTime from '../../../hooks/useTime';
import {colors, radii, space} from '../../../theme';
import {INCOMPLETE, readTime, withOccurrence} from './eventValues';

const OCCURRENCES = ['first', 'second'];

/** A date and time in `zone`, typed into the browser's own picker. */
export default function TimeField({name, label, hint, zone}) {
  const {t} = useTranslation('console');
  const own = useTime();
  const inputRef = useRef();
  const field = useFormField(name, inputRef);
  const noteId = useId();
  const {wall, instants, instant} = readTime(field.value, zone);
  const isRepeated = instants.length === 2;
  const isSkipped = Boolean(wall) && instants.length === 0;

  const read = ({target}) =>
    field.onChange(target.validity.badInput ? INCOMPLETE : target.value);

  function errorText() {
    if (isSkipped) {
      return t('events.form.skippedTime');
    }
    if (field.error && !wall) {
      return t('events.form.incompleteTime');
    }
    return isRepeated && !instant ? undefined : field.error;
  }

  const error = errorText();
  const note =
    instant && own.differsFrom(zone, instant)
      ? t('events.form.ownTime', {time: own.formatWithZone(instant)})
      : hint;

  return (
    <View style={styles.field}>
      <Field label={label} error={error} hint={note} noteId={noteId}>
        <View
          style={[frameStyles.frame, Boolean(error) && frameStyles.invalid]}>
          <input
            ref={inputRef}
            type="datetime-local"
            max="9998-12-31T23:59"
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={noteId}
            value={wall}
            onChange={read}
            onBlur={event => event.target.value || read(event)}
            style={INPUT}
          />
        </View>
      </Field>
      {isRepeated && (
        <View
          role="radiogroup"
          aria-label={t('events.form.repeatedTime')}
          style={styles.field}>
          <Text color={field.error && !instant ? 'danger' : 'text'}>
            {t('events.form.repeatedTime')}
          </Text>
          {instants.map((candidate, index) => (
            <ChoiceRow
              key={candidate}
              label={t(`events.form.occurrence.${OCCURRENCES[index]}`, {
                offset: offsetLabel(candidate, zone),
              })}
              selected={candidate === instant}
              onPress={() => field.onChange(withOccurrence(wall, index))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

// Plain CSS, for the one element that is not React Native's.
const INPUT = {
  ...textStyle('', 'input'),
  lineHeight: 'normal',
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingInline: space.md,
  border: 0,
  borderRadius: radii.input,
  background: 'none',
  color: colors.text,
};

const styles = StyleSheet.create({field: {gap: space.xs + 2}});
