import {StyleSheet, View} from 'react-native';
import {colors, radii, tones} from '../../theme';
import Text from './Text';

export default function StatusPill({label, tone = 'neutral', style}) {
  return (
    <View style={[styles.pill, style]}>
      <View style={[styles.dot, {backgroundColor: tones[tone].dot}]} />
      <Text variant="caption" weight={700} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  dot: {width: 9, height: 9, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
