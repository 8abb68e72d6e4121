import {randomUUID} from 'node:crypto';
import {messageProblems} from '@exhibition/rules/chat';
import {Refusal} from '@exhibition/rules/errors';
import {MINUTE} from '@exhibition/rules/time';
import {messagesOf, shownMessage} from './messageRows.js';
import {createWriter} from './writer.js';

const CATCH_UP_PAGE = 200;
const HISTORY_PAGE = 50;

const chipOf = ({id, exhibitorId, name, translations, imageUrl}) => ({
  id,
  exhibitorId,
  name,
  translations,
  imageUrl,
});

export function createMessages(
  services,
  {membership, announceChange, forget, areContacts, isOpen},
) {
  const {config, db, clock, realtime, limits} = services;
  const writer = createWriter(services);
  const sent = limits.create('chat', {
    count: config.chatPerMinute,
    period: MINUTE,
  });
  const typed = limits.create('typing', {count: 60, period: MINUTE});

  // Started with the first socket, so that the first message does not wait for it.
  realtime.onConnect(writer.start);

  async function extrasOf(caller, conversation, {attachment, productId, card}) {
    // The question matters more than its chip, which may have gone while it was queued.
    const product =
      productId &&
      (await services.stands.productChip(caller.eventId, productId));
    return {
      product: product && chipOf(product),
      attachment:
        attachment &&
        (await services.chat.attachments.attach(
          caller,
          conversation,
          attachment,
        )),
      card: card ? {userId: caller.userId} : undefined,
    };
  }

  const draftOf = (
    caller,
    {conversation, side},
    {clientId, text = ''},
    extras,
  ) => ({
    id: randomUUID(),
    conversationId: conversation.id,
    side,
    senderId: caller.userId,
    senderName: caller.name,
    clientId,
    text,
    fileUrl: extras?.attachment?.url ?? null,
    cardOf: extras?.card?.userId ?? null,
    isNote: extras?.meeting || extras?.call ? 1 : 0,
    extras: extras ? JSON.stringify(extras) : null,
    createdAt: clock.iso(),
  });

  // Runs before the acknowledgement, so that after a crash the resent message counts it.
  async function countStart(caller, {id, exhibitorId}) {
    await db.transaction().execute(async trx => {
      await trx
        .updateTable('conversations')
        .set({isStarted: 1})
        .where('id', '=', id)
        .execute();
      await services.stats.record(trx, caller, {
        id,
        type: 'chat_start',
        exhibitorId,
      });
    });
    forget(id);
  }

  /** Stores a message, tells the members, and gives it once it is committed. */
  async function deliver(conversation, draft) {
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
    return message;
  }

  /** A message that the caller has sent here before, if `clientId` names one. */
  async function findSent(caller, {conversationId, clientId}) {
    await membership(caller, conversationId);
    const row = await messagesOf(db, conversationId)
      .where('clientId', '=', clientId)
      .where('senderId', '=', caller.userId)
      .executeTakeFirst();
    return row && shownMessage(row);
  }

  return {
    close: writer.close,
    findSent,

    /** Checks a message and gives its `draft`. Runs in the order in which a socket sent. */
    async prepare(caller, input) {
      const fields = messageProblems(input);
      if (fields) {
        throw new Refusal('invalid', {fields});
      }
      await sent.spend(caller.userId);
      const member = await membership(caller, input.conversationId);
      const {conversation} = member;
      // One that arrived before the contact was removed is still acknowledged.
      if (
        conversation.peerId &&
        !(await areContacts(conversation)) &&
        !(await findSent(caller, input))
      ) {
        throw new Refusal('forbidden');
      }
      const hasExtras = input.attachment || input.productId || input.card;
      const extras = hasExtras && (await extrasOf(caller, conversation, input));
      return {conversation, draft: draftOf(caller, member, input, extras)};
    },

    async send(caller, {conversation, draft}) {
      const message = await deliver(conversation, draft);
      if (
        !conversation.isStarted &&
        message.conversationId === conversation.id
      ) {
        await countStart(caller, conversation);
      }
      return message;
    },

    async postNote(caller, conversationId, clientId, extras) {
      const member = await membership(caller, conversationId);
      return deliver(
        member.conversation,
        draftOf(caller, member, {clientId}, extras),
      );
    },

    async typing(caller, conversationId, socket) {
      await typed.spend(caller.userId);
      const {conversation} = await membership(caller, conversationId);
      if (await isOpen(conversation)) {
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
