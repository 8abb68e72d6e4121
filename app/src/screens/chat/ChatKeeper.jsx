import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useChatCountsQuery} from '../../store/chatInbox';

/** Keeps the tab's count current. */
export default function ChatKeeper() {
  const {eventId} = useCurrentEvent();
  useChatCountsQuery({eventId});
  return null;
}
