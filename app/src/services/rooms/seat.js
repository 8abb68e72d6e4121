// A seat in a room, taken again by itself whenever the socket comes back.
import {createQueue} from '@exhibition/rules/queue';
import {ownerOf} from '@exhibition/rules/rooms';
import {SECOND} from '@exhibition/rules/time';
import {OFFLINE} from '../failures';
import {http} from '../http';
import {socket} from '../socket';

const RETRY_PAUSE = 3 * SECOND;

const ENDINGS = {
  blocked: 'blocked',
  elsewhere: 'elsewhere',
  over: 'event_not_live',
  revoked: 'no_active_invitation',
};

// One socket has one seat in a room, so leaving must not overtake the next entry.
const inTurn = createQueue();

/**
 * `hears` has `entered({roster, iceServers})`, `dropped()`, `ended(failure)`, and a listener
 * for each other event of the room, by the name after `room:`.
 */
export function takeSeat(
  eventId,
  roomName,
  {entered, dropped, ended, ...hears},
) {
  let isLeft = false;
  let hasEntered = false;
  let retry;

  const request = (name, payload) =>
    socket.request(`room:${name}`, {roomName, ...payload});

  async function enter() {
    const body = {eventId, ...ownerOf(roomName)};
    const {token} = (await http.post('/rooms/token', body)).data;
    const reply = await request('enter', {token});
    hasEntered = true;
    if (!isLeft) {
      entered(reply);
    }
  }

  function tryToEnter() {
    clearTimeout(retry);
    return inTurn(() => isLeft || enter()).catch(failure => {
      if (isLeft) {
        return;
      }
      if (hasEntered && failure.error === OFFLINE.error) {
        clearTimeout(retry);
        retry = setTimeout(tryToEnter, RETRY_PAUSE);
      } else {
        ended(failure);
      }
    });
  }

  function onEnded({reason}) {
    if (reason === 'lapsed') {
      dropped();
      tryToEnter();
    } else {
      ended({error: ENDINGS[reason]});
    }
  }

  const stops = [
    socket.on('connect', () => hasEntered && tryToEnter()),
    socket.on('disconnect', () => hasEntered && dropped()),
    ...Object.entries({...hears, ended: onEnded}).map(([name, listener]) =>
      socket.on(
        `room:${name}`,
        news => news.roomName === roomName && listener(news),
      ),
    ),
  ];

  return {
    request,
    taken: tryToEnter(),
    leave() {
      isLeft = true;
      clearTimeout(retry);
      stops.forEach(stop => stop());
      // If this is lost, the seat frees itself.
      return inTurn(() => request('leave')).catch(() => {});
    },
  };
}
