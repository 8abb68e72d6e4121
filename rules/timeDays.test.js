// Lists are grouped by `dayOf`, so each instant must fall under one heading, in order.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import {
  DAY,
  HOUR,
  dayOf,
  formatCalendarDate,
  formatInstant,
  toIso,
  zoneNames,
} from './time.js';

const FROM = Date.UTC(2026, 0);
const UNTIL = Date.UTC(2030, 0);
const READER = {language: 'en'};

/** Each change of a zone's clocks, and one ordinary moment for zones that have none. */
const momentsOf = zone => [
  FROM,
  ...moment.tz.zone(zone).untils.filter(at => at > FROM && at < UNTIL),
];

const dayAfter = day => toIso(Date.parse(day) + DAY).slice(0, 10);

function assertGroupedWhole(instants, zone) {
  const groups = new Map();
  for (const instant of instants) {
    const day = dayOf(instant, zone);
    groups.set(day, [...(groups.get(day) ?? []), instant]);
  }
  const days = [...groups.keys()].sort();
  assert.deepEqual(
    days.flatMap(day => groups.get(day)),
    instants,
    zone,
  );
  assert.deepEqual(days.slice(1), days.slice(0, -1).map(dayAfter), zone);
  for (const [day, rows] of groups) {
    assert.equal(
      formatInstant(rows.at(-1), {...READER, zone}, 'date'),
      formatCalendarDate(day, READER),
      zone,
    );
  }
}

test('grouping by day loses and repeats nothing, in any zone at any clock change', () => {
  const aroundChange = [
    -DAY,
    -DAY / 2,
    -HOUR,
    -1,
    0,
    HOUR - 1,
    HOUR,
    DAY / 2,
    DAY,
  ];
  const others = fc.array(fc.integer({min: -DAY, max: DAY}), {maxLength: 12});
  const samples = fc.sample(others, {seed: 8, numRuns: 101});
  let changes = 0;
  for (const zone of zoneNames()) {
    for (const at of momentsOf(zone)) {
      const distances = [
        ...aroundChange,
        ...samples[changes++ % samples.length],
      ];
      assertGroupedWhole(
        distances.map(distance => at + distance).sort((a, b) => a - b),
        zone,
      );
    }
  }
  assert.ok(changes > 2000);
});
