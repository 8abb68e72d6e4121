import {useEffect, useEffectEvent} from 'react';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {announce} from '../../services/deviceNotices';
import {socket} from '../../services/socket';
import {useNoticeSettingsQuery} from '../../store/notices';
import useNoticeContent from './useNoticeContent';

/** Hands each new notice to the device, for as long as an event is open. */
export default function Announcer() {
  const {event} = useCurrentEvent();
  const contentOf = useNoticeContent();
  // Keeps the switches loaded; the store passes them on to the device.
  useNoticeSettingsQuery();

  const receive = useEffectEvent(notice => {
    const {text, path = `/events/${event.id}/inbox`} = contentOf(notice);
    announce({
      id: notice.id,
      kind: notice.kind,
      title: event.name,
      body: text,
      path,
    });
  });
  useEffect(() => socket.on('notice:new', notice => receive(notice)), []);

  return null;
}
