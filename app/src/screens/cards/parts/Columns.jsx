import {StyleSheet, View} from 'react-native';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';

/** `start` above `children` on a phone, and beside them on a wide screen. */
export default function Columns({start, children}) {
  const isWide = useWide();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.start]}>{start}</View>
      <View style={[styles.stack, isWide && styles.rest]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl},
  start: {flex: 2},
  rest: {flex: 3},
});
