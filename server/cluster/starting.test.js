import assert from 'node:assert/strict';
import {test} from 'node:test';
import {apiClient} from '../testing/client.js';
import {startRedis} from '../testing/daemons.js';
import {freePort, scratchInstallation} from '../testing/scratch.js';
import {
  launchServer,
  sampleSignIns,
  startTestServer,
} from '../testing/server.js';
import {firstSignIn} from '../testing/show.js';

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
