// What happens to meetings when an event is shortened, or someone leaves it.
import {liesWithin, openSlots} from '@exhibition/rules/meetings';
import {HOUR} from '@exhibition/rules/time';
import {lockEvent} from '../../core/access.js';
import {NO_PROPOSAL, findMeetings, proposal, stillAhead} from './rows.js';

const cancelledBy = endedBy => ({
  change: 'cancelled',
  status: 'cancelled',
  endedBy,
  reason: '',
  ...NO_PROPOSAL,
});

const visitorHasLeft = eb => eb('guest.status', '=', 'revoked');

const hostHasLeft = eb =>
  eb.and([
    eb('meetings.status', '=', 'accepted'),
    eb.not(
      eb.exists(
        eb
          .selectFrom('exhibitorStaff as staff')
          .select('staff.userId')
          .whereRef('staff.userId', '=', 'meetings.assigneeId')
          .whereRef('staff.exhibitorId', '=', 'meetings.exhibitorId'),
      ),
    ),
  ]);

export function createUpkeep(services, changes) {
  const {db, clock, bus, jobs} = services;

  const ahead = (trx, eventId, condition) =>
    findMeetings(trx, query =>
      stillAhead(clock.iso())(query)
        .$if(Boolean(eventId), all =>
          all.where('meetings.eventId', '=', eventId),
        )
        .$if(Boolean(condition), all => all.where(condition)),
    );

  async function announceAll(announcements) {
    for (const announce of announcements) {
      await announce();
    }
  }

  const slotsWithin = (event, meeting) =>
    openSlots(meeting, clock.now()).filter(slot =>
      liesWithin(event, slot, meeting.minutes),
    );

  // Most meetings are booked well inside any new times, and need not be read.
  const mayFallOutside =
    ({startsAt, endsAt}) =>
    eb =>
      eb.or([
        eb('openUntil', '>', clock.iso()),
        eb('meetings.startsAt', '<', startsAt),
        eb('meetings.endsAt', '>', endsAt),
      ]);

  const fallsOutside = (event, meeting) =>
    meeting.status === 'accepted'
      ? !liesWithin(event, meeting.chosenSlot, meeting.minutes)
      : slotsWithin(event, meeting).length === 0;

  /** The booked time becomes a request again, unless the visitor was asking for others. */
  const returned = ({proposedBy, chosenSlot, requesterId}) => ({
    change: 'returned',
    status: 'requested',
    assigneeId: null,
    ...(proposedBy !== 'visitor' &&
      proposal([chosenSlot], 'visitor', requesterId)),
  });

  async function releaseLeavers(eventId) {
    const announcements = await db.transaction().execute(async trx => {
      const event = await lockEvent(trx, eventId);
      const saved = [];
      for (const meeting of await ahead(trx, eventId, visitorHasLeft)) {
        saved.push(
          await changes.save(trx, event, meeting, cancelledBy('event')),
        );
      }
      for (const meeting of await ahead(trx, eventId, hostHasLeft)) {
        saved.push(await changes.save(trx, event, meeting, returned(meeting)));
      }
      return saved;
    });
    await announceAll(announcements);
  }

  async function findLeavers(eventId) {
    const orphans = await ahead(db, eventId, eb =>
      eb.or([visitorHasLeft(eb), hostHasLeft(eb)]),
    );
    for (const id of new Set(orphans.map(meeting => meeting.eventId))) {
      await releaseLeavers(id);
    }
  }

  bus.subscribe('invitations:changed', ({eventId}) =>
    jobs.inBackground('meetings.leavers', () => findLeavers(eventId)),
  );
  // For a leaver whose announcement a restart cut off.
  jobs.every('meetings.leavers', HOUR, () => findLeavers());

  return {
    /** The meetings that an event with these times could no longer hold. */
    outside: async event =>
      (await ahead(db, event.id, mayFallOutside(event))).filter(meeting =>
        fallsOutside(event, meeting),
      ),

    /** Cancels those, under the caller's lock on the event. Call what it gives after the commit. */
    async fitToEvent(trx, event) {
      const saved = [];
      for (const meeting of await ahead(trx, event.id, mayFallOutside(event))) {
        const slots = slotsWithin(event, meeting);
        if (fallsOutside(event, meeting)) {
          saved.push(
            await changes.save(trx, event, meeting, cancelledBy('event')),
          );
        } else if (slots.length < openSlots(meeting, clock.now()).length) {
          const {id, proposedBy, proposerId} = meeting;
          await trx
            .updateTable('meetings')
            .set(
              slots.length > 0
                ? proposal(slots, proposedBy, proposerId)
                : NO_PROPOSAL,
            )
            .where('id', '=', id)
            .execute();
        }
      }
      return () =>
        jobs.inBackground('meetings.cancelled', () => announceAll(saved));
    },
  };
}
