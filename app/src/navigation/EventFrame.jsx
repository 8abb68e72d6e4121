import {useEffect, useMemo} from 'react';
import {isLive, opensAt, phaseAt} from '@exhibition/rules/events';
import {dismissQuestion} from '../components/ui/confirm';
import {AreasContext} from '../hooks/useAreas';
import {CurrentEventContext} from '../hooks/useCurrentEvent';
import useServerNow from '../hooks/useServerNow';
import {useEventQuery, useEventsQuery} from '../store/events';
import {areas} from './areas';

/** Gives its screens the open event, which stays defined for as long as they are mounted. */
export default function EventFrame({event, children}) {
  // Its answer updates `event`, and its refusal closes it.
  useEventQuery({eventId: event.id}, {refetchOnMountOrArgChange: true});
  // Keeps the stored list current, since an offline launch goes by it.
  useEventsQuery();
  // A sign-out or a revocation takes the screens away, and must take what they were asking too.
  useEffect(() => dismissQuestion, []);

  const now = useServerNow([opensAt(event), event.startsAt, event.endsAt]);
  const phase = phaseAt(event, now);
  const live = isLive(event, now);
  const current = useMemo(() => {
    const {id: eventId, role, exhibitorId} = event;
    return {event, eventId, role, exhibitorId, phase, live};
  }, [event, phase, live]);

  return (
    <AreasContext value={areas}>
      <CurrentEventContext value={current}>{children}</CurrentEventContext>
    </AreasContext>
  );
}
