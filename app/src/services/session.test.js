import {waitFor} from '@testing-library/react-native';
import {device} from '../../testing/device';
import {PASSWORD, setSignal, withServer} from '../../testing/server';
import {
  openEvent,
  signInAs,
  socketConnected,
  startServices,
  stopServices,
} from '../../testing/services';
import {storage} from '../platform/storage';
import {connection} from './connection';
import {http} from './http';
import {session} from './session';
import {countUnsent, declareCached, declareOwned} from './stored';

const world = withServer();
const cached = declareCached({name: 'copies', version: 1});
const outbox = declareOwned({name: 'outbox', version: 1, unsent: true});
const REFRESH = 'POST /api/auth/refresh';
const ME = 'GET /api/me';

let show;
let visitor;
let scope;

beforeEach(async () => {
  show = await world.createShow();
  visitor = await show.join('visitor');
  await startServices();
  await signInAs(visitor);
  scope = {...session.account(), eventId: show.id};
  await cached(scope).write('hall', ['a stand']);
  await outbox(scope).write('first', 'Hello');
});

const endSessionsElsewhere = () =>
  visitor.must('POST', '/auth/password', {
    currentPassword: PASSWORD,
    password: 'changed on another device',
  });

test('parallel calls with an expired token share one refresh', async () => {
  world.link.expireTokens();
  const replies = await Promise.all([1, 2, 3, 4].map(() => http.get('/me')));
  expect(replies.map(({data}) => data.id)).toEqual(Array(4).fill(visitor.id));
  expect(world.link.count(REFRESH)).toBe(1);
});

test('a write is sent again, unchanged, with the new token', async () => {
  world.link.expireTokens();
  const {data} = await http.patch('/me', {name: 'Zoë'});
  expect(data.name).toBe('Zoë');
});

test.each([
  ['a server fault', {status: 503}],
  ['a lost reply', {loseReply: true}],
])('%s during a refresh is offline, not a sign-out', async (_name, fault) => {
  world.link.expireTokens();
  world.link.disturb(REFRESH, fault);
  await expect(http.get('/me')).rejects.toEqual({error: 'offline'});
  expect(session.state().status).toBe('signedIn');
  expect((await http.get('/me')).data.id).toBe(visitor.id);
});

test('a read is retried twice, and a write never', async () => {
  world.link.disturb(ME, {status: 502, times: 2});
  expect((await http.get('/me')).status).toBe(200);

  world.link.reset();
  world.link.disturb(ME, {status: 502, times: 9});
  await expect(http.get('/me')).rejects.toEqual({error: 'offline'});
  expect(world.link.count(ME)).toBe(3);

  world.link.disturb('PATCH /api/me', {status: 502, times: 9});
  await expect(http.patch('/me', {})).rejects.toEqual({error: 'offline'});
  expect(world.link.count('PATCH /api/me')).toBe(1);
});

test('a refusal keeps its details, and an aborted call is cancelled', async () => {
  await expect(http.patch('/me', {name: ''})).rejects.toEqual({
    error: 'invalid',
    status: 422,
    fields: {name: {code: 'required'}},
  });
  const controller = new AbortController();
  const call = http.get('/me', {signal: controller.signal});
  controller.abort();
  await expect(call).rejects.toEqual({error: 'cancelled'});
});

test('a forced sign-out wipes the cache and keeps the outbox for that user', async () => {
  await endSessionsElsewhere();
  await expect(http.get('/me')).rejects.toMatchObject({error: 'invalid_token'});
  expect(session.state()).toMatchObject({status: 'signedOut', wasForced: true});
  expect(world.link.count(REFRESH)).toBe(1);
  expect(device.keychain.size).toBe(0);
  expect(await cached(scope).entries()).toEqual([]);
  expect(await countUnsent(scope)).toBe(1);

  await signInAs(await show.join('visitor'));
  expect(await countUnsent(session.account())).toBe(0);
});

test('a chosen sign-out wipes the outbox too, and ends the session on the server', async () => {
  const accessToken = await session.accessToken();
  await session.signOut();
  expect(await cached(scope).entries()).toEqual([]);
  expect(await countUnsent(scope)).toBe(0);
  expect(device.keychain.size).toBe(0);
  const reply = await world.server.anonymous.call('GET', '/me', undefined, {
    authorization: `Bearer ${accessToken}`,
  });
  expect(reply.status).toBe(401);
});

test('signing out works offline', async () => {
  world.goOffline();
  await session.signOut();
  await startServices();
  expect(session.state().status).toBe('signedOut');
});

test('a late reply to one person never reaches the next', async () => {
  let release;
  world.link.disturb(ME, {until: new Promise(resolve => (release = resolve))});
  const late = http.get('/me').catch(failure => failure);
  await waitFor(() => expect(world.link.count(ME)).toBe(1));
  await session.signOut();
  await signInAs(await show.join('visitor'));
  release();
  expect(await late).toEqual({error: 'cancelled'});
});

test('a restart goes on with the keychain, but a new install ignores it', async () => {
  await startServices();
  expect((await http.get('/me')).data.id).toBe(visitor.id);

  stopServices();
  await storage.clear();
  await startServices();
  expect(session.state().status).toBe('signedOut');
  expect(device.keychain.size).toBe(0);
});

test('changing the password keeps this device signed in and connected', async () => {
  await openEvent(show.id);
  await session.changePassword({
    currentPassword: PASSWORD,
    password: 'another long passphrase',
  });
  await socketConnected();
  expect((await http.get('/me')).data.id).toBe(visitor.id);
});

test('an answer that was on its way when the signal went does not mean online', async () => {
  let release;
  world.link.disturb(ME, {until: new Promise(resolve => (release = resolve))});
  const asked = world.link.count(ME);
  const late = http.get('/me');
  await waitFor(() => expect(world.link.count(ME)).toBeGreaterThan(asked));
  setSignal(false);
  await waitFor(() => expect(connection.isOnline()).toBe(false));
  release();
  await late;
  expect(connection.isOnline()).toBe(false);

  // As with a server on this machine, which needs no signal.
  await http.get('/me');
  expect(connection.isOnline()).toBe(true);
});
