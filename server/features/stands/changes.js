// Every change that staff make goes through `changeStand`, which keeps all that is derived
// from a stand in step with it.
import {excerptOf} from '@exhibition/rules/hall';
import {inEveryLanguage, searchable} from '@exhibition/rules/standSearch';
import {toIso, toMillis} from '@exhibition/rules/time';
import {lockRow} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {
  asFileOwner,
  contentOf,
  fromRow,
  mapTranslations,
  tileOf,
} from './rows.js';

const MOSAIC_PICTURES = 2;

/** What the hall list needs of a stand's description and products, in every language. */
function summaryOf(stand, products) {
  const newest = products
    .filter(product => product.isNew)
    .reduce(
      (latest, product) =>
        latest?.createdAt > product.createdAt ? latest : product,
      undefined,
    );
  const excerpt = ({description}) => ({excerpt: excerptOf(description)});
  return {
    ...excerpt(stand),
    translations: mapTranslations(stand.translations, excerpt),
    productCount: products.length,
    productImages: products
      .map(product => product.imageUrl)
      .filter(Boolean)
      .slice(0, MOSAIC_PICTURES),
    newest: newest && tileOf({...newest, companyName: stand.companyName}),
    newestAt: newest?.createdAt,
  };
}

/** The columns that are derived from a published stand and its products. */
export const derivedColumns = (stand, products) => ({
  summary: JSON.stringify(summaryOf(stand, products)),
  searchText: searchable([
    stand.companyName,
    ...inEveryLanguage(stand, 'description'),
  ]),
});

export function createChanges({db, clock, files, bus, realtime}) {
  // `updatedAt` always moves on, even within a millisecond, since cached replies depend on it.
  const touch = (trx, {id, updatedAt}) =>
    trx
      .updateTable('exhibitors')
      .set({updatedAt: toIso(Math.max(clock.now(), toMillis(updatedAt) + 1))})
      .where('id', '=', id)
      .execute();

  async function settle(trx, id, isVisible) {
    const stand = fromRow(
      await trx
        .selectFrom('exhibitors')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst(),
    );
    const products = await contentOf(trx, 'products', id);
    const documents = await contentOf(trx, 'documents', id);
    await files.keepOnly(trx, asFileOwner(id), [
      ...[stand, JSON.parse(stand.draft)].flatMap(look => [
        look.logoUrl,
        look.bannerUrl,
      ]),
      ...products.map(product => product.imageUrl),
      ...documents.map(document => document.fileUrl),
    ]);
    if (isVisible) {
      await trx
        .updateTable('exhibitors')
        .set(derivedColumns(stand, products))
        .where('id', '=', id)
        .execute();
    }
  }

  /**
   * Runs `work(trx, stand)` under the lock of the caller's stand. `showsIf(stand)` says
   * whether visitors will see a difference: by default, if it is published.
   */
  return async function changeStand(
    {eventId, exhibitorId},
    work,
    showsIf = stand => stand.published,
  ) {
    let isVisible;
    const result = await db.transaction().execute(async trx => {
      const stand = fromRow(
        found(await lockRow(trx, 'exhibitors', exhibitorId)),
      );
      isVisible = showsIf(stand);
      if (isVisible) {
        await touch(trx, stand);
      }
      const outcome = await work(trx, stand);
      await settle(trx, exhibitorId, isVisible);
      return outcome;
    });
    if (isVisible) {
      bus.publish('hall:changed', {eventId, exhibitorId});
    }
    realtime.toStaff(exhibitorId).emit('stand:update', {exhibitorId});
    return result;
  };
}
