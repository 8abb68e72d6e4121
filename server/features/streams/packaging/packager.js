import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {streamProblem} from '../problems.js';
import {createCutter} from './cutter.js';
import {
  DEFAULT_AUDIO,
  audioFormat,
  sameFormat,
  videoFormat,
} from './formats.js';
import {muxAudio, muxVideo} from './mux.js';
import {createVoice} from './voice.js';

/**
 * Turns one sender's frames into segments. A segment is one file in `folder` that holds every
 * track, and `onSegment` gets its row once it is on disk. The stream so far has `number`
 * segments and `ends` seconds.
 */
export function createPackager({folder, number, ends, source}, onSegment) {
  const videoTracks = source === 'browser' ? ['high', 'low'] : ['high'];
  // A sender that lost its turn without knowing cannot overwrite its successor's files.
  const mark = randomUUID().slice(0, 8);
  const voices = new Map();
  let formats = {};
  let take = newTake();
  let written = Promise.resolve();

  function newTake() {
    return {cutter: createCutter(videoTracks), offset: ends, formats: null};
  }

  const soundFormat = () =>
    take.formats?.audio ?? formats.audio ?? DEFAULT_AUDIO;

  async function mux({video, sounds, end}, {offset, formats: used}) {
    const tracks = {};
    for (const [track, frames] of Object.entries(video)) {
      tracks[track] = await muxVideo(frames, end, offset, used[track]);
    }
    for (const [track, sound] of Object.entries(sounds)) {
      tracks[track] = await muxAudio(sound, offset, used.audio);
    }
    return tracks;
  }

  async function write(row, cut, ownTake) {
    const tracks = await mux(cut, ownTake).catch(() => {
      throw streamProblem('broken');
    });
    const pieces = Object.entries(tracks).flatMap(([track, {init, media}]) => [
      [track, media],
      ...(row.take ? [[`init:${track}`, init]] : []),
    ]);
    let size = 0;
    const parts = {};
    for (const [name, {length}] of pieces) {
      parts[name] = [size, length];
      size += length;
    }
    await fs.writeFile(
      path.join(folder, row.file),
      Buffer.concat(pieces.map(([, bytes]) => bytes)),
      {flush: true},
    );
    await onSegment({...row, parts});
  }

  function describeTake(seconds) {
    const pictures = videoTracks.map(track => {
      const {codec, codedWidth, codedHeight} = formats[track];
      return [track, {codec, width: codedWidth, height: codedHeight}];
    });
    return {
      beganAt: Math.round(Date.now() - seconds * 1000),
      ...Object.fromEntries(pictures),
    };
  }

  function store({video, sound, end}) {
    const opensTake = !take.formats;
    take.formats ??= {...formats, audio: soundFormat()};
    const sounds = {audio: sound};
    for (const [language, voice] of voices) {
      const frames = voice.over(sound.frames);
      if (frames) {
        sounds[`audio-${language}`] = {...sound, frames};
      }
    }
    ends = take.offset + end;
    const row = {
      number,
      ends,
      file: `${number}-${mark}.m4s`,
      take: opensTake ? describeTake(end) : null,
    };
    number += 1;
    const ownTake = take;
    written = written.then(() => write(row, {video, sounds, end}, ownTake));
    // The failure reaches whoever awaits `push` or `finish`.
    written.catch(() => {});
  }

  function storeWhole(waitsForSound) {
    for (let cut; (cut = take.cutter.next(soundFormat(), waitsForSound));) {
      store(cut);
    }
  }

  function endTake() {
    storeWhole(false);
    const rest = take.cutter.rest(soundFormat());
    if (rest) {
      store(rest);
    }
    take = newTake();
  }

  function configure(frame) {
    const {track} = frame;
    const format = (track === 'audio' ? audioFormat : videoFormat)(frame);
    const before = take.formats?.[track] ?? formats[track];
    if (before && !sameFormat(before, format)) {
      endTake();
    }
    formats = {...formats, [track]: format};
  }

  return {
    soundFormat,

    /** Settles once every segment that these frames complete is stored. */
    async push(frames) {
      for (const frame of frames) {
        if (frame.kind === 'config') {
          configure(frame);
        } else if (formats[frame.track]) {
          take.cutter.add(frame);
          storeWhole(source === 'browser' || Boolean(formats.audio));
        }
      }
      await written;
    },

    /** An interpreter's frames. They fit only if encoded as the speaker's are. */
    addVoice(language, format, frames) {
      if (sameFormat(format, soundFormat())) {
        voices.set(language, voices.get(language) ?? createVoice());
        voices.get(language).add(frames);
      }
    },

    async finish() {
      endTake();
      await written;
    },
  };
}
