// How meetings are stored. `startsAt` and `endsAt` hold the time last booked, and outlive the
// booking so that calendars can be told which entry has gone.
import {found} from '../../core/replies.js';

const withPeople = trx =>
  trx
    .selectFrom('meetings')
    .innerJoin('events', 'events.id', 'meetings.eventId')
    .innerJoin('exhibitors', 'exhibitors.id', 'meetings.exhibitorId')
    .innerJoin('users as visitor', 'visitor.id', 'meetings.requesterId')
    .innerJoin('invitations as guest', join =>
      join
        .onRef('guest.userId', '=', 'meetings.requesterId')
        .onRef('guest.eventId', '=', 'meetings.eventId'),
    )
    .leftJoin('invitations as host', join =>
      join
        .onRef('host.userId', '=', 'meetings.assigneeId')
        .onRef('host.eventId', '=', 'meetings.eventId'),
    )
    .selectAll('meetings')
    .select(eb => [
      'exhibitors.companyName as standName',
      'exhibitors.logoUrl as standLogoUrl',
      'guest.name as requesterName',
      'guest.company as requesterCompany',
      'host.name as assigneeName',
      eb.fn.coalesce('visitor.timezone', 'events.timezone').as('requesterZone'),
    ])
    .orderBy('meetings.createdAt')
    .orderBy('meetings.id');

const fromRow = row => ({
  ...row,
  slots: JSON.parse(row.slots),
  chosenSlot: ['accepted', 'cancelled'].includes(row.status)
    ? row.startsAt
    : null,
  roomName: `meeting-${row.id}`,
});

/** The meetings that `narrow(query)` leaves, with the names of their people. */
export const findMeetings = async (trx, narrow) =>
  (await narrow(withPeople(trx)).execute()).map(fromRow);

export const meetingById = async (trx, id) =>
  (await findMeetings(trx, query => query.where('meetings.id', '=', id)))[0];

/** A meeting is known to its visitor and to its stand's staff, and to nobody else. */
export const knownTo =
  ({eventId, userId, exhibitorId}) =>
  query =>
    query
      .where(eb =>
        eb.or([
          eb('requesterId', '=', userId),
          ...(exhibitorId
            ? [eb('meetings.exhibitorId', '=', exhibitorId)]
            : []),
        ]),
      )
      .where('meetings.eventId', '=', eventId);

export async function meetingOf(trx, caller, id) {
  const [meeting] = await findMeetings(trx, query =>
    knownTo(caller)(query).where('meetings.id', '=', id),
  );
  return found(meeting);
}

export const proposal = (slots, proposedBy, proposerId) => {
  const sorted = [...new Set(slots)].sort();
  return {
    slots: JSON.stringify(sorted),
    openUntil: sorted.at(-1),
    proposedBy,
    proposerId,
  };
};

export const NO_PROPOSAL = {
  openUntil: null,
  proposedBy: null,
  proposerId: null,
};

/** Meetings that are still to happen, or to be answered. */
export const stillAhead = now => query =>
  query.where(eb =>
    eb.or([
      eb('openUntil', '>', now),
      eb.and([
        eb('meetings.status', '=', 'accepted'),
        eb('meetings.endsAt', '>', now),
      ]),
    ]),
  );
