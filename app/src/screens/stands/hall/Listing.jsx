import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {indexStands} from '@exhibition/rules/standSearch';
import {colors} from '../../../theme';
import Browse from './Browse';
import {NO_FILTERS} from './filters';
import Results from './Results';
import useFilteredStands from './useFilteredStands';

const TYPING_PAUSE = 250;

/** What `text` was when the typing last paused. */
function useAtPause(text) {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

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
  const query = text.trim();
  const pausedQuery = useAtPause(query);

  function clear() {
    setChosen(NO_FILTERS);
    onClearText();
  }

  return (
    <View style={styles.fill}>
      {/* Covered at once, but hidden only at a pause: the first key press has no time for that. */}
      <View style={query && pausedQuery ? styles.hidden : styles.fill}>
        <Browse hall={hall} stands={stands} {...shared} />
      </View>
      {Boolean(query) && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Results
            text={query}
            isTyping={query !== pausedQuery}
            index={index}
            onClear={clear}
            {...shared}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
  cover: {backgroundColor: colors.surface},
});
