import {useMemo} from 'react';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useStandDraftQuery} from '../../../store/standEditor';

/** The viewer's own stand: the `ids` that every write takes, and the `query` of its draft. */
export default function useOwnStand() {
  const {eventId, exhibitorId} = useCurrentEvent();
  const ids = useMemo(() => ({eventId, exhibitorId}), [eventId, exhibitorId]);
  return {ids, query: useStandDraftQuery(ids, {skip: !exhibitorId})};
}
