// Two nodes in this process, on one PostgreSQL database, Redis and folder.
import {randomUUID} from 'node:crypto';
import {apiClient, openSocket} from './client.js';
import {startRedis} from './daemons.js';
import {startProxy} from './proxy.js';
import {scratchInstallation} from './scratch.js';
import {startTestServer} from './server.js';

/**
 * Nodes `a` and `b` are as `startTestServer` gives them, start at the same moment and share a
 * clock. Each reaches Redis over its own `link`, which can be cut.
 */
export async function startTestCluster(settings = {}) {
  if (!process.env.TEST_DATABASE_URL) {
    throw new Error('Set TEST_DATABASE_URL, or run under .ci/with-postgres');
  }
  const [redis, installation] = await Promise.all([
    startRedis(),
    scratchInstallation(),
  ]);
  const time = {now: Date.now()};

  async function startNode() {
    const link = await startProxy(() => redis.url);
    const node = await startTestServer(
      {REDIS_URL: `redis://${link.address}`, ...settings},
      {shared: installation, time},
    );
    return {
      ...node,
      link,

      /** The same sign-in, whose requests now reach this node. */
      as: person => ({...person, ...apiClient(node.origin, person.token)}),

      /** A socket on this node, closed when the test `t` ends. */
      async socket(t, show, person) {
        const socket = await openSocket(node.origin, person.token, show.id);
        t.after(socket.close);
        return socket;
      },

      async close() {
        await node.close();
        await link.close();
      },
    };
  }

  const [a, b] = await Promise.all([startNode(), startNode()]);

  function hear(from, to) {
    const topic = randomUUID();
    return new Promise(resolve => {
      to.services.bus.subscribe(topic, resolve);
      from.services.bus.publish(topic);
    });
  }

  return {
    a,
    b,
    redis,
    startNode,

    /** Waits until each node has heard all that the other has published so far. */
    heard: () => Promise.all([hear(a, b), hear(b, a)]),

    runJobs: () => Promise.all([a.runJobs(), b.runJobs()]),

    async close() {
      await Promise.all([a.close(), b.close()]);
      await Promise.all([redis.close(), installation.remove()]);
    },
  };
}
