import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, space} from '../../theme';
import Text from './Text';

/** The label above a control, and its error or hint below. */
export default function Field({
  label,
  error,
  hint,
  noteId,
  counter,
  style,
  children,
}) {
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(note || counter) && (
        <View style={styles.foot}>
          <Text
            key={error}
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'muted'}
            style={styles.note}>
            {note}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

/** The box that text fields and selects share. */
export const frameStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {borderColor: colors.danger},
  disabled: {opacity: 0.6},
});

const styles = StyleSheet.create({
  field: {gap: 6},
  foot: {flexDirection: 'row', gap: space.md},
  note: {flex: 1},
});
