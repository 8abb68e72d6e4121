// What the engine carries: every link is a row until the engine has closed it.
import {Refusal} from '@exhibition/rules/errors';

// Newcomers are turned away early, so that running calls can still turn a page or share a screen.
const SHARE_OPEN_TO_NEWCOMERS = 0.85;

export function createLoad({db, config, log}, engine) {
  const closing = new Map();

  const requireBelow = share => async () => {
    if (!engine) {
      throw new Refusal('calls_unavailable');
    }
    const {links} = await db
      .selectFrom('roomLinks')
      .select(eb => eb.fn.count('seatId').as('links'))
      .executeTakeFirst();
    if (links >= share * (config.mediaStreams || engine.capacity)) {
      throw new Refusal('calls_busy');
    }
  };

  /** Gives the id once the link is closed. One that fails stays stored, and is tried again. */
  function close({id, handle}) {
    if (!closing.has(id)) {
      closing.set(
        id,
        Promise.resolve(engine?.close(handle))
          .then(
            () => id,
            err => log.warn({err}, 'a media link could not be closed'),
          )
          .finally(() => closing.delete(id)),
      );
    }
    return closing.get(id);
  }

  return {
    close,
    requireRoomForSeat: requireBelow(SHARE_OPEN_TO_NEWCOMERS),
    requireRoomForLink: requireBelow(1),

    async closeDropped() {
      const dropped = await db
        .selectFrom('roomLinks')
        .select(['id', 'handle'])
        .where('seatId', 'is', null)
        .execute();
      const closed = (await Promise.all(dropped.map(close))).filter(Boolean);
      if (closed.length > 0) {
        await db.deleteFrom('roomLinks').where('id', 'in', closed).execute();
      }
    },
  };
}
