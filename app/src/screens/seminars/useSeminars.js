import {cutOffAt, stateOf} from '@exhibition/rules/seminars';
import useServerNow from '../../hooks/useServerNow';
import {useSeminarsQuery} from '../../store/seminars';

/** An event's schedule, in which each `state` follows the server's clock, offline too. */
export default function useSeminars(eventId, queryOptions) {
  const query = useSeminarsQuery({eventId}, queryOptions);
  const items = query.data?.items ?? [];
  const now = useServerNow(items.map(cutOffAt));
  const seminars = items.map(seminar => {
    const state = stateOf(seminar, now);
    return state === seminar.state ? seminar : {...seminar, state};
  });
  return {query, seminars};
}
