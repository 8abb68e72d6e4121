import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {announce} from '../../services/deviceNotices';
import {socket} from '../../services/socket';

/** Hands each new announcement to the device, for when the app is not on screen. */
export default function Herald() {
  const {i18n} = useTranslation();
  const {event} = useCurrentEvent();
  const receive = useEffectEvent(announcement =>
    announce({
      id: announcement.id,
      kind: 'announcements',
      title: event.name,
      body: localised(announcement, 'title', i18n.language),
      path: `/events/${event.id}/announcements`,
    }),
  );
  useEffect(() => socket.on('announcement:new', news => receive(news)), []);
  return null;
}
