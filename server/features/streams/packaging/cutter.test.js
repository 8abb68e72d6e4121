import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createCutter} from './cutter.js';
import {DEFAULT_AUDIO, silentFrame} from './formats.js';
import {createVoice} from './voice.js';

const STEP = 1024 / 48_000;

const series = (track, step, seconds, kindOf = () => 'key') =>
  Array.from({length: Math.floor(seconds / step)}, (_, index) => ({
    track,
    kind: kindOf(index),
    time: index * step,
    data: Float64Array.of(index * step),
  }));

function cut(tracks, frames) {
  const cutter = createCutter(tracks);
  return frames
    .sort((a, b) => a.time - b.time)
    .flatMap(frame => {
      cutter.add(frame);
      return cutter.next(DEFAULT_AUDIO, true) ?? [];
    });
}

const everyNth = n => index => (index % n === 0 ? 'key' : 'delta');

test('sound stays with the picture through gaps and a drifting clock', () => {
  const drift = fc.double({min: 0.98, max: 1.02, noNaN: true});
  fc.assert(
    fc.property(drift, fc.nat(15), fc.nat(6), (speed, from, length) => {
      const sound = series('audio', STEP * speed, 30).filter(
        ({time}) => time < from || time >= from + length,
      );
      const segments = cut(
        ['high'],
        [...series('high', 0.04, 30, everyNth(25)), ...sound],
      );
      assert.equal(segments.length, 29);
      const placed = segments.flatMap(segment => segment.sound.frames);
      assert.ok(Math.abs(placed.length * STEP - 29) < STEP);
      const heard = placed.filter((data, index) => {
        const isSilence = data === silentFrame(DEFAULT_AUDIO);
        assert.ok(isSilence || Math.abs(data[0] - index * STEP) <= 0.05);
        return !isSilence;
      });
      assert.ok(heard.length * STEP > (29 - length) * 0.95);
    }),
    {seed: 7, numRuns: 30},
  );
});

test('qualities are cut only where both have a keyframe', () => {
  const segments = cut(
    ['high', 'low'],
    [
      ...series('high', 0.1, 10, everyNth(10)),
      ...series('low', 0.1, 10, everyNth(30)),
      ...series('audio', STEP, 10),
    ],
  );
  assert.deepEqual(
    segments.map(({end}) => Math.round(end)),
    [3, 6, 9],
  );
  for (const {video} of segments) {
    assert.deepEqual([video.high[0].kind, video.low[0].kind], ['key', 'key']);
  }
});

test('an interpreter never changes the length of a segment, or falls far behind', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), {maxLength: 30}), arrivals => {
      const voice = createVoice();
      let sent = 0;
      let last = 0;
      for (const count of arrivals) {
        voice.add(Array.from({length: count}, () => (sent += 1)));
        const original = Array(47).fill(0);
        const frames = voice.over(original) ?? original;
        assert.equal(frames.length, 47);
        for (const frame of frames.filter(Boolean)) {
          assert.ok(frame > last);
          last = frame;
        }
        assert.ok(sent - last <= 60);
      }
    }),
    {seed: 7},
  );
});
