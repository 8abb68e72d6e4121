import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import {space} from '../../theme';
import {useColumnStyle} from './screenWidth';

const GAP = space.xl;
const GUTTER = space.lg;

const rowsOf = (items, columns) =>
  Array.from({length: Math.ceil(items.length / columns)}, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

export default function Grid({
  data,
  renderItem,
  keyExtractor = item => item.key ?? item.id,
  minItemWidth = 320,
  contentContainerStyle,
  ...props
}) {
  const column = useColumnStyle();
  const bottomInset = useBottomInset();
  const windowWidth = useWindowDimensions().width;
  const [ownWidth, setOwnWidth] = useState(windowWidth);
  const limit =
    typeof column.maxWidth === 'number' ? column.maxWidth : Infinity;
  const room = Math.min(ownWidth, limit) - 2 * GUTTER + GAP;
  const columns = Math.max(1, Math.floor(room / (minItemWidth + GAP)));

  // With `numColumns` a list must be mounted anew for each count, and so must its header's fields.
  const rows = useMemo(() => rowsOf(data, columns), [data, columns]);
  const cell = columns > 1 && [styles.cell, {width: `${100 / columns}%`}];

  const renderRow = ({item: row, index: rowIndex}) => (
    <View style={columns > 1 && styles.row}>
      {row.map((item, index) => (
        <View key={keyExtractor(item)} style={cell}>
          {renderItem({item, index: rowIndex * columns + index})}
        </View>
      ))}
    </View>
  );

  function measure({nativeEvent: {layout}}) {
    // A hidden screen has no width on the web, and must not lose its place for that.
    if (layout.width > 0) {
      setOwnWidth(layout.width);
    }
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={([first]) => keyExtractor(first)}
      renderItem={renderRow}
      onLayout={measure}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        column,
        styles.content,
        {paddingBottom: bottomInset + GUTTER},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: GAP, padding: GUTTER},
  row: {flexDirection: 'row', marginHorizontal: -GAP / 2},
  cell: {paddingHorizontal: GAP / 2},
});
