// Search compares folded text in memory. Matching inside words, which Japanese needs, can use
// no index that both databases have, and a table scan would stall SQLite at each key press.
import {searchTerms} from '@exhibition/rules/text';
import {HOUR} from '@exhibition/rules/time';
import {inBatches} from '../../core/database.js';
import {listKey} from './hallList.js';
import {productsWithStand, shownTiles} from './rows.js';
import {finderOf, sieved} from './sieve.js';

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
    return {
      exhibitorId,
      about: sieved(stand?.searchText ?? ''),
      products: products.map(({id, name, description}) => {
        const {text, sieve} = sieved(`${name} ${description}`);
        return {id, text, sieve, nameLength: name.length};
      }),
    };
  }

  const texts = caches.create('standTexts', loadText, {ttl: HOUR});
  bus.subscribe('hall:changed', ({exhibitorId}) =>
    texts.invalidate([exhibitorId]),
  );

  async function tilesOf(eventId, ids) {
    if (ids.length === 0) {
      return [];
    }
    const tiles = await shownTiles(
      productsWithStand(db).where('products.id', 'in', ids),
      eventId,
    );
    return tiles.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }

  return async function search(eventId, query) {
    const terms = [...new Set(searchTerms(query))];
    const exhibitorIds = [];
    const byName = [];
    const byDescription = [];
    const finders = terms.map(finderOf);
    const isNamed = ({text, nameLength}) =>
      terms.every(term => text.slice(0, nameLength).includes(term));

    function examine({exhibitorId, about, products}) {
      if (!finders.every(holds => holds(about) || products.some(holds))) {
        return;
      }
      exhibitorIds.push(exhibitorId);
      if (byName.length < BEST_PRODUCTS) {
        products
          .filter(product => finders.every(holds => holds(product)))
          .forEach(product =>
            (isNamed(product) ? byName : byDescription).push(product.id),
          );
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
