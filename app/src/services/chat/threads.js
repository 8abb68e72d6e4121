// Threads as the server has them. The socket only hints: whatever it may have missed is read
// by sequence number, in the same way on opening, on every connect and on noticing a gap.
import {createRunner, isTemporary} from './retry.js';
import {fromLatest, hasGap, hasOlder, withMessages} from './timeline.js';

const CACHED_THREADS = 30;
const CACHED_MESSAGES = 50;

export const BLANK_THREAD = {messages: []};

// Read marks only move forward, whichever of a reply and a socket event comes first.
const withMarks = (conversation, {readSeq = 0, peerReadSeq = 0} = {}) => ({
  ...conversation,
  readSeq: Math.max(conversation.readSeq, readSeq),
  peerReadSeq: Math.max(conversation.peerReadSeq, peerReadSeq),
});

/**
 * A thread is `{conversation?, messages, cursor?, failure?, older?}`, where `older` is
 * `loading` or `failed`. `read(path, params)` asks the server about conversations.
 */
export function createThreads({shelf, read, onChange}) {
  const threads = new Map();
  const runners = new Map();
  const viewers = new Map();
  let isStopped = false;

  const threadOf = id => threads.get(id) ?? BLANK_THREAD;

  function update(id, changes) {
    if (!isStopped) {
      threads.set(id, {...threadOf(id), ...changes});
      onChange(id, threadOf(id));
    }
  }

  function keep(id) {
    const {conversation, messages, cursor} = threadOf(id);
    if (conversation && cursor !== undefined && !isStopped) {
      shelf.write(id, {
        conversation,
        cursor,
        messages: messages
          .filter(({seq}) => seq <= cursor)
          .slice(-CACHED_MESSAGES),
      });
    }
  }

  function describe(conversation) {
    const known = threadOf(conversation.id).conversation;
    update(conversation.id, {conversation: withMarks(conversation, known)});
  }

  async function readMessages(id) {
    const {cursor} = threadOf(id);
    const missed =
      cursor !== undefined && (await read(`/${id}/messages`, {after: cursor}));
    if (missed && !missed.next) {
      update(id, withMessages(threadOf(id), missed.items));
    } else {
      // Far behind, the latest page comes first and the rest by scrolling.
      const {items} = await read(`/${id}/messages`, {before: 0});
      update(id, fromLatest(threadOf(id), items));
    }
  }

  async function catchUp(id) {
    const results = await Promise.allSettled([
      read(`/${id}`).then(describe),
      readMessages(id),
    ]);
    const failure = results.find(result => result.reason)?.reason;
    if (failure && !isTemporary(failure)) {
      update(id, {
        messages: [],
        cursor: undefined,
        conversation: undefined,
        failure,
      });
      await shelf.remove(id);
      return;
    }
    update(id, {failure});
    keep(id);
    if (failure && viewers.get(id) > 0) {
      throw failure;
    }
  }

  function sync(id) {
    if (!runners.has(id) && !isStopped) {
      runners.set(
        id,
        createRunner(() => catchUp(id)),
      );
    }
    return runners.get(id)?.run();
  }

  return {
    sync,
    describe,

    /** What the list knows is enough to write in a thread that was never opened here. */
    introduce: conversation =>
      threadOf(conversation.id).conversation ?? describe(conversation),

    refresh: id => threads.has(id) && sync(id),

    async restore() {
      const writtenAt = ([, {messages}]) => messages.at(-1)?.createdAt ?? '';
      const copies = (await shelf.entries()).sort((one, other) =>
        writtenAt(one) < writtenAt(other) ? 1 : -1,
      );
      copies.slice(CACHED_THREADS).forEach(([id]) => shelf.remove(id));
      for (const [id, copy] of copies.slice(0, CACHED_THREADS)) {
        const {
          cursor,
          messages,
          conversation = copy.conversation,
        } = threadOf(id);
        if (cursor === undefined) {
          update(id, {conversation, ...withMessages(copy, messages)});
        }
      }
    },

    /** Keeps a thread up to date until the function that it gives is called. */
    open(id) {
      viewers.set(id, (viewers.get(id) ?? 0) + 1);
      sync(id);
      return () => viewers.set(id, viewers.get(id) - 1);
    },

    syncOpen: () => viewers.forEach((count, id) => count > 0 && sync(id)),

    receive(message) {
      const id = message.conversationId;
      update(id, withMessages(threadOf(id), [message]));
      if (hasGap(threadOf(id))) {
        sync(id);
      } else {
        keep(id);
      }
    },

    noteRead({conversationId: id, side, seq}) {
      const {conversation} = threadOf(id);
      if (conversation) {
        const mark = side === conversation.side ? 'readSeq' : 'peerReadSeq';
        update(id, {conversation: withMarks(conversation, {[mark]: seq})});
        keep(id);
      } else if (threads.has(id)) {
        sync(id);
      }
    },

    async loadOlder(id) {
      if (!hasOlder(threadOf(id)) || threadOf(id).older === 'loading') {
        return;
      }
      const before = threadOf(id).messages[0].seq;
      update(id, {older: 'loading'});
      try {
        const {items} = await read(`/${id}/messages`, {before});
        // The thread may have jumped to its latest page meanwhile.
        const fits = threadOf(id).messages[0]?.seq === before;
        update(id, {
          ...withMessages(threadOf(id), fits ? items : []),
          older: undefined,
        });
      } catch {
        update(id, {older: 'failed'});
      }
    },

    stop() {
      isStopped = true;
      runners.forEach(runner => runner.stop());
    },
  };
}
