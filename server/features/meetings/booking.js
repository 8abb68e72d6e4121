// What the two sides can do: request, accept, offer other slots, decline and cancel.
import {randomUUID} from 'node:crypto';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {
  MEETING_LIMITS,
  sideOf,
  slotProblem,
  spanOf,
  stateOf,
} from '@exhibition/rules/meetings';
import {isClear, isOnDuty, toSpan} from '@exhibition/rules/slots';
import {toIso} from '@exhibition/rules/time';
import {lockEvent} from '../../core/access.js';
import {lockRow} from '../../core/database.js';
import {found, requireVersion} from '../../core/replies.js';
import {busyTimes, slotsFor, teamOf} from './diary.js';
import {NO_PROPOSAL, meetingOf, proposal} from './rows.js';

const ALTERNATIVES = 3;

/** Refuses what the meeting's state no longer allows. */
function requireStill(condition) {
  if (!condition) {
    throw new Refusal('stale_version');
  }
}

export function createBooking(services, changes) {
  const {db, clock} = services;

  function requireGood(field, slots, minutes, event) {
    for (const slot of slots) {
      const problem = slotProblem(slot, minutes, event, clock.now());
      if (problem) {
        throw invalidField(field, problem.code, {slot});
      }
    }
  }

  async function requireUnblocked({eventId, requesterId, exhibitorId}) {
    if (await services.chat.isBlocked(eventId, requesterId, exhibitorId)) {
      throw new Refusal('blocked');
    }
  }

  async function requireRoomForRequest(trx, {eventId, userId}) {
    const {open} = await trx
      .selectFrom('meetings')
      .select(eb => eb.fn.countAll().as('open'))
      .where(eb => eb.and({eventId, requesterId: userId, status: 'requested'}))
      .where('openUntil', '>', clock.iso())
      .executeTakeFirst();
    if (open >= MEETING_LIMITS.openRequests) {
      throw new Refusal('meeting_limit', {max: MEETING_LIMITS.openRequests});
    }
  }

  async function underLock(eventId, work) {
    const announce = await db
      .transaction()
      .execute(async trx => work(trx, await lockEvent(trx, eventId)));
    return announce();
  }

  /** `decide({trx, event, meeting, side})` gives the change to save, or refuses. */
  const answer = (caller, id, version, decide) =>
    underLock(caller.eventId, async (trx, event) => {
      const meeting = await meetingOf(trx, caller, id);
      requireVersion(meeting, version);
      requireStill(
        ['requested', 'accepted', 'expired'].includes(
          stateOf(meeting, clock.now()),
        ),
      );
      const side = sideOf(meeting, caller.userId);
      const change = await decide({trx, event, meeting, side});
      return changes.save(trx, event, meeting, change, caller);
    });

  /** Who could host, in order. People may overrule their own hours, but not a colleague's blocks. */
  async function hostsFor({trx, event, meeting, side}, span, caller, wantedId) {
    const team = (await teamOf(trx, event, meeting.exhibitorId)).filter(
      ({userId}) => userId !== meeting.requesterId,
    );
    if (side === 'visitor') {
      const rank = ({userId}) =>
        [meeting.proposerId, meeting.assigneeId].indexOf(userId);
      return team
        .filter(
          member =>
            member.userId === meeting.proposerId ||
            isOnDuty(member, event, span),
        )
        .sort((a, b) => rank(b) - rank(a));
    }
    const host = team.find(({userId}) => userId === wantedId);
    if (!host) {
      throw invalidField('assigneeId', 'not_allowed');
    }
    const isWilling =
      wantedId === caller.userId || isClear(span, host.blocks.map(toSpan));
    return isWilling ? [host] : [];
  }

  /** The first of `hosts` who is free, if the visitor is too. */
  async function firstFree(trx, meeting, hosts, span) {
    const people = [meeting.requesterId, ...hosts.map(({userId}) => userId)];
    // The same people may be booking in another event. One order of locking cannot deadlock.
    for (const userId of [...people].sort()) {
      await lockRow(trx, 'users', userId, 'isAdmin');
    }
    const busy = await busyTimes(trx, people, span, meeting.id);
    const isFree = userId => busy.get(userId).length === 0;
    return isFree(meeting.requesterId)
      ? hosts.find(({userId}) => isFree(userId))
      : undefined;
  }

  async function slotTaken(trx, event, meeting, slot) {
    const free = await slotsFor(trx, event, meeting, {now: clock.now()});
    const others = free.filter(({startsAt}) => startsAt !== slot);
    const later = others.filter(({startsAt}) => startsAt > slot);
    const next = (later.length > 0 ? later : others).slice(0, ALTERNATIVES);
    return new Refusal('slot_taken', {
      slots: next.map(({startsAt}) => startsAt).sort(),
    });
  }

  return {
    async request(caller, {exhibitorId, slots, topic = ''}) {
      const {eventId, userId: requesterId} = caller;
      if (exhibitorId === caller.exhibitorId) {
        throw invalidField('exhibitorId', 'own_stand');
      }
      found(await services.stands.publishedStand(eventId, exhibitorId));
      await requireUnblocked({eventId, requesterId, exhibitorId});
      return underLock(eventId, async (trx, event) => {
        requireGood('slots', slots, event.meetingMinutes, event);
        await requireRoomForRequest(trx, caller);
        const [first] = await teamOf(trx, event, exhibitorId);
        const row = {
          id: randomUUID(),
          eventId,
          requesterId,
          exhibitorId,
          topic,
          minutes: event.meetingMinutes,
          status: 'requested',
          ...proposal(slots, 'visitor', requesterId),
          standZone: first?.zone ?? event.timezone,
          createdAt: clock.iso(),
          updatedAt: clock.iso(),
        };
        await trx.insertInto('meetings').values(row).execute();
        return changes.record(trx, event, row, 'requested', caller);
      });
    },

    async accept(caller, id, {slot, assigneeId = caller.userId, version}) {
      await requireUnblocked(await meetingOf(db, caller, id));
      return answer(caller, id, version, async turn => {
        const {trx, event, meeting, side} = turn;
        if (!meeting.proposedBy) {
          throw await slotTaken(trx, event, meeting, slot);
        }
        if (meeting.proposedBy === side) {
          throw new Refusal('forbidden');
        }
        if (!meeting.slots.includes(slot)) {
          throw invalidField('slot', 'not_allowed');
        }
        requireGood('slot', [slot], meeting.minutes, event);
        const span = spanOf(slot, meeting.minutes);
        const hosts = await hostsFor(turn, span, caller, assigneeId);
        const host = await firstFree(trx, meeting, hosts, span);
        if (!host) {
          throw await slotTaken(trx, event, meeting, slot);
        }
        return {
          change: 'accepted',
          status: 'accepted',
          startsAt: slot,
          endsAt: toIso(span.end),
          assigneeId: host.userId,
          standZone: host.zone,
          reason: '',
          ...NO_PROPOSAL,
        };
      });
    },

    async offer(caller, id, {slots, version}) {
      await requireUnblocked(await meetingOf(db, caller, id));
      return answer(
        caller,
        id,
        version,
        async ({trx, event, meeting, side}) => {
          requireGood('slots', slots, meeting.minutes, event);
          if (
            side === 'visitor' &&
            stateOf(meeting, clock.now()) === 'expired'
          ) {
            await requireRoomForRequest(trx, caller);
          }
          const team = await teamOf(trx, event, meeting.exhibitorId);
          const hostId = meeting.assigneeId ?? caller.userId;
          const host = team.find(({userId}) => userId === hostId);
          return {
            change: 'offered',
            ...proposal(slots, side, caller.userId),
            standZone: host?.zone ?? meeting.standZone,
            reason: '',
          };
        },
      );
    },

    /** Turns a request down. For an accepted meeting it drops the move, whoever proposed it. */
    decline: (caller, id, {reason = '', version}) =>
      answer(caller, id, version, ({meeting, side}) => {
        requireStill(meeting.proposedBy);
        if (meeting.status === 'accepted') {
          return {change: 'kept', reason, ...NO_PROPOSAL};
        }
        if (meeting.proposedBy === side) {
          throw new Refusal('forbidden');
        }
        const ending = {status: 'declined', endedBy: side, reason};
        return {change: 'declined', ...ending, ...NO_PROPOSAL};
      }),

    cancel: (caller, id, {reason = '', version}) =>
      answer(caller, id, version, ({side}) => ({
        change: 'cancelled',
        status: 'cancelled',
        endedBy: side,
        reason,
        ...NO_PROPOSAL,
      })),
  };
}
