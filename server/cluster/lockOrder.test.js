// Each test plays another node's transaction by hand, and stops it where the two could clash.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {SECOND} from '@exhibition/rules/time';
import {lockRow} from '../core/database.js';
import {lockBuckets} from '../features/stats/buckets.js';
import {createLeases} from '../features/streams/leases.js';
import {enterer} from '../testing/rooms.js';
import {addSeminar} from '../testing/seminars.js';
import {startTestServer} from '../testing/server.js';
import {createShow} from '../testing/show.js';
import {until} from '../testing/until.js';

if (!process.env.TEST_DATABASE_URL) {
  throw new Error('Set TEST_DATABASE_URL, or run under .ci/with-postgres');
}
const server = await startTestServer();
after(server.close);
const {db, clock, stats} = server.services;

async function isAnyoneWaiting() {
  const {rows} = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    db,
  );
  return rows.length > 0;
}

/** One transaction does `first`, and `then` once `meanwhile` waits for it. Both must succeed. */
async function interleave({first, meanwhile, then}) {
  let other;
  await db.transaction().execute(async trx => {
    await first(trx);
    other = meanwhile();
    await until(isAnyoneWaiting);
    await then?.(trx);
  });
  await other;
}

test('two nodes that count the same thing count it once', async () => {
  const show = await createShow(server);
  const {exhibitorId} = await show.openStand('Acme');
  const {id: userId} = await show.join('visitor');
  const person = {eventId: show.id, userId, role: 'visitor'};
  const seen = {type: 'chat_start', exhibitorId, id: randomUUID()};
  await interleave({
    first: trx => lockBuckets(trx, show.id),
    meanwhile: () => stats.record(db, person, seen),
    then: trx => stats.record(trx, person, seen),
  });
  const {totals} = await show.organiser.must('GET', `${show.path}/stats`);
  assert.equal(totals.chatsStarted, 1);
});

test('seats are renewed while a host moves people, in either order', async t => {
  const show = await createShow(server);
  const staff = await show.openStand('Acme');
  const enter = enterer(t, show, {exhibitorId: staff.exhibitorId});
  await enter(staff);
  await enter(await show.join('visitor'));
  const seats = () => db.selectFrom('roomSeats').selectAll().execute();
  const move = (trx, {id}) =>
    trx
      .updateTable('roomSeats')
      .set({breakout: 0})
      .where('id', '=', id)
      .execute();

  for (const [early, late] of [
    [0, 1],
    [1, 0],
  ]) {
    const before = await seats();
    server.advance(15 * SECOND);
    await interleave({
      async first(trx) {
        await lockRow(trx, 'rooms', before[early].roomId);
        await move(trx, before[early]);
      },
      meanwhile: server.runJobs,
      then: trx => move(trx, before[late]),
    });
    assert.deepEqual(
      (await seats()).map(({expiresAt}) => expiresAt),
      Array(2).fill(clock.iso(60 * SECOND)),
    );
  }
});

test('a lease that is renewed as it lapses is kept', async () => {
  const seminar = await addSeminar(server, await createShow(server));
  const leases = createLeases(server.services);
  const sender = {id: randomUUID(), seminar, track: 'main', source: 'browser'};
  assert.ok(await leases.take(sender));
  server.advance(10 * SECOND);
  await interleave({
    first: trx => createLeases({db: trx, clock}).renew([sender.id]),
    meanwhile: leases.dropLapsed,
  });
  assert.equal(await leases.take({...sender, id: randomUUID()}), false);
});
