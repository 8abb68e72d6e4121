// A token holds a seat, a socket enters it, and the seat lasts for as long as it is renewed.
import {randomUUID} from 'node:crypto';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {ROOM_LIMITS, roomNameOf} from '@exhibition/rules/rooms';
import {SECOND} from '@exhibition/rules/time';
import {socketsIn} from '../../core/crowds.js';
import {lockRows} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {linksOf, seatOf, seatsOf} from './rows.js';
import {iceServersFor} from './turn.js';

const HELD_FOR = 60 * SECOND;
const RENEWED_EVERY = 15 * SECOND;

export function createSeats(services, parts) {
  const {db, bus, clock, secrets, jobs, realtime} = services;
  const {changeRoom, changeIfOpen, describe, load, ringing, roster} = parts;
  // This node's sockets that have entered a room, with the names of those rooms.
  const entered = new Map();

  /** Frees seats. With a `reason`, whoever sits in them is told it. */
  async function unseat(change, leavers, reason) {
    if (leavers.length === 0) {
      return;
    }
    const ids = leavers.map(({id}) => id);
    await change.trx.deleteFrom('roomSeats').where('id', 'in', ids).execute();
    change.seats = change.seats.filter(({id}) => !ids.includes(id));
    if (reason) {
      change.tell(leavers, 'room:ended', {reason});
    }
    if (leavers.some(({userId}) => userId === change.room.ring?.by.userId)) {
      await ringing.giveUp(change);
    }
  }

  const expired = seats => seats.filter(seat => seat.expiresAt <= clock.iso());

  async function takeSeat(change, {userId, name}) {
    await unseat(change, expired(change.seats), 'lapsed');
    const expiresAt = clock.iso(HELD_FOR);
    const held = change.seats.find(seat => seat.userId === userId);
    if (held) {
      await change.setSeat(held, {expiresAt});
      return held;
    }
    if (change.seats.length >= ROOM_LIMITS.people) {
      throw new Refusal('room_full');
    }
    const roomId = change.room.id;
    const seat = {id: randomUUID(), roomId, userId, name, expiresAt};
    await change.trx.insertInto('roomSeats').values(seat).execute();
    change.seats.push(seat);
    return seat;
  }

  /** The media stops at once. The seat waits, so that a dropped connection can have it back. */
  async function stepOut(socketId) {
    const roomNames = entered.get(socketId);
    entered.delete(socketId);
    for (const roomName of roomNames) {
      await changeIfOpen(roomName, async change => {
        const seat = change.seats.find(one => one.socketId === socketId);
        if (seat) {
          await change.setSeat(seat, {socketId: null});
        }
      });
    }
  }

  function follow(socket, roomName) {
    const leave = () =>
      jobs.inBackground('rooms.stepOut', () => stepOut(socket.id));
    if (!entered.has(socket.id)) {
      entered.set(socket.id, new Set());
      if (socket.connected) {
        socket.once('disconnect', leave);
      } else {
        leave();
      }
    }
    entered.get(socket.id).add(roomName);
  }

  // A node vouches for its own sockets, so the seats of a node that has died lapse too.
  async function renew() {
    const socketIds = [...entered.keys()];
    const roomNames = new Set([...entered.values()].flatMap(own => [...own]));
    if (socketIds.length > 0) {
      await db.transaction().execute(async trx => {
        // Rooms first, or this and a change to several seats could wait for each other.
        await lockRows(trx, 'rooms', [...roomNames]);
        await trx
          .updateTable('roomSeats')
          .set({expiresAt: clock.iso(HELD_FOR)})
          .where('socketId', 'in', socketIds)
          .execute();
      });
    }
  }
  jobs.every('rooms.renew', RENEWED_EVERY, renew, {onEveryNode: true});

  const free = (roomName, socket, reason) =>
    changeIfOpen(roomName, change =>
      unseat(
        change,
        change.seats.filter(({socketId}) => socketId === socket.id),
        reason,
      ),
    );

  async function leaveIfBlocked(socket) {
    for (const roomName of entered.get(socket.id) ?? []) {
      const refusal = await describe(socket.data.caller, roomName).then(
        () => undefined,
        error => error.code,
      );
      if (refusal === 'blocked') {
        await free(roomName, socket, 'blocked');
      }
    }
  }

  // A block or a removed contact also ends a call that is under way.
  bus.subscribe('chat:parted', ({rooms}) =>
    rooms
      .flatMap(room => socketsIn(realtime.io, room))
      .filter(id => entered.has(id))
      .map(id => realtime.io.sockets.sockets.get(id))
      .forEach(socket =>
        jobs.inBackground('rooms.parted', () => leaveIfBlocked(socket)),
      ),
  );

  return {
    unseat,
    expired,

    async issueToken(caller, owner) {
      const roomName = roomNameOf(owner);
      if (!roomName) {
        throw invalidField('body', 'invalid');
      }
      await describe(caller, roomName);
      const seats = await seatsOf(db, roomName);
      if (!seats.some(({userId}) => userId === caller.userId)) {
        await load.requireRoomForSeat();
      }
      const seat = await changeRoom(
        roomName,
        change => takeSeat(change, caller),
        {opener: caller},
      );
      return {roomName, token: secrets.sign('room', seat.id)};
    },

    async enter({caller, socket, payload: {roomName, token}}) {
      const [seatId] = secrets.verify('room', token) ?? [];
      const {exhibitorId, calleeIds} = await describe(caller, roomName);
      await changeRoom(roomName, async change => {
        const {trx, room, seats} = change;
        const seat = seats.find(
          ({id, userId}) => id === seatId && userId === caller.userId,
        );
        found(seat?.expiresAt > clock.iso());
        if (seat.socketId !== socket.id) {
          change.tell([{...seat}], 'room:ended', {reason: 'elsewhere'});
        }
        await change.drop(
          await linksOf(trx, roomName).where('seatId', '=', seat.id).execute(),
        );
        const isReturning = Boolean(seat.enteredAt);
        const isHost = exhibitorId
          ? caller.exhibitorId === exhibitorId
          : caller.userId === room.openerId;
        await change.setSeat(seat, {
          socketId: socket.id,
          name: caller.name,
          isHost: Number(isHost),
          muted: 1,
          enteredAt: seat.enteredAt ?? clock.iso(),
          expiresAt: clock.iso(HELD_FOR),
        });
        await ringing.arrive(change, caller, isReturning ? [] : calleeIds);
      });
      follow(socket, roomName);
      return {
        roster: found((await roster.read(roomName)).roster),
        iceServers: iceServersFor(services, caller),
      };
    },

    leave: ({socket, payload}) => free(payload.roomName, socket),

    mute: ({socket, payload: {roomName, muted}}) =>
      changeRoom(roomName, ({seats, setSeat}) =>
        setSeat(seatOf(seats, socket), {muted: Number(muted)}),
      ),
  };
}
