import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import CubeIcon from 'react-native-heroicons/outline/CubeIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {STAND_LIMITS} from '@exhibition/rules/stands';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useOnline from '../../../hooks/useOnline';
import {useOrderProductsMutation} from '../../../store/standEditor';
import {space} from '../../../theme';
import {DocumentRow, ProductRow} from './ItemRows';

const LISTS = {
  products: {
    icon: CubeIcon,
    screen: 'ProductEditor',
    error: 'product_limit',
    Row: ProductRow,
  },
  documents: {
    icon: DocumentTextIcon,
    screen: 'DocumentEditor',
    error: 'document_limit',
    Row: DocumentRow,
  },
};

/** A stand's `products` or `documents`. */
export default function ItemList({list, draft, ids}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [order] = useOrderProductsMutation();
  const [hasTriedToAdd, setTriedToAdd] = useState(false);
  const [lastMove, setLastMove] = useState('');
  const {icon, screen, error, Row} = LISTS[list];
  const items = draft[list];
  const max = STAND_LIMITS[list];
  const isFull = items.length >= max;

  function move(from, to) {
    const products = items.filter((_item, index) => index !== from);
    products.splice(to, 0, items[from]);
    const told = t('stands.editor.products.moved', {
      name: items[from].name,
      place: to + 1,
      total: items.length,
    });
    setLastMove(told);
    AccessibilityInfo.announceForAccessibility(told);
    order({...ids, products})
      .unwrap()
      .catch(failure => {
        setLastMove('');
        toast.error(errorText(failure));
      });
  }

  return (
    <>
      <View style={styles.head}>
        <View style={styles.count}>
          <Text heading={2} variant="rowTitle">
            {t(`stands.editor.${list}.count`, {used: items.length, max})}
          </Text>
          <Text variant="caption" color="muted">
            {t(
              draft.published
                ? 'stands.editor.showsAtOnce'
                : 'stands.editor.showsOncePublished',
            )}
          </Text>
        </View>
        <Button
          compact
          icon={PlusIcon}
          label={t(`stands.editor.${list}.add`)}
          disabled={!isOnline}
          onPress={() =>
            isFull ? setTriedToAdd(true) : navigation.navigate(screen)
          }
        />
      </View>
      {isFull && hasTriedToAdd && (
        <Banner tone="danger" message={errorText({error, max})} />
      )}
      {items.length === 0 ? (
        <EmptyState
          icon={icon}
          title={t(`stands.editor.${list}.empty`)}
          hint={t(`stands.editor.${list}.emptyHint`)}
        />
      ) : (
        <View
          role="list"
          aria-label={t(`stands.editor.parts.${list}`)}
          style={styles.rows}>
          {items.map((item, index) => (
            <Row
              key={item.id}
              item={item}
              onOpen={() => navigation.navigate(screen, {id: item.id})}
              onUp={isOnline && index > 0 && (() => move(index, index - 1))}
              onDown={
                isOnline &&
                index < items.length - 1 &&
                (() => move(index, index + 1))
              }
            />
          ))}
        </View>
      )}
      <Text role="status" variant="caption" color="muted">
        {lastMove}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  count: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  rows: {gap: space.sm},
});
