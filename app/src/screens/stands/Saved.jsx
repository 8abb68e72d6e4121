import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import SolidHeartIcon from 'react-native-heroicons/solid/HeartIcon';
import {localised} from '@exhibition/rules/languages';
import OfflineStrip from '../../components/OfflineStrip';
import EmptyState from '../../components/ui/EmptyState';
import Grid from '../../components/ui/Grid';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import {columnStyle} from '../../components/ui/screenWidth';
import Pills from '../../components/ui/Pills';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useSavedQuery} from '../../store/stands';
import {space} from '../../theme';
import ProductRow from './parts/ProductRow';
import StandRow from './parts/StandRow';
import useHall from './useHall';
import {useSavedProduct, useSavedStand} from './useSaved';
import useWays from './useWays';

function Heart({name, onPress}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={SolidHeartIcon}
      label={t('common.ui.remove', {label: name})}
      onPress={onPress}
    />
  );
}

function SavedStand({item, ways}) {
  const {categoryNames} = useHall();
  const {toggle} = useSavedStand(item);
  return (
    <StandRow
      stand={item}
      categoryName={categoryNames.get(item.category)}
      onOpen={ways.toStand}
      end={<Heart name={item.companyName} onPress={toggle} />}
    />
  );
}

function SavedProduct({item, ways}) {
  const {language} = useTranslation().i18n;
  const {toggle} = useSavedProduct(item);
  return (
    <ProductRow
      product={item}
      onOpen={ways.toProduct}
      end={<Heart name={localised(item, 'name', language)} onPress={toggle} />}
    />
  );
}

const ROWS = {stands: SavedStand, products: SavedProduct};

function Lists({saved, hall}) {
  const {t} = useTranslation();
  const ways = useWays();
  const lists = {
    stands: saved.exhibitorIds.flatMap(
      id => hall.items.find(stand => stand.id === id) ?? [],
    ),
    products: saved.products,
  };
  const [kind, setKind] = useState(
    lists.stands.length === 0 && lists.products.length > 0
      ? 'products'
      : 'stands',
  );
  const Row = ROWS[kind];
  return (
    <>
      <Pills
        label={t('stands.saved.title')}
        options={Object.keys(ROWS).map(value => ({
          value,
          label: t(`stands.saved.${value}.tab`, {number: lists[value].length}),
        }))}
        value={kind}
        onChange={setKind}
        style={[columnStyle('text'), styles.pills]}
      />
      <Grid
        data={lists[kind]}
        renderItem={({item}) => <Row item={item} ways={ways} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={HeartIcon}
            title={t(`stands.saved.${kind}.empty`)}
            hint={t(`stands.saved.${kind}.emptyHint`)}
            action={{label: t('stands.stand.toHall'), onPress: ways.toHall}}
          />
        }
      />
    </>
  );
}

export default function Saved({navigation}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const savedQuery = useSavedQuery(
    {eventId},
    {refetchOnMountOrArgChange: true},
  );
  const {query: hallQuery} = useHall();
  const header = (
    <>
      <Header title={t('stands.saved.title')} onBack={navigation.goBack} />
      <OfflineStrip />
    </>
  );
  return (
    <Screen scroll={false} width="text" header={header}>
      <QueryState query={savedQuery}>
        {saved => (
          <QueryState query={hallQuery}>
            {hall => <Lists saved={saved} hall={hall} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: {paddingTop: space.lg, paddingHorizontal: space.lg},
  list: {gap: space.md},
});
