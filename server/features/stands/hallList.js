// Everyone reads the same hall list, so it is built once per change and language and then
// kept as the bytes that are sent.
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {byPosition} from '@exhibition/rules/hall';
import {LANGUAGES, localised} from '@exhibition/rules/languages';
import {HOUR} from '@exhibition/rules/time';
import {fastHash} from '../../core/secrets.js';
import {categoriesOf, publishedStands} from './rows.js';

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
export const ORIGINAL = 'original';

export const listKey = (eventId, language = ORIGINAL) =>
  `${eventId} ${language}`;

export const listKeys = eventId =>
  [ORIGINAL, ...LANGUAGES].map(language => listKey(eventId, language));

const gzip = promisify(zlib.gzip);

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
    const rows = await publishedStands(db, eventId)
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
    // Taken from the content, so that every node and every restart agrees on it.
    const revision = fastHash(JSON.stringify(parts)).slice(0, 16);
    const list = {revision, ...parts};
    const plain = Buffer.from(JSON.stringify(list));
    return {
      list,
      plain,
      gzipped: await gzip(plain, {level: 9}),
      exhibitorIds: new Set(rows.map(({id}) => id)),
    };
  }

  const lists = caches.create('hallLists', build, {max: 100, ttl: HOUR});
  const drop = ({eventId}) => lists.invalidate(listKeys(eventId));
  bus.subscribe('hall:changed', drop);
  // A resized hall moves stands.
  bus.subscribe('event:changed', drop);
  return lists;
}
