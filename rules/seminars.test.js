import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {validate} from './schema.js';
import {
  QUESTION_ORDERS,
  clashesWith,
  questionInput,
  startProblem,
  stateOf,
} from './seminars.js';
import {HOUR, MINUTE, toIso} from './time.js';

const RUNS = {seed: 7, numRuns: 300};
const NOON = Date.UTC(2027, 4, 18, 12);
const at = minutes => NOON + minutes * MINUTE;
const talk = {startsAt: toIso(NOON), endsAt: toIso(NOON + HOUR)};

test('it can start from 15 minutes before, until 30 minutes after its end', () => {
  const problemAt = now => startProblem(talk, now)?.code;
  assert.equal(problemAt(at(-15) - 1), 'seminar_early');
  assert.equal(problemAt(at(-15)), undefined);
  assert.equal(problemAt(at(90) - 1), undefined);
  assert.equal(problemAt(at(90)), 'seminar_ended');
});

test('only a host makes it live, and whatever hosts do its state never goes back', () => {
  const STATES = ['scheduled', 'live', 'ended'];
  const step = fc.record({
    wait: fc.nat(40),
    action: fc.constantFrom('start', 'stop', 'nothing'),
  });
  fc.assert(
    fc.property(fc.array(step, {maxLength: 12}), steps => {
      const seminar = {...talk};
      let [now, reached] = [at(-60), 0];
      for (const {wait, action} of steps) {
        now += wait * MINUTE;
        if (action === 'start' && !startProblem(seminar, now)) {
          seminar.startedAt ??= toIso(now);
        } else if (action === 'stop' && stateOf(seminar, now) === 'live') {
          seminar.stoppedAt = toIso(now);
        }
        const state = stateOf(seminar, now);
        assert.ok(STATES.indexOf(state) >= reached);
        reached = STATES.indexOf(state);
        if (state === 'live') {
          assert.ok(seminar.startedAt && now >= at(-15) && now < at(90));
        }
      }
    }),
    RUNS,
  );
});

test('two entries clash exactly when they share a minute', () => {
  const span = fc.tuple(fc.nat(20), fc.integer({min: 1, max: 10}));
  const minutesOf = ([from, length]) =>
    Array.from({length}, (_, n) => from + n);
  const entryOf = ([from, length], id) => ({
    id,
    startsAt: toIso(at(from)),
    endsAt: toIso(at(from + length)),
  });
  fc.assert(
    fc.property(span, span, (one, other) => {
      const entries = [one, other].map(entryOf);
      const shares = minutesOf(one).some(n => minutesOf(other).includes(n));
      assert.deepEqual(
        clashesWith(entries[0], entries),
        shares ? [entries[1]] : [],
      );
    }),
    RUNS,
  );
});

test('everyone sees questions in one order, with open ones on top by votes', () => {
  const question = fc.record({
    id: fc.uuid(),
    upvotes: fc.nat(3),
    answered: fc.boolean(),
    hidden: fc.constant(false),
    createdAt: fc.nat(3).map(minutes => toIso(at(minutes))),
  });
  fc.assert(
    fc.property(fc.uniqueArray(question, {selector: ({id}) => id}), all => {
      for (const order of Object.values(QUESTION_ORDERS)) {
        assert.deepEqual([...all].reverse().sort(order), [...all].sort(order));
      }
      const open = all.filter(({answered}) => !answered);
      assert.deepEqual(
        [...all]
          .sort(QUESTION_ORDERS.top)
          .slice(0, open.length)
          .map(({upvotes, answered}) => !answered && upvotes),
        open.map(({upvotes}) => upvotes).sort((a, b) => b - a),
      );
    }),
    RUNS,
  );
});

test('a question holds 300 characters, however they are encoded', () => {
  for (const character of ['a', '😀', 'e\u0301', '語']) {
    const check = length =>
      validate(questionInput, {text: character.repeat(length)}).fields;
    assert.equal(check(300), undefined);
    assert.deepEqual(check(301), {text: {code: 'too_long', max: 300}});
  }
});
