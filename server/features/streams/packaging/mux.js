import {
  BufferTarget,
  CmafOutputFormat,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
} from 'mediabunny';
import {FIRST_TIMESTAMP} from './formats.js';

async function mux(source, addTrack, packets, decoderConfig) {
  const [target, initTarget] = [new BufferTarget(), new BufferTarget()];
  const output = new Output({
    format: new CmafOutputFormat(),
    target,
    initTarget,
  });
  output[addTrack](source);
  await output.start();
  for (const packet of packets) {
    await source.add(packet, {decoderConfig});
  }
  await output.finalize();
  return {
    init: Buffer.from(initTarget.buffer),
    media: Buffer.from(target.buffer),
  };
}

/** One segment of fragmented MP4, as `{init, media}`. Its take began `offset` into the stream. */
export function muxVideo(frames, end, offset, format) {
  // Frames come in decoding order, and each lasts until the next one is shown.
  const shown = frames.map(frame => frame.time).sort((a, b) => a - b);
  const until = new Map(shown.map((time, i) => [time, shown[i + 1] ?? end]));
  const packets = frames.map(
    ({data, kind, time}) =>
      new EncodedPacket(
        data,
        kind,
        FIRST_TIMESTAMP + offset + time,
        Math.max(until.get(time) - time, 0),
      ),
  );
  const source = new EncodedVideoPacketSource('avc');
  return mux(source, 'addVideoTrack', packets, format);
}

export function muxAudio({from, step, frames}, offset, format) {
  const first = FIRST_TIMESTAMP + offset + from;
  const packets = frames.map(
    (data, index) => new EncodedPacket(data, 'key', first + index * step, step),
  );
  const source = new EncodedAudioPacketSource('aac');
  return mux(source, 'addAudioTrack', packets, format);
}
