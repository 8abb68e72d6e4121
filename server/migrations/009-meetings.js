import {
  index,
  ownedBy,
  pointingTo,
  primary,
  required,
  startingAt,
} from './columns.js';

export async function up(db) {
  await db.schema
    .alterTable('events')
    .addColumn('meetingMinutes', 'integer', startingAt(30))
    .execute();

  await db.schema
    .createTable('meetings')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('requesterId', 'text', ownedBy('users'))
    .addColumn('exhibitorId', 'text', ownedBy('exhibitors'))
    .addColumn('assigneeId', 'text', pointingTo('users'))
    .addColumn('topic', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('slots', 'text', required)
    // While the slots await an answer: the side and person that proposed them, and the last one.
    .addColumn('proposedBy', 'text')
    .addColumn('proposerId', 'text')
    .addColumn('openUntil', 'text')
    .addColumn('startsAt', 'text')
    .addColumn('endsAt', 'text')
    // The zone of whoever speaks for the stand, in which the visitor sees "their time".
    .addColumn('standZone', 'text', required)
    .addColumn('endedBy', 'text')
    .addColumn('reason', 'text', startingAt(''))
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index(db, 'meetings', 'requesterId', 'endsAt').execute();
  await index(db, 'meetings', 'assigneeId', 'endsAt').execute();
  await index(db, 'meetings', 'exhibitorId').execute();
  await index(db, 'meetings', 'eventId').execute();

  await db.schema
    .createTable('availability')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('settings', 'text', required)
    .addPrimaryKeyConstraint('availability_key', ['userId', 'eventId'])
    .execute();
}
