import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import useOnline from '../../../hooks/useOnline';
import useSession from '../../../hooks/useSession';
import {isCopyOf} from '../../../services/chat/timeline';
import {
  chat,
  isTeams,
  isVisit,
  selectConversationId,
  selectOutbox,
  selectThread,
} from '../../../store/chat';

function isWith(conversation, {exhibitorId, userId, asStand}) {
  if (exhibitorId) {
    return isVisit(conversation) && conversation.exhibitorId === exhibitorId;
  }
  return (
    conversation.peer.userId === userId &&
    isTeams(conversation) === Boolean(asStand)
  );
}

/** Finds the conversation that a stand or a person stands for. A stand may have none yet. */
function useConversationId({conversationId, exhibitorId, userId, asStand}) {
  const isOnline = useOnline();
  const [lookup, setLookup] = useState({});
  const [attempt, setAttempt] = useState(0);
  const id = useSelector(
    state =>
      conversationId ??
      selectConversationId(state, each =>
        isWith(each, {exhibitorId, userId, asStand}),
      ),
  );

  useEffect(() => {
    if (!id) {
      (exhibitorId
        ? chat().findWithStand(exhibitorId)
        : chat().startConversation({userId, asStand: Boolean(asStand)})
      ).then(
        () => setLookup({isNew: true}),
        failure => setLookup({failure}),
      );
    }
  }, [id, exhibitorId, userId, asStand, isOnline, attempt]);

  return {id, ...(!id && lookup), lookAgain: () => setAttempt(attempt + 1)};
}

/**
 * The thread that `party` names, kept up to date, with the viewer's `unsent` messages.
 * `to` addresses it, and is missing while there is nobody to write to.
 */
export default function useThread(party) {
  const userId = useSession().user?.id;
  const {id, isNew, failure, lookAgain} = useConversationId(party);
  const thread = useSelector(state => selectThread(state, id));
  const outbox = useSelector(selectOutbox);
  const {conversation, messages, cursor} = thread;
  const exhibitorId =
    conversation && isVisit(conversation)
      ? conversation.exhibitorId
      : party.exhibitorId;

  useEffect(() => (id ? chat().threads.open(id) : undefined), [id]);
  useEffect(() => (id ? chat().company.watch([id]) : undefined), [id]);

  const unsent = useMemo(
    () =>
      outbox.filter(
        entry =>
          ((id && entry.conversationId === id) ||
            (exhibitorId && entry.exhibitorId === exhibitorId)) &&
          !messages.some(message => isCopyOf(entry, message, userId)),
      ),
    [outbox, messages, id, exhibitorId, userId],
  );

  return {
    ...thread,
    id,
    exhibitorId,
    unsent,
    to:
      conversation || exhibitorId
        ? {conversationId: id, exhibitorId}
        : undefined,
    isLoaded: Boolean(isNew || (conversation && cursor !== undefined)),
    failure: thread.failure ?? failure,
    reload: () => (id ? chat().threads.sync(id) : lookAgain()),
  };
}
