import {index} from './columns.js';

export async function up(db) {
  // No query reads it, and every reported event paid for it.
  await db.schema.dropIndex('analyticsEvents_exhibitorId_at').execute();

  // With these, whether someone is a lead is answered from indexes alone.
  await db.schema.dropIndex('sharePeriods_eventId_userId').execute();
  await index(
    db,
    'sharePeriods',
    'eventId',
    'userId',
    'startsAt',
    'endsAt',
  ).execute();
  await index(db, 'standShares', 'exhibitorId', 'userId', 'at').execute();
}
