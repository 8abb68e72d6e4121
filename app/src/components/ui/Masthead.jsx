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
  const searchBox = search && (
    <Search onNavy style={isWide && styles.search} {...search} />
  );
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
  return (
    <HeaderBand style={style}>
      {isWide ? (
        // The side rail carries the brand here, which leaves room for a single row.
        <View style={styles.row}>
          {start}
          <View style={styles.grow}>{heading || <Wordmark />}</View>
          {searchBox}
          {end}
        </View>
      ) : (
        <>
          <View style={styles.row}>
            <View style={styles.side}>{start}</View>
            <View style={[styles.grow, styles.middle]}>
              <Wordmark />
              {heading}
            </View>
            <View style={styles.side}>{end}</View>
          </View>
          {searchBox}
        </>
      )}
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  grow: {flex: 1},
  middle: {alignItems: 'center', gap: 2},
  side: {flexDirection: 'row', gap: space.sm, minWidth: sizes.target},
  search: {width: 380},
});
