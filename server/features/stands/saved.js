import {found} from '../../core/replies.js';
import {isShownIn, productsWithStand, shownTiles} from './rows.js';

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
        query.where('userId', '=', userId).orderBy('savedAt', 'desc');
      const stands = await latestFirst(
        db
          .selectFrom('savedStands')
          .innerJoin('exhibitors', 'exhibitors.id', 'savedStands.exhibitorId')
          .select(['id', 'eventId', 'published']),
      ).execute();
      const favourites = latestFirst(
        productsWithStand(db).innerJoin(
          'favourites',
          'favourites.productId',
          'products.id',
        ),
      );
      return {
        exhibitorIds: stands.filter(isShownIn(eventId)).map(({id}) => id),
        products: await shownTiles(favourites, eventId),
      };
    },
  };
}
