import {createSlice} from '@reduxjs/toolkit';
import {waitFor} from '@testing-library/react-native';
import {withServer} from '../../testing/server';
import {
  openEvent,
  signInAs,
  socketConnected,
  startServices,
} from '../../testing/services';
import {storage} from '../platform/storage';
import {socket} from '../services/socket';
import {api} from './api';
import {selectEvent, selectOnline, selectRefusal} from './core';
import {arrive} from './events';
import {addSlice, onSocket, store} from './index';
import {keepOffline} from './keepOffline';

// An area in miniature.
const {facts} = api.injectEndpoints({
  endpoints: build => ({
    facts: build.query({query: ({eventId}) => `/events/${eventId}`}),
  }),
}).endpoints;
keepOffline(facts, {version: 1});

const updates = createSlice({
  name: 'updates',
  initialState: 0,
  reducers: {heard: count => count + 1},
});
addSlice(updates);
onSocket('event:update', (_payload, {dispatch}) =>
  dispatch(updates.actions.heard()),
);

const world = withServer();
let show;
let visitor;

const watch = ({id}) => store.dispatch(facts.initiate({eventId: id}));
const entry = () => facts.select({eventId: show.id})(store.getState());
const shows = name => waitFor(() => expect(entry().data?.name).toBe(name));
const rename = name => show.organiser.must('PATCH', show.path, {name});
const keysOf = async ({id}) =>
  (await storage.getAllKeys()).filter(key => key.includes(`/${id}/`));
const isStored = event =>
  waitFor(async () => expect(await keysOf(event)).toHaveLength(1));
const revoke = () =>
  show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${visitor.invitationId}`,
  );

async function relaunch() {
  await startServices();
  await store.dispatch(arrive({shortcut: true}));
}

beforeEach(async () => {
  show = await world.createShow({name: 'Before'});
  visitor = await show.join('visitor');
  await startServices();
  await signInAs(visitor);
  await openEvent(show.id);
  watch(show);
  await isStored(show);
});

test('the stored copy shows first and is then refreshed', async () => {
  await startServices();
  await rename('After');
  let release;
  const until = new Promise(resolve => (release = resolve));
  world.link.disturb(`GET /api${show.path}`, {until});
  await openEvent(show.id);
  watch(show);
  await shows('Before');
  release();
  await shows('After');
});

test('a launch offline opens the cache, and reconnecting refreshes it', async () => {
  world.goOffline();
  await rename('After');
  await relaunch();
  expect(selectEvent(store.getState()).id).toBe(show.id);
  await watch(show);
  await shows('Before');
  expect(entry().error).toEqual({error: 'offline'});
  expect(selectOnline(store.getState())).toBe(false);

  world.goOnline();
  await shows('After');
  await socketConnected();
});

test('the socket comes back from a server restart, and screens catch up', async () => {
  world.link.cut();
  await waitFor(() => expect(selectOnline(store.getState())).toBe(false));
  await world.server.restart();
  await rename('After');
  world.link.mend();
  await socketConnected();
  await shows('After');
});

test('the socket comes back by itself when the role changes', async () => {
  const connected = new Promise(resolve => socket.on('connect', resolve));
  await show.organiser.must(
    'PATCH',
    `${show.path}/invitations/${visitor.invitationId}`,
    {role: 'organiser'},
  );
  await connected;
  await waitFor(() => expect(entry().data.role).toBe('organiser'));
});

describe('with a second event', () => {
  let other;
  beforeEach(async () => {
    other = await world.createShow();
    await other.invite('visitor', {email: visitor.email});
  });

  test('a slice hears the socket, and starts afresh in the next event', async () => {
    await rename('After');
    await waitFor(() => expect(store.getState().updates).toBe(1));
    await openEvent(other.id);
    expect(store.getState().updates).toBe(0);
  });

  test('revocation closes the event and wipes its cache alone', async () => {
    await openEvent(other.id);
    watch(other);
    await isStored(other);
    await openEvent(show.id);

    await revoke();
    await waitFor(() => expect(selectEvent(store.getState())).toBeUndefined());
    expect(selectRefusal(store.getState()).error).toBe('no_active_invitation');
    expect(entry().data).toBeUndefined();
    await waitFor(async () => expect(await keysOf(show)).toEqual([]));
    expect(await keysOf(other)).toHaveLength(1);
  });
});

test('a revocation while the app was closed is explained and wipes the cache', async () => {
  await startServices();
  await revoke();
  await store.dispatch(arrive({shortcut: true}));
  await waitFor(() =>
    expect(selectRefusal(store.getState())?.error).toBe('no_active_invitation'),
  );
  await waitFor(async () => expect(await keysOf(show)).toEqual([]));
});
