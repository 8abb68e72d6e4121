import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, space} from '../../../theme';

/** The header says in words who is typing. */
export default function TypingBubble() {
  return (
    <View aria-hidden style={styles.bubble}>
      {[1, 0.7, 0.4].map(opacity => (
        <View key={opacity} style={[styles.dot, {opacity}]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginTop: space.xs,
    padding: space.lg,
    borderRadius: radii.sheet,
    borderBottomStartRadius: 5,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
