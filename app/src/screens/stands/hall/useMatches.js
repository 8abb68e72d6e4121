import {useMemo} from 'react';
import {searchStands} from '@exhibition/rules/standSearch';
import useSettledText from '../../../hooks/useSettledText';
import useServerMatches from './useServerMatches';

/** What `query` finds in `index` at once, joined by the server's matches after a pause. */
export default function useMatches(index, query) {
  const isTyping = query !== useSettledText(query);
  const {matches, isWaiting, hasFailed} = useServerMatches(query, isTyping);
  const stands = useMemo(
    () =>
      query
        ? searchStands(index, {query, serverMatches: matches.exhibitorIds})
        : [],
    [index, query, matches],
  );
  const products = matches.products.filter(product =>
    stands.some(({id}) => id === product.exhibitorId),
  );
  return {stands, products, isTyping, isWaiting, hasFailed};
}
