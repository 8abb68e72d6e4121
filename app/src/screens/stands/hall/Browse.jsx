import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FunnelIcon from 'react-native-heroicons/outline/FunnelIcon';
import EmptyState from '../../../components/ui/EmptyState';
import Grid from '../../../components/ui/Grid';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import ProductTile from '../parts/ProductTile';
import Shelf from '../parts/Shelf';
import FilterChips from './FilterChips';
import FilterPills from './FilterPills';
import {NO_FILTERS, isFiltered} from './filters';
import StandCard from './StandCard';

/** The hall as cards. `stands` are those of `hall` that pass the filters. */
export default memo(function Browse({
  hall,
  stands,
  categoryNames,
  filters,
  onFilter,
  ways,
}) {
  const {t} = useTranslation();
  const isWide = useWide();

  const header = (
    <View style={styles.header}>
      <FilterPills
        stands={hall.items}
        categoryNames={categoryNames}
        filters={filters}
        onChange={onFilter}
      />
      {!isFiltered(filters) && hall.newProducts.length > 0 && (
        <Shelf title={t('stands.hall.newProducts')}>
          {hall.newProducts.map(product => (
            <ProductTile
              key={product.id}
              product={product}
              onOpen={ways.toProduct}
              style={isWide ? styles.wideTile : styles.tile}
            />
          ))}
        </Shelf>
      )}
      <FilterChips
        count={stands.length}
        filters={filters}
        categoryNames={categoryNames}
        onChange={onFilter}
      />
    </View>
  );
  return (
    <Grid
      data={stands}
      renderItem={({item}) => (
        <StandCard
          stand={item}
          categoryName={categoryNames.get(item.category)}
          ways={ways}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={FunnelIcon}
          title={t('stands.hall.noneFiltered')}
          hint={t('stands.hall.noneFilteredHint')}
          action={{
            label: t('stands.hall.showAll'),
            onPress: () => onFilter(NO_FILTERS),
          }}
        />
      }
      minItemWidth={300}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      windowSize={7}
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: space.lg, marginBottom: -space.sm},
  tile: {width: 132},
  wideTile: {width: 164},
});
