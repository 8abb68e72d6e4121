// How stands, products, documents and categories are stored.
import {hasEdits} from '@exhibition/rules/merge';

export const fromRow = row =>
  row && {...row, translations: JSON.parse(row.translations)};

/** Without what was left empty, so that readers of those languages get the original. */
export const filledTranslations = (translations = {}) =>
  Object.fromEntries(
    Object.entries(translations)
      .filter(([, texts]) => hasEdits({}, texts))
      .map(([language, texts]) => [
        language,
        Object.fromEntries(Object.entries(texts).filter(([, text]) => text)),
      ]),
  );

export const toRow = record => ({
  ...record,
  translations: JSON.stringify(filledTranslations(record.translations)),
});

/** The position after all of `rows`. */
export const nextPosition = rows =>
  Math.max(0, ...rows.map(row => row.position + 1));

/** A stand's `products` or `documents`, in order. */
export async function contentOf(trx, table, exhibitorId) {
  const rows = await trx
    .selectFrom(table)
    .selectAll()
    .where('exhibitorId', '=', exhibitorId)
    .orderBy('position')
    .execute();
  return rows.map(fromRow);
}

export async function categoriesOf(trx, eventId) {
  const rows = await trx
    .selectFrom('categories')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('position')
    .execute();
  return rows.map(fromRow);
}

export const publishedStands = (trx, eventId) =>
  trx
    .selectFrom('exhibitors')
    .where('exhibitors.eventId', '=', eventId)
    .where('published', '=', 1);

/** The products that visitors can see, with their company's name. */
export const publishedProducts = (trx, eventId) =>
  publishedStands(trx, eventId)
    .innerJoin('products', 'products.exhibitorId', 'exhibitors.id')
    .selectAll('products')
    .select('companyName');

/** A product as it is shown outside its stand. */
export const tileOf = ({
  id,
  exhibitorId,
  companyName,
  name,
  imageUrl,
  isNew,
  launchDate,
  translations,
}) => ({
  id,
  exhibitorId,
  companyName,
  name,
  imageUrl,
  isNew: Boolean(isNew),
  launchDate,
  translations: filledTranslations(
    mapTranslations(translations, texts => ({name: texts.name})),
  ),
});

export const mapTranslations = (translations, change) =>
  Object.fromEntries(
    Object.entries(translations).map(([language, texts]) => [
      language,
      change(texts),
    ]),
  );

/** A stand owns its logos, banners, product pictures and documents alike. */
export const FILE_OWNER = 'stand';

export const asFileOwner = id => ({kind: FILE_OWNER, id});
