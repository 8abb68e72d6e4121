// Who is online and who is typing. Both last only as long as the connection.
import {CHAT_LIMITS} from '@exhibition/rules/chat';
import {SECOND} from '@exhibition/rules/time';
import {createRunner} from './retry.js';

const TYPING_EVERY = 3 * SECOND;
const TYPING_LASTS = 5 * SECOND;

export const NOBODY = {stands: {}, people: {}};

export function createCompany({socket, userId, onPresence, onTyping}) {
  const watchLists = new Set();
  const typists = new Map();
  const announcedAt = new Map();
  let presence = NOBODY;

  function showPresence(next) {
    presence = next;
    onPresence(presence);
  }

  // The server keeps one list for each socket, so every screen's wishes go together.
  const watcher = createRunner(async () => {
    const ids = [...watchLists].sort((a, b) => a.length - b.length).flat();
    if (socket.isConnected()) {
      const conversationIds = [...new Set(ids)].slice(0, CHAT_LIMITS.watched);
      showPresence({
        ...NOBODY,
        ...(await socket.request('chat:watch', {conversationIds})),
      });
    }
  });

  function endTyping(conversationId) {
    clearTimeout(typists.get(conversationId));
    if (typists.delete(conversationId)) {
      onTyping(conversationId, undefined);
    }
  }

  const stops = [
    watcher.stop,
    socket.on('connect', () => watchLists.size > 0 && watcher.run()),
    socket.on('disconnect', () => showPresence(NOBODY)),
    socket.on('chat:update', () => watchLists.size > 0 && watcher.run()),
    socket.on('presence:update', ({stands, people}) =>
      showPresence({
        stands: {...presence.stands, ...stands},
        people: {...presence.people, ...people},
      }),
    ),
    socket.on('message:new', ({conversationId, senderId}) => {
      endTyping(conversationId);
      if (senderId === userId) {
        announcedAt.delete(conversationId);
      }
    }),
    socket.on('chat:typing', ({conversationId, ...typist}) => {
      if (typist.userId !== userId) {
        clearTimeout(typists.get(conversationId));
        typists.set(
          conversationId,
          setTimeout(endTyping, TYPING_LASTS, conversationId),
        );
        onTyping(conversationId, typist.name);
      }
    }),
  ];

  return {
    /** Follows the other side of these conversations until the function that it gives is called. */
    watch(conversationIds) {
      watchLists.add(conversationIds);
      watcher.run();
      return () => {
        watchLists.delete(conversationIds);
        watcher.run();
      };
    },

    announceTyping(conversationId) {
      if (Date.now() - (announcedAt.get(conversationId) ?? 0) >= TYPING_EVERY) {
        announcedAt.set(conversationId, Date.now());
        socket.request('chat:typing', {conversationId}).catch(() => {});
      }
    },

    stop() {
      stops.forEach(stop => stop());
      typists.forEach(timer => clearTimeout(timer));
    },
  };
}
