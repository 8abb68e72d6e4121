import {emitInSlices, gathering, occupy} from './crowds.js';
import {rooms} from './realtime.js';

const personRoom = (eventId, userId) => `presence:${eventId}:person:${userId}`;
const standRoom = (eventId, exhibitorId) =>
  `presence:${eventId}:stand:${exhibitorId}`;

const mapOf = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));

/**
 * Someone is online in an event while they have a socket open in it. That is read from the
 * sockets' rooms, so there is no count to drift, and it says nothing of where they are.
 */
export function createPresence(services) {
  const {realtime, bus} = services;
  const {io} = realtime;
  const {sockets, adapter} = io.sockets;

  const isOnline = (eventId, userId) =>
    adapter.rooms.has(rooms.user(eventId, userId));

  function staffOnline(exhibitorId) {
    const ids = [...(adapter.rooms.get(rooms.staff(exhibitorId)) ?? [])];
    return [...new Set(ids.map(id => sockets.get(id).data.caller.userId))];
  }

  const staffCounts = exhibitorIds =>
    mapOf(exhibitorIds, id => staffOnline(id).length);

  const stateOf = (eventId, userIds) =>
    mapOf(userIds, userId => isOnline(eventId, userId));

  const changes = gathering(services, 'presence', async (eventId, callers) => {
    const tell = (room, update) =>
      emitInSlices(io, room, 'presence:update', update);
    const movedAt = new Map();
    for (const {userId, exhibitorId} of callers) {
      if (exhibitorId) {
        movedAt.set(exhibitorId, [...(movedAt.get(exhibitorId) ?? []), userId]);
      }
    }
    for (const userId of new Set(callers.map(caller => caller.userId))) {
      await tell(personRoom(eventId, userId), {
        people: stateOf(eventId, [userId]),
      });
    }
    for (const [exhibitorId, userIds] of movedAt) {
      await tell(standRoom(eventId, exhibitorId), {
        stands: staffCounts([exhibitorId]),
        people: stateOf(eventId, userIds),
      });
    }
    if (movedAt.size > 0) {
      bus.publish('presence:stands', {
        eventId,
        exhibitorIds: [...movedAt.keys()],
      });
    }
  });

  realtime.onConnect(socket => {
    const {caller} = socket.data;
    const note = () => changes.add(caller.eventId, caller);
    note();
    socket.on('disconnect', note);
  });

  return {
    isOnline,
    staffCounts,
    isStaffed: exhibitorId => adapter.rooms.has(rooms.staff(exhibitorId)),
    close: changes.close,

    /**
     * Has `socket` told about these people and stands of its event, in place of what it
     * watched in `slot`, and gives their present state. The caller decides who may watch whom.
     */
    watch(socket, slot, {userIds = [], exhibitorIds = []} = {}) {
      const {eventId} = socket.data.caller;
      occupy(socket, `presence:${slot}`, [
        ...userIds.map(userId => personRoom(eventId, userId)),
        ...exhibitorIds.map(exhibitorId => standRoom(eventId, exhibitorId)),
      ]);
      return {
        stands: staffCounts(exhibitorIds),
        people: stateOf(eventId, [
          ...userIds,
          ...exhibitorIds.flatMap(staffOnline),
        ]),
      };
    },
  };
}
