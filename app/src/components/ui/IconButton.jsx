import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, space} from '../../theme';
import Badge from './Badge';
import DirectedIcon from './DirectedIcon';
import Icon from './Icon';
import Tappable from './Tappable';

const VARIANTS = {
  plain: {ink: colors.primary, fill: colors.clear},
  tonal: {ink: colors.primary, fill: colors.tint},
  primary: {ink: colors.onPrimary, fill: colors.primary},
  onNavy: {ink: colors.onPrimary, fill: colors.glassSolid},
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  badge,
  directed,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const {ink, fill} = VARIANTS[variant];
  const Glyph = directed ? DirectedIcon : Icon;
  return (
    <View style={[styles.place, style]}>
      <Tappable
        label={badge ? t('common.ui.withNew', {label, number: badge}) : label}
        onNavy={ink === colors.onPrimary}
        style={[styles.button, {backgroundColor: fill}]}
        {...props}>
        <Glyph icon={icon} size={22} color={ink} />
      </Tappable>
      <View aria-hidden style={styles.badge}>
        <Badge count={badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {width: sizes.target, height: sizes.target},
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    pointerEvents: 'none',
  },
});
