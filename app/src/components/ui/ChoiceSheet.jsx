import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {foldForSearch, plainDigits, searchTerms} from '@exhibition/rules/text';
import {space} from '../../theme';
import ChoiceRow from './ChoiceRow';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const SEARCHABLE_ABOVE = 12;
const FIRST_ROWS = 20;

export default function ChoiceSheet({
  visible,
  onClose,
  title,
  value,
  options,
  onChange,
}) {
  const isLong = options.length > SEARCHABLE_ABOVE;

  function choose(chosen) {
    onClose();
    onChange(chosen);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      scroll={false}
      tall={isLong}>
      <Choices {...{title, value, options, isLong, choose}} />
    </Sheet>
  );
}

function matching(options, query) {
  const terms = searchTerms(plainDigits(query));
  return options.filter(({label, description = '', keywords = ''}) => {
    const text = foldForSearch(`${label} ${description} ${keywords}`);
    return terms.every(term => text.includes(term));
  });
}

/** In a long list the current choice comes first, where it can be seen. */
const chosenFirst = (options, value) => [
  ...options.filter(option => option.value === value),
  ...options.filter(option => option.value !== value),
];

function Choices({title, value, options, isLong, choose}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const shown = useMemo(
    () => (isLong ? chosenFirst(matching(options, query), value) : options),
    [isLong, options, query, value],
  );
  return (
    <>
      {isLong && (
        <SearchBox
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={shown}
        keyExtractor={option => String(option.value)}
        initialNumToRender={FIRST_ROWS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <ChoiceRow
            label={item.label}
            description={item.description}
            selected={item.value === value}
            onPress={() => choose(item.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('common.ui.noMatches')}
            hint={t('common.ui.noMatchesHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginTop: space.lg,
    marginBottom: space.xs,
    marginHorizontal: space.xl,
  },
  list: {gap: space.sm, paddingVertical: space.lg, paddingHorizontal: space.xl},
});
