// A key is kind/server/user/event/name/id, so that each wiping rule is one prefix.
import {createQueue} from '@exhibition/rules/queue';
import {storage} from '../../platform/storage';

/** All access goes through here, so a wipe cannot be overtaken by an earlier write. */
export const inTurn = createQueue();

export const prefixOf = (...parts) =>
  parts.map(part => `${encodeURIComponent(part ?? '')}/`).join('');

export const partsOf = key => key.split('/').map(decodeURIComponent);

export const keysUnder = async prefix =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export async function removeKeys(keys) {
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}

/** The stored `{version, savedAt, value}`, unless it is missing or damaged. */
export function parseRecord(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}
