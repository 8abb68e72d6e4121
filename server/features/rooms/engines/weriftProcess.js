// The child process of the built-in engine: it forwards RTP packets and knows nothing of rooms.
import {randomUUID} from 'node:crypto';
import {Refusal} from '@exhibition/rules/errors';
import {createAnswerer} from './weriftAnswerer.js';

const KEYFRAME_GAP = 300;

const answerTo = createAnswerer(JSON.parse(process.argv[2]));
const streams = new Map();
const closers = new Map();

/** Many watchers arrive together, and one keyframe serves them all. */
function keyframeAsker(receiver) {
  let lastAt = 0;
  let timer;
  function ask() {
    [timer, lastAt] = [undefined, Date.now()];
    receiver.sendRtcpPLI(receiver.track.ssrc);
  }
  return () => {
    timer ??= setTimeout(ask, Math.max(0, lastAt + KEYFRAME_GAP - Date.now()));
  };
}

function opened({connection, answer}, forget) {
  const handle = randomUUID();
  closers.set(handle, () => {
    forget();
    closers.delete(handle);
    return connection.close();
  });
  return {answer, handle};
}

const actions = {
  async publish(streamId, offer) {
    const link = await answerTo(offer, 'recvonly');
    const {receiver} = link.transceiver;
    const senders = new Set();
    receiver.track.onReceiveRtp.subscribe(packet => {
      // A sender rewrites the header and keeps the packet for resending, so each gets its own.
      senders.forEach(sender => sender.sendRtp(packet.clone()));
    });
    streams.set(streamId, {senders, askForKeyframe: keyframeAsker(receiver)});
    return opened(link, () => streams.delete(streamId));
  },

  async watch(streamId, offer) {
    const stream = streams.get(streamId);
    if (!stream) {
      throw new Refusal('not_found');
    }
    const link = await answerTo(offer, 'sendonly');
    const {sender} = link.transceiver;
    sender.onReady.subscribe(stream.askForKeyframe);
    sender.onPictureLossIndication.subscribe(stream.askForKeyframe);
    stream.senders.add(sender);
    return opened(link, () => stream.senders.delete(sender));
  },

  close: handle => closers.get(handle)?.(),
};

process.on('message', async ({id, action, args}) => {
  try {
    process.send({id, result: await actions[action](...args)});
  } catch (error) {
    process.send(
      error instanceof Refusal
        ? {id, refusal: error.toJSON()}
        : {id, failure: error.message},
    );
  }
});

// werift leaves the sends of a closing connection unawaited. One of those must not end every call.
process.on('unhandledRejection', () => {});
process.on('disconnect', () => process.exit());
