// Every change to a room takes its lock here, and ends with the same tidying: links that may
// no longer carry media are closed, and everyone inside is sent the new roster.
import {sql} from 'kysely';
import {found} from '../../core/replies.js';
import {isSender, linksOf, roomFromRow, seatsOf, socketsOf} from './rows.js';

const nextVersion = {version: sql`rooms.version + 1`};

function lockRoom(trx, id, opener) {
  const query = opener
    ? trx
        .insertInto('rooms')
        .values({id, eventId: opener.eventId, openerId: opener.userId})
        .onConflict(conflict => conflict.column('id').doUpdateSet(nextVersion))
    : trx.updateTable('rooms').set(nextVersion).where('id', '=', id);
  return query.returningAll().executeTakeFirst();
}

/** The one rule of who may watch whom: both are in the room now, and in the same part of it. */
export const mayWatch = (watcher, sender) =>
  Boolean(watcher?.socketId && sender?.socketId) &&
  watcher.breakout === sender.breakout;

function forbiddenLinks(seats, links) {
  const seatById = new Map(seats.map(seat => [seat.id, seat]));
  const senderOf = new Map(
    links.filter(isSender).map(link => [link.id, seatById.get(link.seatId)]),
  );
  return links.filter(
    link => !mayWatch(seatById.get(link.seatId), senderOf.get(link.streamId)),
  );
}

export function createChanges({db, realtime}, {announce, closeDropped}) {
  /** What `work` gets. It keeps `room` and `seats` as the database has them. */
  function startChange(trx, room, seats) {
    const afterwards = [];
    const change = {
      trx,
      room,
      seats,
      afterwards,
      afterCommit: action => afterwards.push(action),

      tell: (people, name, details) =>
        afterwards.push(() =>
          realtime
            .to(socketsOf(people))
            .emit(name, {roomName: room.id, ...details}),
        ),

      async setRoom(values) {
        Object.assign(room, values);
        await trx
          .updateTable('rooms')
          .set({
            breakoutSizes: JSON.stringify(room.breakoutSizes),
            breakoutsEndAt: room.breakoutsEndAt,
            ring: room.ring && JSON.stringify(room.ring),
          })
          .where('id', '=', room.id)
          .execute();
      },

      async setSeat(seat, values) {
        Object.assign(seat, values);
        await trx
          .updateTable('roomSeats')
          .set(values)
          .where('id', '=', seat.id)
          .execute();
      },

      /** Marks links for closing. The engine is told after the commit. */
      async drop(links) {
        if (links.length > 0) {
          const ids = links.map(({id}) => id);
          await trx
            .updateTable('roomLinks')
            .set({seatId: null})
            .where('id', 'in', ids)
            .execute();
        }
      },

      /** As `drop`, for links whose owners do not expect it and may want them back. */
      async cut(links) {
        await change.drop(links);
        for (const seat of change.seats) {
          const keys = links
            .filter(({seatId}) => seatId === seat.id)
            .map(link => (isSender(link) ? link.source : link.streamId));
          if (keys.length > 0) {
            change.tell([seat], 'room:cut', {keys});
          }
        }
      },
    };
    return change;
  }

  async function tidy(change) {
    const {trx, room, seats} = change;
    await change.cut(
      forbiddenLinks(seats, await linksOf(trx, room.id).execute()),
    );
    if (seats.length === 0) {
      await trx.deleteFrom('rooms').where('id', '=', room.id).execute();
    }
  }

  /**
   * Runs `work(change)` under the room's lock and gives its result. With `opener`, a caller,
   * the room is made if need be. `isQuiet` is for a change that leaves the roster as it is.
   */
  async function changeRoom(roomId, work, {opener, isQuiet} = {}) {
    const [result, afterwards] = await db.transaction().execute(async trx => {
      const room = roomFromRow(found(await lockRoom(trx, roomId, opener)));
      const change = startChange(trx, room, await seatsOf(trx, roomId));
      const outcome = await work(change);
      if (!isQuiet) {
        await tidy(change);
        change.afterCommit(() => announce(roomId));
      }
      return [outcome, change.afterwards];
    });
    await closeDropped();
    for (const action of afterwards) {
      await action();
    }
    return result;
  }

  /** For work that has nothing left to do if the room has emptied meanwhile. */
  const changeIfOpen = (roomId, work) =>
    changeRoom(roomId, work).catch(error => {
      if (error.code !== 'not_found') {
        throw error;
      }
    });

  return {changeRoom, changeIfOpen};
}
