import {StyleSheet} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import {colors, radii, sizes, space} from '../../theme';
import Icon from './Icon';
import RowText from './RowText';
import Tappable from './Tappable';

export default function ChoiceRow({
  label,
  description,
  selected,
  style,
  ...props
}) {
  return (
    <Tappable
      role="radio"
      aria-checked={Boolean(selected)}
      style={[styles.row, selected && styles.selected, style]}
      {...props}>
      <RowText
        label={label}
        description={description}
        weight={selected ? 600 : 500}
      />
      {selected && <Icon icon={CheckCircleIcon} size={sizes.icon} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.tint},
});
