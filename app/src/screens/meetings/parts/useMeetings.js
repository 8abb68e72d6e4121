import {spanOf} from '@exhibition/rules/meetings';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useServerNow from '../../../hooks/useServerNow';
import useSession from '../../../hooks/useSession';
import {useMeetingsQuery} from '../../../store/meetings';

const turningPoints = ({slots, chosenSlot, minutes}) =>
  chosenSlot ? [...slots, spanOf(chosenSlot, minutes).end] : slots;

/** The viewer's meetings, with a `now` that moves on as slots pass and meetings end. */
export default function useMeetings() {
  const {eventId} = useCurrentEvent();
  const query = useMeetingsQuery({eventId});
  const meetings = query.data?.items ?? [];
  return {
    query,
    meetings,
    userId: useSession().user?.id,
    now: useServerNow(meetings.flatMap(turningPoints)),
  };
}
