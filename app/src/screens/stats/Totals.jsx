import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIGURES} from '@exhibition/rules/stats';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import useFormats from '../../hooks/useFormats';
import {colors, radii, shadows, space} from '../../theme';

/** One tile for each figure. The `chosen` one is the one in the chart. */
export default function Totals({totals, chosen, onChoose}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  return (
    <View role="radiogroup" aria-label={t('stats.totals')} style={styles.tiles}>
      {FIGURES.map(figure => {
        const isChosen = figure === chosen;
        const name = t(`stats.figure.${figure}`);
        return (
          <Tappable
            key={figure}
            role="radio"
            aria-checked={isChosen}
            label={`${number(totals[figure])} ${name}`}
            onNavy={isChosen}
            onPress={() => onChoose(figure)}
            style={[styles.tile, isChosen && styles.chosen]}>
            <Text variant="title" color={isChosen ? 'onPrimary' : 'text'}>
              {number(totals[figure])}
            </Text>
            <Text
              variant="caption"
              color={isChosen ? 'onPrimaryMuted' : 'muted'}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  // As wide as its name needs, so that no long word is broken.
  tile: {
    flexGrow: 1,
    minWidth: 100,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  chosen: {backgroundColor: colors.primary},
});
