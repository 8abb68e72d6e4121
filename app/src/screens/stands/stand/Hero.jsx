import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {readableTextOn} from '@exhibition/rules/colours';
import Text from '../../../components/ui/Text';
import {radii, shadows, space} from '../../../theme';
import SharpPicture from '../parts/SharpPicture';

/** How much of the hero's foot the profile card covers. */
export const OVERLAP = 56;

/** The stand as a flat card: a wall in its first colour, a floor in its second, and its banner or name. */
export default function Hero({stand, isSpread}) {
  const {t} = useTranslation();
  const {companyName, bannerUrl, colorPrimary, colorSecondary} = stand;
  return (
    <View
      style={[
        styles.hero,
        !isSpread && styles.rounded,
        {backgroundColor: colorPrimary},
      ]}>
      <View style={[styles.floor, {backgroundColor: colorSecondary}]} />
      {bannerUrl ? (
        <SharpPicture
          url={bannerUrl}
          label={t('stands.stand.banner', {company: companyName})}
          style={styles.banner}
        />
      ) : (
        <View aria-hidden style={styles.sign}>
          <Text
            userText
            centered
            variant="display"
            style={{color: readableTextOn(colorPrimary)}}>
            {companyName}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: OVERLAP + space.xxxl,
  },
  rounded: {
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
  },
  floor: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: OVERLAP + space.md,
  },
  banner: {
    width: '100%',
    maxWidth: 460,
    aspectRatio: 2,
    borderRadius: radii.card,
    ...shadows.raised,
  },
  sign: {justifyContent: 'center', minHeight: 120, paddingBottom: space.lg},
});
