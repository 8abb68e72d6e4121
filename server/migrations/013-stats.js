import {SqliteAdapter, sql} from 'kysely';
import {ownedBy, required, startingAt} from './columns.js';

export async function up(db) {
  // SQLite would otherwise store each bucket twice, in the table and in its key.
  const storage =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql`without rowid`
      : sql``;
  await db.schema
    .createTable('statBuckets')
    .addColumn('eventId', 'text', ownedBy('events'))
    // 0 or 1. A rebuild fills one while the other can still be read.
    .addColumn('edition', 'integer', required)
    // `hour` or `day`, with its start as the slot; `all`; or `product`, with its id as the slot.
    .addColumn('span', 'text', required)
    // Empty for the whole event.
    .addColumn('exhibitorId', 'text', required)
    .addColumn('slot', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('uniqueUsers', 'integer', required)
    .addPrimaryKeyConstraint('statBuckets_key', [
      'eventId',
      'edition',
      'span',
      'exhibitorId',
      'slot',
      'type',
    ])
    .modifyEnd(storage)
    .execute();

  await db.schema
    .createTable('statProgress')
    .addColumn('eventId', 'text', column =>
      ownedBy('events')(column).primaryKey(),
    )
    // The edition that is kept up to date, and the zone of its hours and days.
    .addColumn('edition', 'integer', startingAt(0))
    .addColumn('timezone', 'text', required)
    // The zone of the other edition, if there is one.
    .addColumn('earlierZone', 'text')
    // During a rebuild, the last user id that it has counted.
    .addColumn('builtUpTo', 'text')
    .execute();
  // What earlier versions recorded is counted when it is first read.
  await db
    .insertInto('statProgress')
    .columns(['eventId', 'timezone', 'builtUpTo'])
    .expression(
      db
        .selectFrom('events')
        .select(['id', 'timezone', sql.lit('').as('builtUpTo')]),
    )
    .execute();

  // On an anonymised visit: the widest span in which it counts as a visitor of the event.
  await db.schema
    .alterTable('analyticsEvents')
    .addColumn('firstIn', 'text')
    .execute();

  // After "Delete my content", a report of anything up to this instant is dropped.
  await db.schema
    .alterTable('invitations')
    .addColumn('erasedUntil', 'text')
    .execute();
}
