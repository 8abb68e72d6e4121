import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {dayStart, hourStart, hoursOfDay, startOfDate} from './stats.js';
import {DAY, dayOf, toIso, wallClock} from './time.js';

const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2027-09-05', 23],
  ['America/Havana', '2027-11-07', 25],
  ['Australia/Lord_Howe', '2027-10-03', 24],
  ['Pacific/Chatham', '2027-04-04', 26],
  ['Asia/Kathmandu', '2027-05-18', 24],
];

test('a day has as many hours as its clocks show', () => {
  for (const [zone, date, hours] of CLOCK_CHANGES) {
    assert.equal(hoursOfDay(startOfDate(date, zone), zone).length, hours, zone);
  }
});

test('an instant lies in an hour of its own day, which starts no later', () => {
  const near = fc.integer({min: -DAY, max: 2 * DAY});
  fc.assert(
    fc.property(
      fc.constantFrom(...CLOCK_CHANGES),
      near,
      ([zone, date], shift) => {
        const at = toIso(Date.parse(date) + shift);
        const [day, hour] = [dayStart(at, zone), hourStart(at, zone)];
        assert.equal(dayOf(day, zone), dayOf(at, zone));
        assert.equal(
          hoursOfDay(day, zone).findLast(start => start <= at),
          hour,
        );
        assert.equal(
          wallClock(hour, zone).slice(0, 13),
          wallClock(at, zone).slice(0, 13),
        );
      },
    ),
    {seed: 11, numRuns: 300},
  );
});
