import {index, ownedBy, required} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('analyticsEvents')
    .addColumn('eventId', 'text', ownedBy('events'))
    // No reference, so that totals outlive an account.
    .addColumn('userId', 'text', required)
    .addColumn('type', 'text', required)
    // Chosen by the device, and so unique only for one person.
    .addColumn('id', 'text', required)
    .addColumn('exhibitorId', 'text', column =>
      column.references('exhibitors.id').onDelete('cascade'),
    )
    // The product, document or other thing that it is about.
    .addColumn('subjectId', 'text')
    .addColumn('at', 'text', required)
    // A repeat visit is kept with 0 here, since a late batch can change which ones count.
    .addColumn('counted', 'integer', required)
    .addPrimaryKeyConstraint('analyticsEvents_key', [
      'eventId',
      'userId',
      'type',
      'id',
    ])
    .execute();
  await index(db, 'analyticsEvents', 'exhibitorId', 'at').execute();
}
