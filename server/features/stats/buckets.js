// Keeps the buckets equal to a tally of the raw events. An event's row in `statProgress` is
// the lock for its buckets, and says how far a rebuild has come: it goes person by person in
// short transactions, and meanwhile only those it has passed are counted as they report.
import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import {insertRows} from '../../core/database.js';
import {TALLIED, WHOLE_EVENT, difference} from './tally.js';

const BUCKET = {
  eventId: 'text',
  span: 'text',
  exhibitorId: 'text',
  slot: 'text',
  type: 'text',
  count: 'integer',
  uniqueUsers: 'integer',
};

const ROWS_A_STEP = 500;

// Milliseconds. A chat message needs several turns of the event loop, and the write lock.
const BETWEEN_STEPS = 10;

/** Locks an event's buckets and gives their progress, or nothing once the event is gone. */
export const lockBuckets = (trx, eventId) =>
  trx
    .insertInto('statProgress')
    .columns(['eventId', 'timezone'])
    .expression(
      trx
        .selectFrom('events')
        .select(['id', 'timezone'])
        .where('id', '=', eventId),
    )
    .onConflict(conflict =>
      conflict
        .column('eventId')
        .doUpdateSet({timezone: sql.ref('statProgress.timezone')}),
    )
    .returningAll()
    .executeTakeFirst();

const setProgress = (trx, eventId, progress) =>
  trx
    .updateTable('statProgress')
    .set(progress)
    .where('eventId', '=', eventId)
    .execute();

async function add(trx, eventId, changes) {
  const sum = column =>
    sql`${sql.ref(`statBuckets.${column}`)} + ${sql.ref(`excluded.${column}`)}`;
  const rows = changes.map(change => ({eventId, ...change}));
  await insertRows(trx, 'statBuckets', BUCKET, rows)
    .onConflict(conflict =>
      conflict
        .columns(['eventId', 'span', 'exhibitorId', 'slot', 'type'])
        .doUpdateSet({count: sum('count'), uniqueUsers: sum('uniqueUsers')}),
    )
    .execute();
}

/** Call in the transaction in which the counted rows `before` became `after`. */
export async function updateBuckets(trx, eventId, before, after) {
  const {timezone, builtUpTo} = await lockBuckets(trx, eventId);
  const isPassed = ({userId}) => builtUpTo === null || userId <= builtUpTo;
  await add(
    trx,
    eventId,
    difference(before.filter(isPassed), after.filter(isPassed), timezone),
  );
}

/** Adds the next few people. True while there may be more. */
async function buildOn(trx, eventId) {
  const {timezone, builtUpTo = null} = (await lockBuckets(trx, eventId)) ?? {};
  if (builtUpTo === null) {
    return false;
  }
  const ahead = trx
    .selectFrom('analyticsEvents')
    .where('eventId', '=', eventId)
    .where('userId', '>', builtUpTo);
  const last = await ahead
    .select('userId')
    .orderBy('userId')
    .limit(1)
    .offset(ROWS_A_STEP)
    .executeTakeFirst();
  const rows = await ahead
    .select(TALLIED)
    .where('counted', '=', 1)
    .$if(Boolean(last), query => query.where('userId', '<=', last.userId))
    .execute();
  await add(trx, eventId, difference([], rows, timezone));
  await setProgress(trx, eventId, {builtUpTo: last?.userId ?? null});
  return Boolean(last);
}

/** A deleted stand takes its raw events along, so the event's figures are then out of date. */
const countsDeletedStand = (trx, eventId) =>
  trx
    .selectFrom('statBuckets')
    .leftJoin('exhibitors', 'exhibitors.id', 'statBuckets.exhibitorId')
    .select('exhibitorId')
    .where('statBuckets.eventId', '=', eventId)
    .where('span', '=', 'all')
    .where('exhibitorId', '!=', WHOLE_EVENT)
    .where('exhibitors.id', 'is', null)
    .limit(1)
    .executeTakeFirst();

async function stateOf(trx, eventId) {
  const progress = await trx
    .selectFrom('statProgress')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['builtUpTo', 'statProgress.timezone', 'events.timezone as wanted'])
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  if (!progress) {
    return 'ready';
  }
  if (
    progress.timezone !== progress.wanted ||
    (await countsDeletedStand(trx, eventId))
  ) {
    return 'stale';
  }
  return progress.builtUpTo === null ? 'ready' : 'building';
}

async function empty(trx, eventId) {
  await trx.deleteFrom('statBuckets').where('eventId', '=', eventId).execute();
  await setProgress(trx, eventId, {
    builtUpTo: '',
    timezone: trx
      .selectFrom('events')
      .select('timezone')
      .where('id', '=', eventId),
  });
}

export function createBuckets({db}) {
  const inTransaction = work => db.transaction().execute(work);
  const turns = new Map();
  let isClosing = false;

  async function build(eventId, mustEmpty) {
    await inTransaction(async trx => {
      if ((await lockBuckets(trx, eventId)) && (await mustEmpty(trx))) {
        await empty(trx, eventId);
      }
    });
    while (!isClosing && (await inTransaction(trx => buildOn(trx, eventId)))) {
      await pause(BETWEEN_STEPS);
    }
  }

  /** One build of an event at a time on a node, or each would fill the other's pauses. */
  function buildInTurn(eventId, mustEmpty) {
    const start = () => build(eventId, mustEmpty);
    const turn = Promise.resolve(turns.get(eventId))
      .then(start, start)
      .finally(() => turns.get(eventId) === turn && turns.delete(eventId));
    turns.set(eventId, turn);
    return turn;
  }

  return {
    /** A stop does not wait for a rebuild, which the next reader takes up again. */
    close() {
      isClosing = true;
    },

    /** Counts an event afresh from its raw events. */
    rebuild: eventId => buildInTurn(eventId, () => true),

    /** Settles once the buckets are whole and in the event's present zone. Nodes share the work. */
    async ready(eventId) {
      if ((await stateOf(db, eventId)) !== 'ready') {
        await buildInTurn(
          eventId,
          async trx => (await stateOf(trx, eventId)) === 'stale',
        );
      }
    },
  };
}
