import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {HOUR, MINUTE} from './time.js';
import {
  REPEAT_WINDOW,
  countedVisits,
  isAudience,
  isReportable,
} from './visits.js';

const visitsAt = minutes =>
  minutes.map((minute, id) => ({id, at: minute * MINUTE}));
const countedMinutes = minutes =>
  countedVisits(visitsAt(minutes)).map(({at}) => at / MINUTE);

test('the 30 minutes run from the last counted visit, and exactly 30:00 counts', () => {
  assert.deepEqual(countedMinutes([0, 10]), [0]);
  assert.deepEqual(countedMinutes([0, 20, 40, 60]), [0, 40]);
  assert.deepEqual(countedMinutes([0, 29.999, 30]), [0, 30]);
});

test('a visit counts unless a counted one came just before it, in any order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200)), minutes => {
      const visits = visitsAt(minutes);
      const counted = countedVisits(visits);
      assert.deepEqual(countedVisits([...visits].reverse()), counted);
      for (const visit of visits) {
        const isRepeat = counted.some(
          other =>
            other !== visit &&
            other.at <= visit.at &&
            visit.at - other.at < REPEAT_WINDOW,
        );
        assert.equal(counted.includes(visit), !isRepeat);
      }
    }),
    {seed: 3, numRuns: 300},
  );
});

test('a report can be 72 hours late, but not from the future', () => {
  const now = 100 * HOUR;
  const offsets = [-72 * HOUR - 1, -72 * HOUR, 0, 2 * MINUTE];
  assert.deepEqual(
    offsets.map(offset => isReportable(now + offset, now)),
    [false, true, true, false],
  );
});

test('staff count everywhere but at their own stand, and organisers nowhere', () => {
  const staff = {role: 'exhibitor', exhibitorId: 'own'};
  assert.ok(isAudience(staff, 'other'));
  assert.ok(isAudience({role: 'visitor', exhibitorId: null}, null));
  assert.ok(!isAudience(staff, 'own'));
  assert.ok(!isAudience({role: 'organiser'}, 'other'));
});
