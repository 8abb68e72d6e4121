import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {colors, radii, sizes, space} from '../../theme';
import Icon from './Icon';
import RowText from './RowText';
import Tappable from './Tappable';

export default function Checkbox({
  label,
  description,
  checked,
  onChange,
  style,
  ...props
}) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={Boolean(checked)}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...props}>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && (
          <Icon
            icon={CheckIcon}
            size={16}
            color={colors.onPrimary}
            strokeWidth={3}
          />
        )}
      </View>
      {Boolean(label) && <RowText label={label} description={description} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minWidth: sizes.target,
    minHeight: sizes.target,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radii.sm,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
});
