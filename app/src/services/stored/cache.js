// Device storage holds about 5 MB. The cache gets 3, so that what cannot be fetched again fits.
import {MB} from '@exhibition/rules/limits';
import {storage} from '../../platform/storage';
import {keysUnder, parseRecord, prefixOf, removeKeys} from './keys';

const CACHE_BYTES = 3 * MB;
// Android cannot read back a row of 2 MB.
const ENTRY_BYTES = CACHE_BYTES / 2;

const bytesOf = (key, text) => new TextEncoder().encode(key + text).length;

const measured = new Map();

const cacheKeys = () => keysUnder(prefixOf('cached'));

/** `{key, bytes, savedAt}` of every entry, oldest first. Other tabs add and remove some. */
async function entries() {
  const keys = await cacheKeys();
  const unseen = keys.filter(key => !measured.has(key));
  for (const [key, text] of unseen.length
    ? await storage.multiGet(unseen)
    : []) {
    const savedAt = parseRecord(text)?.savedAt ?? 0;
    measured.set(key, {key, bytes: bytesOf(key, text), savedAt});
  }
  return keys
    .map(key => measured.get(key))
    .sort((a, b) => a.savedAt - b.savedAt);
}

/** Stores `text`, dropping the entries that were refreshed longest ago to make room. */
export async function writeCached(key, text, savedAt) {
  const bytes = bytesOf(key, text);
  if (bytes > ENTRY_BYTES) {
    return removeKeys([key]);
  }
  const others = (await entries()).filter(entry => entry.key !== key);
  let total = others.reduce((sum, entry) => sum + entry.bytes, bytes);
  const evicted = [];
  for (const entry of others) {
    if (total > CACHE_BYTES) {
      total -= entry.bytes;
      evicted.push(entry.key);
    }
  }
  await removeKeys(evicted);
  await storage.setItem(key, text);
  measured.set(key, {key, bytes, savedAt});
}

/** Stores `text`, giving up the whole cache if the device is too full for it. */
export async function writeOverCache(key, text) {
  try {
    await storage.setItem(key, text);
  } catch {
    await removeKeys(await cacheKeys());
    await storage.setItem(key, text);
  }
}
