import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {packFrames, unpackFrames} from './streamFrames.js';
import {playbackChoice} from './streams.js';

const frames = fc.array(
  fc.record(
    {
      track: fc.constantFrom('high', 'low', 'audio'),
      kind: fc.constantFrom('config', 'key', 'delta'),
      width: fc.nat(4096),
      height: fc.nat(4096),
      time: fc.double({noNaN: true, noDefaultInfinity: true}),
      data: fc.uint8Array(),
    },
    {noNullPrototype: true},
  ),
  {minLength: 1},
);

test('frames unpack as they were packed, and never from a cut-off message', () => {
  fc.assert(
    fc.property(frames, sent => {
      const bytes = packFrames(sent);
      assert.deepEqual(unpackFrames(bytes), sent);
      assert.equal(unpackFrames(bytes.subarray(0, -1)), undefined);
    }),
    {seed: 7},
  );
});

test("the player picks the viewer's language, unless they choose otherwise", () => {
  const stream = {
    qualities: ['auto', 'audio'],
    audio: ['en', 'de'],
    captions: ['ja'],
  };
  const choice = (...wishes) =>
    Object.values(playbackChoice(stream, ...wishes));
  assert.deepEqual(choice('de'), ['auto', 'de', 'off']);
  assert.deepEqual(choice('ja'), ['auto', 'en', 'ja']);
  assert.deepEqual(choice('de', {audio: 'en', captions: 'ja'}), [
    'auto',
    'en',
    'ja',
  ]);
  assert.deepEqual(choice('ja', {quality: 'low', captions: 'off'}), [
    'auto',
    'en',
    'off',
  ]);
});
