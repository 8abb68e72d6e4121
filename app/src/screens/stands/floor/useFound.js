import {useMemo} from 'react';
import {NO_FILTERS, isFiltered} from '../hall/filters';
import {useSearchText} from '../hall/SearchText';
import useMatches from '../hall/useMatches';

/**
 * The `stands` that the search and the filters pick out, or null while neither is in use.
 * `asked` changes with each new question, but not with its answer.
 */
export default function useFound(index, filters, onFilter) {
  const [query, setText] = useSearchText(text => text.trim());
  const {stands: matches, isWaiting} = useMatches(index, query);
  const hasFilter = isFiltered(filters);
  const stands = useMemo(() => {
    if (query) {
      return matches;
    }
    return hasFilter ? index.map(({stand}) => stand) : null;
  }, [query, matches, hasFilter, index]);

  function onClear() {
    onFilter(NO_FILTERS);
    setText('');
  }

  const asked = query + (hasFilter ? JSON.stringify(filters) : '');
  return {stands, asked, isWaiting, onClear};
}
