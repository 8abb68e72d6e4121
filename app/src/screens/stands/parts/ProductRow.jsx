import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {localised} from '@exhibition/rules/languages';
import Picture from '../../../components/ui/Picture';
import {radii} from '../../../theme';
import ListRow from './ListRow';
import useThumbnail from './useThumbnail';

export default memo(function ProductRow({product, onOpen, end}) {
  const {language} = useTranslation().i18n;
  const thumbnail = useThumbnail();
  return (
    <ListRow
      picture={
        <Picture uri={thumbnail(product.imageUrl)} style={styles.picture} />
      }
      title={localised(product, 'name', language)}
      detail={product.companyName}
      onPress={() => onOpen(product)}
      end={end}
    />
  );
});

const styles = StyleSheet.create({
  picture: {width: 80, height: 64, borderRadius: radii.sm},
});
