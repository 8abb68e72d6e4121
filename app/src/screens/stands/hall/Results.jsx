import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {searchStands} from '@exhibition/rules/standSearch';
import EmptyState from '../../../components/ui/EmptyState';
import {useColumnStyle} from '../../../components/ui/screenWidth';
import Text from '../../../components/ui/Text';
import useBottomInset from '../../../hooks/useBottomInset';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import ProductTile from '../parts/ProductTile';
import Shelf from '../parts/Shelf';
import StandRow from '../parts/StandRow';
import FilterChips from './FilterChips';
import useServerMatches from './useServerMatches';

// Only these are drawn while typing, so that a key press is answered at once.
const FIRST_ROWS = {narrow: 4, wide: 6};

// Refilling a row costs far less than making another.
const byPlace = (_stand, place) => String(place);

// Products arrive later, and must not move the best stands from under a thumb.
const ROWS_BEFORE_PRODUCTS = 3;

/** Compact rows, so that several fit above the keyboard. `index` is of the filtered stands. */
export default function Results({
  text,
  isTyping,
  index,
  categoryNames,
  filters,
  onFilter,
  onClear,
  ways,
}) {
  const {t} = useTranslation();
  const firstRows = useWide() ? FIRST_ROWS.wide : FIRST_ROWS.narrow;
  const column = useColumnStyle();
  const bottomInset = useBottomInset();
  const {matches, isWaiting, hasFailed} = useServerMatches(text, isTyping);

  const stands = useMemo(
    () =>
      searchStands(index, {query: text, serverMatches: matches.exhibitorIds}),
    [index, text, matches],
  );
  const products = matches.products.filter(product =>
    stands.some(({id}) => id === product.exhibitorId),
  );

  const shelfAfter = Math.min(ROWS_BEFORE_PRODUCTS, stands.length) - 1;
  const shelf = products.length > 0 && (
    <Shelf title={t('stands.stand.products')}>
      {products.map(product => (
        <ProductTile
          key={product.id}
          product={product}
          onOpen={ways.toProduct}
          style={styles.tile}
        />
      ))}
    </Shelf>
  );
  const header = (
    <View style={styles.header}>
      <FilterChips
        count={stands.length}
        filters={filters}
        categoryNames={categoryNames}
        onChange={onFilter}
      />
      {hasFailed && <Text color="muted">{t('stands.hall.namesOnly')}</Text>}
    </View>
  );
  const nothing = isWaiting ? (
    <Text color="muted">{t('stands.hall.searching')}</Text>
  ) : (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('common.ui.noMatches')}
      hint={t('common.ui.noMatchesHint')}
      action={{label: t('stands.hall.showAll'), onPress: onClear}}
    />
  );
  return (
    <FlatList
      data={isTyping ? stands.slice(0, firstRows) : stands}
      keyExtractor={byPlace}
      renderItem={({item, index: place}) => (
        <View style={styles.item}>
          <StandRow
            stand={item}
            categoryName={categoryNames.get(item.category)}
            onOpen={ways.toStand}
          />
          {place === shelfAfter && shelf}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={nothing}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={firstRows}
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
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.sm, padding: space.lg},
  header: {gap: space.sm},
  item: {gap: space.lg},
  tile: {width: 140},
});
