import {once} from 'node:events';
import {Redis} from 'ioredis';
import {SECOND} from '@exhibition/rules/time';

/** How long one read of the stream waits for news. */
export const BLOCK_FOR = SECOND;

const retryStrategy = attempt => Math.min(attempt * 100, SECOND);

/**
 * Until its first entry the adapter reads from `$`, which is now, and so skips whatever comes
 * between two reads. This holds it to the place where the stream ended at the first read.
 */
function keepPlace(reader) {
  const {xread} = reader;
  let start;
  reader.xread = async (...words) => {
    const [stream, offset] = words.slice(-2);
    if (!start) {
      const [last] = await reader.xrevrange(stream, '+', '-', 'COUNT', 1);
      start = last?.[0] ?? '0';
    }
    return xread.apply(reader, offset === '$' ? words.with(-1, start) : words);
  };
}

/**
 * `client` fails at once while Redis is away, so that no request waits for it. Its
 * duplicates, which the Socket.IO adapter reads with, wait instead: the adapter retries a
 * failed read without a pause, and would hold the event loop for ever.
 */
export function openRedis(url, log) {
  const common = {retryStrategy, socketTimeout: BLOCK_FOR + 4 * SECOND};
  const client = new Redis(url, {
    ...common,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResendUnfulfilledCommands: false,
  });
  const readers = [];
  client.duplicate = () => {
    const reader = new Redis(url, {...common, maxRetriesPerRequest: null});
    const {subscribe} = reader;
    // The adapter does not await this, and it fails if the node stops before Redis answers.
    reader.subscribe = channels =>
      subscribe.call(reader, channels).catch(() => {});
    keepPlace(reader);
    readers.push(reader);
    return reader;
  };

  let isAway = false;
  client.on('error', err => {
    if (!isAway) {
      log.warn({err}, 'Redis cannot be reached');
    }
    isAway = true;
  });
  client.on('ready', () => {
    if (isAway) {
      log.info('Redis is back');
    }
    isAway = false;
  });

  return {
    client,
    ready: () =>
      Promise.all(
        [client, ...readers]
          .filter(({status}) => status !== 'ready')
          .map(connection => once(connection, 'ready')),
      ),
    close: () => [client, ...readers].forEach(each => each.disconnect()),
  };
}
