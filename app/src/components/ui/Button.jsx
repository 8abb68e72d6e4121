import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {colors, radii, shadows, sizes, space} from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const VARIANTS = {
  primary: {
    ink: 'onPrimary',
    box: {backgroundColor: colors.primary, ...shadows.button},
  },
  secondary: {
    ink: 'primary',
    box: {borderWidth: 1.5, borderColor: colors.primary},
  },
  tonal: {ink: 'primary', box: {backgroundColor: colors.tint}},
  text: {ink: 'primary', box: {paddingHorizontal: space.md}},
  danger: {ink: 'onPrimary', box: {backgroundColor: colors.danger}},
  onNavy: {ink: 'onPrimary', box: {backgroundColor: colors.glassSolid}},
};

/** Not Paper's Button, which cuts a long label short and cannot be mirrored on the web. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  ...props
}) {
  const {ink, box} = VARIANTS[variant];
  return (
    <Tappable
      onNavy={ink === 'onPrimary'}
      aria-busy={busy}
      // A busy button is not disabled, which would drop the keyboard's focus.
      onPress={event => busy || onPress(event)}
      style={[styles.button, compact && styles.compact, box, style]}
      {...props}>
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size={sizes.smallIcon} color={colors[ink]} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={colors[ink]} />
      )}
      <Text
        centered
        variant={compact ? 'body' : 'rowTitle'}
        weight={600}
        color={ink}
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radii.md,
  },
  compact: {
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    borderRadius: sizes.target / 2,
  },
  label: {flexShrink: 1},
});
