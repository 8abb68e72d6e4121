// Encodes a browser's camera, screen and microphone. This file and its libraries load on demand.
import {
  MediaStreamAudioTrackSource,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  canEncodeAudio,
  canEncodeVideo,
} from 'mediabunny';

const STUDIO_SOUND = {sampleRate: 48_000, numberOfChannels: 2};

const SOUND_BITS_PER_CHANNEL = 48_000;
const LOW_HEIGHT = 360;
const LOW_BITRATE = 400_000;
const LOW_CODEC = 'avc1.42e01f';
const MOST_QUEUED = 8;

// Slides need sharpness more than motion, and a window may have any shape.
const PICTURES = {
  camera: {bitrate: 1_800_000},
  screen: {
    bitrate: 2_200_000,
    frameRate: 15,
    transform: {width: 1920, height: 1080, fit: 'contain'},
  },
};

const bytesOf = buffer =>
  ArrayBuffer.isView(buffer)
    ? new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength)
    : new Uint8Array(buffer);

/** Readies the encoders, or gives false if this browser has none that viewers can play. */
export async function prepareEncoders({withVideo}) {
  const bitrate = 2 * SOUND_BITS_PER_CHANNEL;
  if (!(await canEncodeAudio('aac', {...STUDIO_SOUND, bitrate}))) {
    (await import('@mediabunny/aac-encoder')).registerAacEncoder();
  }
  return !withVideo || canEncodeVideo('avc');
}

const framesOf = (track, onFrame) =>
  function receive({type, timestamp, data}, {decoderConfig: config} = {}) {
    if (config?.description) {
      const {codedWidth: width, codedHeight: height} = config;
      const description = bytesOf(config.description);
      onFrame({track, kind: 'config', width, height, data: description});
    }
    onFrame({track, kind: type, time: timestamp, data});
  };

/** The low quality takes the high one's frames, so that both have their keyframes together. */
function createLowEncoder(onFrame, onError) {
  const receive = framesOf('low', onFrame);
  const encoder = new VideoEncoder({
    output(chunk, details) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      const timestamp = chunk.timestamp / 1e6;
      receive({type: chunk.type, timestamp, data}, details);
    },
    error: onError,
  });
  let second;

  return {
    add(sample) {
      if (encoder.state === 'unconfigured') {
        const scale = Math.min(LOW_HEIGHT / sample.displayHeight, 1);
        const even = length => 2 * Math.round((length * scale) / 2);
        encoder.configure({
          codec: LOW_CODEC,
          width: even(sample.displayWidth),
          height: even(sample.displayHeight),
          bitrate: LOW_BITRATE,
          latencyMode: 'realtime',
        });
      }
      const keyFrame = Math.floor(sample.timestamp) !== second;
      second = Math.floor(sample.timestamp);
      const hasRoom = keyFrame || encoder.encodeQueueSize < MOST_QUEUED;
      if (encoder.state === 'configured' && hasRoom) {
        const frame = sample.toVideoFrame();
        encoder.encode(frame, {keyFrame});
        frame.close();
      }
    },
    close: () => encoder.state === 'closed' || encoder.close(),
  };
}

/**
 * Gives `onFrame` the frames of `microphone` in the format `sound`, and of `picture`
 * (`{kind, track}`) if there is one, at a `share` of the full bit rate. Gives the way to stop.
 */
export async function encode(
  {picture, microphone, sound = STUDIO_SOUND, share},
  onFrame,
  onError,
) {
  // The library encodes only into a file, so this one is thrown away as it is written.
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'fragmented'}),
    target: new NullTarget(),
  });

  // The browser resamples with less delay than the library does.
  const context = new AudioContext({sampleRate: sound.sampleRate});
  const mixed = context.createMediaStreamDestination();
  mixed.channelCount = sound.numberOfChannels;
  context.createMediaStreamSource(new MediaStream([microphone])).connect(mixed);
  const audio = new MediaStreamAudioTrackSource(mixed.stream.getTracks()[0], {
    codec: 'aac',
    bitrate: sound.numberOfChannels * SOUND_BITS_PER_CHANNEL,
    onEncodedPacket: framesOf('audio', onFrame),
  });
  audio.errorPromise.catch(onError);
  output.addAudioTrack(audio);

  const low = picture && createLowEncoder(onFrame, onError);
  if (picture) {
    const {bitrate, frameRate, transform} = PICTURES[picture.kind];
    const video = new MediaStreamVideoTrackSource(
      picture.track,
      {
        codec: 'avc',
        bitrate: Math.round(bitrate * share),
        keyFrameInterval: 1,
        sizeChangeBehavior: 'contain',
        transform,
        onEncodedSample: low.add,
        onEncodedPacket: framesOf('high', onFrame),
      },
      {frameRate},
    );
    video.errorPromise.catch(onError);
    output.addVideoTrack(video);
  }

  await output.start().catch(onError);
  return async () => {
    low?.close();
    await Promise.allSettled([output.cancel(), context.close()]);
  };
}
