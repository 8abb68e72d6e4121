import {useState} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import {space} from '../../theme';
import {useColumnStyle} from './screenWidth';

const GAP = space.xl;
const GUTTER = space.lg;

export default function Grid({
  renderItem,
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

  function measure({nativeEvent: {layout}}) {
    // A hidden screen has no width on the web, and must not lose its place for that.
    if (layout.width > 0) {
      setOwnWidth(layout.width);
    }
  }

  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columns}
      numColumns={columns}
      onLayout={measure}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      contentContainerStyle={[
        column,
        styles.content,
        {paddingBottom: bottomInset + GUTTER},
        contentContainerStyle,
      ]}
      renderItem={item => (
        <View
          style={columns > 1 && [styles.cell, {width: `${100 / columns}%`}]}>
          {renderItem(item)}
        </View>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: GAP, padding: GUTTER},
  row: {marginHorizontal: -GAP / 2},
  cell: {paddingHorizontal: GAP / 2},
});
