// Offers are relayed to the engine for those who may send or watch, and for nobody else.
import {randomUUID} from 'node:crypto';
import {Refusal} from '@exhibition/rules/errors';
import {ROOM_LIMITS} from '@exhibition/rules/rooms';
import {MINUTE} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';
import {mayWatch} from './changes.js';
import {isSender, linksOf, seatOf, seatsOf} from './rows.js';

// A page of cameras, a breakout's voices and a screen, twice over for a page that is turning.
const MOST_WATCHED = 2 * (ROOM_LIMITS.tiles.max + ROOM_LIMITS.breakoutSize.max);

// The engine learns a client's address from its packets. An address in an offer would let
// the client aim the engine's own packets anywhere.
const withoutAddresses = offer => offer.replace(/^a=candidate:.*\r?\n?/gim, '');

export function createLinks({db, log, limits}, {engine, load, changeRoom}) {
  const offers = limits.create('rooms.offers', {count: 600, period: MINUTE});

  async function askEngine(action, streamId, offer) {
    await load.requireRoomForLink();
    try {
      return await engine[action](streamId, withoutAddresses(offer));
    } catch (err) {
      if (err instanceof Refusal) {
        throw err;
      }
      log.warn({err}, 'the media engine failed');
      throw new Refusal('calls_unavailable');
    }
  }

  /**
   * `allow(trx, seats)` gives the link's row or refuses. It is asked again under the lock, since
   * someone may have been moved meanwhile, and until then the client has no answer to connect with.
   */
  async function open({caller, payload}, {action, id, streamId, allow, clear}) {
    const {roomName, offer} = payload;
    await offers.spend(caller.userId);
    await allow(db, await seatsOf(db, roomName));
    const {answer, handle} = await askEngine(action, streamId, offer);
    async function store(change) {
      const row = await allow(change.trx, change.seats);
      await clear?.(change, row);
      await change.trx
        .insertInto('roomLinks')
        .values({...row, id, streamId, handle})
        .execute();
    }
    try {
      await changeRoom(roomName, store, {isQuiet: action === 'watch'});
    } catch (error) {
      await load.close({id, handle});
      throw error;
    }
    return {linkId: id, answer};
  }

  return {
    publish(request) {
      const {roomName, source} = request.payload;
      const id = randomUUID();
      return open(request, {
        action: 'publish',
        id,
        streamId: id,
        allow: (_trx, seats) => ({
          seatId: seatOf(seats, request.socket).id,
          source,
        }),
        async clear({trx, drop}, {seatId}) {
          const same = await linksOf(trx, roomName)
            .where(eb => eb.and({seatId, source}))
            .execute();
          await drop(same.filter(isSender));
        },
      });
    },

    watch(request) {
      const {roomName, streamId} = request.payload;
      async function allow(trx, seats) {
        const seat = seatOf(seats, request.socket);
        const links = await linksOf(trx, roomName)
          .where(eb => eb.or({'link.id': streamId, seatId: seat.id}))
          .execute();
        const stream = links.filter(isSender).find(({id}) => id === streamId);
        const sender = seats.find(({id}) => id === stream?.seatId);
        found(mayWatch(seat, sender));
        if (links.filter(link => !isSender(link)).length >= MOST_WATCHED) {
          throw new Refusal('calls_busy');
        }
        return {seatId: seat.id, source: stream.source};
      }
      return open(request, {
        action: 'watch',
        id: randomUUID(),
        streamId,
        allow,
      });
    },

    async release({socket, payload: {roomName, linkId}}) {
      const own = await linksOf(db, roomName)
        .where(eb => eb.and({'link.id': linkId, socketId: socket.id}))
        .execute();
      if (own.length > 0) {
        await changeRoom(roomName, ({drop}) => drop(own), {
          isQuiet: !isSender(own[0]),
        });
      }
    },
  };
}
