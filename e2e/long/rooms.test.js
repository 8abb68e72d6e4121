import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {after} from 'node:test';
import {startMediamtx} from '../../server/testing/roomsMediamtx.js';
import {freePort} from '../../server/testing/scratch.js';
import {createShow} from '../../server/testing/show.js';
import {until} from '../../server/testing/until.js';
import {pressButton} from '../steps/chat.js';
import {join, openWithCamera, seeMoving, standRoomOf} from '../steps/rooms.js';
import {journey, screenshot, see, seeNo} from '../support/index.js';

const TURN_SECRET = 'a secret for this test';
const port = await freePort();
const coturn = spawn(
  'turnserver',
  [
    ...'-n --no-cli --no-tls --no-dtls --log-file=stdout --pidfile= --userdb=:memory:'.split(
      ' ',
    ),
    ...'--listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --allow-loopback-peers'.split(
      ' ',
    ),
    ...['--use-auth-secret', `--static-auth-secret=${TURN_SECRET}`],
    ...['--realm=test', `--listening-port=${port}`],
  ],
  {stdio: 'ignore'},
);
await once(coturn, 'spawn');
await until(async () => {
  const probe = net.connect(port, '127.0.0.1');
  return once(probe, 'connect').then(
    () => probe.destroy(),
    () => false,
  );
});

const {TEST_MEDIAMTX} = process.env;
const mediamtx = TEST_MEDIAMTX ? await startMediamtx(TEST_MEDIAMTX) : undefined;
after(() => Promise.all([coturn.kill('SIGKILL'), mediamtx?.close()]));
const engine = {MEDIAMTX_URL: mediamtx?.url ?? ''};

/** As behind a firewall: the page can send media through a TURN server or not at all. */
const allowOnlyRelays = page =>
  page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(settings) {
        super({...settings, iceTransportPolicy: 'relay'});
      }
    };
  });

async function twoInARoom({server, openPage}) {
  const show = await createShow(server);
  const staff = await show.openStand('Lumen', undefined, {name: 'Sam Okoro'});
  const visitor = await show.join('visitor', {name: 'Zoë Adler'});
  const open = person =>
    openWithCamera(openPage, show, person, standRoomOf(staff));
  const [sam, zoe] = [await open(staff), await open(visitor)];
  await join(sam);
  await allowOnlyRelays(zoe);
  await join(zoe);
  return {sam, zoe};
}

journey(
  'someone whose media is blocked is told so',
  async world => {
    const {sam, zoe} = await twoInARoom(world);
    await see(zoe, 'Sound and video cannot get through');
    await screenshot(zoe, 'room-blocked');
    assert.equal(await sam.getByText('cannot get through').count(), 0);
  },
  engine,
);

journey(
  'TURN carries a call past a firewall, and the call outlives a restart of the server',
  async world => {
    const {sam, zoe} = await twoInARoom(world);
    const seeEachOther = () =>
      Promise.all([seeMoving(sam, 'Zoë Adler'), seeMoving(zoe, 'Sam Okoro')]);
    await seeEachOther();

    await world.server.stop('SIGKILL');
    await Promise.all([sam, zoe].map(page => see(page, 'You will rejoin')));
    await world.server.start();
    await Promise.all([sam, zoe].map(page => seeNo(page, 'You will rejoin')));
    await seeEachOther();
    await see(sam, 'Participants: 2');
    await pressButton(zoe, 'Leave');
    await see(sam, 'Nobody else is here');
  },
  {...engine, TURN_URL: `turn:127.0.0.1:${port}?transport=tcp`, TURN_SECRET},
);
