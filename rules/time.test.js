import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  DAY,
  MINUTE,
  dayOf,
  formatCalendarDate,
  formatInstant,
  instantsAt,
  isCalendarDate,
  isInstant,
  isZone,
  offsetMinutes,
  toIso,
  wallClock,
  zoneLabel,
  zoneNames,
} from './time.js';

test('one instant falls on different days in different zones', () => {
  const instant = '2027-05-18T17:00Z';
  assert.equal(wallClock(instant, 'America/Los_Angeles'), '2027-05-18T10:00');
  assert.equal(wallClock(instant, 'Asia/Tokyo'), '2027-05-19T02:00');
  assert.equal(dayOf(instant, 'Pacific/Auckland'), '2027-05-19');
  assert.equal(
    formatInstant(instant, {zone: 'Asia/Tokyo', language: 'de'}),
    '19. Mai 2027, 2:00',
  );
});

test('a skipped time has no instant, and a repeated one has two', () => {
  assert.deepEqual(instantsAt('2027-03-28T02:30', 'Europe/Berlin'), []);
  assert.deepEqual(instantsAt('2027-10-31T02:30', 'Europe/Berlin'), [
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
  assert.deepEqual(instantsAt('2027-02-30T10:00', 'Europe/Berlin'), []);
});

test('zones that change their clocks on different days drift apart in between', () => {
  const inNewYork = day =>
    wallClock(
      instantsAt(`2027-03-${day}T15:00`, 'Europe/Berlin')[0],
      'America/New_York',
    ).slice(11);
  assert.deepEqual([10, 17, 31].map(inNewYork), ['09:00', '10:00', '09:00']);
});

test('reading a clock and typing it back finds the instant, in every zone', () => {
  const minutes = fc.integer({
    min: Date.UTC(2026, 0) / MINUTE,
    max: Date.UTC(2029, 0) / MINUTE,
  });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...zoneNames()), (minute, zone) =>
      instantsAt(wallClock(minute * MINUTE, zone), zone).includes(
        toIso(minute * MINUTE),
      ),
    ),
    {seed: 5, numRuns: 2000},
  );
});

test('old and new zone names are known', () => {
  for (const zone of [
    'Asia/Kolkata',
    'Asia/Calcutta',
    'Europe/Kyiv',
    'US/Pacific',
    'UTC',
  ]) {
    assert.ok(isZone(zone), zone);
  }
  assert.ok(!isZone('Mars/Olympus'));
});

test('zones are named with their offset', () => {
  assert.equal(
    zoneLabel('2027-05-18T00:00Z', 'Asia/Kathmandu'),
    'Kathmandu, UTC+5:45',
  );
  assert.equal(
    zoneLabel('2027-01-18T00:00Z', 'America/New_York'),
    'New York, UTC−5',
  );
  assert.equal(zoneLabel('2027-01-18T00:00Z', 'UTC'), 'UTC');
});

test('a calendar date is never shifted', () => {
  assert.equal(
    formatCalendarDate('2027-01-01', {language: 'de'}),
    '1. Jan. 2027',
  );
});

test('an instant needs a real date and an offset', () => {
  assert.ok(isInstant('2027-05-18T17:00+05:30'));
  for (const bad of [
    '2027-05-18T17:00',
    '2027-02-30T10:00Z',
    '2027-05-18',
    '2027-05-18T25:00Z',
  ]) {
    assert.ok(!isInstant(bad), bad);
  }
});

test('the zone table knows the clock changes of the next two years (else update moment-timezone)', () => {
  const year = new Date(Date.now() + 2 * 365 * DAY).getUTCFullYear();
  assert.notEqual(
    offsetMinutes(Date.UTC(year, 6), 'Europe/Berlin'),
    offsetMinutes(Date.UTC(year, 11), 'Europe/Berlin'),
  );
});

test('a calendar date is a day that its month has', () => {
  const two = number => String(number).padStart(2, '0');
  for (const [year, february] of [
    [1900, 28],
    [2000, 29],
    [2027, 28],
    [2028, 29],
  ]) {
    const lengths = [
      0,
      31,
      february,
      31,
      30,
      31,
      30,
      31,
      31,
      30,
      31,
      30,
      31,
      0,
    ];
    lengths.forEach((length, month) => {
      for (let day = 0; day <= 32; day++) {
        const text = `${year}-${two(month)}-${two(day)}`;
        assert.equal(isCalendarDate(text), day >= 1 && day <= length, text);
      }
    });
  }
});
