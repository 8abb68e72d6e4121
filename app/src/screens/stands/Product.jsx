import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import OriginalToggle from '../../components/OriginalToggle';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useOriginal from '../../hooks/useOriginal';
import useTime from '../../hooks/useTime';
import useWide from '../../hooks/useWide';
import {colors, radii, shadows, space} from '../../theme';
import ProductTile from './parts/ProductTile';
import SharpPicture from './parts/SharpPicture';
import Shelf from './parts/Shelf';
import StandRow from './parts/StandRow';
import Unavailable from './parts/Unavailable';
import usePageTitle from './parts/usePageTitle';
import StandFrame from './stand/StandFrame';
import {useViewCounting} from './useCounting';
import useHall from './useHall';
import useOpenStand from './useOpenStand';
import {useSavedProduct} from './useSaved';
import useShare from './useShare';
import useWays from './useWays';

function OpenProduct({stand, product}) {
  const {t} = useTranslation();
  const {formatDate} = useTime();
  const isWide = useWide();
  const ways = useWays();
  const {categoryNames} = useHall();
  const isOwn = useCurrentEvent().exhibitorId === stand.id;
  const {text, toggle} = useOriginal(product, ['name', 'description']);
  const name = text('name');
  const description = text('description');
  const others = stand.products.filter(({id}) => id !== product.id);
  const saving = useSavedProduct({...product, companyName: stand.companyName});
  const share = useShare(name, `stands/${stand.id}/products/${product.id}`);
  usePageTitle(name);
  useViewCounting(product);

  const label = saving.isSaved
    ? t('stands.saved.removeProduct')
    : t('stands.saved.addProduct');
  return (
    <StandFrame
      stand={stand}
      saving={{...saving, label}}
      onShare={share}
      product={product}>
      <View style={[styles.stack, isWide && styles.spread]}>
        {Boolean(product.imageUrl) && (
          <SharpPicture
            url={product.imageUrl}
            label={name}
            fit="contain"
            style={[styles.picture, isWide && styles.beside]}
          />
        )}
        <View style={[styles.stack, isWide && styles.half]}>
          <Card>
            <Text userText heading={1} variant="title">
              {name}
            </Text>
            {Boolean(product.isNew || product.launchDate) && (
              <View style={styles.tags}>
                {product.isNew && (
                  <Tag
                    tone="accent"
                    icon={SparklesIcon}
                    label={t('stands.product.new')}
                  />
                )}
                {Boolean(product.launchDate) && (
                  <Tag
                    tone="brand"
                    icon={CalendarDaysIcon}
                    label={t('stands.product.launch', {
                      date: formatDate(product.launchDate),
                    })}
                  />
                )}
              </View>
            )}
            {Boolean(description) && (
              <Text userText selectable variant="input" color="paragraph">
                {description}
              </Text>
            )}
            <OriginalToggle {...toggle} />
            {!isOwn && (
              <Button
                variant="tonal"
                icon={ChatBubbleOvalLeftIcon}
                label={t('stands.product.ask')}
                onPress={() => ways.toChat(stand.id, {productId: product.id})}
              />
            )}
          </Card>
          <StandRow
            stand={stand}
            categoryName={categoryNames.get(stand.category)}
            onOpen={ways.toStand}
          />
        </View>
      </View>
      {others.length > 0 && (
        <Shelf title={t('stands.product.more')}>
          {others.map(other => (
            <ProductTile
              key={other.id}
              product={other}
              onOpen={ways.toProduct}
              style={styles.tile}
            />
          ))}
        </Shelf>
      )}
    </StandFrame>
  );
}

/** Read from its stand, so that every product of an opened stand shows offline. */
export default function Product({route}) {
  const {t} = useTranslation();
  const {exhibitorId, productId} = route.params;
  const query = useOpenStand(exhibitorId);
  const product = query.data?.products.find(({id}) => id === productId);
  return product ? (
    <OpenProduct key={productId} stand={query.data} product={product} />
  ) : (
    <Unavailable
      title={t('stands.product.title')}
      query={query}
      gone={{
        title: t('stands.product.gone'),
        hint: t('stands.product.goneHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.lg},
  spread: {flexDirection: 'row', alignItems: 'flex-start'},
  half: {flex: 1},

  picture: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  beside: {alignSelf: 'flex-start', width: '42%'},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {width: 140},
});
