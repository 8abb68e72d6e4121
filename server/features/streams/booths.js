// Sound between a speaker and their interpreters, who may be connected to different nodes.
import {packFrames, unpackFrames} from '@exhibition/rules/streamFrames';
import {audioFormat} from './packaging/formats.js';
import {streamProblem} from './problems.js';

export const boothRoom = seminarId => `booth:${seminarId}`;

// AAC allows 768 bytes a channel. Thousands of frames may wait for the speaker's next segment.
const LARGEST_FRAME = 2 * 768;

// The bus carries JSON only.
const toText = bytes => Buffer.from(bytes).toString('base64');
const fromText = text => Buffer.from(text, 'base64');

/** `onVoice(seminarId, language, format, bytes)` runs on every node. */
export function createBooths({bus, realtime}, onVoice) {
  bus.subscribe('streams:floor', ({frames, ...floor}) =>
    realtime.io.local
      .to(boothRoom(floor.seminarId))
      .emit('stream:floor', {...floor, frames: fromText(frames)}),
  );

  bus.subscribe('streams:voice', ({seminarId, language, config, frames}) =>
    onVoice(
      seminarId,
      language,
      audioFormat({data: fromText(config)}),
      fromText(frames),
    ),
  );

  return {
    relayFloor(sender, {sampleRate, numberOfChannels, description}, frames) {
      if (sender?.seminar.interpreters.length > 0) {
        bus.publish('streams:floor', {
          seminarId: sender.seminar.id,
          format: {sampleRate, numberOfChannels, description: [...description]},
          frames: toText(frames),
        });
      }
    },

    /** Each message names its format, since the speaker's take may begin at any time. */
    relayVoice(sender, bytes) {
      const frames = unpackFrames(bytes);
      if (!frames?.every(({data}) => data.length <= LARGEST_FRAME)) {
        throw streamProblem('broken');
      }
      const config = frames.find(frame => frame.kind === 'config');
      sender.format = config ? audioFormat(config) : sender.format;
      if (sender.format) {
        bus.publish('streams:voice', {
          seminarId: sender.seminar.id,
          language: sender.track,
          config: toText(sender.format.description),
          frames: toText(packFrames(frames.filter(frame => frame !== config))),
        });
      }
    },
  };
}
