// Real media through the built-in engine, or through MediaMTX if TEST_MEDIAMTX names its binary.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {SECOND, toIso} from '@exhibition/rules/time';
import {enterer} from '../server/testing/rooms.js';
import {startMediamtx} from '../server/testing/roomsMediamtx.js';
import {publishPackets, watchPackets} from '../server/testing/roomsPeer.js';
import {startTestServer} from '../server/testing/server.js';
import {createShow} from '../server/testing/show.js';
import {until} from '../server/testing/until.js';
import {pressButton} from './steps/chat.js';
import {
  hear,
  join,
  moveTo,
  openWithCamera,
  seeMoving,
  standRoomOf,
  tileOf,
} from './steps/rooms.js';
import {browse, see} from './support/index.js';

const {TEST_MEDIAMTX, WEB_DIR} = process.env;
const mediamtx = TEST_MEDIAMTX ? await startMediamtx(TEST_MEDIAMTX) : undefined;
const engine = mediamtx ? 'MediaMTX' : 'werift';
const server = await startTestServer({
  MEDIAMTX_URL: mediamtx ? mediamtx.url : '',
  ...(WEB_DIR && {WEB_DIR}),
});
after(async () => {
  await server.close();
  await mediamtx?.close();
});

async function killEngine() {
  if (mediamtx) {
    await mediamtx.close();
    await mediamtx.start();
  } else {
    const started = server.logs.findLast(line => line.includes('mediaPid'));
    process.kill(JSON.parse(started).mediaPid, 'SIGKILL');
  }
}

const isGone = (page, name) => tileOf(page, name).waitFor({state: 'detached'});

test(`three browsers see and hear each other on ${engine}`, t =>
  browse(t.name, server.origin, async ({openPage}) => {
    const show = await createShow(server);
    const names = ['Sam Okoro', 'Zoë Adler', 'Yui Tanaka'];
    const staff = await show.openStand('Lumen', undefined, {name: names[0]});
    const viewport = {width: 340, height: 520};
    const open = async (person, path) =>
      openWithCamera(openPage, show, await person, path, {viewport});
    const [sam, zoe, yui] = await Promise.all([
      open(staff, 'chats'),
      open(
        show.join('visitor', {name: names[1]}),
        `stands/${staff.exhibitorId}`,
      ),
      open(show.join('visitor', {name: names[2]}), standRoomOf(staff)),
    ]);
    const pages = [sam, zoe, yui];
    const seeEachOther = () =>
      Promise.all(
        pages.flatMap((page, n) =>
          names.filter((_, m) => m !== n).map(name => seeMoving(page, name)),
        ),
      );

    await pressButton(zoe, 'Video room');
    await seeMoving(zoe, 'You');
    // This server's clock stands still, and the ring must not be over before it starts.
    server.advance(Date.now() - server.now());
    await join(zoe);
    await see(sam, 'Video call from Zoë Adler');
    await pressButton(sam, 'Answer');
    await join(sam);
    await join(yui);
    await seeEachOther();
    await Promise.all(pages.map(page => hear(page, 2)));

    await pressButton(sam, 'Share screen');
    await Promise.all(
      [zoe, yui].map(page => seeMoving(page, 'Screen of Sam Okoro')),
    );
    await pressButton(sam, 'Stop sharing');
    await isGone(zoe, 'Screen of Sam Okoro');

    await pressButton(sam, 'Participants');
    await pressButton(sam, 'Add breakout room');
    await moveTo(sam, 'Yui Tanaka', 'Breakout 1');
    await Promise.all([
      isGone(yui, 'Sam Okoro'),
      isGone(zoe, 'Yui Tanaka'),
      hear(yui, 0),
    ]);
    await pressButton(sam, 'Bring everyone back');
    await pressButton(sam, 'Close');
    await seeEachOther();

    const frozen = await tileOf(zoe, 'Sam Okoro')
      .locator('video')
      .elementHandle();
    await killEngine();
    await zoe.waitForFunction(video => !video.isConnected, frozen);
    await seeEachOther();
    await hear(zoe, 2);

    await pressButton(yui, 'Mute');
    await zoe.getByRole('img', {name: 'Yui Tanaka, Muted'}).waitFor();
    await pressButton(yui, 'Turn camera off');
    await tileOf(zoe, 'Yui Tanaka')
      .locator('video')
      .waitFor({state: 'detached'});
    await pressButton(yui, 'Leave');
    await isGone(sam, 'Yui Tanaka');
  }));

test(`${engine} stops the media of clients that would go on`, async t => {
  /** A stand's room in which the host sends without pause. */
  async function broadcast() {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const enter = enterer(t, show, {exhibitorId: staff.exhibitorId});
    const host = await enter(staff);
    const stream = await publishPackets(host);
    const pump = setInterval(stream.send, 10);
    t.after(() => [clearInterval(pump), stream.close()]);
    async function addWatcher() {
      const member = await enter(await show.join('visitor'));
      const packets = await watchPackets(member, stream);
      t.after(packets.close);
      await until(() => packets.received > 0);
      return {...member, packets};
    }
    return {show, host, stream, addWatcher};
  }
  const {show, host, stream, addWatcher} = await broadcast();
  const [moved, leaver, revoked, last, witness] = await Promise.all([
    addWatcher(),
    addWatcher(),
    addWatcher(),
    addWatcher(),
    broadcast().then(other => other.addWatcher()),
  ]);

  // Another event's call, on the same engine, shows that packets have had time to arrive.
  async function assertStopped({packets}) {
    const [sent, witnessed] = [stream.sent, witness.packets.received];
    await until(() => witness.packets.received > witnessed + 30);
    assert.ok(
      packets.latest <= sent,
      `packet ${packets.latest} came after ${sent}`,
    );
  }
  async function sweep() {
    server.advance(SECOND);
    await server.runJobs();
  }

  await host.must('split', {size: 2});
  await host.must('move', {userId: moved.id, breakout: 1});
  await assertStopped(moved);

  await leaver.must('leave');
  await assertStopped(leaver);

  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${revoked.invitationId}`,
  );
  await sweep();
  await assertStopped(revoked);

  const {sent} = stream;
  await until(() => last.packets.latest > sent);
  await show.organiser.must('PATCH', show.path, {
    endsAt: toIso(server.now() + SECOND),
  });
  await sweep();
  assert.equal((await last.socket.next('room:ended')).reason, 'over');
  await assertStopped(last);
});
