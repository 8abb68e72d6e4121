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
    .createTable('seminars')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('exhibitorId', 'text', pointingTo('exhibitors'))
    .addColumn('title', 'text', required)
    .addColumn('speakerText', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('translations', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text', required)
    .addColumn('startedAt', 'text')
    // When a host stopped it, or its time ran out.
    .addColumn('stoppedAt', 'text')
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index(db, 'seminars', 'eventId').execute();
  await index(db, 'seminars', 'stoppedAt', 'endsAt').execute();

  await db.schema
    .createTable('seminarCrew')
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addColumn('userId', 'text', ownedBy('users'))
    // The language that they interpret into. A host's is empty.
    .addColumn('language', 'text', required)
    .addPrimaryKeyConstraint('seminarCrew_key', [
      'seminarId',
      'userId',
      'language',
    ])
    .execute();
  await index(db, 'seminarCrew', 'userId').execute();

  await db.schema
    .createTable('agendaItems')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addPrimaryKeyConstraint('agendaItems_key', ['userId', 'seminarId'])
    .execute();
  await index(db, 'agendaItems', 'seminarId').execute();

  // What a calendar needs to cancel a deleted seminar, for each person who had saved it.
  await db.schema
    .createTable('agendaCancellations')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('seminarId', 'text', required)
    .addColumn('seminar', 'text', required)
    .addPrimaryKeyConstraint('agendaCancellations_key', ['userId', 'seminarId'])
    .execute();

  await db.schema
    .createTable('questions')
    .addColumn('id', 'text', primary)
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('text', 'text', required)
    // Changed together with `questionVotes`, so that a list never has to count them.
    .addColumn('upvotes', 'integer', startingAt(0))
    .addColumn('answered', 'integer', startingAt(0))
    .addColumn('hidden', 'integer', startingAt(0))
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'questions', 'seminarId').execute();
  await index(db, 'questions', 'userId', 'seminarId', 'clientId')
    .unique()
    .execute();

  await db.schema
    .createTable('questionVotes')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('questionId', 'text', ownedBy('questions'))
    .addPrimaryKeyConstraint('questionVotes_key', ['userId', 'questionId'])
    .execute();
  await index(db, 'questionVotes', 'questionId').execute();
}
