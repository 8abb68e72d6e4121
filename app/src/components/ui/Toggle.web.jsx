import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows} from '../../theme';

/** Drawn, because Paper's switch would put a second control inside the row. */
export default function Toggle({checked}) {
  return (
    <View style={[styles.track, checked && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  on: {justifyContent: 'flex-end', backgroundColor: colors.online},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.button,
  },
});
