import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {foldForSearch, searchTerms} from '@exhibition/rules/text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useOnline from '../../../hooks/useOnline';
import useSettledText from '../../../hooks/useSettledText';
import {chat, isVisit, selectOutbox} from '../../../store/chat';
import {
  useConversationSearchInfiniteQuery,
  useConversationsInfiniteQuery,
} from '../../../store/chatInbox';

// A conversation can move up a page between the reading of one page and the next.
const itemsOf = data => [
  ...new Map(
    data?.pages.flatMap(page => page.items).map(item => [item.id, item]),
  ).values(),
];

function isNamed({peer}, search) {
  const name = foldForSearch(`${peer.name} ${peer.company}`);
  return searchTerms(search).every(term => name.includes(term));
}

const isFor = (entry, conversation) =>
  entry.conversationId === conversation.id ||
  (isVisit(conversation) && entry.exhibitorId === conversation.exhibitorId);

/** The list's `query`, and its `rows`: `{key, conversation?, unsent}`. Offline, names are searched here. */
export default function useConversations(filter, search) {
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  const outbox = useSelector(selectOutbox);
  const q = useSettledText(search.trim());
  const asksServer = Boolean(q) && isOnline;
  const listed = useConversationsInfiniteQuery({eventId, filter});
  const found = useConversationSearchInfiniteQuery(
    {eventId, filter, q},
    {skip: !asksServer},
  );
  const source =
    asksServer && !(found.isLoading && !found.data) ? found : listed;
  // One filter's rows must not stand in for another's.
  const query =
    source === listed ? {...listed, data: listed.currentData} : found;
  const conversations = itemsOf(query.data).filter(
    each => source === found || isNamed(each, q),
  );

  const ids = conversations
    .map(({id}) => id)
    .sort()
    .join(' ');
  useEffect(
    () => (ids ? chat().company.watch(ids.split(' ')) : undefined),
    [ids],
  );

  // The server does not list a conversation whose first message is still on this device.
  const unlisted = new Map();
  for (const entry of q || filter !== 'all' ? [] : outbox) {
    const key = entry.exhibitorId ?? entry.conversationId;
    if (!conversations.some(each => isFor(entry, each))) {
      unlisted.set(key, {
        key,
        unsent: [...(unlisted.get(key)?.unsent ?? []), entry],
      });
    }
  }

  return {
    query,
    isSearch: Boolean(q),
    rows: [
      ...unlisted.values(),
      ...conversations.map(conversation => ({
        key: conversation.id,
        conversation,
        unsent: outbox.filter(entry => isFor(entry, conversation)),
      })),
    ],
  };
}
