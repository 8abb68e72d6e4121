import {randomUUID} from 'node:crypto';
import {lockBuckets, updateBuckets} from './buckets.js';
import {insert} from './recording.js';
import {SPANS, slotsAt} from './tally.js';

const ROWS_AT_ONCE = 500;

/** One person's counted rows in one event, with nothing left that leads to them or to each other. */
function anonymised(rows, zone) {
  const aliases = new Map(rows.map(row => [row.exhibitorId, randomUUID()]));
  const seen = new Set();
  function firstIn(slots) {
    const keys = SPANS.map(span => `${span} ${slots[span]}`);
    const widest = SPANS[keys.findIndex(key => !seen.has(key))];
    keys.forEach(key => seen.add(key));
    return widest ?? 'none';
  }
  return rows.map(row => {
    const slots = slotsAt(row.at, zone);
    return {
      ...row,
      // The id of a chat or a swap would name the person.
      id: randomUUID(),
      userId: aliases.get(row.exhibitorId),
      at: slots.hour,
      firstIn: row.type === 'stand_visit' ? firstIn(slots) : null,
    };
  });
}

export function statsPrivacy({db, clock}) {
  const invitationsOf = (trx, userId) =>
    trx
      .selectFrom('invitations')
      .innerJoin('events', 'events.id', 'invitations.eventId')
      .where('userId', '=', userId);

  async function eraseIn(trx, userId, {eventId, timezone}) {
    const theirs = eb => eb.and({eventId, userId});
    await lockBuckets(trx, eventId);
    const rows = await trx
      .deleteFrom('analyticsEvents')
      .where(theirs)
      .returningAll()
      .execute();
    // A device's clock may run a little ahead, and its batch may come a second time.
    const erasedUntil = rows.reduce(
      (latest, {at}) => (at > latest ? at : latest),
      clock.iso(),
    );
    await trx
      .updateTable('invitations')
      .set({erasedUntil})
      .where(theirs)
      .execute();

    const before = rows.filter(({counted}) => counted);
    const after = anonymised(before, timezone);
    for (let start = 0; start < after.length; start += ROWS_AT_ONCE) {
      await insert(trx, after.slice(start, start + ROWS_AT_ONCE));
    }
    await updateBuckets(trx, eventId, before, after);
  }

  return {
    exportFor: userId =>
      db
        .selectFrom('analyticsEvents')
        .leftJoin('exhibitors', 'exhibitors.id', 'exhibitorId')
        .select(['analyticsEvents.eventId', 'type', 'companyName as stand'])
        .select(['subjectId', 'at'])
        .where(
          'analyticsEvents.eventId',
          'in',
          invitationsOf(db, userId).select('eventId'),
        )
        .where('userId', '=', userId)
        .orderBy('at')
        .execute(),

    async eraseFor(trx, userId) {
      const events = await invitationsOf(trx, userId)
        .select(['eventId', 'timezone'])
        .orderBy('eventId')
        .execute();
      for (const event of events) {
        await eraseIn(trx, userId, event);
      }
    },
  };
}
