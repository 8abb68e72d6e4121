import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {indexStands} from '@exhibition/rules/standSearch';
import Browse from './Browse';
import {NO_FILTERS} from './filters';
import Results from './Results';
import useFilteredStands from './useFilteredStands';

/** The hall's stands: cards to browse, or what `text` finds. The filters apply to both. */
export default function Listing({
  hall,
  categoryNames,
  text,
  onClearText,
  ways,
}) {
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
  const isSearching = text.trim() !== '';

  function clear() {
    setChosen(NO_FILTERS);
    onClearText();
  }

  return (
    <>
      {/* Hidden and not removed, so that the first key press need not take the cards apart. */}
      <View style={isSearching ? styles.hidden : styles.shown}>
        <Browse hall={hall} stands={stands} {...shared} />
      </View>
      {isSearching && (
        <Results text={text} index={index} onClear={clear} {...shared} />
      )}
    </>
  );
}

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});
