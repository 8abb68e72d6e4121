import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CubeIcon from 'react-native-heroicons/outline/CubeIcon';
import {localised} from '@exhibition/rules/languages';
import Icon from '../../../components/ui/Icon';
import Picture from '../../../components/ui/Picture';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useFileSource from '../../../hooks/useFileSource';
import {colors, radii, space} from '../../../theme';

/** The product that a message asks about. */
export default function ProductChip({product, isLink}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const picture = useFileSource(product.imageUrl, 'thumb');
  const Frame = isLink ? Tappable : View;
  const open = () =>
    navigation.navigate('Product', {
      exhibitorId: product.exhibitorId,
      productId: product.id,
    });
  return (
    <Frame style={styles.chip} {...(isLink && {onPress: open})}>
      <Picture
        uri={picture?.uri}
        fallback={<Icon icon={CubeIcon} />}
        style={styles.picture}
      />
      <View style={styles.words}>
        <Text variant="tag" color="primary">
          {t('chat.message.about')}
        </Text>
        <Text userText weight={600} numberOfLines={2}>
          {localised(product, 'name', i18n.language)}
        </Text>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.sm,
    paddingEnd: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.chip,
  },
  picture: {width: 40, height: 40, borderRadius: radii.sm},
  words: {flexShrink: 1},
});
