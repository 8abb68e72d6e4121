import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import SolidStarIcon from 'react-native-heroicons/solid/StarIcon';
import {LEAD_LIMITS} from '@exhibition/rules/cardsLeads';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import {colors, radii, sizes} from '../../../theme';

export const RATINGS = Array.from(
  {length: LEAD_LIMITS.rating},
  (_, index) => index + 1,
);

/** A rating. With `onChange` it can be set, and pressing its last star clears it. */
export default function Stars({value, label, onChange}) {
  const {t} = useTranslation();
  const spoken = rating =>
    t('cards.lead.stars', {rating, max: LEAD_LIMITS.rating});
  const star = (rating, size) => (
    <Icon
      key={rating}
      icon={rating <= value ? SolidStarIcon : StarIcon}
      color={rating <= value ? colors.primary : colors.outline}
      size={size}
    />
  );

  return onChange ? (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map(rating => (
        <Tappable
          key={rating}
          role="radio"
          label={spoken(rating)}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? 0 : rating)}
          style={styles.target}>
          {star(rating, 30)}
        </Tappable>
      ))}
    </View>
  ) : (
    <View accessible role="img" aria-label={spoken(value)} style={styles.row}>
      {RATINGS.map(rating => star(rating, 14))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
  },
});
