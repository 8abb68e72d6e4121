import {sql} from 'kysely';
import {
  index,
  ownedBy,
  pointingTo,
  primary,
  required,
  startingAt,
} from './columns.js';

// Side A is `userId`. Side B is the team of `exhibitorId`, or else the person `peerId`.
const withSide = (table, side) =>
  table
    .addColumn(`lastSeq${side}`, 'integer', startingAt(0))
    // Its last message that is no note about a meeting: only those ask or answer anything.
    .addColumn(`wordsSeq${side}`, 'integer', startingAt(0))
    .addColumn(`readSeq${side}`, 'integer', startingAt(0))
    .addColumn(`noticedSeq${side}`, 'integer', startingAt(0))
    .addColumn(`blocked${side}`, 'integer', startingAt(0))
    .addColumn(`searchText${side}`, 'text', required);

const partyIn = table => column =>
  column.references(`${table}.id`).onDelete('cascade');

export async function up(db) {
  const conversations = db.schema
    .createTable('conversations')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    // Both parties' ids, so that one pair has one conversation.
    .addColumn('pairKey', 'text', required)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('exhibitorId', 'text', partyIn('exhibitors'))
    .addColumn('peerId', 'text', partyIn('users'))
    .addColumn('assigneeId', 'text', pointingTo('users'))
    // Set once someone has written in it. A note about a meeting starts no chat.
    .addColumn('isStarted', 'integer', startingAt(0))
    .addColumn('lastMessageAt', 'text')
    // Set with a message and cleared once its notices are written, so a crash loses none.
    .addColumn('noticesOwedSince', 'text')
    .addColumn('createdAt', 'text', required);
  await withSide(withSide(conversations, 'A'), 'B').execute();
  await index(db, 'conversations', 'eventId', 'pairKey').unique().execute();
  for (const column of [
    'userId',
    'exhibitorId',
    'peerId',
    'assigneeId',
    'noticesOwedSince',
  ]) {
    await index(db, 'conversations', column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }

  await db.schema
    .createTable('messages')
    .addColumn('conversationId', 'text', ownedBy('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('side', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('senderName', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('fileUrl', 'text')
    .addColumn('cardOf', 'text')
    .addColumn('isNote', 'integer', required)
    // What the message carries besides text, such as an attachment or a product.
    .addColumn('extras', 'text')
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('messages_pkey', ['conversationId', 'seq'])
    .execute();
  await index(db, 'messages', 'clientId', 'senderId').unique().execute();
  await db.schema
    .createIndex('messages_files')
    .on('messages')
    .columns(['conversationId', 'seq'])
    .where(sql.ref('fileUrl'), 'is not', null)
    .execute();

  await index(db, 'messages', 'cardOf')
    .where(sql.ref('cardOf'), 'is not', null)
    .execute();

  await db.schema
    .createTable('savedReplies')
    .addColumn('id', 'text', primary)
    .addColumn('exhibitorId', 'text', ownedBy('exhibitors'))
    .addColumn('language', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'savedReplies', 'exhibitorId').execute();

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('conversationId', 'text', ownedBy('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('reporterId', 'text', ownedBy('users'))
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('resolved', 'integer', startingAt(0))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'reports', 'conversationId', 'seq', 'reporterId')
    .unique()
    .execute();
  await index(db, 'reports', 'eventId', 'createdAt').execute();
}
