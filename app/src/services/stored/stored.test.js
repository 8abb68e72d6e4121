import {MB} from '@exhibition/rules/limits';
import {storage} from '../../platform/storage';
import {declareCached, declareOwned, wipeAccount, wipeEvents} from './index';

const account = {server: 'https://show.example', userId: 'ana'};
const scope = {...account, eventId: 'spring'};
const cached = declareCached({name: 'copies', version: 1});
const drafts = declareOwned({name: 'drafts', version: 1});

const idsIn = async shelf => (await shelf.entries()).map(([id]) => id).sort();

test('servers, people and events do not see or wipe each other', async () => {
  const others = [
    {...scope, server: 'https://show.example:8443'},
    {...scope, userId: 'anab'},
  ];
  const autumn = {...account, eventId: 'autumn'};
  for (const each of [scope, autumn, account, ...others]) {
    expect(await cached(each).read('a/b')).toBeUndefined();
    await cached(each).write('a/b', each);
  }

  await wipeEvents(account, eventId => eventId !== 'autumn');
  expect(await idsIn(cached(scope))).toEqual([]);
  expect(await idsIn(cached(autumn))).toEqual(['a/b']);
  expect(await idsIn(cached(account))).toEqual(['a/b']);

  await wipeAccount(account, {ownedToo: true});
  expect(await storage.getAllKeys()).toHaveLength(others.length);
});

test('a wipe also takes a write that was still under way', async () => {
  cached(scope).write('hall', 'stands');
  await wipeAccount(account, {ownedToo: false});
  expect(await storage.getAllKeys()).toEqual([]);
});

test('the cache stays within 3 MB, counted in bytes, by dropping the oldest', async () => {
  const nearlyOneMb = 'あ'.repeat(0.3 * MB);
  await drafts(scope).write('note', nearlyOneMb);
  for (const id of ['a', 'b', 'c', 'd']) {
    await cached(scope).write(id, nearlyOneMb);
  }
  await cached(scope).write('too large', nearlyOneMb.repeat(2));
  expect(await idsIn(cached(scope))).toEqual(['b', 'c', 'd']);
  expect(await idsIn(drafts(scope))).toEqual(['note']);
});

test('on a full device the cache makes way for owned state', async () => {
  await cached(scope).write('hall', 'stands');
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await drafts(scope).write('note', 'Call back');
  expect(await drafts(scope).read('note')).toBe('Call back');
  expect(await idsIn(cached(scope))).toEqual([]);
});

test('owned state is migrated step by step, and must be able to be', async () => {
  await drafts(scope).write('note', 'Call back');
  const migrations = {2: text => ({text}), 3: draft => ({...draft, files: []})};
  const newer = declareOwned({name: 'drafts', version: 3, migrations});
  expect(await newer(scope).read('note')).toEqual({
    text: 'Call back',
    files: [],
  });
  expect(() => declareOwned({name: 'drafts', version: 2})).toThrow(
    'drafts has no migration to version 2',
  );
});

test('a copy that is outdated, from a newer app or damaged reads as missing', async () => {
  const newer = declareCached({name: 'copies', version: 2});
  await cached(scope).write('old', 1);
  await newer(scope).write('new', 2);
  expect(await newer(scope).read('old')).toBeUndefined();
  expect(await cached(scope).read('new')).toBeUndefined();

  for (const key of await storage.getAllKeys()) {
    await storage.setItem(key, '{"vers');
  }
  expect(await cached(scope).entries()).toEqual([]);
});
