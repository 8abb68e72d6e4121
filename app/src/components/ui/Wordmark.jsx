import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import BrandMark from './BrandMark';
import Text from './Text';

export default function Wordmark({style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.wordmark, style]}>
      <BrandMark size={26} />
      <Text
        variant="title"
        color="onPrimary"
        maxFontSizeMultiplier={1}
        style={styles.name}>
        {t('common.ui.productName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {letterSpacing: -0.4},
});
