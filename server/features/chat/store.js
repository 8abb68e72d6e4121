// Stores the messages that arrived together in one transaction, so they share one disk sync.
import {sql} from 'kysely';
import {insertRows, lockRows, tableOf} from '../../core/database.js';
import {columnOf, isBlocked, lastSeqOf} from './sides.js';

const keyOf = ({senderId, clientId}) => `${senderId} ${clientId}`;

const KEY = {clientId: 'text', senderId: 'text'};

const MESSAGE = {
  ...KEY,
  conversationId: 'text',
  seq: 'integer',
  id: 'text',
  side: 'text',
  senderName: 'text',
  text: 'text',
  fileUrl: 'text',
  cardOf: 'text',
  isNote: 'integer',
  extras: 'text',
  createdAt: 'text',
};

const HEAD = {
  id: 'text',
  lastSeqA: 'integer',
  lastSeqB: 'integer',
  wordsSeqA: 'integer',
  wordsSeqB: 'integer',
  assigneeId: 'text',
  lastMessageAt: 'text',
};

async function storedBefore(trx, drafts) {
  const {rows} = await sql`
    select messages.* from ${tableOf(trx, KEY, drafts)} as draft cross join messages
    where messages."clientId" = draft."clientId" and messages."senderId" = draft."senderId"`.execute(
    trx,
  );
  return rows;
}

const saveHeads = (trx, conversations) =>
  sql`
    update conversations set
      "lastSeqA" = head."lastSeqA",
      "lastSeqB" = head."lastSeqB",
      "wordsSeqA" = head."wordsSeqA",
      "wordsSeqB" = head."wordsSeqB",
      "assigneeId" = head."assigneeId",
      "lastMessageAt" = head."lastMessageAt",
      "noticesOwedSince" = coalesce("noticesOwedSince", head."lastMessageAt")
    from ${tableOf(trx, HEAD, conversations)} as head
    where conversations.id = head.id`.execute(trx);

/**
 * Gives, for each draft, `{seq, claimed}` if it was stored, `{repeated: row}` if it had been
 * before, or `{error}`. One draft's fate never affects another's.
 */
export async function storeMessages(trx, drafts) {
  const ids = [...new Set(drafts.map(draft => draft.conversationId))];
  const conversations = new Map(
    (await lockRows(trx, 'conversations', ids, 'lastSeqA')).map(row => [
      row.id,
      row,
    ]),
  );
  const earlier = await storedBefore(trx, drafts);
  const known = new Map(earlier.map(row => [keyOf(row), row]));
  const rows = [];
  const moved = new Set();

  const outcomes = drafts.map(draft => {
    const conversation = conversations.get(draft.conversationId);
    const repeated = known.get(keyOf(draft));
    if (repeated) {
      return {repeated};
    }
    if (!conversation || isBlocked(conversation)) {
      return {error: conversation ? 'blocked' : 'not_found'};
    }
    const row = {...draft, seq: lastSeqOf(conversation) + 1};
    const claimed = Boolean(
      !draft.isNote &&
      draft.side === 'b' &&
      conversation.exhibitorId &&
      !conversation.assigneeId,
    );
    conversation[columnOf('lastSeq', draft.side)] = row.seq;
    conversation.lastMessageAt = draft.createdAt;
    if (!draft.isNote) {
      conversation[columnOf('wordsSeq', draft.side)] = row.seq;
    }
    if (claimed) {
      conversation.assigneeId = draft.senderId;
    }
    known.set(keyOf(row), row);
    rows.push(row);
    moved.add(conversation);
    return {seq: row.seq, claimed};
  });

  if (rows.length > 0) {
    await insertRows(trx, 'messages', MESSAGE, rows).execute();
    await saveHeads(trx, [...moved]);
  }
  return outcomes;
}
