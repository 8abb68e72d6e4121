// Messages on their way out. The shelf is the truth, because other tabs and later launches
// share it: a message is stored before it is sent, and removed only once the server has it.
import {OUTBOX_SIZE} from '@exhibition/rules/limits';
import {createQueue} from '@exhibition/rules/queue';
import {createRunner, isTemporary} from './retry.js';

const FULL = {error: 'outbox_full', max: OUTBOX_SIZE};
const NOT_STORED = {error: 'device_full'};

const isWaiting = entry => !entry.refusal;

const inOrder = (one, other) =>
  one.order - other.order || (one.clientId < other.clientId ? -1 : 1);

/**
 * An entry is `{clientId, order, conversationId?, exhibitorId?, refusal?, ...content}`.
 * `post` has `isOpen()`, `startConversation(exhibitorId)` and `send(entry)`.
 */
export function createOutbox({shelf, tabs, post, onChange}) {
  const inTurn = createQueue();
  let shown = new Map();
  let isStopped = false;

  const stored = async () =>
    (await shelf.entries()).map(([, entry]) => entry).sort(inOrder);

  async function show() {
    // An unchanged entry stays the same object, so that its bubble is not drawn again.
    shown = new Map(
      (await stored()).map(entry => {
        const text = JSON.stringify(entry);
        return [text, shown.get(text) ?? entry];
      }),
    );
    if (!isStopped) {
      onChange([...shown.values()]);
    }
  }

  /** A stopped outbox writes nothing, since a sign-out may just have wiped its shelf. */
  const edit = change =>
    inTurn(async () => {
      await tabs.withLock('edit', async () => {
        const entries = await stored();
        if (isStopped) {
          throw {error: 'cancelled'};
        }
        await change(entries);
      });
      await show();
    });

  const amend = (clientId, change) =>
    edit(entries => {
      const entry = entries.find(each => each.clientId === clientId);
      return entry && change(entry, entries);
    });

  const refuse = ({clientId}, refusal) =>
    amend(clientId, entry => shelf.write(clientId, {...entry, refusal}));

  // Stored before sending: once the event has ended, a resend could not find it out again.
  const address = (exhibitorId, conversationId) =>
    edit(entries =>
      Promise.all(
        entries
          .filter(
            entry => entry.exhibitorId === exhibitorId && !entry.conversationId,
          )
          .map(entry =>
            shelf.write(entry.clientId, {...entry, conversationId}),
          ),
      ),
    );

  const remove = clientId => amend(clientId, () => shelf.remove(clientId));

  // The place comes from the queue itself, so a device's clock cannot reorder it.
  function append(entry, entries) {
    if (entries.filter(isWaiting).length >= OUTBOX_SIZE) {
      throw FULL;
    }
    const order = (entries.at(-1)?.order ?? 0) + 1;
    return shelf.write(entry.clientId, {...entry, order}).catch(() => {
      throw NOT_STORED;
    });
  }

  const canSend = () => !isStopped && post.isOpen();

  /** Gives true if there may be more to do. */
  async function advance() {
    const entry = (await inTurn(stored)).find(isWaiting);
    if (!entry || !canSend()) {
      return false;
    }
    try {
      if (entry.conversationId) {
        await post.send(entry);
        await remove(entry.clientId);
      } else {
        const conversationId = await post.startConversation(entry.exhibitorId);
        await address(entry.exhibitorId, conversationId);
      }
    } catch (failure) {
      if (isTemporary(failure)) {
        throw failure;
      }
      await refuse(entry, failure);
    }
    return true;
  }

  const sender = createRunner(async () => {
    let hasMore = true;
    while (hasMore && canSend()) {
      hasMore = await tabs.withLock('send', advance);
    }
  });

  return {
    remove,

    /** Shows what is stored, and sends what waits. */
    async resume() {
      await inTurn(show);
      sender.run();
    },

    /** Settles once the message is safe on the device. */
    async add(entry) {
      await edit(entries => append(entry, entries));
      sender.run();
    },

    /** A refused message joins the end of the queue under the same id. */
    async retry(clientId) {
      await amend(
        clientId,
        ({refusal, ...entry}, entries) => refusal && append(entry, entries),
      );
      sender.run();
    },

    stop() {
      isStopped = true;
      sender.stop();
    },
  };
}
