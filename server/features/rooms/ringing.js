// Whoever enters a room and finds the other side absent rings them.
import {randomUUID} from 'node:crypto';
import {RING_TIME, ownerOf} from '@exhibition/rules/rooms';
import {MINUTE} from '@exhibition/rules/time';
import {rooms} from '../../core/realtime.js';

export function createRinging(services, {changeIfOpen}) {
  const {clock, realtime, limits, jobs} = services;
  const rung = limits.create('rooms.rings', {count: 5, period: 5 * MINUTE});

  const tell = ({room, afterCommit}, userIds, name, details) =>
    afterCommit(() =>
      realtime
        .to(userIds.map(userId => rooms.user(room.eventId, userId)))
        .emit(name, {roomName: room.id, ...details}),
    );

  async function notify({trx, room, afterCommit}, kind, {calleeIds, by}) {
    const notice = {
      eventId: room.eventId,
      userIds: calleeIds,
      kind,
      subjectId: room.id,
      data: {name: by.name},
    };
    afterCommit(await services.notices.post(trx, [notice]));
  }

  async function silence(change, userIds) {
    const {trx, room} = change;
    tell(change, userIds, 'room:silence');
    change.afterCommit(await services.notices.settle(trx, room.id, userIds));
  }

  async function start(change, caller, calleeIds) {
    const {eventId, userId, exhibitorId, name} = caller;
    const ring = {
      id: randomUUID(),
      by: {eventId, userId, exhibitorId, name},
      calleeIds,
      // Those who decline leave `calleeIds`, and may still answer after all.
      rungIds: calleeIds,
      until: clock.iso(RING_TIME),
    };
    await change.setRoom({ring});
    await notify(change, 'rooms_ringing', ring);
    tell(change, calleeIds, 'room:ring', {name, until: ring.until});
  }

  async function stop(change) {
    await silence(change, change.room.ring.calleeIds);
    await change.setRoom({ring: null});
  }

  async function noteInThread(conversationId, {id, by}) {
    const note = {call: {outcome: 'missed'}};
    await services.chat.messages
      .postNote(by, conversationId, id, note)
      .catch(error => {
        // One side has blocked the other while it rang.
        if (!['blocked', 'not_found'].includes(error.code)) {
          throw error;
        }
      });
  }

  /** Ends a ring that nobody answered. */
  async function giveUp(change) {
    const {id: roomName, ring} = change.room;
    await stop(change);
    await notify(change, 'rooms_missed', ring);
    const {conversationId} = ownerOf(roomName);
    if (conversationId) {
      change.afterCommit(() =>
        jobs.inBackground('rooms.missed', () =>
          noteInThread(conversationId, ring),
        ),
      );
    }
  }

  // Past the limit a person still gets in, but can no longer pester.
  const mayRing = key =>
    rung.spend(key).then(
      () => true,
      () => false,
    );

  return {
    giveUp,

    async arrive(change, caller, calleeIds) {
      const {room, seats} = change;
      if (room.ring?.rungIds.includes(caller.userId)) {
        await stop(change);
        return;
      }
      const absent = calleeIds.filter(
        id => id && !seats.some(seat => seat.socketId && seat.userId === id),
      );
      if (
        !room.ring &&
        absent.length > 0 &&
        absent.length === calleeIds.length &&
        (await mayRing(`${room.id} ${caller.userId}`))
      ) {
        await start(change, caller, calleeIds);
      }
    },

    /** It goes on ringing for colleagues, until the last of them declines. */
    decline: ({caller: {eventId, userId}, payload}) =>
      changeIfOpen(payload.roomName, async change => {
        const {ring} = change.room;
        if (ring?.by.eventId !== eventId || !ring.calleeIds.includes(userId)) {
          return;
        }
        const calleeIds = ring.calleeIds.filter(id => id !== userId);
        await silence(change, [userId]);
        await change.setRoom({ring: {...ring, calleeIds}});
        if (calleeIds.length === 0) {
          await giveUp(change);
        }
      }),
  };
}
