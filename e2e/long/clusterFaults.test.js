// Two nodes, under traffic: nothing acknowledged is lost or doubled, and nobody is signed out.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {apiClient, openSocket} from '../../server/testing/client.js';
import {startPostgres, startRedis} from '../../server/testing/daemons.js';
import {scratchInstallation} from '../../server/testing/scratch.js';
import {launchServer} from '../../server/testing/server.js';
import {until} from '../../server/testing/until.js';
import {startTraffic} from '../faults/traffic.js';

const [postgres, redis, shared] = await Promise.all([
  startPostgres(),
  startRedis(),
  scratchInstallation(),
]);
const settings = {
  DATABASE_URL: postgres.url,
  REDIS_URL: redis.url,
  CHAT_PER_MINUTE: '100000',
  // Every request that meets a stopped database is logged as an error.
  LOG_LEVEL: 'silent',
};
const [a, b] = await Promise.all(
  [1, 2].map(() => launchServer(settings, {shared})),
);
after(async () => {
  await Promise.all([a.close(), b.close()]);
  await Promise.all([postgres.close(), redis.close(), shared.remove()]);
});

const health = async ({anonymous}) =>
  (await anonymous.call('GET', '/health')).status;

test('a node is lost, and its people move to the other', async t => {
  const balancer = {...a};
  const traffic = await startTraffic(t, balancer, b);
  const {show, visitor} = traffic;
  const stranded = await show.openStand('Stranded');
  const {exhibitorId} = stranded;
  await show.socket(stranded);
  async function staffSeenFromB() {
    const socket = await openSocket(b.origin, visitor.token, show.id);
    const answer = await socket
      .request('stand:watch', {exhibitorId})
      .catch(() => ({}));
    socket.close();
    return answer.stands?.[exhibitorId];
  }
  await until(async () => (await staffSeenFromB()) === 1);
  await traffic.flows();

  await a.stop('SIGKILL');
  balancer.origin = b.origin;
  await traffic.flows();
  await until(async () => (await staffSeenFromB()) === 0);

  await a.start();
  await apiClient(a.origin, visitor.token).must('GET', show.path);
  await traffic.finish();
});

test('PostgreSQL crashes three times', async t => {
  const traffic = await startTraffic(t, a, b);
  for (let crashes = 0; crashes < 3; crashes++) {
    await traffic.flows();
    await postgres.stop();
    assert.ok((await health(a)) >= 500);
    await postgres.start();
  }
  await traffic.flows();
  await traffic.finish();
});

test('Redis is restarted three times, and the show goes on without it', async t => {
  const traffic = await startTraffic(t, a, b);
  for (let restarts = 0; restarts < 3; restarts++) {
    await traffic.flows();
    await redis.stop();
    await traffic.flows();
    assert.equal(await health(a), 200);
    await redis.start();
  }
  // Nothing is written after the last restart, so only catching up can complete the threads.
  await traffic.finish();
});

test('Redis hangs', async t => {
  const traffic = await startTraffic(t, a, b);
  process.kill(redis.pid, 'SIGSTOP');
  try {
    await traffic.flows();
  } finally {
    process.kill(redis.pid, 'SIGCONT');
  }
  await traffic.finish();
});
