import {useMemo, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {indexStands} from '@exhibition/rules/standSearch';
import {colors} from '../../../theme';
import Browse from './Browse';
import {NO_FILTERS} from './filters';
import Results from './Results';
import {useSearchText} from './SearchText';
import useFilteredStands from './useFilteredStands';

/** The hall's stands: cards to browse, or what the search finds. The filters apply to both. */
export default function Listing({hall, categoryNames, ways}) {
  const [chosen, setChosen] = useState(NO_FILTERS);
  // An organiser can delete the category that is chosen.
  const filters = useMemo(
    () =>
      categoryNames.has(chosen.category) ? chosen : {...chosen, category: null},
    [chosen, categoryNames],
  );
  const stands = useFilteredStands(hall.items, filters);
  const index = useMemo(
    () => indexStands({items: stands, categories: hall.categories}),
    [stands, hall.categories],
  );
  const shared = {categoryNames, filters, onFilter: setChosen, ways};
  return (
    <Layers
      browse={<Browse hall={hall} stands={stands} {...shared} />}
      results={<Results index={index} {...shared} />}
    />
  );
}

/** Both lists stay mounted and laid out, so the first key is quick and the cards keep their place. */
function Layers({browse, results}) {
  const [isSearching] = useSearchText(text => text.trim() !== '');
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isSearching}
        style={[styles.fill, isSearching && styles.covered]}>
        {browse}
      </View>
      <View
        aria-hidden={!isSearching}
        style={[
          StyleSheet.absoluteFill,
          isSearching ? styles.cover : styles.behind,
        ]}>
        {results}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // A browser then neither paints the cards nor tabs through them.
  covered: Platform.select({web: {contentVisibility: 'hidden'}, default: {}}),
  cover: {backgroundColor: colors.surface},
  behind: {zIndex: -1},
});
