import {createAdapter} from '@socket.io/redis-streams-adapter';
import {BLOCK_FOR} from './redis.js';

// Beyond the message types of Socket.IO's own.
const BUS_MESSAGE = 100;

/**
 * One Redis stream carries Socket.IO's broadcasts and the bus, so every node hears both in
 * the order sent: a revocation arrives before the next message to that person. Each entry is
 * numbered by its sender, so a lost one shows. `onEntry(nodeId, number, busMessage)` hears
 * every entry of the other nodes.
 */
export function openStream(client, nodeId, onEntry) {
  const adapterFor = createAdapter(client, {
    streamName: 'exhibition:stream',
    channelPrefix: 'exhibition',
    blockTimeInMs: BLOCK_FOR,
    maxLen: 20_000,
    readCount: 1000,
    onlyPlaintext: true,
  });
  let adapter;
  let sent = 0;

  function numbering(namespace) {
    adapter = Object.assign(adapterFor(namespace), {uid: nodeId});
    const {doPublish, onMessage} = adapter;

    // Not awaited: this node's own sockets need not wait for Redis, and the others see
    // from the numbers that a write failed.
    adapter.doPublish = async message => {
      sent += 1;
      message.data.number = sent;
      doPublish.call(adapter, message).catch(() => {});
    };
    adapter.onMessage = (message, offset) => {
      if (message.uid !== nodeId) {
        onEntry(message.uid, message.data.number, message.data.bus);
        onMessage.call(adapter, message, offset);
      }
    };
    return adapter;
  }

  return {
    adapter: numbering,
    sent: () => sent,
    send: bus => adapter.publish({type: BUS_MESSAGE, data: {bus}}),
    close: () => adapter.close(),
  };
}
