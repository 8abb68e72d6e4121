import {index, primary, required} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'text', required)
    .execute();

  // Things that happen once in an installation's life.
  await db.schema
    .createTable('milestones')
    .addColumn('name', 'text', primary)
    .addColumn('at', 'text', required)
    .execute();

  await db.schema
    .createTable('mails')
    .addColumn('id', 'text', primary)
    .addColumn('letter', 'text')
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'text', required)
    .execute();
  await index(db, 'mails', 'state', 'dueAt').execute();
}
