import {index, ownedBy, pointingTo, primary, required} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('files')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('uploaderId', 'text', pointingTo('users'))
    .addColumn('purpose', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('ownerKind', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'files', 'ownerKind', 'ownerId').execute();
  await index(db, 'files', 'eventId').execute();
  await index(db, 'files', 'uploaderId').execute();
}
