import {useEffect} from 'react';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useOnline from '../../hooks/useOnline';
import {deviceZone} from '../../platform/locale';
import {session} from '../../services/session';
import {useChatCountsQuery} from '../../store/chatInbox';

/** Keeps the tab's count current, and the zone in which stands see a traveller's local time. */
export default function ChatKeeper() {
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  useChatCountsQuery({eventId});

  useEffect(() => {
    const known = session.state().user?.timezone;
    if (isOnline && known && known !== deviceZone()) {
      session.updateProfile({timezone: deviceZone()}).catch(() => {});
    }
  }, [isOnline]);

  return null;
}
