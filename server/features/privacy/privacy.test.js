import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {after, test} from 'node:test';
import {fileKey} from '@exhibition/rules/files';
import {hourStart} from '@exhibition/rules/stats';
import {DAY, HOUR, MINUTE, toIso} from '@exhibition/rules/time';
import {cardShow} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {uploadSample} from '../../testing/uploads.js';

const server = await startTestServer();
after(server.close);
const {config, db, stats} = server.services;

const ZONE = 'Asia/Kolkata';
const MARK = 'zyxwv';

const show = await cardShow(server);
await show.organiser.must('PATCH', show.path, {timezone: ZONE});
const [acme, bolt] = [
  await show.stand('Acme', 'Sam'),
  await show.stand('Bolt', 'Bo'),
];
const kite = await acme.must('POST', `${acme.stand}/products`, {name: 'Kite'});
const ben = await show.visitor('Ben');
const ana = await show.visitor('Ana');

const photos = [
  await uploadSample(ana, show.id, 'photo'),
  await uploadSample(ana, show.id, 'photo'),
];
await ana.edit({
  name: `Name ${MARK}`,
  title: `Title ${MARK}`,
  email: `${MARK}@example.com`,
  photoUrl: photos[0],
  shareOnVisit: true,
});
await Promise.all([ana.scan(ben), ana.scan(acme), ana.code()]);
await ana.visit(bolt);
await bolt.ask({toUserId: ana.id});
await ana.does('PUT', `/contacts/${ben.id}/note`, {note: `Mine ${MARK}`});
await ben.does('PUT', `/contacts/${ana.id}/note`, {note: 'Tall'});
await acme.does('PATCH', `${acme.leadsPath}/${ana.id}`, {note: 'Keen'});
await ana.does('PUT', `/saved/products/${kite.id}`, {});
await ana.does('PUT', `/saved/exhibitors/${acme.exhibitorId}`, {});

const seminar = await show.organiser.must('POST', `${show.path}/seminars`, {
  title: 'Kites',
  speakerText: 'Sam',
  startsAt: toIso(server.now()),
  endsAt: toIso(server.now() + HOUR),
});
await show.organiser.must(
  'POST',
  `${show.path}/seminars/${seminar.id}/start`,
  {},
);
await ana.does('POST', `/seminars/${seminar.id}/questions`, {
  text: `Why ${MARK}?`,
});

const chat = await ana.does('POST', '/conversations', {
  exhibitorId: bolt.exhibitorId,
});
const socket = await show.socket(ana);
after(socket.close);
await socket.request('message:send', {
  conversationId: chat.id,
  clientId: 'one',
  text: 'Hello',
  card: true,
});

const batch = [-DAY, -DAY + MINUTE, -3 * HOUR, -HOUR, MINUTE / 2].flatMap(
  shift =>
    [acme, bolt].map(({exhibitorId}) => ({
      id: randomUUID(),
      type: 'stand_visit',
      exhibitorId,
      at: toIso(server.now() + shift),
    })),
);
const report = events =>
  ana.must('POST', '/analytics', {eventId: show.id, events});
await report(batch);

/** Every figure of the event and of each stand, by hour and by day. */
const figures = () =>
  Promise.all(
    ['', acme.exhibitorId, bolt.exhibitorId].flatMap(id =>
      ['hour', 'day'].map(async by => {
        const query = `?by=${by}${id && `&exhibitorId=${id}`}`;
        const {totals, items} = await show.organiser.must(
          'GET',
          `${show.path}/stats${query}`,
        );
        return {totals, items};
      }),
    ),
  );

async function tablesHolding(text) {
  const holding = [];
  for (const {name, isView} of await db.introspection.getTables()) {
    const rows = isView ? [] : await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) {
      holding.push(name);
    }
  }
  return holding.sort();
}

/** The files of the installation, the database's own included, with `text` in their name or bytes. */
async function filesHolding(text) {
  const holding = [];
  for (const name of await fs.readdir(config.dataDir, {recursive: true})) {
    const file = path.join(config.dataDir, name);
    const isFile = (await fs.stat(file)).isFile();
    if (
      name.includes(text) ||
      (isFile && (await fs.readFile(file)).includes(text))
    ) {
      holding.push(name);
    }
  }
  return holding;
}

const figuresBefore = await figures();

test("the download holds a person's own data, and nobody else's notes or secrets", async () => {
  const data = await ana.must('GET', '/me/data');
  assert.equal(data.accounts.email, ana.email);
  assert.equal(data.cards[0].title, `Title ${MARK}`);
  assert.deepEqual(
    data.stands.favourites.map(({name}) => name),
    ['Kite'],
  );
  assert.deepEqual(
    data.chat.messages.map(({text}) => text),
    ['Hello'],
  );
  assert.ok(data.stats.some(({stand}) => stand === 'Bolt'));
  const whole = JSON.stringify(data);
  assert.match(whole, new RegExp(`Why ${MARK}`));
  assert.match(whole, new RegExp(`Mine ${MARK}`));
  assert.doesNotMatch(whole, /Tall|Keen|argon2/);
});

test('after deletion no table or file holds the content', async () => {
  const marks = [MARK, ...photos.map(fileKey)];
  assert.deepEqual(await tablesHolding(MARK), [
    'cardSwaps',
    'cards',
    'contactNotes',
    'notices',
    'questions',
  ]);
  assert.notDeepEqual(await filesHolding(marks[1]), []);

  await ana.must('DELETE', '/me/content');
  await socket.next('content:deleted');

  for (const mark of marks) {
    assert.deepEqual(await tablesHolding(mark), []);
    assert.deepEqual(await filesHolding(mark), []);
  }
  const stay = [
    'conversations',
    'invitations',
    'messages',
    'sessions',
    'users',
  ];
  assert.deepEqual(await tablesHolding(ana.id), stay);
  assert.deepEqual(
    [await ben.contacts(), await acme.leads(), await bolt.leads()],
    [[], [], []],
  );
});

test('analytics rows lead to nobody, and every figure stays, also through a rebuild', async () => {
  const rows = await db
    .selectFrom('analyticsEvents')
    .selectAll()
    .where('exhibitorId', 'is not', null)
    .execute();
  const sentIds = [chat.id, ...batch.map(({id}) => id)];
  assert.ok(
    rows.every(
      ({id, at}) => !sentIds.includes(id) && at === hourStart(at, ZONE),
    ),
  );
  assert.equal(new Set(rows.map(row => row.userId)).size, 2);
  assert.equal(new Set(rows.map(row => row.userId + row.exhibitorId)).size, 2);

  assert.deepEqual(await figures(), figuresBefore);
  await stats.rebuild(show.id);
  assert.deepEqual(await figures(), figuresBefore);
});

test('a late batch or offline edit brings nothing back', async () => {
  server.advance(MINUTE);
  await report([
    ...batch,
    {...batch[0], id: 'never sent', at: toIso(server.now() - 2 * DAY)},
  ]);
  assert.deepEqual(await figures(), figuresBefore);
  for (const request of [
    ['GET', '/card'],
    ['PUT', '/card', {title: MARK}],
    ['PUT', `/contacts/${ben.id}/note`, {note: MARK}],
  ]) {
    assert.equal((await ana.fails(...request)).error, 'not_found');
  }
  assert.deepEqual(await tablesHolding(MARK), []);
});

test('a person can start again, with a card that nobody has', async () => {
  const {fields} = await ana.fails('POST', '/swaps', {toUserId: acme.id});
  assert.equal(fields.card.code, 'card_deleted');
  const card = await ana.does('POST', '/card', {});
  assert.deepEqual(
    [card.name, card.title, card.shareOnVisit],
    ['Ana', '', false],
  );
  for (const other of [ben, acme, bolt]) {
    assert.equal(
      (await other.fails('GET', `/cards/${ana.id}`)).error,
      'not_found',
    );
  }
  await ana.view({...kite, exhibitorId: acme.exhibitorId});
  assert.equal((await figures())[0].totals.productViews, 1);
});
