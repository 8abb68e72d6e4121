// The same expectations, of the real server and of the stand-ins.
import {roomNameOf} from '@exhibition/rules/rooms';
import {DAY, toIso} from '@exhibition/rules/time';
import {enterRoom} from '../../../../server/testing/rooms';
import {withServer} from '../../../testing/server';
import {openEvent, signInAs, startServices} from '../../../testing/services';
import {http} from '../http';
import {createRoomClient} from '../rooms';
import {session} from '../session';
import {socket} from '../socket';
import {CANNED_PASSWORD} from './accounts';
import {installStandIns} from './index';
import {FAKE_NAMES} from './rooms';
import {emitFromServer} from './socket';

const world = withServer();

async function realServer() {
  const show = await world.createShow();
  const later = await world.createShow({
    status: 'draft',
    startsAt: toIso(Date.now() + DAY),
  });
  const revoked = await show.invite('visitor');
  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${revoked.invitationId}`,
  );
  const staff = await show.openStand('Lumen');
  const stand = {exhibitorId: staff.exhibitorId};
  for (const name of FAKE_NAMES) {
    const guest = await show.join('visitor', {name});
    await enterRoom(show, guest, stand, await show.socket(guest));
  }
  return {
    eventId: show.id,
    exhibitor: staff,
    roomName: roomNameOf(stand),
    visitor: await show.join('visitor'),
    newcomer: await show.invite('visitor'),
    early: await later.invite('visitor'),
    revoked,
    changeEvent: () => show.organiser.must('PATCH', show.path, {name: 'New'}),
  };
}

function standIns() {
  installStandIns();
  const people = ['visitor', 'exhibitor', 'newcomer', 'early', 'revoked'].map(
    name => [name, {email: `${name}@example.com`, password: CANNED_PASSWORD}],
  );
  return {
    eventId: 'spring-fair',
    roomName: 'stand-first-stand',
    ...Object.fromEntries(people),
    changeEvent: () => emitFromServer('event:update'),
  };
}

const next = name => new Promise(resolve => socket.on(name, resolve));

describe.each([
  ['the real server', realServer],
  ['the stand-ins', standIns],
])('%s', (_name, prepare) => {
  let cast;
  beforeAll(async () => {
    cast = await prepare();
  });
  beforeEach(() => startServices({probe: false}));

  test('sign-in has three refusals', async () => {
    await expect(
      session.signIn({...cast.visitor, password: 'wrong'}),
    ).rejects.toEqual({error: 'invalid_credentials', status: 401});
    await expect(session.signIn(cast.revoked)).rejects.toEqual({
      error: 'no_active_invitation',
      status: 403,
    });
    await expect(session.signIn(cast.early)).rejects.toEqual({
      error: 'event_not_open',
      status: 403,
      opensAt: expect.stringMatching(/Z$/),
    });
  });

  test('a first sign-in needs a new password, which then works', async () => {
    const password = 'a password of my own';
    await session.signIn(cast.newcomer);
    expect(session.state().status).toBe('mustChangePassword');
    await session.changePassword({password});
    await session.signOut();
    await session.signIn({...cast.newcomer, password});
    expect(session.state().status).toBe('signedIn');
  });

  test('a session outlives a restart and lists its events', async () => {
    await signInAs(cast.visitor);
    await startServices({probe: false});
    const {items} = (await http.get('/events')).data;
    expect(items).toMatchObject([{id: cast.eventId, role: 'visitor'}]);
    expect(Object.keys(items[0]).sort().join(' ')).toBe(
      'endsAt exhibitorId hallLayout id isSample languages locked meetingMinutes name opensAt role startsAt status timezone version',
    );
  });

  test('the socket delivers events, answers requests and refuses strangers', async () => {
    await signInAs(cast.visitor);
    await expect(socket.request('anything')).rejects.toEqual({
      error: 'offline',
    });
    await openEvent(cast.eventId);
    await Promise.all([next('event:update'), cast.changeEvent()]);
    await expect(socket.request('unknown', {})).rejects.toEqual({
      error: 'not_found',
    });

    const refused = next('refused');
    socket.open('another-event');
    expect(await refused).toEqual({
      eventId: 'another-event',
      refusal: {error: 'not_found'},
    });
  });

  test('a RoomClient joins, switches its devices, meets a full breakout and leaves', async () => {
    await signInAs(cast.exhibitor);
    await openEvent(cast.eventId);
    const client = createRoomClient(cast.eventId);
    const heard = {participantJoined: [], participantLeft: []};
    for (const [event, names] of Object.entries(heard)) {
      client.on(event, ({name}) => names.push(name));
    }
    const once = (event, holds) =>
      new Promise(resolve =>
        client.on(event, news => holds(news) && resolve()),
      );

    await client.join(cast.roomName);
    expect(heard.participantJoined.sort()).toEqual(FAKE_NAMES);
    const [first, second, , self] = client.participants();
    expect(self).toMatchObject({isHost: true, muted: true, breakout: 0});

    await Promise.all([
      once('change', () => client.state().self?.muted === false),
      client.setMic(true),
      client.setCamera(true),
    ]);
    expect(Object.keys(client.state().devices.tracks)).toEqual([
      'mic',
      'camera',
    ]);

    await client.split(2);
    await client.move(first.userId, 1);
    await client.move(second.userId, 1);
    await Promise.all([
      once('roomFull', ({breakout}) => breakout === 1),
      expect(client.move(self.userId, 1)).rejects.toEqual({error: 'room_full'}),
    ]);

    await client.close();
    expect(client.participants()).toEqual([]);
    expect(heard.participantLeft.sort()).toEqual(FAKE_NAMES);
  });
});
