import {useMemo, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {indexStands} from '@exhibition/rules/standSearch';
import {IN_3D, selectHallView} from '../../../store/hallView';
import {colors} from '../../../theme';
import Floor from '../floor/Floor';
import Browse from './Browse';
import {NO_FILTERS} from './filters';
import Results from './Results';
import {useSearchText} from './SearchText';
import useFilteredStands from './useFilteredStands';

/** The hall's stands: in 3D, as cards to browse, or as the search finds them. The filters apply to all. */
export default function Listing({hall, categoryNames, ways}) {
  const view = useSelector(selectHallView);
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
  if (view === IN_3D) {
    return <Floor hall={hall} index={index} {...shared} />;
  }
  return (
    view && (
      <Layers
        browse={<Browse hall={hall} stands={stands} {...shared} />}
        results={<Results index={index} {...shared} />}
      />
    )
  );
}

/** Both lists stay mounted and laid out, so the first key is quick and the cards keep their place. */
function Layers({browse, results}) {
  const [isSearching] = useSearchText(text => text.trim() !== '');
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isSearching}
        style={[styles.layer, isSearching && styles.covered]}>
        {browse}
      </View>
      <View
        aria-hidden={!isSearching}
        style={[styles.layer, styles.movable, !isSearching && styles.away]}>
        {results}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, ...Platform.select({web: {overflow: 'clip'}})},
  layer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.surface,
    // A change inside a layer then lays out nothing around it.
    ...Platform.select({web: {contain: 'strict'}}),
  },
  // A browser then neither paints the cards nor tabs through them.
  covered: Platform.select({web: {contentVisibility: 'hidden'}, default: {}}),
  // A browser moves a layer of its own without painting the cards again.
  movable: Platform.select({web: {willChange: 'transform'}, default: {}}),
  away: Platform.select({
    web: {transform: 'translateY(100%)'},
    default: {zIndex: -1},
  }),
});
