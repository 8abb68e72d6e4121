import {SECOND} from '@exhibition/rules/time';

const LIFETIME = 8 * SECOND;

/** Who may send each track, across all nodes. A lease that its node stops renewing lapses. */
export function createLeases({db, clock}) {
  const change = (holders, values) =>
    db
      .updateTable('streamLeases')
      .set(values)
      .where('holder', 'in', holders)
      .returning('holder')
      .execute();

  return {
    async take({id: holder, seminar, track, source}) {
      const lease = {holder, source, onAir: 0, expiresAt: clock.iso(LIFETIME)};
      const taken = await db
        .insertInto('streamLeases')
        .values({seminarId: seminar.id, track, ...lease})
        .onConflict(conflict =>
          conflict
            .columns(['seminarId', 'track'])
            .doUpdateSet(lease)
            .where('streamLeases.expiresAt', '<=', clock.iso()),
        )
        .returning('holder')
        .executeTakeFirst();
      return Boolean(taken);
    },

    /** Gives those of `holders` who still have theirs. */
    renew: async holders =>
      (await change(holders, {expiresAt: clock.iso(LIFETIME)})).map(
        row => row.holder,
      ),

    markOnAir: holder => change([holder], {onAir: 1}),

    release: holder =>
      db.deleteFrom('streamLeases').where('holder', '=', holder).execute(),

    /** Removes the leases of dead nodes, and gives `{eventId, id}` of their seminars. */
    async dropLapsed() {
      const lapsed = await db
        .selectFrom('streamLeases')
        .innerJoin('seminars', 'seminars.id', 'streamLeases.seminarId')
        .select(['seminars.eventId', 'seminars.id', 'holder'])
        .where('expiresAt', '<=', clock.iso())
        .execute();
      if (lapsed.length > 0) {
        await db
          .deleteFrom('streamLeases')
          .where(
            'holder',
            'in',
            lapsed.map(lease => lease.holder),
          )
          // Its node may have renewed it meanwhile.
          .where('expiresAt', '<=', clock.iso())
          .execute();
      }
      return lapsed;
    },
  };
}
