// Each service knows what it holds of a person. Those that hold something offer
// `exportFor(userId)`, and `eraseFor(trx, userId)` if "Delete my content" covers it.
import {sql} from 'kysely';

export function createPrivacy(services) {
  const {config, db, clock, realtime} = services;

  const offering = method =>
    Object.entries(services).filter(([, service]) => service?.[method]);

  /** SQLite's log keeps the old state of each page until it is emptied. */
  async function emptyLog() {
    if (!config.databaseUrl) {
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    }
  }

  return {
    async gather(userId) {
      const data = {exportedAt: clock.iso()};
      for (const [name, service] of offering('exportFor')) {
        data[name] = await service.exportFor(userId);
      }
      return data;
    },

    /** In every event, and all of it or nothing. */
    async erase(userId) {
      const afterCommit = [];
      const invitations = await db.transaction().execute(async trx => {
        // A batch of visits holds its invitation too, so none can slip in half-way.
        const locked = await trx
          .updateTable('invitations')
          .set({version: sql.ref('version')})
          .where('userId', '=', userId)
          .returning('eventId')
          .execute();
        for (const [, service] of offering('eraseFor')) {
          afterCommit.push(await service.eraseFor(trx, userId));
        }
        return locked;
      });
      for (const finish of afterCommit.filter(Boolean)) {
        await finish();
      }
      await emptyLog();
      for (const {eventId} of invitations) {
        realtime.toUser(eventId, userId).emit('content:deleted');
      }
    },
  };
}
