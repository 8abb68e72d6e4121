// Everyone reads the same hall list, so it is built once per change and language and then
// kept as the bytes that are sent.
import {byPosition} from '@exhibition/rules/hall';
import {LANGUAGES, localised} from '@exhibition/rules/languages';
import {HOUR} from '@exhibition/rules/time';
import {pack, revisionOf} from './packed.js';
import {categoriesOf} from './rows.js';

const NEW_PRODUCTS = 12;
const CARD_COLUMNS = [
  'id',
  'companyName',
  'gridX',
  'gridY',
  'category',
  'template',
  'colorPrimary',
  'colorSecondary',
  'logoUrl',
  'bannerUrl',
];

/** The list of the original texts is kept under this in place of a language. */
const ORIGINAL = 'original';

export const listKey = (eventId, language = ORIGINAL) =>
  `${eventId} ${language}`;

export const listKeys = eventId =>
  [ORIGINAL, ...LANGUAGES].map(language => listKey(eventId, language));

function cardOf({summary, ...columns}, language) {
  const {productCount, productImages, newest} = summary;
  return {
    ...columns,
    productImages,
    productCount,
    excerpt: localised(summary, 'excerpt', language),
    newestProduct: newest ? {name: localised(newest, 'name', language)} : null,
  };
}

const newProductsOf = (stands, language) =>
  stands
    .map(stand => stand.summary)
    .filter(summary => summary.newest)
    .sort((a, b) => Date.parse(b.newestAt) - Date.parse(a.newestAt))
    .slice(0, NEW_PRODUCTS)
    .map(({newest}) => ({
      ...newest,
      name: localised(newest, 'name', language),
      translations: {},
    }));

export function createHallLists({db, caches, bus}) {
  async function build(key) {
    const [eventId, language] = key.split(' ');
    const rows = await db
      .selectFrom('exhibitors')
      .where('eventId', '=', eventId)
      .where('published', '=', 1)
      .select([...CARD_COLUMNS, 'summary'])
      .execute();
    const stands = rows
      .map(row => ({...row, summary: JSON.parse(row.summary)}))
      .sort(byPosition);
    const categories = await categoriesOf(db, eventId);
    const parts = {
      items: stands.map(stand => cardOf(stand, language)),
      categories: categories.map(({id, name, translations, version}) => ({
        id,
        name,
        translations,
        version,
      })),
      newProducts: newProductsOf(stands, language),
    };
    const list = {revision: revisionOf(JSON.stringify(parts)), ...parts};
    let packed;
    return {
      list,
      exhibitorIds: new Set(rows.map(({id}) => id)),
      // Not before it is asked for: open halls need only what has changed.
      packed: () => (packed ??= pack(JSON.stringify(list))),
    };
  }

  const lists = caches.create('hallLists', build, {max: 100, ttl: HOUR});
  const drop = ({eventId}) => lists.invalidate(listKeys(eventId));
  bus.subscribe('hall:changed', drop);
  // A resized hall moves stands.
  bus.subscribe('event:changed', drop);
  return lists;
}
