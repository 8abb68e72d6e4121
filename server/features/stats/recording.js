import {randomUUID} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createQueue} from '@exhibition/rules/queue';
import {validate} from '@exhibition/rules/schema';
import {
  countedVisits,
  isAudience,
  isReportable,
  reportedEventInput,
} from '@exhibition/rules/visits';
import {inBatches, insertRows, lockRow} from '../../core/database.js';
import {lockBuckets, updateBuckets} from './buckets.js';
import {TALLIED} from './tally.js';

const isVisit = ({type}) => type === 'stand_visit';

const RAW_EVENT = {
  eventId: 'text',
  userId: 'text',
  type: 'text',
  id: 'text',
  exhibitorId: 'text',
  subjectId: 'text',
  at: 'text',
  counted: 'integer',
  firstIn: 'text',
};

/** Gives the rows that were new. */
export const insert = (trx, rows) =>
  insertRows(trx, 'analyticsEvents', RAW_EVENT, rows)
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', ...TALLIED])
    .execute();

/**
 * Judges all of a person's visits afresh, so that no order of arrival matters. Gives those
 * that counted `before` the `added` ones came, and those that count `after`.
 */
async function recount(trx, {eventId, userId}, added) {
  if (added.length === 0) {
    return {before: [], after: []};
  }
  const theirVisits = ({and}) => and({eventId, userId, type: 'stand_visit'});
  const visits = await trx
    .selectFrom('analyticsEvents')
    .select(['id', 'counted', ...TALLIED])
    .where(theirVisits)
    .execute();
  const byStand = new Map(visits.map(({exhibitorId}) => [exhibitorId, []]));
  visits.forEach(visit => byStand.get(visit.exhibitorId).push(visit));
  const counting = new Set([...byStand.values()].flatMap(countedVisits));
  const misjudged = visits
    .filter(visit => counting.has(visit) !== Boolean(visit.counted))
    .map(({id}) => id);
  if (misjudged.length > 0) {
    await trx
      .updateTable('analyticsEvents')
      .set(expression => ({
        counted: expression(expression.lit(1), '-', expression.ref('counted')),
      }))
      .where(theirVisits)
      .where('id', 'in', misjudged)
      .execute();
  }
  const addedIds = new Set(added.map(({id}) => id));
  return {
    before: visits.filter(({id, counted}) => counted && !addedIds.has(id)),
    after: [...counting],
  };
}

export function createRecording(services) {
  const {db, clock} = services;
  const inTurn = createQueue();

  const acceptable = (caller, rows) =>
    rows
      .map(row => validate(reportedEventInput, row).value)
      .filter(
        row =>
          row &&
          isAudience(caller, row.exhibitorId) &&
          isReportable(row.at, clock.now()),
      );

  async function store(trx, caller, reports) {
    const {eventId, userId, invitationId} = caller;
    // One person's batches take turns, since each is judged together with those before it.
    const invitation = await lockRow(trx, 'invitations', invitationId);
    const rows = (await services.stands.onceVisible(trx, eventId, reports))
      .filter(({at}) => at > (invitation?.erasedUntil ?? ''))
      .map(({productId = null, ...report}) => ({
        ...report,
        eventId,
        userId,
        subjectId: productId,
        counted: 1,
      }));
    const added = rows.length > 0 ? await insert(trx, rows) : [];
    if (added.length > 0) {
      const {before, after} = await recount(trx, caller, added.filter(isVisit));
      const views = added.filter(row => !isVisit(row));
      await updateBuckets(trx, eventId, before, [...after, ...views]);
    }
  }

  // Many devices report at once after an outage, and chat must get in between them.
  async function take(caller, rows) {
    await inTurn(nextTurn);
    const reports = acceptable(caller, rows);
    if (reports.length > 0) {
      await db.transaction().execute(trx => store(trx, caller, reports));
    }
  }

  async function storeSeen(trx, row) {
    // First, or two transactions that record the same people could wait for each other.
    await lockBuckets(trx, row.eventId);
    const added = await insert(trx, [row]);
    if (added.length > 0) {
      await updateBuckets(trx, row.eventId, [], added);
    }
  }

  return {
    /** Takes a device's batch. What cannot be counted is dropped, or it would be sent for ever. */
    report: (caller, rows) => inBatches(rows, slice => take(caller, slice)),

    /**
     * Counts something other than a visit that the server saw `person` do just now. A repeated
     * `id` counts once. `trx` may be the database itself.
     */
    async record(
      trx,
      person,
      {type, exhibitorId = null, subjectId = null, id = randomUUID()},
    ) {
      if (isAudience(person, exhibitorId)) {
        const {eventId, userId} = person;
        const at = clock.iso();
        const row = {
          eventId,
          userId,
          type,
          id,
          exhibitorId,
          subjectId,
          at,
          counted: 1,
        };
        await (trx.isTransaction
          ? storeSeen(trx, row)
          : trx.transaction().execute(own => storeSeen(own, row)));
      }
    },
  };
}
