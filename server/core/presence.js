import {trackRemoteSockets} from './cluster/remoteSockets.js';
import {emitInSlices, gathering, occupy, socketsIn} from './crowds.js';
import {rooms} from './realtime.js';

// Every open hall hears of staff who come and go. With 10,000 connected, doing so every three
// seconds leaves the server free to let the rest in.
const WAIT_PER_SOCKET = 0.3;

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

  // Thousands who open the hall together share one count of its staff.
  let countsBySet = new WeakMap();

  function note(caller) {
    if (caller.exhibitorId) {
      countsBySet = new WeakMap();
    }
    changes.add(caller.eventId, caller);
  }
  const remote = trackRemoteSockets(services, note);

  const isOccupied = room => adapter.rooms.has(room) || remote.has(room);
  const isOnline = (eventId, userId) => isOccupied(rooms.user(eventId, userId));

  function staffOnline(exhibitorId) {
    const room = rooms.staff(exhibitorId);
    const here = socketsIn(io, room).map(
      id => sockets.get(id).data.caller.userId,
    );
    return [...new Set([...here, ...remote.userIdsIn(room)])];
  }

  const staffCounts = exhibitorIds =>
    mapOf(exhibitorIds, id => staffOnline(id).length);

  const stateOf = (eventId, userIds) =>
    mapOf(userIds, userId => isOnline(eventId, userId));

  async function tellChanges(eventId, callers) {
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
      bus.publishHere('presence:stands', {
        eventId,
        exhibitorIds: [...movedAt.keys()],
      });
    }
  }

  const changes = gathering(
    services,
    'presence',
    tellChanges,
    () => sockets.size * WAIT_PER_SOCKET,
  );

  realtime.onConnect(socket => {
    const {caller} = socket.data;
    note(caller);
    socket.on('disconnect', () => note(caller));
  });

  return {
    isOnline,
    staffCounts,
    close: changes.close,

    /** The counts of those stands that have staff online, among a set of ids that never changes. */
    staffedAmong(exhibitorIds) {
      if (!countsBySet.has(exhibitorIds)) {
        const staffed = [...exhibitorIds].filter(id =>
          isOccupied(rooms.staff(id)),
        );
        countsBySet.set(exhibitorIds, staffCounts(staffed));
      }
      return countsBySet.get(exhibitorIds);
    },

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
