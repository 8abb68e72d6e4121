import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/ui/Tappable';
import {colors, radii, shadows} from '../../../theme';
import Person from './Person';

/** A `Person` as a row of a list. */
export default function PersonRow({onPress, ...props}) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Person {...props} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
});
