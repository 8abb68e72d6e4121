import {StyleSheet, View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import {colors, radii, space} from '../../theme';
import DirectedIcon from './DirectedIcon';
import Icon from './Icon';
import RowText from './RowText';
import Tappable from './Tappable';
import Text from './Text';
import Toggle from './Toggle';

export default function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
  checked,
  onChange,
  disabled,
}) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={colors.onPrimary} />}
      <RowText onNavy label={label} description={description} />
      {Boolean(value) && (
        <Text userText color="onPrimaryMuted" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (onChange) {
    return (
      <Tappable
        onNavy
        role="switch"
        aria-checked={Boolean(checked)}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}>
        {content}
        <Toggle checked={checked} />
      </Tappable>
    );
  }
  return onPress ? (
    <Tappable onNavy disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
      <DirectedIcon
        icon={ChevronRightIcon}
        size={18}
        color={colors.onPrimaryMuted}
      />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.raised,
  },
  value: {maxWidth: '45%'},
});
