// A breakout is a number on a seat, so whoever is in one still counts among the room's fifty.
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {MAIN_ROOM, ROOM_LIMITS} from '@exhibition/rules/rooms';
import {MINUTE} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';
import {seatOf} from './rows.js';

export async function closeBreakouts(change) {
  await change.setRoom({breakoutSizes: [], breakoutsEndAt: null});
  for (const seat of change.seats.filter(one => one.breakout !== MAIN_ROOM)) {
    await change.setSeat(seat, {breakout: MAIN_ROOM});
  }
}

export function createBreakouts({clock}, {changeRoom}) {
  const byHost =
    (work, isOwnAffair) =>
    ({socket, payload}) =>
      changeRoom(payload.roomName, change => {
        const seat = seatOf(change.seats, socket);
        if (!seat.isHost && !isOwnAffair?.(seat, payload)) {
          throw new Refusal('forbidden');
        }
        return work(change, payload);
      });

  async function split({room, setRoom}, {size}) {
    if (room.breakoutSizes.length >= ROOM_LIMITS.breakouts) {
      throw invalidField('size', 'too_many', {max: ROOM_LIMITS.breakouts});
    }
    await setRoom({breakoutSizes: [...room.breakoutSizes, size]});
    return {breakout: room.breakoutSizes.length};
  }

  async function move(change, {userId, breakout}) {
    const {room, seats} = change;
    const seat = found(seats.find(one => one.userId === userId));
    const size = found([ROOM_LIMITS.people, ...room.breakoutSizes][breakout]);
    const inside = seats.filter(
      one => one !== seat && one.breakout === breakout,
    );
    if (inside.length >= size) {
      // Not thrown, since the person is told only after a commit.
      change.tell([seat], 'room:full', {breakout});
      return new Refusal('room_full').toJSON();
    }
    await change.setSeat(seat, {breakout});
  }

  function timer({room, setRoom}, {minutes}) {
    found(room.breakoutSizes.length > 0);
    return setRoom({
      breakoutsEndAt: minutes > 0 ? clock.iso(minutes * MINUTE) : null,
    });
  }

  // Nobody is held in a breakout, least of all after its host has gone.
  const isGoingBack = (seat, {userId, breakout}) =>
    userId === seat.userId && breakout === MAIN_ROOM;

  return {
    split: byHost(split),
    move: byHost(move, isGoingBack),
    timer: byHost(timer),
    gather: byHost(closeBreakouts),
  };
}
