import {useEffect, useState} from 'react';
import {searchTerms} from '@exhibition/rules/text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useOnline from '../../../hooks/useOnline';
import {useHallSearchQuery} from '../../../store/stands';

const TYPING_PAUSE = 250;
const NONE = {exhibitorIds: [], products: []};

/** `{matches, isWaiting, hasFailed}` from products and descriptions, asked for once the typing pauses. */
export default function useServerMatches(text) {
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  const [asked, setAsked] = useState('');
  const wanted = searchTerms(text).length > 0 ? text.trim() : '';

  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [wanted]);

  const {currentData, isError} = useHallSearchQuery(
    {eventId, q: asked},
    {skip: !asked || !isOnline},
  );
  const isAsked = asked === wanted;
  const matches = isAsked && currentData;
  const hasFailed = !matches && (!isOnline || (isAsked && isError));
  return {
    matches: matches || NONE,
    isWaiting: Boolean(wanted) && !matches && !hasFailed,
    hasFailed,
  };
}
