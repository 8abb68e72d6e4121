import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {formatInZone} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';
import {startTestServer} from '../../testing/server.js';
import {newAdmin} from '../../testing/show.js';

let server;
let person;
before(async () => {
  server = await startTestServer();
  person = await newAdmin(server);
});
after(() => server.close());

const change = fields => person.must('PATCH', '/me', fields);

test('old and new names of zones are accepted', async () => {
  for (const timezone of [
    'Asia/Kolkata',
    'Asia/Calcutta',
    'Europe/Kyiv',
    'US/Pacific',
    'UTC',
  ]) {
    assert.equal((await change({timezone})).timezone, timezone);
  }
});

test("a device's zone never replaces a chosen one", async () => {
  const zoneAfter = async fields => (await change(fields)).timezone;
  assert.equal(await zoneAfter({deviceZone: 'Asia/Tokyo'}), 'Asia/Tokyo');
  await change({timezone: 'Europe/Berlin', zoneChosen: true});
  assert.equal(await zoneAfter({deviceZone: 'Asia/Tokyo'}), 'Europe/Berlin');
  assert.equal(
    await zoneAfter({zoneChosen: false, deviceZone: 'Asia/Dubai'}),
    'Asia/Dubai',
  );
});

test('formats that Intl could not read are refused', async () => {
  assert.equal(
    (await change({formats: 'en-US-u-hc-h23'})).formats,
    'en-US-u-hc-h23',
  );
  for (const formats of ['', 'en_US', 'en-US-u-ca-x']) {
    const {status} = await person.call('PATCH', '/me', {formats});
    assert.equal(status, 422, formats);
  }
});

test("mail names a zone in its reader's language, and fences off foreign names", () => {
  assert.equal(
    formatInZone('2027-05-18T17:00Z', {language: 'ja', zone: 'Asia/Calcutta'}),
    '2027年5月18日 22:30 (コルカタ、UTC+5:30)',
  );
  assert.match(
    mailTexts('ar')('common.greeting', {name: 'Acme Inc.'}),
    /\u2068Acme Inc\.\u2069/,
  );
});
