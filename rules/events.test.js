import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  EVENT_STATUSES,
  admits,
  eventChangeInput,
  isLive,
  newEventInput,
  phaseAt,
  shortcutEvent,
} from './events.js';
import {validate} from './schema.js';
import {toIso} from './time.js';

const event = (status, opens = null) => ({
  status,
  startsAt: toIso(100),
  endsAt: toIso(200),
  opensAt: opens && toIso(opens),
});

test('an event is live from its start until just before its end', () => {
  assert.deepEqual(
    [99, 100, 199, 200].map(now => isLive(event('open'), now)),
    [false, true, true, false],
  );
  assert.equal(isLive(event('closed'), 150), false);
});

test('a draft admits visitors once it opens by itself', () => {
  assert.deepEqual(
    [49, 50].map(now => admits(event('draft', 50), 'visitor', now)),
    [false, true],
  );
  assert.ok(admits(event('draft'), 'exhibitor', 0));
  assert.deepEqual(
    [0, 50, 100, 200].map(now => phaseAt(event('draft', 50), now)),
    ['draft', 'upcoming', 'live', 'ended'],
  );
});

test('a live event admits everyone, and only a live one is called live', () => {
  const moment = fc.integer({min: 1, max: 250});
  fc.assert(
    fc.property(
      fc.constantFrom(...EVENT_STATUSES),
      fc.option(moment),
      moment,
      (status, opens, now) => {
        const show = event(status, opens);
        const live = isLive(show, now);
        return (
          live === (phaseAt(show, now) === 'live') &&
          (!live || admits(show, 'visitor', now))
        );
      },
    ),
    {seed: 3, numRuns: 500},
  );
});

test('the shortcut needs exactly one event that can be entered', () => {
  const open = {...event('open'), role: 'visitor'};
  assert.equal(shortcutEvent([open], 0), open);
  for (const events of [
    [],
    [open, open],
    [{...open, locked: true}],
    [{...open, status: 'draft'}],
  ]) {
    assert.equal(shortcutEvent(events, 0), undefined);
  }
});

test('each bad field is named with its cause', () => {
  const input = {
    name: 'x'.repeat(121),
    startsAt: 'soon',
    timezone: 'Berlin',
    hallLayout: {width: 0, height: 2},
  };
  assert.deepEqual(validate(newEventInput, input).fields, {
    name: {code: 'too_long', max: 120},
    startsAt: {code: 'instant'},
    endsAt: {code: 'required'},
    timezone: {code: 'zone'},
    'hallLayout.width': {code: 'too_small', min: 1},
  });
});

test('a list that is too long is refused without reading it all', () => {
  const {fields} = validate(eventChangeInput, {
    languages: Array(50_000).fill('xx'),
  });
  assert.equal(fields.languages.code, 'too_many');
  assert.ok(Object.keys(fields).length < 50);
});

test('any JSON gives a value or named problems, and unknown keys never pass', () => {
  const key = fc.constantFrom(
    'name',
    'hallLayout',
    'languages',
    'constructor',
    'toString',
    'isSample',
    'endsAt',
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.jsonValue(), fc.dictionary(key, fc.jsonValue())),
      input => {
        const {value, fields} = validate(
          eventChangeInput,
          JSON.parse(JSON.stringify(input)),
        );
        return fields
          ? Object.values(fields).every(({code}) => typeof code === 'string')
          : Object.keys(value).every(name =>
              Object.hasOwn(eventChangeInput.fields, name),
            );
      },
    ),
    {seed: 9, numRuns: 1000},
  );
});
