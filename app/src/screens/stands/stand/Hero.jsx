import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {readableTextOn} from '@exhibition/rules/colours';
import Text from '../../../components/ui/Text';
import {IN_3D, selectHallView} from '../../../store/hallView';
import {radii, shadows, space} from '../../../theme';
import SharpPicture from '../parts/SharpPicture';
import Booth from './Booth';

/** How much of the hero's foot the profile card covers. */
export const OVERLAP = 56;

/** The stand as a flat card: a wall in its first colour, a floor in its second, and its banner or name. */
function FlatHero({stand, isSpread}) {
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

/** The booth in 3D where the hall is, and otherwise, or if its model fails, the flat card. */
export default function Hero({stand, isSpread}) {
  const view = useSelector(selectHallView);
  const [broken, setBroken] = useState([]);
  if (view !== IN_3D || broken.includes(stand.template)) {
    return <FlatHero stand={stand} isSpread={isSpread} />;
  }
  return (
    <View style={[styles.booth, isSpread ? styles.tall : styles.rounded]}>
      <Booth
        stand={stand}
        onLoadError={({template}) => setBroken(known => [...known, template])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  booth: {height: 360, overflow: 'hidden'},
  // Here the booth fills the height, so the profile card covers less of it.
  tall: {height: 400, marginBottom: OVERLAP - space.lg},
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
  sign: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 120,
    paddingBottom: space.lg,
  },
});
