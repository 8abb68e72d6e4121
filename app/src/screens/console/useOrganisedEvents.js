import {useMemo} from 'react';
import {useEventsQuery} from '../../store/events';

/** The query for the reader's events, with `events`: those that they organise. */
export default function useOrganisedEvents() {
  const query = useEventsQuery();
  const events = useMemo(
    () => query.data?.items.filter(event => event.role === 'organiser') ?? [],
    [query.data],
  );
  return {query, events};
}
