// Each file is read back by a parser that shares no code with its writer.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {strFromU8, unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import sharp from 'sharp';
import VCard from 'vcf';
import {LANGUAGES} from '@exhibition/rules/languages';
import {HOUR, toIso} from '@exhibition/rules/time';
import {cardShow} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {uploadSample} from '../../testing/uploads.js';

const server = await startTestServer();
after(server.close);

const TEAM_NOTE = 'Wants "50", <b>now</b>;\nring & write';
const PRIVATE_NOTE = `Tall, kind; 😀\n${'長いメモ'.repeat(40)}`;

const show = await cardShow(server);
const staff = await show.stand('Acme', 'Sam');
await staff.must('PATCH', '/me', {locale: 'de'});
const jurgen = await show.visitor('Jürgen Groß', {
  title: 'Einkauf, Süd',
  company: 'Groß; Söhne',
  phone: '\u200f\u202a+971 50 123 4567\u202c',
  website: 'gross.example/a,b',
});
await jurgen.edit({photoUrl: await uploadSample(jurgen, show.id, 'photo')});
const taro = await show.visitor('山田 太郎');
const formula = await show.visitor('=1+1', {phone: '+49 30 1234'});
for (const visitor of [jurgen, taro, formula]) {
  await visitor.scan(staff);
}
await staff.does('PUT', `/contacts/${taro.id}/note`, {note: PRIVATE_NOTE});
await staff.does('PATCH', `${staff.leadsPath}/${taro.id}`, {
  note: TEAM_NOTE,
  rating: 4,
  tags: ['東京', 'Retail'],
  ownerId: staff.id,
});
await show.organiser.must('PATCH', show.path, {
  status: 'closed',
  endsAt: toIso(server.now()),
});

const download = async path => (await staff.tries('GET', path)).bytes;
const readCsv = bytes => parse(bytes, {bom: true, columns: true});
const leadsAs = async type => download(`${staff.leadsPath}.${type}?sort=name`);

// The parser leaves a text value's escapes in place.
const textOf = (card, name) =>
  card
    .get(name)
    .valueOf()
    .replace(/\\(.)/g, (_, letter) => (letter === 'n' ? '\n' : letter));

test('contacts read back unchanged from a vCard file, with English property types', async () => {
  const file = (await download('/contacts.vcf')).toString();
  const [, german, japanese] = VCard.parse(file);
  assert.deepEqual(
    ['fn', 'n', 'title', 'org', 'tel', 'email', 'url'].map(name =>
      textOf(german, name),
    ),
    [
      'Jürgen Groß',
      'Groß;Jürgen;;;',
      'Einkauf, Süd',
      'Groß; Söhne',
      '+971 50 123 4567',
      jurgen.email,
      'https://gross.example/a,b',
    ],
  );
  assert.match(file, /^ORG:Groß\\; Söhne\r$/m);
  assert.match(file, /^TEL;TYPE=WORK:/m);
  assert.deepEqual(
    ['fn', 'n', 'note'].map(name => textOf(japanese, name)),
    ['山田 太郎', '山田;太郎;;;', PRIVATE_NOTE],
  );
  const photo = sharp(Buffer.from(german.get('photo').valueOf(), 'base64'));
  assert.equal((await photo.metadata()).format, 'jpeg');
});

test('no export carries direction marks', async () => {
  for (const path of [
    '/contacts.vcf',
    '/contacts.csv',
    `${staff.leadsPath}.csv`,
  ]) {
    const text = (await download(path)).toString();
    assert.ok(text.includes('+971 50 123 4567'), path);
    assert.doesNotMatch(text, /[\u200e\u200f\u202a-\u202e]/, path);
  }
});

test('CSV runs no formula, keeps the plus and tells Excel that it is UTF-8', async () => {
  for (const bytes of [await download('/contacts.csv'), await leadsAs('csv')]) {
    assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    const rows = readCsv(bytes);
    assert.deepEqual(
      rows.map(row => row.Name),
      ["'=1+1", 'Jürgen Groß', '山田 太郎'],
    );
    assert.equal(rows[0].Phone, "'+49 30 1234");
  }
});

test('leads export after the show, with stable ids and no private note', async () => {
  const bytes = await leadsAs('csv');
  const row = readCsv(bytes)[2];
  assert.deepEqual(
    [row['Team note'], row.Rating, row.Tags, row.Owner, row['Consent basis']],
    [TEAM_NOTE, '4', '東京; Retail', 'Sam', 'swap'],
  );
  assert.ok(!bytes.toString().includes('Tall'));

  await taro.edit({email: 'taro@new.example'});
  const later = readCsv(await leadsAs('csv'))[2];
  assert.deepEqual(
    [later['Lead ID'], later.Email],
    [row['Lead ID'], 'taro@new.example'],
  );
  const filtered = await download(`${staff.leadsPath}.csv?minRating=4`);
  assert.equal(readCsv(filtered).length, 1);
});

test('a reader gets headings and words in their language, and times in their named zone', async () => {
  const asked = '?sort=name&language=de&zone=Asia/Tokyo';
  const fixed = readCsv(await leadsAs('csv'))[1];
  assert.match(fixed['Consent at'], /^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
  const clock = toIso(Date.parse(fixed['Consent at']) + 9 * HOUR);
  const inTokyo = `${clock.slice(0, 10)} ${clock.slice(11, 16)} (Tokio, UTC+9)`;

  const lead = readCsv(await download(`${staff.leadsPath}.csv${asked}`))[1];
  assert.deepEqual(
    [lead['Lead-ID'], lead.Einwilligung, lead['Einwilligung am']],
    [fixed['Lead ID'], 'Karten getauscht', inTokyo],
  );
  assert.equal(lead['Letzter Besuch am'], '');
  const contact = readCsv(await download(`/contacts.csv${asked}`))[1];
  assert.equal(contact['Getauscht am'], inTokyo);

  const refused = await staff.tries('GET', '/contacts.csv?zone=Mars/Base');
  assert.equal(refused.status, 422);
});

test('in every language each column has a heading of its own, without direction marks', async () => {
  for (const language of LANGUAGES) {
    for (const path of ['/contacts.csv', `${staff.leadsPath}.csv`]) {
      const bytes = await download(
        `${path}?language=${language}&zone=Asia/Riyadh`,
      );
      const [headings] = parse(bytes, {bom: true});
      assert.equal(new Set(headings).size, headings.length, language);
      assert.doesNotMatch(
        bytes.toString(),
        /cards\.|[\u200e\u200f\u202a-\u202e\u2066-\u2069]/,
      );
    }
  }
});

test('an Arabic workbook runs from right to left', async () => {
  const files = unzipSync(
    await download(`${staff.leadsPath}.xlsx?language=ar`),
  );
  assert.match(strFromU8(files['xl/worksheets/sheet1.xml']), /rightToLeft="1"/);
  assert.match(strFromU8(files['xl/workbook.xml']), /العملاء المحتملون/);
});

test('the workbook holds the same leads as plain cells', async () => {
  const bytes = await leadsAs('xlsx');
  const [headings, ...rows] = await readSheet(bytes);
  const fromCsv = parse(await leadsAs('csv'), {bom: true});
  assert.deepEqual(
    [headings, ...rows].map(row => row.map(cell => String(cell ?? ''))),
    fromCsv.map(row => row.map(cell => cell.replace(/^'/, ''))),
  );
  const sheet = strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
  assert.doesNotMatch(sheet, /<f[ >]/);

  const empty = await download(`${staff.leadsPath}.xlsx?q=nobody`);
  assert.deepEqual(await readSheet(empty), [headings]);
});
