import {index, ownedBy, primary, required, startingAt} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('exhibitors')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('companyName', 'text', required)
    // The organiser's name for the company, by which invitations find the stand.
    .addColumn('companyKey', 'text', required)
    .addColumn('gridX', 'integer', required)
    .addColumn('gridY', 'integer', required)
    .addColumn('published', 'integer', startingAt(0))
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index(db, 'exhibitors', 'eventId', 'companyKey').unique().execute();
  await index(db, 'exhibitors', 'eventId', 'gridX', 'gridY').unique().execute();
}
