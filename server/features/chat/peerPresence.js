import {socketsIn} from '../../core/crowds.js';

/** Presence of the other side of a socket's conversations, and of nobody else. */
export function createPeerPresence(
  {presence, realtime, bus, jobs},
  {membership, isOpen},
) {
  async function watch(socket, ids) {
    socket.data.watchedChats = ids;
    const others = await Promise.all(
      ids.map(async id => {
        const {conversation, side} = await membership(socket.data.caller, id);
        const {userId, peerId, exhibitorId} = conversation;
        const other = side === 'a' ? {userId: peerId, exhibitorId} : {userId};
        return (await isOpen(conversation)) ? other : {};
      }),
    ).catch(error => {
      socket.data.watchedChats = undefined;
      presence.watch(socket, 'chat', {});
      throw error;
    });
    const idsOf = key => others.map(other => other[key]).filter(Boolean);
    return presence.watch(socket, 'chat', {
      userIds: idsOf('userId'),
      exhibitorIds: idsOf('exhibitorId'),
    });
  }

  // A block or a removed contact ends a watch that is running, whatever the client does.
  bus.subscribe('chat:parted', ({rooms}) => {
    const watching = rooms
      .flatMap(room => socketsIn(realtime.io, room))
      .map(id => realtime.io.sockets.sockets.get(id))
      .filter(({data}) => data.watchedChats);
    for (const socket of watching) {
      jobs.inBackground('chat.presence', () =>
        watch(socket, socket.data.watchedChats ?? []),
      );
    }
  });

  return {watch};
}
