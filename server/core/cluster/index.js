import {randomUUID} from 'node:crypto';
import {SECOND} from '@exhibition/rules/time';
import {createPeers} from './peers.js';
import {openRedis} from './redis.js';
import {openStream} from './stream.js';

const ROUND = SECOND;
// While Redis stays away, clients are still sent to the database this often.
const ROUNDS_BETWEEN_CATCH_UPS = 60;

/**
 * Joins this node's bus to those of the others. Redis may lose anything at any time, so each
 * node also writes to the database how much it has sent. These topics then stay on the node:
 *
 * - `bus:missed`: news is late or lost, so nothing learnt from the bus can be trusted.
 * - `bus:catchUp`: news was lost, and clients must read again.
 * - `node:met`, `node:gone`: `{nodeId}` is newly heard, or heard again; or has stopped.
 */
function createNode({config, db, bus, log}, nodeId) {
  const redis = openRedis(config.redisUrl, log);
  const nodes = () => db.selectFrom('nodes').where('id', '!=', nodeId);
  let isListening = false;
  let isJoined = false;
  let hasLost = false;
  let roundsBehind = 0;
  let timer;
  let running;

  const peers = createPeers({
    onMet: id => bus.publishHere('node:met', {nodeId: id}),
    onGone: id => bus.publishHere('node:gone', {nodeId: id}),
    onLoss() {
      if (!hasLost) {
        bus.publishHere('bus:missed');
      }
      hasLost = isJoined;
    },
  });

  const stream = openStream(redis.client, nodeId, (id, number, news) => {
    if (!isListening) {
      return;
    }
    peers.hear(id, number);
    if (news) {
      try {
        bus.publishHere(...news);
      } catch (err) {
        log.error({err, topic: news[0]}, 'bus listener failed');
      }
    }
  });
  bus.subscribe(
    'node:leaving',
    ({id}) => id === nodeId || peers.hearFarewell(id),
  );

  async function claim() {
    const sent = stream.sent();
    await db
      .insertInto('nodes')
      .values({id: nodeId, sent})
      .onConflict(conflict => conflict.column('id').doUpdateSet({sent}))
      .execute();
  }

  const strikeOff = ids =>
    db.deleteFrom('nodes').where('id', 'in', ids).execute();

  async function round() {
    stream.send();
    await claim();
    const {gone, isBehind} = peers.compare(await nodes().selectAll().execute());
    roundsBehind = isBehind ? roundsBehind + 1 : 0;
    if (isBehind || hasLost) {
      bus.publishHere('bus:missed');
    }
    if (isBehind ? roundsBehind % ROUNDS_BETWEEN_CATCH_UPS === 0 : hasLost) {
      log.warn('news from another node was lost; clients will catch up');
      hasLost = false;
      bus.publishHere('bus:catchUp');
    }
    if (gone.length > 0) {
      await strikeOff(gone);
    }
  }

  function startRound() {
    running ??= round()
      .catch(err => log.warn({err}, 'the other nodes cannot be checked'))
      .finally(() => (running = undefined));
  }

  async function leave() {
    clearInterval(timer);
    await running;
    if (isJoined) {
      bus.publish('node:leaving', {id: nodeId});
      // Neither may be there, and the others then find this node lost.
      await Promise.allSettled([redis.client.ping(), strikeOff([nodeId])]);
    }
    stream.close();
    redis.close();
  }

  return {
    nodeId,
    redis: redis.client,
    adapter: stream.adapter,
    leave,

    async join() {
      await redis.ready().catch(async error => {
        await leave();
        throw new Error(`REDIS_URL cannot be reached: ${error.message}`);
      });
      // In this order, a node whose first entries this one missed is in the table.
      await claim();
      bus.forwardTo(stream.send);
      isListening = true;
      stream.send();
      peers.startFrom(await nodes().selectAll().execute());
      isJoined = true;
      timer = setInterval(startRound, ROUND).unref();
    },
  };
}

/** Without Redis, and for a command, there are no other nodes. */
export function createCluster(services) {
  const nodeId = randomUUID();
  return services.isNode && services.config.redisUrl
    ? createNode(services, nodeId)
    : {nodeId, join() {}, leave() {}};
}
