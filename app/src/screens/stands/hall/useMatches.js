import {useEffect, useMemo, useState} from 'react';
import {searchStands} from '@exhibition/rules/standSearch';
import useServerMatches from './useServerMatches';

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

/** What `query` finds in `index` at once, joined by the server's matches after a pause. */
export default function useMatches(index, query) {
  const isTyping = query !== useAtPause(query);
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
