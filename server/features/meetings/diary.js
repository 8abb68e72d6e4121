// Who is free when: working hours, bookings, and the slots that follow from both.
import {WEEKDAYS} from '@exhibition/rules/meetings';
import {
  freeSlots,
  nextStaffed,
  rangeAhead,
  toSpan,
} from '@exhibition/rules/slots';
import {toIso} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';
import {dutiesOf} from '../seminars/service.js';

const NO_HOURS = {hours: [], weekdays: WEEKDAYS, blocks: [], languages: []};

/** A stand's staff, each with their availability. */
export async function teamOf(trx, event, exhibitorId) {
  const rows = await trx
    .selectFrom('exhibitorStaff as staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .leftJoin('availability', join =>
      join
        .onRef('availability.userId', '=', 'staff.userId')
        .onRef('availability.eventId', '=', 'staff.eventId'),
    )
    .select(['staff.userId', 'staff.name', 'users.timezone', 'settings'])
    .where('staff.exhibitorId', '=', exhibitorId)
    .orderBy('staff.name')
    .orderBy('staff.userId')
    .execute();
  return rows.map(({timezone, settings, ...member}) => ({
    ...member,
    zone: timezone ?? event.timezone,
    ...(settings ? JSON.parse(settings) : NO_HOURS),
  }));
}

/**
 * The spans in `range` for which each of `userIds` is booked, in any event: on either side
 * of the table, or to host or interpret a seminar. One that is only saved books nobody.
 */
export async function busyTimes(trx, userIds, range, exceptId = '') {
  const as = column =>
    trx
      .selectFrom('meetings')
      .select([`${column} as userId`, 'startsAt', 'endsAt'])
      .where(column, 'in', userIds)
      .where('status', '=', 'accepted')
      .where('endsAt', '>', toIso(range.start))
      .where('startsAt', '<', toIso(range.end))
      .where('id', '!=', exceptId);
  const rows = await as('requesterId').unionAll(as('assigneeId')).execute();
  const busy = new Map(userIds.map(userId => [userId, []]));
  rows.forEach(row => busy.get(row.userId).push(toSpan(row)));
  for (const {userId, ...span} of await dutiesOf(trx, userIds, range)) {
    busy.get(userId).push(span);
  }
  return busy;
}

/** Free slots for a meeting, or for `{requesterId, exhibitorId, minutes}` of one to come. */
export async function slotsFor(trx, event, meeting, {zone, now}) {
  const {id, requesterId, exhibitorId, minutes, chosenSlot} = meeting;
  const team = await teamOf(trx, event, exhibitorId);
  const people = [requesterId, ...team.map(({userId}) => userId)];
  const busy = await busyTimes(trx, people, rangeAhead(event, now), id);
  const visitor = await trx
    .selectFrom('users')
    .select(['locale', 'timezone'])
    .where('id', '=', requesterId)
    .executeTakeFirst();
  return freeSlots({
    event,
    minutes,
    now,
    team: team.map(member => ({...member, busy: busy.get(member.userId)})),
    visitor: {
      zone: zone ?? visitor.timezone ?? event.timezone,
      language: visitor.locale ?? event.languages[0],
      busy: busy.get(requesterId),
    },
  }).filter(({startsAt}) => startsAt !== chosenSlot);
}

export function createDiary(services) {
  const {db, clock, realtime} = services;

  const requireStand = async ({eventId}, exhibitorId) =>
    found(await services.stands.publishedStand(eventId, exhibitorId));

  return {
    team: ({event, exhibitorId}) => teamOf(db, event, exhibitorId),

    async saveAvailability({eventId, userId, exhibitorId}, availability) {
      const settings = JSON.stringify(availability);
      await db
        .insertInto('availability')
        .values({eventId, userId, settings})
        .onConflict(conflict =>
          conflict.columns(['userId', 'eventId']).doUpdateSet({settings}),
        )
        .execute();
      realtime.toStaff(exhibitorId).emit('availability:update');
      return availability;
    },

    /** What a visitor may know of a team's hours. */
    async staffing(caller, exhibitorId) {
      found(await services.stands.canSee(caller, exhibitorId));
      const team = await teamOf(db, caller.event, exhibitorId);
      return {
        nextStaffedAt: nextStaffed(team, caller.event, clock.now()) ?? null,
        languages: [...new Set(team.flatMap(({languages}) => languages))],
        zone: team[0]?.zone ?? caller.event.timezone,
      };
    },

    async slotsAt(caller, exhibitorId, zone) {
      await requireStand(caller, exhibitorId);
      const {event, userId: requesterId} = caller;
      const wanted = {requesterId, exhibitorId, minutes: event.meetingMinutes};
      return slotsFor(db, event, wanted, {zone, now: clock.now()});
    },
  };
}
