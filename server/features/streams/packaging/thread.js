// The packaging thread: every stream that this node receives, and the RTMP port.
import {once} from 'node:events';
import net from 'node:net';
import {parentPort} from 'node:worker_threads';
import {packFrames, unpackFrames} from '@exhibition/rules/streamFrames';
import {createLink} from '../link.js';
import {problemOf, streamProblem} from '../problems.js';
import {createPackager} from './packager.js';
import {serveEncoder} from './rtmpSession.js';

const MOST_CONNECTIONS = 200;
const FLOOR_BATCH = 5;

const streams = new Map();
let listener;

/** Interpreters hear the speaker from here, seconds before any viewer does. */
function passOnSound(id, stream, frames) {
  stream.floor.push(
    ...frames.filter(({track, kind}) => track === 'audio' && kind !== 'config'),
  );
  if (stream.floor.length >= FLOOR_BATCH) {
    const format = stream.packager.soundFormat();
    tell('floor', id, format, packFrames(stream.floor.splice(0)));
  }
}

async function push(id, frames) {
  const stream = streams.get(id);
  if (!stream || !frames) {
    throw streamProblem(stream ? 'broken' : 'closed');
  }
  passOnSound(id, stream, frames);
  await stream.packager.push(frames);
}

async function admit(seminarId, key, hangUp) {
  const id = await api.call('admit', seminarId, key);
  const stream = streams.get(id);
  if (stream) {
    stream.hangUp = hangUp;
  }
  return {
    push: frames =>
      push(id, frames).catch(error => {
        tell('failed', id, problemOf(error), error);
        throw error;
      }),
    end: problem => tell('ended', id, problem),
  };
}

const api = createLink(parentPort, {
  open(id, position) {
    const onSegment = row => api.call('segment', id, row);
    streams.set(id, {packager: createPackager(position, onSegment), floor: []});
  },

  push: (id, bytes) => push(id, unpackFrames(bytes)),

  voice(id, language, format, bytes) {
    const frames = unpackFrames(bytes).map(frame => frame.data);
    streams.get(id)?.packager.addVoice(language, format, frames);
  },

  async close(id, problem) {
    const stream = streams.get(id);
    streams.delete(id);
    stream?.hangUp?.(problem);
    await stream?.packager.finish();
  },

  async listen(address) {
    listener = net.createServer(socket => serveEncoder(socket, admit));
    listener.maxConnections = MOST_CONNECTIONS;
    await once(listener.listen(address), 'listening');
  },

  stopListening() {
    listener?.close();
  },
});

/** A call whose outcome changes nothing here. The API's side logs its own failures. */
function tell(name, ...args) {
  api.call(name, ...args).catch(() => {});
}
