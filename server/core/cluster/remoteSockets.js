import {rooms} from '../socketRooms.js';

const callerOf = ({data: {caller}}) => ({
  eventId: caller.eventId,
  userId: caller.userId,
  exhibitorId: caller.exhibitorId,
});

const roomsOf = ({eventId, userId, exhibitorId}) => [
  rooms.user(eventId, userId),
  ...(exhibitorId ? [rooms.staff(exhibitorId)] : []),
];

/**
 * A copy of who has a socket on the other nodes, so that presence is read without asking
 * them. `onChange` gets each `{eventId, userId, exhibitorId}` who came or went.
 */
export function trackRemoteSockets({cluster, bus, realtime}, onChange) {
  const byNode = new Map();
  const byRoom = new Map();

  function remove(nodeId, socketId) {
    const caller = byNode.get(nodeId)?.get(socketId);
    if (caller) {
      byNode.get(nodeId).delete(socketId);
      for (const room of roomsOf(caller)) {
        byRoom.get(room).delete(caller);
        if (byRoom.get(room).size === 0) {
          byRoom.delete(room);
        }
      }
      onChange(caller);
    }
  }

  function add(nodeId, socketId, caller) {
    const sockets = byNode.get(nodeId) ?? new Map();
    if (!sockets.has(socketId)) {
      byNode.set(nodeId, sockets.set(socketId, caller));
      for (const room of roomsOf(caller)) {
        byRoom.set(room, (byRoom.get(room) ?? new Set()).add(caller));
      }
      onChange(caller);
    }
  }

  function replace(nodeId, sockets) {
    [...(byNode.get(nodeId)?.keys() ?? [])]
      .filter(socketId => !sockets[socketId])
      .forEach(socketId => remove(nodeId, socketId));
    Object.entries(sockets).forEach(entry => add(nodeId, ...entry));
  }

  const tell = (topic, news) =>
    bus.publish(topic, {from: cluster.nodeId, ...news});
  const onNews = (topic, listener) =>
    bus.subscribe(
      topic,
      news => news.from === cluster.nodeId || listener(news),
    );

  function tellAll() {
    const sockets = [...realtime.io.sockets.sockets.values()];
    tell('sockets:all', {
      sockets: Object.fromEntries(
        sockets.map(each => [each.id, callerOf(each)]),
      ),
    });
  }

  if (cluster.redis) {
    realtime.onConnect(socket => {
      const {id} = socket;
      tell('sockets:opened', {id, caller: callerOf(socket)});
      socket.on('disconnect', () => tell('sockets:closed', {id}));
    });
    onNews('sockets:opened', ({from, id, caller}) => add(from, id, caller));
    onNews('sockets:closed', ({from, id}) => remove(from, id));
    onNews('sockets:all', ({from, sockets}) => replace(from, sockets));
    onNews('sockets:asked', ({of}) => of === cluster.nodeId && tellAll());

    // Both ways, since either node may have been the one that was cut off.
    bus.subscribe('node:met', ({nodeId}) => {
      tell('sockets:asked', {of: nodeId});
      tellAll();
    });
    bus.subscribe('node:gone', ({nodeId}) => {
      replace(nodeId, {});
      byNode.delete(nodeId);
    });
  }

  return {
    has: room => byRoom.has(room),
    userIdsIn: room => [...(byRoom.get(room) ?? [])].map(({userId}) => userId),
  };
}
