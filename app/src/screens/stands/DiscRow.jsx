import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {DISC_WIDTH} from './ActionDisc';

const pairsOf = discs =>
  discs.flatMap((_, index) =>
    index % 2 ? [] : [discs.slice(index, index + 2)],
  );

/** A row of `ActionDisc`s. They wrap two at a time, so that the last of four is never left alone. */
export default function DiscRow({children}) {
  return (
    <View style={[styles.row, styles.wrapping]}>
      {pairsOf(Children.toArray(children)).map(pair => (
        <View
          key={pair[0].key}
          style={[
            styles.row,
            {flexGrow: pair.length, flexBasis: pair.length * DISC_WIDTH},
          ]}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
