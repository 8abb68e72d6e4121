// Keeps open halls current. They are sent the changed cards, since telling thousands of
// devices to read the whole list again would have them all do so at once.
import {hallUpdate} from '@exhibition/rules/hall';
import {emitInSlices, gathering, occupy, socketsIn} from '../../core/crowds.js';
import {listKey, listKeys} from './hallList.js';

const hallRoom = key => `hall:${key}`;
const standRoom = exhibitorId => `stand:${exhibitorId}`;

// No device holds this revision, so an update from it makes them read the list again.
const UNKNOWN = {list: {revision: '', items: []}, exhibitorIds: new Set()};

export function createHallFeed(services, lists) {
  const {bus, presence} = services;
  const {io} = services.realtime;
  // The list that each room was last told of, for as long as anyone is in it.
  const announced = new Map();

  function watchedKeys(eventId) {
    for (const key of listKeys(eventId)) {
      if (socketsIn(io, hallRoom(key)).length === 0) {
        announced.delete(key);
      }
    }
    return listKeys(eventId).filter(key => announced.has(key));
  }

  async function tellPresence(key, exhibitorIds) {
    if (exhibitorIds.length > 0) {
      await emitInSlices(io, hallRoom(key), 'presence:update', {
        stands: presence.staffCounts(exhibitorIds),
      });
    }
  }

  const changes = gathering(
    services,
    'hall.changes',
    async (eventId, exhibitorIds) => {
      for (const key of watchedKeys(eventId)) {
        const before = await announced.get(key);
        const after = await lists.get(key);
        announced.set(key, after);
        // Sent even if empty: a device may have read the list between a change and its undoing.
        await emitInSlices(
          io,
          hallRoom(key),
          'hall:update',
          hallUpdate(before.list, after.list),
        );
        await tellPresence(
          key,
          [...after.exhibitorIds].filter(id => !before.exhibitorIds.has(id)),
        );
      }
      for (const exhibitorId of exhibitorIds.filter(Boolean)) {
        await emitInSlices(io, standRoom(exhibitorId), 'stand:update', {
          exhibitorId,
        });
      }
    },
  );
  const noteChange = ({eventId, exhibitorId}) =>
    changes.add(eventId, exhibitorId);
  bus.subscribe('hall:changed', noteChange);
  bus.subscribe('event:changed', noteChange);

  bus.subscribe('presence:stands', ({eventId, exhibitorIds}) =>
    services.jobs.inBackground('hall.presence', async () => {
      for (const key of watchedKeys(eventId)) {
        const {exhibitorIds: published} = await lists.get(key);
        await tellPresence(
          key,
          exhibitorIds.filter(id => published.has(id)),
        );
      }
    }),
  );

  return {
    close: changes.close,

    async watchHall(socket, language) {
      const key = listKey(socket.data.caller.eventId, language);
      // Joined before reading, so that no change can fall between the two.
      occupy(socket, 'hall', [hallRoom(key)]);
      const reading = lists.get(key);
      if (!announced.has(key)) {
        announced.set(
          key,
          reading.catch(() => UNKNOWN),
        );
      }
      const {list, exhibitorIds} = await reading;
      return {
        revision: list.revision,
        stands: presence.staffedAmong(exhibitorIds),
      };
    },

    unwatchHall: socket => occupy(socket, 'hall', []),

    /** Watches none or one of the stands that the socket may see. */
    watchStands(socket, exhibitorIds) {
      occupy(socket, 'stand', exhibitorIds.map(standRoom));
      return presence.watch(socket, 'stand', {exhibitorIds});
    },
  };
}
