import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Server} from 'socket.io';
import {openRedis} from '../core/cluster/redis.js';
import {openStream} from '../core/cluster/stream.js';
import {apiClient} from '../testing/client.js';
import {startRedis} from '../testing/daemons.js';
import {startProxy} from '../testing/proxy.js';
import {freePort, scratchInstallation} from '../testing/scratch.js';
import {
  launchServer,
  sampleSignIns,
  startTestServer,
} from '../testing/server.js';
import {firstSignIn} from '../testing/show.js';
import {until} from '../testing/until.js';

test('nodes that start together share one schema, secret and sample show', async t => {
  const [redis, shared] = await Promise.all([
    startRedis(),
    scratchInstallation(),
  ]);
  const nodes = await Promise.all(
    [1, 2].map(() =>
      launchServer({REDIS_URL: redis.url, SAMPLE_SHOW: 'on'}, {shared}),
    ),
  );
  t.after(async () => {
    await Promise.all(nodes.map(node => node.close()));
    await Promise.all([redis.close(), shared.remove()]);
  });

  const printed = nodes
    .map(({output}) => sampleSignIns(output).visitor)
    .filter(Boolean);
  assert.equal(printed.length, 1);
  const {token} = await firstSignIn(
    nodes[0],
    printed[0].email,
    printed[0].password,
  );
  const {items} = await apiClient(nodes[1].origin, token).must(
    'GET',
    '/events',
  );
  assert.equal(items.length, 1);
});

test('a Redis that cannot be reached at start is refused by name', async t => {
  const shared = await scratchInstallation();
  t.after(shared.remove);
  await assert.rejects(
    startTestServer(
      {REDIS_URL: `redis://127.0.0.1:${await freePort()}`},
      {shared},
    ),
    /REDIS_URL cannot be reached/,
  );
});

test('a node’s very first news is heard, also when it comes between two reads', async t => {
  const server = await startRedis();
  const link = await startProxy(() => server.url);
  const heard = [];
  const [sender, listener] = [server.url, `redis://${link.address}`].map(
    url => {
      const redis = openRedis(url, {warn() {}, info() {}});
      const stream = openStream(redis.client, url, (_id, number) =>
        heard.push(number),
      );
      new Server().adapter(stream.adapter);
      return {redis, stream};
    },
  );
  t.after(async () => {
    for (const {redis, stream} of [sender, listener]) {
      stream.close();
      redis.close();
    }
    await Promise.all([link.close(), server.close()]);
  });
  const {client, ready} = sender.redis;
  await ready();
  await until(async () => (await client.info()).includes('blocked_clients:2'));

  link.cut();
  sender.stream.send();
  await client.ping();
  link.mend();
  await until(() => {
    sender.stream.send();
    return heard.length > 0;
  });
  assert.equal(heard[0], 1);
});
