import {skipToken} from '@reduxjs/toolkit/query';
import {useDeferredValue} from 'react';
import {searchTerms} from '@exhibition/rules/text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useOnline from '../../../hooks/useOnline';
import {useHallSearchQuery} from '../../../store/stands';

const NONE = {exhibitorIds: [], products: []};

/** `{matches, isWaiting, hasFailed}` from products and descriptions, asked for once the typing pauses. */
export default function useServerMatches(text, isTyping) {
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  const isWanted = isOnline && searchTerms(text).length > 0;
  const {currentData, isError} = useHallSearchQuery(
    isWanted && !isTyping ? {eventId, q: text} : skipToken,
  );
  // They are drawn in slices too, and dropped at once when the text changes.
  const isDrawn = useDeferredValue(currentData) === currentData;
  const matches = isDrawn ? currentData : undefined;
  return {
    matches: matches ?? NONE,
    isWaiting: isWanted && !matches && !isError,
    hasFailed: !isOnline || isError,
  };
}
