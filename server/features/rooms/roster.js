// What the people in a room are told of it.
import {setTimeout as pause} from 'node:timers/promises';
import {tilesFor} from '@exhibition/rules/rooms';
import {MINUTE} from '@exhibition/rules/time';
import {linksOf, roomFromRow, seatOf, seatsOf, socketsOf} from './rows.js';

// Changes come in bursts, and each roster goes to as many as fifty people.
const GATHERING_TIME = 20;

export function createRoster({db, realtime, jobs, limits}, engine) {
  const due = new Set();
  const spoken = limits.create('rooms.speak', {count: 120, period: MINUTE});

  // The version is read first, so that no roster is older than its version says.
  async function read(roomId) {
    const row = await db
      .selectFrom('rooms')
      .selectAll()
      .where('id', '=', roomId)
      .executeTakeFirst();
    if (!row) {
      return {present: []};
    }
    const {version, breakoutSizes, breakoutsEndAt, ring} = roomFromRow(row);
    const present = (await seatsOf(db, roomId)).filter(seat => seat.socketId);
    const streams = await linksOf(db, roomId)
      .whereRef('link.id', '=', 'link.streamId')
      .execute();
    const participants = present.map(seat => ({
      userId: seat.userId,
      name: seat.name,
      isHost: Boolean(seat.isHost),
      breakout: seat.breakout,
      muted: Boolean(seat.muted),
      streams: Object.fromEntries(
        streams
          .filter(({seatId}) => seatId === seat.id)
          .map(({source, id}) => [source, id]),
      ),
    }));
    const roster = {
      roomName: roomId,
      version,
      participants,
      breakoutSizes,
      breakoutsEndAt,
      isRinging: Boolean(ring),
      tiles: tilesFor(present.length, engine.tileBudget),
    };
    return {present, roster};
  }

  return {
    read,

    announce(roomId) {
      if (!due.has(roomId)) {
        due.add(roomId);
        jobs.inBackground('rooms.roster', async () => {
          await pause(GATHERING_TIME);
          due.delete(roomId);
          const {present, roster} = await read(roomId);
          realtime.to(socketsOf(present)).emit('room:roster', roster);
        });
      }
    },

    /** Who speaks is of the moment, so it is passed on and never stored. */
    async speak({caller, socket, payload: {roomName}}) {
      await spoken.spend(caller.userId);
      const seats = await seatsOf(db, roomName);
      const {userId, breakout} = seatOf(seats, socket);
      realtime
        .to(socketsOf(seats.filter(seat => seat.breakout === breakout)))
        .emit('room:speaking', {roomName, userId});
    },
  };
}
