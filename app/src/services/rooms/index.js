import {session} from '../session';
import {createClient} from './client';
import {takeSeat} from './seat';

let seating = takeSeat;

/** For the stand-in: replaces the seat on the server. */
export function seatWith(replacement) {
  seating = replacement;
}

export const createRoomClient = eventId =>
  createClient({eventId, userId: session.state().user.id}, seating);
