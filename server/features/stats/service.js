import {randomUUID} from 'node:crypto';
import {validate} from '@exhibition/rules/schema';
import {
  countedVisits,
  isAudience,
  isReportable,
  reportedEventInput,
} from '@exhibition/rules/visits';
import {inBatches, lockRow} from '../../core/database.js';

const insert = (trx, rows) =>
  trx
    .insertInto('analyticsEvents')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** Judges all of a person's visits to these stands afresh, so that no order of arrival matters. */
async function recount(trx, {eventId, userId}, exhibitorIds) {
  const theirVisits = ({and}) => and({eventId, userId, type: 'stand_visit'});
  const visits = await trx
    .selectFrom('analyticsEvents')
    .select(['id', 'exhibitorId', 'at', 'counted'])
    .where(theirVisits)
    .where('exhibitorId', 'in', exhibitorIds)
    .execute();
  const byStand = new Map(exhibitorIds.map(id => [id, []]));
  visits.forEach(visit => byStand.get(visit.exhibitorId).push(visit));
  const counting = new Set([...byStand.values()].flatMap(countedVisits));
  const misjudged = visits.filter(
    visit => counting.has(visit) !== Boolean(visit.counted),
  );
  if (misjudged.length > 0) {
    await trx
      .updateTable('analyticsEvents')
      .set(expression => ({
        counted: expression(expression.lit(1), '-', expression.ref('counted')),
      }))
      .where(theirVisits)
      .where(
        'id',
        'in',
        misjudged.map(({id}) => id),
      )
      .execute();
  }
}

export function createStats(services) {
  const {db, clock} = services;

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
    await lockRow(trx, 'invitations', invitationId);
    const rows = (await services.stands.onceVisible(trx, eventId, reports)).map(
      ({productId = null, ...report}) => ({
        ...report,
        eventId,
        userId,
        subjectId: productId,
        counted: 1,
      }),
    );
    if (rows.length > 0) {
      await insert(trx, rows);
      await recount(trx, caller, [
        ...new Set(rows.map(row => row.exhibitorId)),
      ]);
    }
  }

  return {
    /** Takes a device's batch. What cannot be counted is dropped, or it would be sent for ever. */
    report: (caller, rows) =>
      inBatches(rows, async slice => {
        const reports = acceptable(caller, slice);
        if (reports.length > 0) {
          await db.transaction().execute(trx => store(trx, caller, reports));
        }
      }),

    /** Counts something that the server saw `person` do just now. A repeated `id` counts once. */
    async record(
      trx,
      person,
      {type, exhibitorId = null, subjectId = null, id = randomUUID()},
    ) {
      if (isAudience(person, exhibitorId)) {
        const {eventId, userId} = person;
        await insert(trx, {
          eventId,
          userId,
          type,
          id,
          exhibitorId,
          subjectId,
          at: clock.iso(),
          counted: 1,
        });
      }
    },
  };
}
