import {randomUUID} from 'node:crypto';
import {messageProblems} from '@exhibition/rules/chat';
import {Refusal} from '@exhibition/rules/errors';
import {MINUTE} from '@exhibition/rules/time';
import {messagesOf, shownMessage} from './messageRows.js';
import {isBlocked} from './sides.js';
import {createWriter} from './writer.js';

const CATCH_UP_PAGE = 200;
const HISTORY_PAGE = 50;

export function createMessages(services, {membership, announceChange}) {
  const {config, db, clock, realtime, limits} = services;
  const writer = createWriter(services);
  const sent = limits.create('chat', {
    count: config.chatPerMinute,
    period: MINUTE,
  });
  const typed = limits.create('typing', {count: 60, period: MINUTE});

  // Started with the first socket, so that the first message does not wait for it.
  realtime.onConnect(writer.start);

  async function extrasOf(caller, conversation, {attachment, productId}) {
    const extras = {};
    if (productId) {
      // The question matters more than its chip, which may have gone while it was queued.
      const product = await services.stands.productChip(
        caller.eventId,
        productId,
      );
      const {id, exhibitorId, name, translations, imageUrl} = product ?? {};
      extras.product = product && {
        id,
        exhibitorId,
        name,
        translations,
        imageUrl,
      };
    }
    if (attachment) {
      extras.attachment = await services.chat.attachments.attach(
        caller,
        conversation,
        attachment,
      );
    }
    return JSON.stringify(extras);
  }

  // Repeats count too, and change nothing: the first attempt may have died before counting.
  const countStart = (caller, {id, exhibitorId}) =>
    services.stats.record(db, caller, {id, type: 'chat_start', exhibitorId});

  /** Stores a message, tells the members, and gives it once it is committed. */
  async function deliver(caller, conversation, draft) {
    const {seq, claimed, repeated, error} = await writer.write(draft);
    if (error) {
      throw new Refusal(error);
    }
    const message = shownMessage(repeated ?? {...draft, seq});
    if (!repeated) {
      realtime.to(conversation.rooms).emit('message:new', message);
    }
    if (claimed) {
      announceChange(conversation);
    }
    if (message.seq === 1 && message.conversationId === conversation.id) {
      await countStart(caller, conversation);
    }
    return message;
  }

  return {
    close: writer.close,
    deliver,

    /** Checks a message and gives its `draft`. Runs in the order in which a socket sent. */
    async prepare(caller, input) {
      const fields = messageProblems(input);
      if (fields) {
        throw new Refusal('invalid', {fields});
      }
      await sent.spend(caller.userId);
      const {conversation, side} = await membership(
        caller,
        input.conversationId,
      );
      const hasExtras = input.attachment || input.productId;
      const draft = {
        id: randomUUID(),
        conversationId: conversation.id,
        side,
        senderId: caller.userId,
        senderName: caller.name,
        clientId: input.clientId,
        text: input.text ?? '',
        fileUrl: input.attachment?.url ?? null,
        extras: hasExtras ? await extrasOf(caller, conversation, input) : null,
        createdAt: clock.iso(),
      };
      return {conversation, draft};
    },

    /** A message that the caller has sent here before, if `clientId` names one. */
    async findSent(caller, {conversationId, clientId}) {
      await membership(caller, conversationId);
      const row = await messagesOf(db, conversationId)
        .where('clientId', '=', clientId)
        .where('senderId', '=', caller.userId)
        .executeTakeFirst();
      return row && shownMessage(row);
    },

    async typing(caller, conversationId, socket) {
      await typed.spend(caller.userId);
      const {conversation} = await membership(caller, conversationId);
      if (!isBlocked(conversation)) {
        const {userId, name} = caller;
        socket
          .to(conversation.rooms)
          .emit('chat:typing', {conversationId, userId, name});
      }
    },

    async list(caller, conversationId, {before, after = 0, cursor = after}) {
      await membership(caller, conversationId);
      const messages = messagesOf(db, conversationId);
      if (before !== undefined) {
        const rows = await messages
          .$if(before > 0, query => query.where('seq', '<', before))
          .orderBy('seq', 'desc')
          .limit(HISTORY_PAGE)
          .execute();
        return {items: rows.reverse().map(shownMessage)};
      }
      const rows = await messages
        .where('seq', '>', cursor)
        .orderBy('seq')
        .limit(CATCH_UP_PAGE + 1)
        .execute();
      return {
        items: rows.slice(0, CATCH_UP_PAGE).map(shownMessage),
        next: rows[CATCH_UP_PAGE] && rows[CATCH_UP_PAGE - 1].seq,
      };
    },

    async listFiles(caller, conversationId, cursor) {
      await membership(caller, conversationId);
      const rows = await messagesOf(db, conversationId)
        .where('fileUrl', 'is not', null)
        .$if(Boolean(cursor), query => query.where('seq', '<', cursor))
        .orderBy('seq', 'desc')
        .limit(HISTORY_PAGE + 1)
        .execute();
      return {
        items: rows.slice(0, HISTORY_PAGE).map(shownMessage),
        next: rows[HISTORY_PAGE] && rows[HISTORY_PAGE - 1].seq,
      };
    },
  };
}
