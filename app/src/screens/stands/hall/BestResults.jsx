import {Fragment, createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import EmptyState from '../../../components/ui/EmptyState';
import Text from '../../../components/ui/Text';
import {space} from '../../../theme';
import ProductTile from '../parts/ProductTile';
import Shelf from '../parts/Shelf';
import FilterChips from './FilterChips';
import ResultRow from './ResultRow';

// Products arrive later, and must not move the best stands from under a thumb.
const ROWS_BEFORE_PRODUCTS = 3;

/** Props would have to pass through the list, and draw all of it again. */
export const BestResultsContext = createContext(null);

/** The count, the first stands and the products that a search finds. */
export default function BestResults() {
  const {t} = useTranslation();
  const best = useContext(BestResultsContext);
  const {stands, products, categoryNames, ways} = best;

  const shelfAfter = Math.min(ROWS_BEFORE_PRODUCTS, stands.length) - 1;
  const shelf = products.length > 0 && (
    <View style={styles.shelf}>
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
    </View>
  );
  return (
    <>
      <FilterChips
        count={best.count}
        filters={best.filters}
        categoryNames={categoryNames}
        onChange={best.onFilter}
      />
      {best.hasFailed && best.count !== undefined && (
        <Text color="muted">{t('stands.hall.namesOnly')}</Text>
      )}
      {stands.map((stand, place) => (
        // Refilling a row costs less than making another.
        <Fragment key={place}>
          <ResultRow
            stand={stand}
            categoryName={categoryNames.get(stand?.category)}
            onOpen={ways.toStand}
          />
          {place === shelfAfter && shelf}
        </Fragment>
      ))}
      {best.count === 0 &&
        (best.isWaiting ? (
          <Text color="muted">{t('stands.hall.searching')}</Text>
        ) : (
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('common.ui.noMatches')}
            hint={t('common.ui.noMatchesHint')}
            action={{label: t('stands.hall.showAll'), onPress: best.onClear}}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  shelf: {marginTop: space.sm},
  tile: {width: 140},
});
