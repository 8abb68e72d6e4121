// Keeps the buckets equal to a tally of the raw events. An event's row in `statProgress` is
// the lock for its buckets, and says how far a rebuild has come: it goes person by person in
// short transactions, and meanwhile only those it has passed are counted as they report.
import {sql} from 'kysely';
import {insertRows} from '../../core/database.js';
import {TALLIED, difference} from './tally.js';

const BUCKET = {
  eventId: 'text',
  edition: 'integer',
  span: 'text',
  exhibitorId: 'text',
  slot: 'text',
  type: 'text',
  count: 'integer',
  uniqueUsers: 'integer',
};

const ROWS_A_STEP = 500;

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

async function add(trx, {eventId, edition}, changes) {
  const sum = column =>
    sql`${sql.ref(`statBuckets.${column}`)} + ${sql.ref(`excluded.${column}`)}`;
  const rows = changes.map(change => ({eventId, edition, ...change}));
  await insertRows(trx, 'statBuckets', BUCKET, rows)
    .onConflict(conflict =>
      conflict
        .columns(['eventId', 'edition', 'span', 'exhibitorId', 'slot', 'type'])
        .doUpdateSet({count: sum('count'), uniqueUsers: sum('uniqueUsers')}),
    )
    .execute();
}

/** Call in the transaction in which the counted rows `before` became `after`. */
export async function updateBuckets(trx, eventId, before, after) {
  const progress = await lockBuckets(trx, eventId);
  const {timezone, builtUpTo} = progress;
  const isPassed = ({userId}) => builtUpTo === null || userId <= builtUpTo;
  await add(
    trx,
    progress,
    difference(before.filter(isPassed), after.filter(isPassed), timezone),
  );
}

/** Adds the next few people. True while there may be more. */
export async function buildOn(trx, eventId) {
  const progress = await lockBuckets(trx, eventId);
  const {timezone, builtUpTo = null} = progress ?? {};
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
  await add(trx, progress, difference([], rows, timezone));
  await setProgress(trx, eventId, {builtUpTo: last?.userId ?? null});
  return Boolean(last);
}

/** Begins a rebuild, given the locked `progress`. The last whole edition is left as it is. */
export async function startOver(trx, progress) {
  const {eventId, timezone, builtUpTo} = progress;
  const isWhole = builtUpTo === null;
  const edition = isWhole ? 1 - progress.edition : progress.edition;
  await trx
    .deleteFrom('statBuckets')
    .where(eb => eb.and({eventId, edition}))
    .execute();
  await setProgress(trx, eventId, {
    edition,
    earlierZone: isWhole ? timezone : progress.earlierZone,
    builtUpTo: '',
    timezone: trx
      .selectFrom('events')
      .select('timezone')
      .where('id', '=', eventId),
  });
}
