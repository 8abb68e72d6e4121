import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, sizes, space} from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export default function Pills({
  label,
  options,
  value,
  onChange,
  scroll,
  style,
}) {
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !scroll && styles.wrapping, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const ink = isSelected ? 'onPrimary' : 'primary';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onNavy={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.pill,
              !scroll && styles.sharing,
              isSelected && styles.selected,
            ]}>
            {option.icon && (
              <Icon icon={option.icon} size={18} color={colors[ink]} />
            )}
            <Text
              userText
              centered
              variant="pill"
              color={ink}
              style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {pills}
    </ScrollView>
  ) : (
    pills
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: space.sm},
  wrapping: {flexWrap: 'wrap'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.chip,
  },
  sharing: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
