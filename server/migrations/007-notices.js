import {sql} from 'kysely';
import {index, ownedBy, primary, required, startingAt} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('read', 'integer', startingAt(0))
    // Set while the notice is unread and has not been considered for a mail.
    .addColumn('mailDueAt', 'text')
    .addColumn('mailedAt', 'text')
    .execute();
  await index(db, 'notices', 'subjectId', 'kind', 'userId').unique().execute();
  await index(db, 'notices', 'userId', 'eventId', 'at').execute();
  await index(db, 'notices', 'mailDueAt')
    .where(sql.ref('mailDueAt'), 'is not', null)
    .execute();

  await db.schema
    .createTable('noticeSettings')
    .addColumn('userId', 'text', column =>
      ownedBy('users')(column).primaryKey(),
    )
    .addColumn('settings', 'text', required)
    .execute();
}
