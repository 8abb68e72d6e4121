// Every row about a person hangs from their card, so deleting the card deletes them all.
import {
  index,
  ownedBy,
  pointingTo,
  primary,
  required,
  startingAt,
} from './columns.js';

const goesWithCardOf = (table, column) => builder =>
  builder.addForeignKeyConstraint(
    `${table}_${column}_card`,
    ['eventId', column],
    'cards',
    ['eventId', 'userId'],
    key => key.onDelete('cascade'),
  );

const partOfCard = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn('eventId', 'text', required)
    .addColumn('userId', 'text', required)
    .$call(goesWithCardOf(table, 'userId'));

async function createCards(db) {
  // Outlives the card, so that a deleted one is not filled in again.
  await db.schema
    .alterTable('invitations')
    .addColumn('cardFilled', 'integer', startingAt(0))
    .execute();

  await db.schema
    .createTable('cards')
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('name', 'text', required)
    .addColumn('title', 'text', startingAt(''))
    .addColumn('company', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('email', 'text')
    .addColumn('website', 'text')
    .addColumn('photoUrl', 'text')
    .addColumn('shareOnVisit', 'integer', startingAt(0))
    .addColumn('listed', 'integer', startingAt(0))
    .addColumn('interests', 'text', startingAt('[]'))
    // Name, title and company, folded. Also the order of lists.
    .addColumn('searchText', 'text', required)
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('cards_key', ['eventId', 'userId'])
    .execute();
  await index(db, 'cards', 'eventId', 'searchText', 'userId').execute();

  // When `shareOnVisit` was on, since a visit can be reported days after it happened.
  await partOfCard(db, 'sharePeriods')
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text')
    .execute();
  await index(db, 'sharePeriods', 'eventId', 'userId').execute();

  await partOfCard(db, 'cardCodes')
    .addColumn('codeHash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'cardCodes', 'eventId', 'userId').execute();
}

async function createSwaps(db) {
  await db.schema
    .createTable('cardSwaps')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', required)
    .addColumn('pairKey', 'text', required)
    .addColumn('fromUserId', 'text', required)
    // A request to a stand has no person until one of its staff accepts.
    .addColumn('toUserId', 'text')
    .addColumn('exhibitorId', 'text', column =>
      column.references('exhibitors.id').onDelete('cascade'),
    )
    // The name by which the sender knew the other side, which is all that asking reveals.
    .addColumn('toName', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('status', 'text', required)
    // Who declined, withdrew or removed it.
    .addColumn('endedBy', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('changedAt', 'text', required)
    .$call(goesWithCardOf('cardSwaps', 'fromUserId'))
    .$call(goesWithCardOf('cardSwaps', 'toUserId'))
    .execute();
  await index(db, 'cardSwaps', 'eventId', 'pairKey').unique().execute();
  await index(db, 'cardSwaps', 'eventId', 'fromUserId').execute();
  await index(db, 'cardSwaps', 'eventId', 'toUserId').execute();
  await index(db, 'cardSwaps', 'exhibitorId').execute();

  await partOfCard(db, 'contactNotes')
    .addColumn('contactId', 'text', required)
    .addColumn('note', 'text', required)
    .addPrimaryKeyConstraint('contactNotes_key', [
      'eventId',
      'userId',
      'contactId',
    ])
    .$call(goesWithCardOf('contactNotes', 'contactId'))
    .execute();
  await index(db, 'contactNotes', 'eventId', 'contactId').execute();
}

async function createLeads(db) {
  // A card given to a stand by a swap. It stays when the member of staff who took it goes.
  await partOfCard(db, 'standShares')
    .addColumn('exhibitorId', 'text', ownedBy('exhibitors'))
    .addColumn('swapId', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('standShares_key', [
      'exhibitorId',
      'userId',
      'swapId',
    ])
    .execute();
  await index(db, 'standShares', 'eventId', 'userId').execute();

  // What a team adds to a lead. Whether the person is a lead is never stored.
  await partOfCard(db, 'leadDetails')
    .addColumn('exhibitorId', 'text', ownedBy('exhibitors'))
    .addColumn('rating', 'integer', startingAt(0))
    .addColumn('tags', 'text', startingAt('[]'))
    .addColumn('ownerId', 'text', pointingTo('users'))
    .addColumn('note', 'text', startingAt(''))
    .addColumn('version', 'integer', startingAt(1))
    .addPrimaryKeyConstraint('leadDetails_key', ['exhibitorId', 'userId'])
    .execute();
  await index(db, 'leadDetails', 'eventId', 'userId').execute();

  await index(
    db,
    'analyticsEvents',
    'exhibitorId',
    'userId',
    'type',
    'at',
  ).execute();
}

export async function up(db) {
  await createCards(db);
  await createSwaps(db);
  await createLeads(db);
}
