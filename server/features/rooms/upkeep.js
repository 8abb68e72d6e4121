// What happens to a room with nobody asking: by the clock, by revocation, or by a lost engine.
import {isLive} from '@exhibition/rules/events';
import {SECOND} from '@exhibition/rules/time';
import {closeBreakouts} from './breakouts.js';
import {linksOf, roomFromRow} from './rows.js';

export function createUpkeep(services, {changeIfOpen, seats, ringing, load}) {
  const {db, clock, access, jobs} = services;

  const isPast = instant => Boolean(instant) && instant <= clock.iso();

  const openRooms = async () =>
    (await db.selectFrom('rooms').selectAll().execute()).map(roomFromRow);

  const doubtfulSeats = () =>
    db
      .selectFrom('roomSeats as seat')
      .innerJoin('rooms', 'rooms.id', 'seat.roomId')
      .leftJoin('invitations', join =>
        join
          .onRef('invitations.userId', '=', 'seat.userId')
          .onRef('invitations.eventId', '=', 'rooms.eventId'),
      )
      .select(['seat.id', 'seat.roomId', 'invitations.status'])
      .where(eb =>
        eb.or([
          eb('seat.expiresAt', '<=', clock.iso()),
          eb('invitations.status', '=', 'revoked'),
        ]),
      )
      .execute();

  async function tend(change, {isOver, revokedIds}) {
    const revoked = change.seats.filter(({id}) => revokedIds.includes(id));
    await seats.unseat(change, revoked, 'revoked');
    await seats.unseat(change, isOver ? change.seats : [], 'over');
    await seats.unseat(change, seats.expired(change.seats), 'lapsed');
    if (isPast(change.room.ring?.until)) {
      await ringing.giveUp(change);
    }
    if (isPast(change.room.breakoutsEndAt)) {
      await closeBreakouts(change);
    }
  }

  // It only reads unless something is due, and decides again under the lock, so every node runs it.
  async function sweep() {
    const open = await openRooms();
    const doubtful = open.length > 0 ? await doubtfulSeats() : [];
    const revokedIds = doubtful
      .filter(({status}) => status === 'revoked')
      .map(({id}) => id);
    for (const room of open) {
      const event = await access.event(room.eventId);
      const isOver = !event || !isLive(event, clock.now());
      if (
        isOver ||
        isPast(room.ring?.until) ||
        isPast(room.breakoutsEndAt) ||
        doubtful.some(({roomId}) => roomId === room.id)
      ) {
        await changeIfOpen(room.id, change =>
          tend(change, {isOver, revokedIds}),
        );
      }
    }
    await load.closeDropped();
  }
  jobs.every('rooms.sweep', SECOND, sweep, {onEveryNode: true});

  return {
    /** Clients open their links again, and the first of them starts a new engine. */
    async cutEveryLink() {
      for (const {id} of await openRooms()) {
        await changeIfOpen(id, async ({trx, cut}) =>
          cut(await linksOf(trx, id).execute()),
        );
      }
    },
  };
}
