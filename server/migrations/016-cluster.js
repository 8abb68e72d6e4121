import {primary, required} from './columns.js';

export async function up(db) {
  // One row for each running node: how many entries it has sent to the others.
  await db.schema
    .createTable('nodes')
    .addColumn('id', 'text', primary)
    .addColumn('sent', 'bigint', required)
    .execute();
}
