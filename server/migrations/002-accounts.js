import {sql} from 'kysely';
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
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text', required)
    .addColumn('opensAt', 'text')
    .addColumn('timezone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('hallLayout', 'text', required)
    .addColumn('languages', 'text', required)
    .addColumn('isSample', 'integer', startingAt(0))
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    // What the person signs in with: their address, trimmed and in lower case.
    .addColumn('authId', 'text', column => column.notNull().unique())
    .addColumn('email', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('locale', 'text')
    .addColumn('timezone', 'text')
    .addColumn('isAdmin', 'integer', startingAt(0))
    .addColumn('passwordHash', 'text')
    .addColumn('passwordIssued', 'integer', startingAt(0))
    // The event of the first invitation: only its organisers can issue the first password.
    .addColumn('homeEventId', 'text', pointingTo('events'))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('generation', 'integer', required)
    .addColumn('inCookie', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'sessions', 'userId').execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'passwordResets', 'userId').execute();

  await db.schema
    .createTable('invitations')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('email', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('company', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('exhibitorId', 'text')
    .addColumn('locale', 'text')
    .addColumn('status', 'text', required)
    .addColumn('locked', 'integer', startingAt(0))
    .addColumn('codeHash', 'text')
    .addColumn('credentialsAt', 'text')
    .addColumn('enteredAt', 'text')
    .addColumn('mailId', 'text')
    .addColumn('searchText', 'text', required)
    .addColumn('version', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'invitations', 'userId', 'eventId').unique().execute();
  await index(db, 'invitations', 'eventId', 'email').unique().execute();
  await index(db, 'invitations', 'exhibitorId').execute();

  // A view, so that a stand's staff can never disagree with the invitations.
  await db.schema
    .createView('exhibitorStaff')
    .as(
      db
        .selectFrom('invitations')
        .select(['exhibitorId', 'userId', 'eventId', 'name'])
        .where('status', '!=', sql.lit('revoked'))
        .where('locked', '=', sql.lit(0))
        .where('exhibitorId', 'is not', null),
    )
    .execute();
}
