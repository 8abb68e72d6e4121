import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {colors, radii, sizes, space} from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** An applied filter. The whole chip removes it, and its target is taller than it looks. */
export default function Chip({label, onRemove, style}) {
  const {t} = useTranslation();
  return (
    <Tappable
      label={t('common.ui.remove', {label})}
      onPress={onRemove}
      style={[styles.target, style]}>
      <View style={styles.chip}>
        <Text
          userText
          variant="caption"
          weight={500}
          color="primary"
          style={styles.label}>
          {label}
        </Text>
        <Icon icon={XMarkIcon} size={14} strokeWidth={2} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.target,
    borderRadius: radii.card,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.card,
    backgroundColor: colors.chip,
  },
  label: {flexShrink: 1},
});
