import {
  index,
  ownedBy,
  pointingTo,
  primary,
  required,
  startingAt,
} from './columns.js';

const translatedRecord = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn('id', 'text', primary)
    .addColumn('translations', 'text', startingAt('{}'))
    .addColumn('version', 'integer', startingAt(1));

async function createExhibitors(db) {
  await translatedRecord(db, 'exhibitors')
    .addColumn('eventId', 'text', ownedBy('events'))
    // The organiser's name for the company, by which invitations find the stand.
    .addColumn('companyKey', 'text', required)
    .addColumn('gridX', 'integer', required)
    .addColumn('gridY', 'integer', required)
    // The editable fields as last saved. The columns below hold them as last published.
    .addColumn('draft', 'text', startingAt('{}'))
    .addColumn('companyName', 'text', required)
    .addColumn('category', 'text', pointingTo('categories'))
    .addColumn('template', 'integer')
    .addColumn('colorPrimary', 'text')
    .addColumn('colorSecondary', 'text')
    .addColumn('logoUrl', 'text')
    .addColumn('bannerUrl', 'text')
    .addColumn('description', 'text', startingAt(''))
    .addColumn('videoUrl', 'text')
    .addColumn('published', 'integer', startingAt(0))
    .addColumn('publishedAt', 'text')
    // Derived at each change, so that neither the hall list nor search reads whole products.
    .addColumn('summary', 'text')
    .addColumn('searchText', 'text')
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index(db, 'exhibitors', 'eventId', 'companyKey').unique().execute();
  await index(db, 'exhibitors', 'eventId', 'gridX', 'gridY').unique().execute();
}

const standContent = (db, table) =>
  translatedRecord(db, table)
    .addColumn('exhibitorId', 'text', ownedBy('exhibitors'))
    .addColumn('position', 'integer', required)
    .addColumn('createdAt', 'text', required);

async function createSavedList(db, table, column, parent) {
  await db.schema
    .createTable(table)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn(column, 'text', ownedBy(parent))
    .addColumn('savedAt', 'text', required)
    .addPrimaryKeyConstraint(`${table}_key`, ['userId', column])
    .execute();
  await index(db, table, column).execute();
}

export async function up(db) {
  await translatedRecord(db, 'categories')
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('name', 'text', required)
    .addColumn('position', 'integer', required)
    .execute();
  await index(db, 'categories', 'eventId').execute();

  await createExhibitors(db);

  await standContent(db, 'products')
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', startingAt(''))
    .addColumn('imageUrl', 'text')
    .addColumn('isNew', 'integer', startingAt(0))
    .addColumn('launchDate', 'text')
    .addColumn('searchName', 'text', required)
    .addColumn('searchDescription', 'text', required)
    .execute();
  await index(db, 'products', 'exhibitorId', 'position').execute();

  await standContent(db, 'documents')
    .addColumn('title', 'text', required)
    .addColumn('fileUrl', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .execute();
  await index(db, 'documents', 'exhibitorId', 'position').execute();

  await createSavedList(db, 'favourites', 'productId', 'products');
  await createSavedList(db, 'savedStands', 'exhibitorId', 'exhibitors');
}
