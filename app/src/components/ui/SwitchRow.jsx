import {StyleSheet} from 'react-native';
import {radii, sizes, space} from '../../theme';
import RowText from './RowText';
import Tappable from './Tappable';
import Toggle from './Toggle';

export default function SwitchRow({
  label,
  description,
  checked,
  onChange,
  disabled,
  style,
}) {
  return (
    <Tappable
      role="switch"
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}>
      <RowText label={label} description={description} />
      <Toggle checked={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radii.sm,
  },
});
