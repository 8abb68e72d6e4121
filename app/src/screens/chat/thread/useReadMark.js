import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import useOnline from '../../../hooks/useOnline';
import {isInForeground, onForegroundChange} from '../../../platform/foreground';
import {createRunner} from '../../../services/chat/retry';
import {chat} from '../../../store/chat';

/** Marks the thread as read while its end is in front of the reader, and at no other time. */
export default function useReadMark(
  {id, conversation, messages, cursor},
  isAtEnd,
) {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onForegroundChange, isInForeground);
  const isOnline = useOnline();
  const isSeen =
    Boolean(conversation) && isFocused && isInFront && isAtEnd && isOnline;
  const latestIncoming = messages
    .filter(({seq, side}) => seq <= cursor && side !== conversation?.side)
    .at(-1)?.seq;
  // Taking a chat over also takes over its read mark.
  const assigneeId = conversation?.assignee?.userId;
  const readCursor = useEffectEvent(() => cursor);

  useEffect(() => {
    if (!isSeen || !latestIncoming) {
      return undefined;
    }
    const seq = readCursor();
    const marker = createRunner(() => chat().markRead(id, seq));
    marker.run();
    return marker.stop;
  }, [id, isSeen, latestIncoming, assigneeId]);
}
