import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {WEEKDAYS, liesWithin, spanOf} from './meetings.js';
import {
  daySpan,
  freeSlots,
  isClear,
  isNight,
  isOnDuty,
  nextStaffed,
} from './slots.js';
import {
  DAY,
  HOUR,
  MINUTE,
  instantsAt,
  toIso,
  wallClock,
  zoneNames,
} from './time.js';

const eventOf = (startsAt, days) => ({
  startsAt: toIso(startsAt),
  endsAt: toIso(new Date(startsAt).getTime() + days * DAY),
  timezone: 'UTC',
});

const member = (zone, from, to, more) => ({
  zone,
  hours: from ? [{from, to}] : [],
  weekdays: WEEKDAYS,
  blocks: [],
  languages: [],
  busy: [],
  ...more,
});

const slotsOf = (event, team, zone, more) =>
  freeSlots({
    event,
    team,
    minutes: 30,
    now: 0,
    visitor: {zone, language: 'ja', busy: []},
    ...more,
  }).map(({startsAt}) => startsAt);

test('hours from 09:00 in Kolkata start at 03:30Z, which is 09:15 in Kathmandu', () => {
  const team = [member('Asia/Kolkata', '09:00', '17:00')];
  const [first] = slotsOf(eventOf('2027-05-18', 1), team, 'Asia/Kathmandu');
  assert.equal(first, '2027-05-18T03:30:00.000Z');
  assert.equal(wallClock(first, 'Asia/Kathmandu'), '2027-05-18T09:15');
});

test('15:00 in Berlin moves in New York while only one of them has changed its clocks', () => {
  const team = [member('Europe/Berlin', '15:00', '15:30')];
  const readings = ['2027-03-10', '2027-03-17', '2027-03-31']
    .flatMap(day => slotsOf(eventOf(day, 1), team, 'America/New_York'))
    .map(slot => wallClock(slot, 'America/New_York').slice(11));
  assert.deepEqual(readings, ['09:00', '10:00', '09:00']);
});

test('days on which the clocks change have 23 and 25 hours, and slots to match', () => {
  const zone = 'Europe/Berlin';
  for (const [day, hours, readings] of [
    ['2027-03-28', 23, 0],
    ['2027-10-31', 25, 2],
  ]) {
    const {start, end} = daySpan(day, zone);
    assert.equal(end - start, hours * HOUR);
    assert.equal(instantsAt(`${day}T02:30`, zone).length, readings);
    const event = {startsAt: toIso(start), endsAt: toIso(end), timezone: zone};
    assert.equal(
      slotsOf(event, [member(zone, '00:00', '00:00')], zone).length,
      2 * hours,
    );
  }
});

test('shared daytime comes first and night last', () => {
  const event = eventOf('2027-05-18', 1);
  const slots = slotsOf(event, [member('Europe/Berlin')], 'Asia/Tokyo');
  assert.equal(wallClock(slots[0], 'Europe/Berlin'), '2027-05-18T09:00');
  const atNight = slots.map(
    slot => isNight(slot, 'Asia/Tokyo') || isNight(slot, 'Europe/Berlin'),
  );
  assert.deepEqual(atNight, [...atNight].sort());
});

test("of equal times, those with someone who speaks the visitor's language come first", () => {
  const team = [
    member('UTC', '09:00', '10:00', {languages: ['de']}),
    member('UTC', '14:00', '15:00', {languages: ['ja']}),
  ];
  assert.equal(
    slotsOf(eventOf('2027-05-18', 1), team, 'UTC')[0],
    '2027-05-18T14:00:00.000Z',
  );
});

test('a stand is next staffed after nights, days off and blocks, and not while it is', () => {
  const event = eventOf('2027-05-21', 5);
  const blocks = [{startsAt: '2027-05-24T20:00Z', endsAt: '2027-05-24T23:00Z'}];
  const team = [member('UTC', '22:00', '06:00', {weekdays: [1, 5], blocks})];
  const from = instant => nextStaffed(team, event, Date.parse(instant));
  assert.equal(from('2027-05-21T12:00Z'), '2027-05-21T22:00:00.000Z');
  assert.equal(from('2027-05-22T05:00Z'), undefined);
  assert.equal(from('2027-05-22T06:00Z'), '2027-05-24T23:00:00.000Z');
  assert.equal(from('2027-05-25T07:00Z'), undefined);
});

test('every slot is to come, in the event, and free for the visitor and someone on duty', () => {
  const origin = Date.parse('2027-03-26');
  const moment = fc.nat(4 * 96).map(quarter => origin + quarter * 15 * MINUTE);
  const busy = fc.array(
    moment.map(start => ({start, end: start + HOUR})),
    {maxLength: 8},
  );
  const clockTime = moment.map(instant => toIso(instant).slice(11, 16));
  const zone = fc.constantFrom(...zoneNames());
  const person = fc
    .tuple(zone, clockTime, clockTime, busy)
    .map(([where, from, to, spans]) => member(where, from, to, {busy: spans}));
  const event = eventOf(origin, 4);
  fc.assert(
    fc.property(
      fc.array(person, {maxLength: 3}),
      fc.record({zone, busy}),
      fc.constantFrom(20, 30, 45),
      moment,
      (team, visitor, minutes, now) => {
        const slots = slotsOf(event, team, 'UTC', {visitor, minutes, now});
        assert.equal(new Set(slots).size, slots.length);
        for (const slot of slots) {
          const span = spanOf(slot, minutes);
          assert.ok(span.start > now && liesWithin(event, slot, minutes));
          assert.ok(isClear(span, visitor.busy));
          assert.ok(
            team.some(
              one => isOnDuty(one, event, span) && isClear(span, one.busy),
            ),
          );
        }
      },
    ),
    {seed: 2, numRuns: 60},
  );
});
