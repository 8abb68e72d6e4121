import {found} from '../../core/replies.js';
import {fromRow, publishedProducts, publishedStands, tileOf} from './rows.js';

/** Saved stands and favourite products. They stay saved, unseen, while a stand is unpublished. */
export function createSaved({db, clock}, {publishedStand, productChip}) {
  const savedList = (table, column, find) => ({
    async add({eventId, userId}, id) {
      found(await find(eventId, id));
      await db
        .insertInto(table)
        .values({userId, [column]: id, savedAt: clock.iso()})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
    remove: ({userId}, id) =>
      db
        .deleteFrom(table)
        .where('userId', '=', userId)
        .where(column, '=', id)
        .execute(),
  });

  return {
    exhibitors: savedList('savedStands', 'exhibitorId', publishedStand),
    products: savedList('favourites', 'productId', productChip),

    async list({eventId, userId}) {
      const latestFirst = query =>
        query.where('userId', '=', userId).orderBy('savedAt', 'desc').execute();
      const stands = await latestFirst(
        publishedStands(db, eventId)
          .innerJoin('savedStands', 'savedStands.exhibitorId', 'exhibitors.id')
          .select('id'),
      );
      const products = await latestFirst(
        publishedProducts(db, eventId).innerJoin(
          'favourites',
          'favourites.productId',
          'products.id',
        ),
      );
      return {
        exhibitorIds: stands.map(({id}) => id),
        products: products.map(fromRow).map(tileOf),
      };
    },
  };
}
