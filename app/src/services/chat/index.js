// One person's chat in one event. Its socket, HTTP client and storage are handed in, and its
// imports name their files in full, so that Node can run it against a real server.
import {createCompany} from './company.js';
import {createDrafts} from './drafts.js';
import {createOutbox} from './outbox.js';
import {createThreads} from './threads.js';
import {isCopyOf} from './timeline.js';

const payloadOf = ({
  conversationId,
  clientId,
  text,
  attachment,
  product,
  card,
}) => ({
  conversationId,
  clientId,
  text,
  attachment: attachment && {url: attachment.url, name: attachment.name},
  productId: product?.id,
  card,
});

/**
 * `shelves` has the stored `outbox`, `threads` and `drafts`. `tabs` has `withLock(name, work)`,
 * and `listen(listener)` for another tab's changes to the outbox. `show` gets each new `outbox`,
 * `thread`, `draft`, `presence` and `typing`.
 * Stop it before the socket or the HTTP client serves anyone else.
 */
export function startChat({
  eventId,
  userId,
  socket,
  http,
  shelves,
  tabs,
  newId,
  now,
  show,
}) {
  const url = `/events/${eventId}/conversations`;
  const read = async (path, params) =>
    (await http.get(url + path, {params})).data;
  let unsent = [];

  const drafts = createDrafts({shelf: shelves.drafts, onChange: show.draft});

  const company = createCompany({
    socket,
    userId,
    onPresence: show.presence,
    onTyping: show.typing,
  });

  const threads = createThreads({
    shelf: shelves.threads,
    read,
    onChange(id, thread) {
      show.thread(id, thread);
      // A message that is in the thread has arrived, whatever became of its acknowledgement.
      unsent
        .filter(entry =>
          thread.messages.some(message => isCopyOf(entry, message, userId)),
        )
        .forEach(({clientId}) => outbox.remove(clientId).catch(() => {}));
    },
  });

  async function startConversation(party) {
    const {data: conversation} = await http.post(url, party);
    threads.describe(conversation);
    return conversation.id;
  }

  const outbox = createOutbox({
    shelf: shelves.outbox,
    tabs,
    post: {
      isOpen: socket.isConnected,
      startConversation: exhibitorId => startConversation({exhibitorId}),
      async send(entry) {
        const {message} = await socket.request(
          'message:send',
          payloadOf(entry),
        );
        threads.receive(message);
      },
    },
    onChange(entries) {
      unsent = entries;
      show.outbox(entries);
    },
  });

  const stops = [
    ...[outbox, threads, drafts, company].map(part => part.stop),
    tabs.listen(outbox.resume),
    socket.on('connect', threads.syncOpen),
    socket.on('connect', outbox.resume),
    socket.on('message:new', threads.receive),
    socket.on('chat:read', threads.noteRead),
    socket.on('chat:update', ({conversationId}) =>
      threads.refresh(conversationId),
    ),
  ];

  return {
    threads,
    drafts,
    company,
    outbox,
    startConversation,

    /** Settles once what the device holds has been shown. */
    restored: Promise.allSettled([
      threads.restore(),
      drafts.restore(),
      outbox.resume(),
    ]),

    /**
     * Queues `{text?, attachment?, product?, card?}` for `{conversationId}`, or for a stand's
     * `{exhibitorId}`. Rejects with `outbox_full` or `device_full`.
     */
    send: (to, content) =>
      outbox.add({
        text: '',
        ...content,
        ...to,
        clientId: newId(),
        createdAt: now(),
      }),

    /** Looks for the person's own conversation with a stand, without starting one. */
    async findWithStand(exhibitorId) {
      (await read('', {exhibitorId})).items.forEach(threads.describe);
    },

    markRead: (id, seq) => http.put(`${url}/${id}/read`, {seq}),

    stop: () => stops.forEach(stop => stop()),
  };
}
