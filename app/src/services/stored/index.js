// Everything that the app keeps on the device is declared here, with a kind and a version.
// A scope is `{server, userId, eventId?}`.
import {forgetPictures} from '../../platform/offlineCopy';
import {storage} from '../../platform/storage';
import {writeCached, writeOverCache} from './cache';
import {
  inTurn,
  keysUnder,
  parseRecord,
  partsOf,
  prefixOf,
  removeKeys,
} from './keys';

function migrated(text, {version, migrations = {}}) {
  const record = parseRecord(text);
  // One written by a newer app is left alone.
  if (!(record?.version <= version)) {
    return undefined;
  }
  let {value} = record;
  for (let next = record.version + 1; next <= version; next += 1) {
    if (!migrations[next]) {
      return undefined;
    }
    value = migrations[next](value);
  }
  return value;
}

function open(kind, declaration, {server, userId, eventId}) {
  const prefix = prefixOf(kind, server, userId, eventId, declaration.name);
  const keyOf = id => prefix + encodeURIComponent(id);
  return {
    read: id =>
      inTurn(async () =>
        migrated(await storage.getItem(keyOf(id)), declaration),
      ),

    /** Every `[id, value]`, in no particular order. */
    entries: () =>
      inTurn(async () => {
        const keys = await keysUnder(prefix);
        return (keys.length > 0 ? await storage.multiGet(keys) : [])
          .map(([key, text]) => [
            partsOf(key).pop(),
            migrated(text, declaration),
          ])
          .filter(([, value]) => value !== undefined);
      }),

    write(id, value) {
      const savedAt = Date.now();
      const {version} = declaration;
      const text = JSON.stringify({version, savedAt, value});
      return kind === 'cached'
        ? // Whatever does not fit is simply fetched again.
          inTurn(() => writeCached(keyOf(id), text, savedAt)).catch(() => {})
        : inTurn(() => writeOverCache(keyOf(id), text));
    },

    remove: id => inTurn(() => removeKeys([keyOf(id)])),
  };
}

function requireMigrations({name, version, migrations = {}}) {
  for (let next = 2; next <= version; next += 1) {
    if (!migrations[next]) {
      throw new Error(`${name} has no migration to version ${next}`);
    }
  }
}

/**
 * A copy of the server's data: `{name, version, migrations?}`, where `migrations[n]` turns a
 * value of version n - 1 into one of version n. A copy without a way forward is dropped.
 * Gives a function from a scope to its `read`, `entries`, `write` and `remove`.
 */
export const declareCached = declaration => scope =>
  open('cached', declaration, scope);

/**
 * The person's own work, which exists nowhere else, so every migration is required. With
 * `unsent: true`, each entry counts as a message in the warning before a sign-out.
 */
export function declareOwned(declaration) {
  requireMigrations(declaration);
  return scope =>
    open(declaration.unsent ? 'unsent' : 'owned', declaration, scope);
}

/** One value that belongs to the device and outlives every sign-out. */
export function declareSetting(declaration) {
  requireMigrations(declaration);
  const {read, write, remove} = open('setting', declaration, {});
  return {
    read: () => read(''),
    write: value => write('', value),
    remove: () => remove(''),
  };
}

const keysOf = (kind, {server, userId}) =>
  keysUnder(prefixOf(kind, server, userId));

export const countUnsent = account =>
  inTurn(async () => (await keysOf('unsent', account)).length);

/** Removes an account's cache, and with `ownedToo` its outbox and drafts. */
export const wipeAccount = (account, {ownedToo}) =>
  inTurn(async () => {
    for (const kind of ownedToo ? ['cached', 'owned', 'unsent'] : ['cached']) {
      await removeKeys(await keysOf(kind, account));
    }
    await forgetPictures();
  });

/** Removes the cache of each of an account's events for which `isLost(eventId)` holds. */
export const wipeEvents = (account, isLost) =>
  inTurn(async () => {
    const keys = await keysOf('cached', account);
    const lost = keys.filter(key => {
      const [, , , eventId] = partsOf(key);
      return eventId !== '' && isLost(eventId);
    });
    await removeKeys(lost);
    // A picture's address does not say whose event it is.
    if (lost.length > 0) {
      await forgetPictures();
    }
  });
