import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/ui/Card';
import {space} from '../../../theme';
import ProductTile from '../parts/ProductTile';
import Expander from './Expander';

const FIRST_PRODUCTS = 6;

export default function Products({products, onOpen, isSpread}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (products.length === 0) {
    return null;
  }
  return (
    <Card title={t('stands.stand.products')}>
      <View style={styles.tiles}>
        {(isOpen ? products : products.slice(0, FIRST_PRODUCTS)).map(
          product => (
            <View
              key={product.id}
              style={[styles.cell, isSpread && styles.third]}>
              <ProductTile product={product} onOpen={onOpen} />
            </View>
          ),
        )}
      </View>
      {products.length > FIRST_PRODUCTS && (
        <Expander
          label={t('stands.stand.allProducts', {number: products.length})}
          isOpen={isOpen}
          onChange={setOpen}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -space.md / 2,
  },
  cell: {width: '50%', paddingHorizontal: space.md / 2},
  third: {width: '33.33%'},
});
