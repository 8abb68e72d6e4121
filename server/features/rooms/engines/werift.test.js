import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import dns from 'node:dns';
import {test} from 'node:test';
import {crowdOf, enterer} from '../../../testing/rooms.js';
import {offerOf} from '../../../testing/roomsOffer.js';
import {startTestServer} from '../../../testing/server.js';
import {createShow} from '../../../testing/show.js';
import {createEngine} from './index.js';
import {createAnswerer} from './weriftAnswerer.js';

const candidatesOf = answer =>
  [...answer.matchAll(/^a=candidate:(?:\S+ ){4}(\S+) (\d+) typ (\w+)/gm)].map(
    ([, address, port, type]) => ({address, port: Number(port), type}),
  );

test('an answer binds where it is told, announces the public address, and contacts nobody', async t => {
  const send = t.mock.method(dgram.Socket.prototype, 'send', () => {});
  const bind = t.mock.method(dgram.Socket.prototype, 'bind');
  const lookup = t.mock.method(dns, 'lookup');
  const answerTo = createAnswerer({
    mediaHost: '127.0.0.1',
    mediaPublicIp: '127.0.0.2',
    mediaPorts: [21000, 21099],
  });
  const links = await Promise.all(
    [1, 2, 3].map(() => answerTo(offerOf('video', 'sendonly'), 'recvonly')),
  );
  const candidates = links.flatMap(({answer}) => candidatesOf(answer));
  await Promise.all(links.map(({connection}) => connection.close()));

  assert.equal(new Set(candidates.map(({port}) => port)).size, 3);
  for (const {address, port, type} of candidates) {
    assert.deepEqual([address, type], ['127.0.0.2', 'host']);
    assert.ok(port >= 21000 && port <= 21099);
  }
  const firsts = spy => spy.mock.calls.map(call => call.arguments[0]);
  assert.ok(firsts(bind).every(({address}) => address === '127.0.0.1'));
  assert.ok(firsts(lookup).every(host => host === '127.0.0.1'));
  assert.equal(send.mock.callCount(), 0);
});

test('several nodes get no engine without MediaMTX', () => {
  const config = {redisUrl: 'redis://127.0.0.1'};
  assert.equal(createEngine({config, log: {warn() {}}}), undefined);
});

test('the engine serves only those seated together, up to its capacity', async t => {
  const server = await startTestServer({MEDIA_STREAMS: '7'});
  t.after(server.close);
  const show = await createShow(server);
  const [staff, rival] = [await show.openStand('A'), await show.openStand('B')];
  const owner = {exhibitorId: staff.exhibitorId};
  const enter = enterer(t, show, owner);
  const [visitor, latecomer] = await crowdOf(server, show, 2);
  const [host, guest] = [await enter(staff), await enter(visitor)];
  const elsewhere = await enterer(t, show, {exhibitorId: rival.exhibitorId})(
    rival,
  );
  assert.deepEqual(host.iceServers, []);

  for (const offer of [
    'nonsense',
    'm=nonsense',
    offerOf('video', 'recvonly'),
  ]) {
    const {error} = await host.ask('publish', {source: 'camera', offer});
    assert.equal(error, 'invalid');
  }
  const {linkId: replaced} = await host.publish();
  const {linkId: stream} = await host.publish();
  assert.equal((await guest.watch(replaced)).error, 'not_found');
  assert.equal((await elsewhere.watch(stream)).error, 'not_found');
  await guest.must('release', {linkId: stream});
  const {linkId: watched} = await guest.watch(stream);
  assert.equal((await host.watch(watched)).error, 'not_found');

  await host.must('split', {size: 2});
  await host.must('move', {userId: visitor.id, breakout: 1});
  assert.deepEqual((await guest.socket.next('room:cut')).keys, [stream]);
  assert.equal((await guest.watch(stream)).error, 'not_found');
  await host.must('gather');

  for (let links = 1; links < 6; links++) {
    await guest.watch(stream);
  }
  const join = () =>
    latecomer.call('POST', '/rooms/token', {eventId: show.id, ...owner});
  assert.equal((await join()).body.error, 'calls_busy');
  assert.ok((await guest.publish()).answer);
  assert.equal((await guest.watch(stream)).error, 'calls_busy');
  await guest.must('leave');
  assert.equal((await join()).status, 200);
});
