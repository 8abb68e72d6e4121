import {memo, useMemo} from 'react';
import {FlatList, Platform, StyleSheet} from 'react-native';
import {useColumnStyle} from '../../../components/ui/screenWidth';
import useBottomInset from '../../../hooks/useBottomInset';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import BestResults, {BestResultsContext} from './BestResults';
import {NO_FILTERS} from './filters';
import ResultRow from './ResultRow';
import {useSearchText} from './SearchText';
import useMatches from './useMatches';

// Only these are drawn while typing, so that a key press is answered at once.
const FIRST_ROWS = {narrow: 4, wide: 6};

// A browser fills a row much sooner than it makes one, so empty ones wait there for the first key.
const waitingRows = count =>
  Array.from({length: Platform.OS === 'web' ? count : 0});

/** The stands after the best, which are in its header. A key press does not draw it again. */
const List = memo(function List({stands, categoryNames, ways}) {
  const column = useColumnStyle();
  const bottomInset = useBottomInset();
  return (
    <FlatList
      data={stands}
      renderItem={({item}) => (
        <ResultRow
          stand={item}
          categoryName={categoryNames.get(item.category)}
          onOpen={ways.toStand}
        />
      )}
      ListHeaderComponent={BestResults}
      ListHeaderComponentStyle={[styles.header, !stands && styles.alone]}
      initialNumToRender={FIRST_ROWS.narrow}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        column,
        styles.content,
        {paddingBottom: bottomInset + space.lg},
      ]}
    />
  );
});

/** Compact rows, so that several fit above the keyboard. `index` is of the filtered stands. */
export default function Results({
  index,
  categoryNames,
  filters,
  onFilter,
  ways,
}) {
  const [query, setText] = useSearchText(text => text.trim());
  const firstRows = useWide() ? FIRST_ROWS.wide : FIRST_ROWS.narrow;
  const {stands, isTyping, ...matches} = useMatches(index, query);
  const rest = useMemo(
    () =>
      !isTyping && stands.length > firstRows ? stands.slice(firstRows) : null,
    [isTyping, stands, firstRows],
  );

  function onClear() {
    onFilter(NO_FILTERS);
    setText('');
  }

  const best = {
    ...matches,
    stands: query ? stands.slice(0, firstRows) : waitingRows(firstRows),
    count: query ? stands.length : undefined,
    categoryNames,
    filters,
    onFilter,
    onClear,
    ways,
  };
  return (
    <BestResultsContext value={best}>
      <List stands={rest} categoryNames={categoryNames} ways={ways} />
    </BestResultsContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.sm, padding: space.lg},
  header: {gap: space.sm},
  alone: {flexGrow: 1},
});
