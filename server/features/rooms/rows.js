// How rooms, their seats and their links are stored.
import {found} from '../../core/replies.js';

export const roomFromRow = row => ({
  ...row,
  breakoutSizes: JSON.parse(row.breakoutSizes),
  ring: JSON.parse(row.ring),
});

export const seatsOf = (trx, roomId) =>
  trx
    .selectFrom('roomSeats')
    .selectAll()
    .where('roomId', '=', roomId)
    .orderBy('enteredAt')
    .orderBy('id')
    .execute();

export const linksOf = (trx, roomId) =>
  trx
    .selectFrom('roomLinks as link')
    .innerJoin('roomSeats as seat', 'seat.id', 'link.seatId')
    .selectAll('link')
    .where('seat.roomId', '=', roomId);

export const isSender = link => link.id === link.streamId;

/** The seat that `socket` has entered. Holding a token is not enough to act in a room. */
export const seatOf = (seats, socket) =>
  found(seats.find(({socketId}) => socketId === socket.id));

export const socketsOf = seats =>
  seats.map(({socketId}) => socketId).filter(Boolean);
