import {StyleSheet, View} from 'react-native';
import useWide from '../../hooks/useWide';
import {sizes, space} from '../../theme';
import HeaderBand from './HeaderBand';
import SearchBox from './SearchBox';
import Text from './Text';
import Wordmark from './Wordmark';

export default function Masthead({
  start,
  end,
  title,
  search,
  Search = SearchBox,
  style,
  children,
}) {
  const isWide = useWide();
  const heading = Boolean(title) && (
    <Text
      userText
      heading={1}
      centered={!isWide}
      variant={isWide ? 'title' : 'label'}
      color="onPrimary"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
  // One tree at any width, so that turning a device closes neither the menu nor the keyboard.
  return (
    <HeaderBand style={style}>
      <View style={[styles.row, !isWide && styles.wrapping]}>
        <View style={!isWide && styles.side}>{start}</View>
        <View style={[styles.grow, !isWide && styles.middle]}>
          {/* On a wide screen the side rail carries the brand, which leaves room for a single row. */}
          {!(isWide && heading) && <Wordmark />}
          {heading}
        </View>
        {!isWide && <View style={styles.side}>{end}</View>}
        {search && (
          <View style={!isWide && styles.ownLine}>
            <Search onNavy style={isWide && styles.search} {...search} />
          </View>
        )}
        {isWide && end}
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: space.md},
  wrapping: {flexWrap: 'wrap', rowGap: space.lg},
  ownLine: {width: '100%'},
  grow: {flex: 1},
  middle: {alignItems: 'center', gap: 2},
  side: {flexDirection: 'row', gap: space.sm, minWidth: sizes.target},
  search: {width: 380},
});
