// One encoder's RTMP connection. The library parses it; this file bounds it and checks its key.
import logger from 'node-media-server/src/core/logger.js';
import amf from 'node-media-server/src/protocol/amf.js';
import Rtmp from 'node-media-server/src/protocol/rtmp.js';
import {MB} from '@exhibition/rules/limits';
import {KEYFRAME_LIMIT} from '@exhibition/rules/streams';
import {SECOND} from '@exhibition/rules/time';
import {problemOf, streamProblem} from '../problems.js';

// It would print what strangers send.
logger.log = () => {};

const PATIENCE = 10 * SECOND;
const MOST_BEFORE_KEY = 32 * 1024;
const LARGEST_MESSAGE = 8 * MB;
const MOST_CHANNELS = 16;

const [AUDIO, VIDEO, DATA] = [8, 9, 18];
const [FLV_AVC, FLV_AAC] = [7, 10];

// Encoders show or log these. The studio says the same in the host's language.
const REASONS = {
  key: 'The stream key is wrong. Copy the server and key from the studio.',
  not_live: 'The seminar is not live. Start it in the studio first.',
  busy: 'Someone else is already sending to this seminar.',
  codec: 'Unsupported codec. Send 8-bit H.264 video and AAC-LC sound.',
  keyframes: `No keyframe for ${KEYFRAME_LIMIT} seconds. Set the keyframe interval to 1 s.`,
  storage: 'The server has run out of disk space.',
};

class BoundedRtmp extends Rtmp {
  largestMessage = MOST_BEFORE_KEY;

  chunkMessageHeaderRead() {
    const {header, bytes} = this.parserPacket;
    const {length} = header;
    super.chunkMessageHeaderRead();
    if (
      header.length > this.largestMessage ||
      (bytes > 0 && header.length !== length) ||
      this.inPackets.size > MOST_CHANNELS ||
      this.inChunkSize < 1
    ) {
      throw streamProblem('broken');
    }
  }

  // The library would accept before anyone has looked at the key.
  onPublish({streamName}) {
    this.streamId = this.parserPacket.header.stream_id;
    this.onPushCallback(String(this.streamApp), streamName);
  }

  onPlay() {
    throw streamProblem('broken');
  }
}

function videoFrame(body, milliseconds, size) {
  const isExtended = body[0] >= 0x80;
  if (isExtended || body[0] % 16 !== FLV_AVC) {
    throw streamProblem('codec');
  }
  const data = body.subarray(5);
  if (body[1] === 0) {
    return {track: 'high', kind: 'config', data, ...size};
  }
  const kind = Math.floor(body[0] / 16) === 1 ? 'key' : 'delta';
  const time = (milliseconds + body.readIntBE(2, 3)) / SECOND;
  return body[1] === 1 && {track: 'high', kind, time, data};
}

function audioFrame(body, milliseconds) {
  if (Math.floor(body[0] / 16) !== FLV_AAC) {
    throw streamProblem('codec');
  }
  const kind = body[1] === 0 ? 'config' : 'key';
  const time = milliseconds / SECOND;
  return {track: 'audio', kind, time, data: body.subarray(2)};
}

/**
 * `admit(seminarId, key, hangUp)` gives `{push(frames), end(problem)}` or throws a problem.
 * Whatever else goes wrong closes this connection and touches nothing else.
 */
export function serveEncoder(socket, admit) {
  const rtmp = new BoundedRtmp();
  const deadline = setTimeout(() => socket.destroy(), PATIENCE);
  let size = {width: 1280, height: 720};
  let frames = [];
  let request;
  let sender;

  function hangUp(problem) {
    sender?.end(problem);
    if (socket.writable && REASONS[problem]) {
      const code = `NetStream.Publish.${problem === 'key' ? 'BadName' : 'Rejected'}`;
      rtmp.sendStatusMessage(rtmp.streamId, 'error', code, REASONS[problem]);
    }
    socket.end(() => socket.destroy());
  }

  rtmp.onOutputCallback = bytes => socket.write(bytes);
  rtmp.onPushCallback = (...named) => (request ??= named);
  rtmp.onPacketCallback = packet => {
    // The library reuses its buffer, which is also longer than the message.
    const body = Buffer.from(packet.data.subarray(0, packet.size));
    if (packet.codec_type === DATA) {
      const {width, height} = amf.decodeAmf0Data(body).dataObj ?? {};
      size = width > 0 && height > 0 ? {width, height} : size;
    } else if (packet.codec_type === VIDEO && body.length > 5) {
      frames.push(videoFrame(body, packet.dts, size));
    } else if (packet.codec_type === AUDIO && body.length > 2) {
      frames.push(audioFrame(body, packet.dts));
    }
  };

  async function read() {
    for await (const bytes of socket.iterator({destroyOnReturn: false})) {
      if (!sender && socket.bytesRead > MOST_BEFORE_KEY) {
        throw streamProblem('broken');
      }
      rtmp.parserData(bytes);
      if (request && !sender) {
        sender = await admit(...request, hangUp);
        clearTimeout(deadline);
        rtmp.largestMessage = LARGEST_MESSAGE;
        rtmp.respondPublish();
      }
      const arrived = frames.filter(Boolean);
      frames = [];
      await sender?.push(arrived);
    }
  }

  socket.on('error', () => {});
  socket.setTimeout(PATIENCE, () => socket.destroy());
  read()
    .then(() => undefined, problemOf)
    .then(hangUp)
    .finally(() => socket.once('close', () => clearTimeout(deadline)));
}
