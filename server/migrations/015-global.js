import {startingAt} from './columns.js';

export async function up(db) {
  await db.schema.alterTable('users').addColumn('formats', 'text').execute();
  await db.schema
    .alterTable('users')
    .addColumn('zoneChosen', 'integer', startingAt(0))
    .execute();
}
