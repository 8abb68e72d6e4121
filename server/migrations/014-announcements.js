import {index, ownedBy, primary, required, startingAt} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('audience', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('translations', 'text', required)
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('at', 'text', required)
    .execute();
  await index(db, 'announcements', 'eventId', 'at').execute();

  await db.schema
    .createTable('announcementReads')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('announcementId', 'text', ownedBy('announcements'))
    .addPrimaryKeyConstraint('announcementReads_key', [
      'userId',
      'announcementId',
    ])
    .execute();
  await index(db, 'announcementReads', 'announcementId').execute();
}
