import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {DAY, HOUR, MINUTE, toIso} from '@exhibition/rules/time';
import {cardShow, namesOf} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {buildOn, lockBuckets, startOver} from './buckets.js';

const server = await startTestServer();
after(server.close);
const {db, stats} = server.services;

const read = (show, query = '', person = show.organiser) =>
  person.must('GET', `${show.path}/stats${query}`);

const busy = ({items}) =>
  items
    .filter(item => item.visits + item.productViews > 0)
    .map(item => [
      item.start,
      item.visits,
      item.uniqueVisitors,
      item.productViews,
    ]);

const moveTo = (show, timezone) =>
  show.organiser.must('PATCH', show.path, {timezone});

const pastVisit = ({exhibitorId}, at, userId = randomUUID()) => ({
  id: randomUUID(),
  type: 'stand_visit',
  userId,
  exhibitorId,
  at: toIso(at),
  counted: 1,
});

/** The plainest count there is, for Kolkata, whose clocks never change. */
function referenceCount(reports, length) {
  const offset = 5.5 * HOUR;
  const lastCounted = new Map();
  const buckets = new Map();
  for (const {person, stand, isVisit, at} of reports.toSorted(
    (a, b) => a.at - b.at,
  )) {
    const pair = `${person} ${stand}`;
    if (isVisit && at - lastCounted.get(pair) < 30 * MINUTE) {
      continue;
    }
    const start = toIso(Math.floor((at + offset) / length) * length - offset);
    const bucket = buckets.get(start) ?? {visitors: [], views: 0};
    buckets.set(start, bucket);
    if (isVisit) {
      lastCounted.set(pair, at);
      bucket.visitors.push(person);
    } else {
      bucket.views += 1;
    }
  }
  return [...buckets].map(([start, {visitors, views}]) => [
    start,
    visitors.length,
    new Set(visitors).size,
    views,
  ]);
}

test('any order, repetition or lateness of batches gives the reference count, as does a rebuild', async () => {
  const show = await cardShow(server);
  await moveTo(show, 'Asia/Kolkata');
  const stands = [
    await show.stand('Acme', 'Sam'),
    await show.stand('Bolt', 'Bo'),
  ];
  const people = await Promise.all(
    ['A', 'B', 'C'].map(name => show.visitor(name)),
  );
  const productId = randomUUID();
  const midnight = Math.floor(server.now() / DAY - 1) * DAY - 5.5 * HOUR;
  const report = fc.record({
    person: fc.nat(2),
    stand: fc.nat(1),
    isVisit: fc.nat(3).map(Boolean),
    at: fc
      .integer({min: -9, max: 9})
      .map(step => midnight + step * 10 * MINUTE),
    batches: fc.array(fc.nat(3), {minLength: 1, maxLength: 3}),
  });

  async function check(reports) {
    for (const [query, length] of [
      ['?by=hour', HOUR],
      ['?by=day', DAY],
    ]) {
      const whole = await read(show, query);
      assert.deepEqual(busy(whole), referenceCount(reports, length));
      assert.equal(
        whole.totals.uniqueVisitors,
        new Set(reports.filter(row => row.isVisit).map(row => row.person)).size,
      );
      assert.deepEqual(
        busy(await read(show, `${query}&exhibitorId=${stands[0].exhibitorId}`)),
        referenceCount(
          reports.filter(row => row.stand === 0),
          length,
        ),
      );
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(report, {minLength: 12, maxLength: 40}),
      async reports => {
        await db
          .deleteFrom('analyticsEvents')
          .where('eventId', '=', show.id)
          .execute();
        await stats.rebuild(show.id);
        const send = (person, batch) =>
          people[person].must('POST', '/analytics', {
            eventId: show.id,
            events: reports.flatMap((row, index) =>
              row.person === person && row.batches.includes(batch)
                ? {
                    id: String(index),
                    type: row.isVisit ? 'stand_visit' : 'product_view',
                    exhibitorId: stands[row.stand].exhibitorId,
                    productId: row.isVisit ? undefined : productId,
                    at: toIso(row.at),
                  }
                : [],
            ),
          });
        await Promise.all(
          [0, 1, 2, 3].flatMap(batch => people.map((_, n) => send(n, batch))),
        );
        await check(reports);
        await stats.rebuild(show.id);
        await check(reports);
      },
    ),
    {seed: 11, numRuns: 10},
  );
});

test("hours and days are the event's, and follow a change of its zone", async () => {
  const show = await cardShow(server);
  const stand = await show.stand('Acme', 'Sam');
  const userId = randomUUID();
  await stats.addHistory(show.id, [
    pastVisit(stand, '2027-05-18T18:20Z'),
    pastVisit(stand, '2027-05-18T18:40Z'),
    pastVisit(stand, '2027-10-31T00:30Z', userId),
    pastVisit(stand, '2027-10-31T01:30Z', userId),
  ]);
  assert.deepEqual(busy(await read(show)), [
    ['2027-05-17T22:00:00.000Z', 2, 2, 0],
    ['2027-10-30T22:00:00.000Z', 2, 1, 0],
  ]);
  const longDay = await read(show, '?by=hour&day=2027-10-31');
  assert.deepEqual([longDay.items.length, busy(longDay).length], [25, 2]);

  await moveTo(show, 'Asia/Kolkata');
  assert.deepEqual(busy(await read(show)).slice(0, 2), [
    ['2027-05-17T18:30:00.000Z', 1, 1, 0],
    ['2027-05-18T18:30:00.000Z', 1, 1, 0],
  ]);
});

test('a large event shows its earlier figures while it is counted afresh, and exports wait', async () => {
  const show = await cardShow(server);
  const [acme, bolt] = [
    await show.stand('Acme', 'Sam'),
    await show.stand('Bolt', 'Bo'),
  ];
  await stats.addHistory(
    show.id,
    Array.from({length: 6000}, (_, n) =>
      pastVisit(n < 5500 ? acme : bolt, '2027-05-18T18:40Z'),
    ),
  );
  async function shown() {
    const view = await read(show);
    return [view.isRecounting, view.timezone, ...busy(view)[0].slice(0, 3)];
  }
  const inBerlin = ['Europe/Berlin', '2027-05-17T22:00:00.000Z', 6000, 6000];
  const inKolkata = ['Asia/Kolkata', '2027-05-18T18:30:00.000Z'];

  // Neither change is announced, so that no rebuild can be over before the first read.
  await db
    .updateTable('events')
    .set({timezone: 'Asia/Kolkata'})
    .where('id', '=', show.id)
    .execute();
  assert.deepEqual(await shown(), [true, ...inBerlin]);
  await server.runJobs();
  assert.deepEqual(await shown(), [false, ...inKolkata, 6000, 6000]);

  await db
    .deleteFrom('exhibitors')
    .where('id', '=', bolt.exhibitorId)
    .execute();
  assert.deepEqual(await shown(), [true, ...inKolkata, 6000, 6000]);
  const {bytes} = await show.organiser.call('GET', `${show.path}/stats.csv`);
  assert.match(String(bytes), /,5500,5500,/);
  assert.deepEqual(await shown(), [false, ...inKolkata, 5500, 5500]);
});

test('a rebuild that was cut short is not shown, and the next reader finishes it', async () => {
  const show = await cardShow(server);
  const stand = await show.stand('Acme', 'Sam');
  await stats.addHistory(
    show.id,
    Array.from({length: 6000}, () => pastVisit(stand, server.now() - HOUR)),
  );
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await db.transaction().execute(async trx => {
      await startOver(trx, await lockBuckets(trx, show.id));
      await buildOn(trx, show.id);
    });
  }
  await (await show.visitor('Ana')).visit(stand);
  const during = await read(show);
  assert.deepEqual([during.isRecounting, during.totals.visits], [true, 6000]);
  await server.runJobs();
  const done = await read(show);
  assert.deepEqual([done.isRecounting, done.totals.visits], [false, 6001]);
});

test('reports and deletions that arrive during a rebuild count once', async () => {
  const show = await cardShow(server);
  const stand = await show.stand('Acme', 'Sam');
  const people = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name => show.visitor(name)),
  );
  await stats.addHistory(
    show.id,
    Array.from({length: 3000}, () => pastVisit(stand, server.now() - HOUR)),
  );
  await Promise.all([
    stats.rebuild(show.id),
    ...people.map(async person => {
      await person.visit(stand);
      await person.must('DELETE', '/me/content');
    }),
  ]);
  const {visits, uniqueVisitors} = (await read(show)).totals;
  assert.deepEqual([visits, uniqueVisitors], [3004, 3004]);
});

test('stands and products are ranked and exported, and a deleted stand counts no more', async () => {
  const show = await cardShow(server);
  const [acme, bolt] = [
    await show.stand('=Acme', 'Sam'),
    await show.stand('Bolt', 'Bo'),
  ];
  const kite = await bolt.must('POST', `${bolt.stand}/products`, {
    name: 'Kite',
  });
  const [ana, ben] = [await show.visitor('Ana'), await show.visitor('Ben')];
  await Promise.all([
    ana.visit(acme),
    ana.visit(bolt),
    ben.visit(bolt),
    ben.view({...kite, exhibitorId: bolt.exhibitorId}),
    ben.scan(bolt),
  ]);
  const {totals, topStands, topProducts} = await read(show);
  assert.deepEqual(
    [totals.visits, totals.uniqueVisitors, totals.cardSwaps],
    [3, 2, 1],
  );
  assert.deepEqual(
    topStands.map(row => row.companyName),
    ['Bolt', '=Acme'],
  );
  assert.deepEqual(
    topProducts.map(row => [row.name, row.productViews]),
    [['Kite', 1]],
  );

  const csv = async name =>
    Papa.parse(
      String((await show.organiser.call('GET', `${show.path}/${name}`)).bytes),
      {
        header: true,
        skipEmptyLines: true,
      },
    ).data;
  assert.deepEqual(
    (await csv('stats/stands.csv')).map(row => [row.Stand, row.Visits]),
    [
      ['Bolt', '2'],
      ["'=Acme", '1'],
    ],
  );
  assert.equal((await csv('stats.csv'))[0]['Unique visitors'], '2');
  const [inGerman] = await csv('stats.csv?by=hour&language=de');
  assert.deepEqual(Object.keys(inGerman).slice(0, 3), [
    'UTC',
    'Stunde',
    'Besuche',
  ]);
  assert.match(inGerman.Stunde, /^\d{4}-\d\d-\d\d 00:00 \(.*UTC.*\)$/);

  await db
    .deleteFrom('exhibitors')
    .where('id', '=', bolt.exhibitorId)
    .execute();
  assert.equal((await read(show)).totals.visits, 1);
});

test('only consent names a visitor, and only staff and organisers read', async () => {
  const show = await cardShow(server);
  const [acme, bolt] = [
    await show.stand('Acme', 'Sam'),
    await show.stand('Bolt', 'Bo'),
  ];
  const sharing = {shareOnVisit: true};
  const [open, elsewhere, withdrawn, late, swapped, quiet] = await Promise.all([
    show.visitor('Open', sharing),
    show.visitor('Elsewhere', sharing),
    show.visitor('Withdrawn', sharing),
    show.visitor('Late'),
    show.visitor('Swapped'),
    show.visitor('Quiet'),
  ]);
  await Promise.all(
    [open, withdrawn, late, swapped, quiet].map(one => one.visit(acme)),
  );
  await elsewhere.visit(bolt);
  server.advance(MINUTE);
  await withdrawn.edit({shareOnVisit: false});
  await late.edit(sharing);
  await swapped.scan(acme);

  const atAcme = `?exhibitorId=${acme.exhibitorId}`;
  const named = async (...args) =>
    namesOf((await read(show, ...args)).visitors);
  assert.deepEqual(await named(atAcme, acme), ['Open', 'Swapped']);
  assert.deepEqual(await named(atAcme), ['Open']);
  assert.deepEqual(await named(), ['Elsewhere', 'Open']);

  const stranger = (await cardShow(server)).organiser;
  for (const path of ['/stats', '/stats.csv', '/stats/visitors.csv']) {
    for (const [person, query] of [
      [bolt, atAcme],
      [acme, ''],
      [open, atAcme],
      [open, ''],
      [stranger, ''],
    ]) {
      const refusal = await person.refusal('GET', show.path + path + query);
      assert.equal(refusal.error, 'not_found');
    }
  }
});
