import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {localised} from '@exhibition/rules/languages';
import Picture from '../../../components/ui/Picture';
import Tag from '../../../components/ui/Tag';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {radii, space} from '../../../theme';
import useThumbnail from './useThumbnail';

/** Outside its stand a product has a `companyName`, which shows. Without `onOpen` it leads nowhere. */
export default memo(function ProductTile({product, onOpen, style}) {
  const {t, i18n} = useTranslation();
  const thumbnail = useThumbnail();
  const content = (
    <>
      <Picture uri={thumbnail(product.imageUrl)} style={styles.picture} />
      <View style={styles.words}>
        <Text userText variant="pill" numberOfLines={2}>
          {localised(product, 'name', i18n.language)}
        </Text>
        {Boolean(product.companyName) && (
          <Text userText variant="caption" color="muted" numberOfLines={1}>
            {product.companyName}
          </Text>
        )}
      </View>
      {product.isNew && (
        <Tag
          tone="accent"
          label={t('stands.product.new')}
          style={styles.badge}
        />
      )}
    </>
  );
  return onOpen ? (
    <Tappable onPress={() => onOpen(product)} style={[styles.tile, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.tile, style]}>{content}</View>
  );
});

const styles = StyleSheet.create({
  tile: {gap: space.sm, borderRadius: radii.md},
  picture: {aspectRatio: 4 / 3, borderRadius: radii.md},
  words: {paddingHorizontal: 2, paddingBottom: space.xs},
  badge: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    paddingVertical: 2,
  },
});
