import {KEYFRAME_LIMIT} from '@exhibition/rules/streams';
import {MB} from '@exhibition/rules/limits';
import {streamProblem} from '../problems.js';
import {SAMPLES_PER_FRAME, silentFrame} from './formats.js';

// All in seconds.
const SHORTEST_SEGMENT = 0.5;
const SAME_MOMENT = 0.002;
const SOUND_SLACK = 0.05;
const WAIT_FOR_SOUND = 2;
const LAST_FRAME = 0.04;
// Far beyond this, adding half a second changes no number, and cutting would never end.
const LATEST_TIME = 1e11;

const MOST_HELD = 128 * MB;
const MOST_FRAMES = 3000;

/**
 * Cuts one take into segments. Each begins where all of `videoTracks` have a keyframe, so that
 * a player can change quality there. Sound is laid on an unbroken grid: a gap becomes silence
 * and what comes too late is dropped, so it cannot drift from the picture.
 */
export function createCutter(videoTracks) {
  const held = Object.fromEntries(
    [...videoTracks, 'audio'].map(track => [track, []]),
  );
  let weight = 0;
  let origin;
  let start;
  let soundFrames = 0;

  const latest = track => held[track].at(-1)?.time ?? -Infinity;

  const keyframeAt = (track, time) =>
    held[track].findIndex(
      frame =>
        frame.kind === 'key' && Math.abs(frame.time - time) < SAME_MOMENT,
    );

  const sharedKeyframe = from =>
    held.high.find(
      ({kind, time}) =>
        kind === 'key' &&
        time >= from &&
        videoTracks.every(track => keyframeAt(track, time) >= 0),
    )?.time;

  function release(track, count) {
    const frames = held[track].splice(0, count);
    frames.forEach(({data}) => (weight -= data.length));
    return frames;
  }

  const videoBefore = time =>
    Object.fromEntries(
      videoTracks.map(track => {
        const count = keyframeAt(track, time);
        return [track, release(track, count < 0 ? Infinity : count)];
      }),
    );

  function soundBefore(end, format) {
    const step = SAMPLES_PER_FRAME / format.sampleRate;
    const from = soundFrames * step;
    const slack = Math.max(SOUND_SLACK, step);
    const frames = [];
    for (; origin + (soundFrames + 0.5) * step < end; soundFrames += 1) {
      const due = origin + soundFrames * step;
      while (held.audio[0]?.time < due - slack) {
        release('audio', 1);
      }
      const isThere = held.audio[0]?.time < due + slack;
      frames.push(isThere ? release('audio', 1)[0].data : silentFrame(format));
    }
    return {from, step, frames};
  }

  /** Times in a segment count from the start of the take. */
  function cutAt(end, audioFormat) {
    const video = videoBefore(end);
    Object.values(video)
      .flat()
      .forEach(frame => (frame.time -= origin));
    start = end;
    return {video, sound: soundBefore(end, audioFormat), end: end - origin};
  }

  return {
    add(frame) {
      const frames = held[frame.track];
      if (!frames) {
        return;
      }
      const span = Math.abs(frame.time - (frames[0] ?? frame).time);
      if (frame.track !== 'audio' && span > KEYFRAME_LIMIT + WAIT_FOR_SOUND) {
        throw streamProblem('keyframes');
      }
      if (frames.length >= MOST_FRAMES || Math.abs(frame.time) > LATEST_TIME) {
        throw streamProblem('broken');
      }
      weight += frame.data.length;
      if (weight > MOST_HELD) {
        throw streamProblem('broken');
      }
      frames.push(frame);
    },

    /** The next whole segment, if there is one. */
    next(audioFormat, waitsForSound) {
      if (start === undefined) {
        start = origin = sharedKeyframe(-Infinity);
        if (start === undefined) {
          return undefined;
        }
        videoBefore(start);
      }
      const end = sharedKeyframe(start + SHORTEST_SEGMENT);
      const isWhole =
        !waitsForSound ||
        latest('audio') >= end + SOUND_SLACK ||
        latest('high') >= end + WAIT_FOR_SOUND;
      return end !== undefined && isWhole ? cutAt(end, audioFormat) : undefined;
    },

    /** What is left once `next` gives no more, if it is long enough to play. */
    rest(audioFormat) {
      const last = held.high.reduce(
        (most, {time}) => Math.max(most, time),
        -Infinity,
      );
      return last - start > 2 * LAST_FRAME
        ? cutAt(last + LAST_FRAME, audioFormat)
        : undefined;
    },
  };
}
