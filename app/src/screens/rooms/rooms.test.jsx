import {screen, waitFor} from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import {webrtc} from '../../../__mocks__/react-native-webrtc';
import {
  chooseFromMenu,
  enterAs,
  openLink,
  press,
  see,
} from '../../../testing/app';
import {withServer} from '../../../testing/server';
import {enterRoom} from '../../../../server/testing/rooms';
import {socket} from '../../services/socket';

const world = withServer();
const sockets = [];

beforeEach(() => Object.assign(webrtc.allowed, {audio: true, video: true}));
afterEach(() => sockets.splice(0).forEach(one => one.close()));

async function standAndVisitor() {
  const show = await world.createShow();
  const staff = await show.openStand('Lumen', undefined, {name: 'Sam'});
  const visitor = await show.join('visitor', {name: 'Zoë'});
  async function enter(person, owner) {
    sockets.push(await show.socket(person));
    return enterRoom(show, person, owner, sockets.at(-1));
  }
  return {show, staff, visitor, enter};
}

const button = name => screen.findByRole('button', {name});
const connectionsAre = count =>
  waitFor(() => expect(webrtc.connections.size).toBe(count));

test('an answered call outlives a lost signal, and leaving frees the devices', async () => {
  const {show, staff, visitor, enter} = await standAndVisitor();
  const {id} = await visitor.must('POST', `${show.path}/conversations`, {
    exhibitorId: staff.exhibitorId,
  });
  await enterAs(staff);
  await waitFor(() => expect(socket.isConnected()).toBe(true));
  const caller = await enter(visitor, {conversationId: id});
  await caller.publish();

  await see('Video call from Zoë');
  expect(InCallManager.startRingtone).toHaveBeenCalled();
  await press('Answer');
  await button('Mute');
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  await press('Join');
  await screen.findByLabelText('Zoë, Muted');
  await connectionsAre(3);
  expect(screen.queryByRole('button', {name: 'Share screen'})).toBeNull();

  const isSeen = ({participants}) => participants[1]?.streams.camera;
  const before = await caller.rosterWhere(isSeen);

  world.goOffline();
  await see(/You will rejoin/);
  await connectionsAre(0);
  world.goOnline();
  await connectionsAre(3);
  const after = await caller.rosterWhere(
    roster => isSeen(roster) && isSeen(roster) !== isSeen(before),
  );
  expect(after.participants).toHaveLength(2);

  await press('Leave');
  await connectionsAre(0);
  expect(webrtc.tracks.size).toBe(0);
  expect(webrtc.streams.size).toBe(0);
  expect(webrtc.crashes).toEqual([]);
  expect(InCallManager.stop).toHaveBeenCalled();
});

test('refusing the camera alone leaves both off, until the microphone is turned on', async () => {
  const {staff} = await standAndVisitor();
  webrtc.allowed.video = false;
  await enterAs(staff);
  await chooseFromMenu("Our stand's video room");
  await see(/is not allowed/);
  await press('Join');
  await see('Nobody else is here');
  await button('Turn camera on');
  expect(webrtc.tracks.size).toBe(0);

  await press('Unmute');
  await button('Mute');
  await connectionsAre(1);
});

test('a call that nobody answers leaves a note in the thread', async () => {
  const {show, staff, visitor} = await standAndVisitor();
  await enterAs(visitor);
  await openLink(
    `exhibition:/${show.path}/thread?exhibitorId=${staff.exhibitorId}`,
  );
  await press('Start video call');
  await press('Join');
  await see('Ringing…');
  await press('Leave');
  await see('Missed call from Zoë');
});

test('under another screen a call goes on, but the device check lets go of the camera', async () => {
  const {show, staff} = await standAndVisitor();
  const tracksAre = count =>
    waitFor(() => expect(webrtc.tracks.size).toBe(count));
  async function cover() {
    openLink(`exhibition:/${show.path}/announcements`);
    await see('No announcements yet');
  }
  await enterAs(staff);
  await chooseFromMenu("Our stand's video room");
  await tracksAre(2);
  await cover();
  await tracksAre(0);
  await press('Back');
  await tracksAre(2);

  await press('Join');
  await connectionsAre(2);
  await cover();
  expect([webrtc.tracks.size, webrtc.connections.size]).toEqual([2, 2]);
});
