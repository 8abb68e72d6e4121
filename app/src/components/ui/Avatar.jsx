import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import Picture from './Picture';
import Text from './Text';

// Arabic letters would join into a word, and one Japanese or Korean character fills the disc.
const ONE_IS_ENOUGH = /^[\u0600-\u06ff\u3040-\ud7af]/;

export function initialsOf(name) {
  const words = name.split(/\s+/).filter(word => /^[^!-/:-@]/.test(word));
  return words
    .slice(0, ONE_IS_ENOUGH.test(words[0]) ? 1 : 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export default function Avatar({
  name,
  uri,
  size = 50,
  online,
  color = colors.primary,
  style,
}) {
  const {t} = useTranslation();
  const square = {width: size, height: size};
  const initials = (
    <View
      aria-hidden
      style={[styles.initials, square, {backgroundColor: color}]}>
      <Text
        weight={700}
        color="onPrimary"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.7}}>
        {initialsOf(name ?? '')}
      </Text>
    </View>
  );
  return (
    <View style={[square, style]}>
      <Picture uri={uri} fallback={initials} style={[styles.picture, square]} />
      {online && (
        <View
          accessible
          role="img"
          aria-label={t('common.ui.online')}
          style={styles.dot}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.chip}`,
  },
  initials: {alignItems: 'center', justifyContent: 'center'},
  dot: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.online,
  },
});
