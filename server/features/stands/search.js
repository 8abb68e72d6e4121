// Search compares folded text in memory. Matching inside words, which Japanese needs, can use
// no index that both databases have, and a table scan would stall SQLite at each key press.
import {hasAll} from '@exhibition/rules/standSearch';
import {searchTerms} from '@exhibition/rules/text';
import {HOUR} from '@exhibition/rules/time';
import {inBatches} from '../../core/database.js';
import {listKey} from './hallList.js';
import {fromRow, publishedProducts, tileOf} from './rows.js';

const BEST_PRODUCTS = 30;

export function createSearch({db, caches, bus}, lists) {
  async function loadText(exhibitorId) {
    const stand = await db
      .selectFrom('exhibitors')
      .select('searchText')
      .where('id', '=', exhibitorId)
      .executeTakeFirst();
    const products = await db
      .selectFrom('products')
      .select(['id', 'searchName as name', 'searchDescription as description'])
      .where('exhibitorId', '=', exhibitorId)
      .orderBy('position')
      .execute();
    return {exhibitorId, text: stand?.searchText ?? '', products};
  }

  const texts = caches.create('standTexts', loadText, {ttl: HOUR});
  bus.subscribe('hall:changed', ({exhibitorId}) =>
    texts.invalidate([exhibitorId]),
  );

  async function tilesOf(eventId, ids) {
    if (ids.length === 0) {
      return [];
    }
    const rows = await publishedProducts(db, eventId)
      .where('products.id', 'in', ids)
      .execute();
    return rows
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
      .map(fromRow)
      .map(tileOf);
  }

  return async function search(eventId, query) {
    const terms = searchTerms(query);
    const exhibitorIds = [];
    const byName = [];
    const byDescription = [];
    const mentions = (product, term) =>
      product.name.includes(term) || product.description.includes(term);

    function examine({exhibitorId, text, products}) {
      if (
        !terms.every(
          term =>
            text.includes(term) ||
            products.some(product => mentions(product, term)),
        )
      ) {
        return;
      }
      exhibitorIds.push(exhibitorId);
      for (const product of byName.length < BEST_PRODUCTS ? products : []) {
        if (hasAll(product.name, terms)) {
          byName.push(product.id);
        } else if (
          byDescription.length < BEST_PRODUCTS &&
          terms.every(term => mentions(product, term))
        ) {
          byDescription.push(product.id);
        }
      }
    }

    const {list} = await lists.get(listKey(eventId));
    await inBatches(terms.length > 0 ? list.items : [], async stands => {
      (await Promise.all(stands.map(({id}) => texts.get(id)))).forEach(examine);
    });
    const best = [...byName, ...byDescription].slice(0, BEST_PRODUCTS);
    return {exhibitorIds, products: await tilesOf(eventId, best)};
  };
}
