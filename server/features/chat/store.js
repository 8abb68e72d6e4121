// Stores the messages that arrived together in one transaction, so they share one disk sync.
import {sql} from 'kysely';
import {lockRows} from '../../core/database.js';
import {columnOf, isBlocked, lastSeqOf} from './sides.js';

const keyOf = ({senderId, clientId}) => `${senderId} ${clientId}`;

async function saveHeads(trx, conversations) {
  const rows = conversations.map(
    ({
      id,
      lastSeqA,
      lastSeqB,
      wordsSeqA,
      wordsSeqB,
      assigneeId,
      lastMessageAt,
    }) =>
      sql`(${id}, ${lastSeqA}, ${lastSeqB}, ${wordsSeqA}, ${wordsSeqB}, ${assigneeId}, ${lastMessageAt})`,
  );
  await sql`
    with head (id, a, b, words_a, words_b, assignee, at) as (values ${sql.join(rows)})
    update conversations set
      "lastSeqA" = cast(head.a as integer),
      "lastSeqB" = cast(head.b as integer),
      "wordsSeqA" = cast(head.words_a as integer),
      "wordsSeqB" = cast(head.words_b as integer),
      "assigneeId" = head.assignee,
      "lastMessageAt" = head.at,
      "noticesOwedSince" = coalesce("noticesOwedSince", head.at)
    from head where conversations.id = head.id`.execute(trx);
}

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
  const earlier = await trx
    .selectFrom('messages')
    .selectAll()
    .where(
      'clientId',
      'in',
      drafts.map(draft => draft.clientId),
    )
    .where('senderId', 'in', [...new Set(drafts.map(draft => draft.senderId))])
    .execute();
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
    await trx.insertInto('messages').values(rows).execute();
    await saveHeads(trx, [...moved]);
  }
  return outcomes;
}
