import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {ownerOf, pageOf, roomNameOf, tilesFor, voicesOf} from './rooms.js';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 10, numRuns: 200});

const crowds = fc
  .array(
    fc.record({
      muted: fc.boolean(),
      spokeAt: fc.option(fc.integer({min: 1, max: 1000}), {nil: undefined}),
      streams: fc.record({mic: fc.boolean(), camera: fc.boolean()}),
    }),
    {maxLength: 49, size: 'max'},
  )
  .map(people => people.map((person, userId) => ({...person, userId})));

const pageSizes = fc.integer({min: 2, max: 9});

test('a room name gives back its one owner', () => {
  const fields = fc.constantFrom('conversationId', 'meetingId', 'exhibitorId');
  holds(fields, fc.uuid(), (field, id) =>
    assert.deepEqual(ownerOf(roomNameOf({[field]: id})), {[field]: id}),
  );
  assert.equal(roomNameOf({}), undefined);
  assert.equal(roomNameOf({meetingId: 'a', exhibitorId: 'b'}), undefined);
  assert.deepEqual(ownerOf('stand-../x'), {});
});

test('the pages of a grid show everyone once', () =>
  holds(crowds, pageSizes, (others, size) => {
    const {pages, page: last} = pageOf(others, size, 99);
    const all = Array.from(
      {length: pages},
      (_, n) => pageOf(others, size, n).shown,
    );
    assert.equal(last, pages - 1);
    assert.ok(all.every(shown => shown.length <= size));
    assert.deepEqual(
      all.flat().sort((a, b) => a.userId - b.userId),
      others,
    );
  }));

test('whoever speaks is seen on the first page, and heard', () =>
  holds(crowds, pageSizes, (others, size) => {
    const speaker = {spokeAt: 1001, muted: false, streams: {mic: true}};
    const everyone = [...others, speaker];
    assert.ok(pageOf(everyone, size, 0).shown.includes(speaker));
    assert.ok(voicesOf(everyone).includes(speaker));
  }));

test('a breakout hears every open microphone, and a crowd three', () =>
  holds(crowds, others => {
    const open = others.filter(({streams, muted}) => streams.mic && !muted);
    const heard = voicesOf(others).filter(({muted}) => !muted);
    assert.equal(
      heard.length,
      others.length <= 7 ? open.length : Math.min(3, open.length),
    );
  }));

test('tiles shrink from nine to two as a room fills', () =>
  assert.deepEqual(
    [1, 11, 20, 50].map(people => tilesFor(people, 100)),
    [9, 9, 5, 2],
  ));
