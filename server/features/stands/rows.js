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

/**
 * Products with their stand's name and state, for `isShownIn`. Were the event a condition of
 * the query, SQLite would walk all of its products instead of looking up the wanted ones.
 */
export const productsWithStand = trx =>
  trx
    .selectFrom('products')
    .innerJoin('exhibitors', 'exhibitors.id', 'products.exhibitorId')
    .selectAll('products')
    .select(['companyName', 'eventId', 'published']);

export const isShownIn = eventId => row =>
  row.published === 1 && row.eventId === eventId;

/** Those rows of a `productsWithStand` query that the event's visitors can see, as tiles. */
export const shownTiles = async (query, eventId) =>
  (await query.execute()).filter(isShownIn(eventId)).map(fromRow).map(tileOf);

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
