import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/ui/Tappable';
import {colors, radii, shadows, space} from '../../../theme';
import Person from './Person';

/** A `Person` as a row of a list. `footer` takes the row's whole width. */
export default function PersonRow({onPress, footer, ...props}) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Person {...props} />
      {footer}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
});
