import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';

/** Children side by side, wrapping when room runs out. With `share` they are equal columns of about that width. */
export default function Row({share, style, children}) {
  return (
    <View style={[styles.row, !share && styles.centred, style]}>
      {share
        ? Children.toArray(children).map(child => (
            <View key={child.key} style={[styles.column, {flexBasis: share}]}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  centred: {alignItems: 'center'},
  column: {flexGrow: 1, flexShrink: 1},
});
