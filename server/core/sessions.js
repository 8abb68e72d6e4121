import {randomUUID} from 'node:crypto';
import {Refusal} from '@exhibition/rules/errors';
import {DAY, HOUR, MINUTE, SECOND} from '@exhibition/rules/time';
import {inBatches} from './database.js';

const ACCESS_LIFETIME = 15 * MINUTE;
export const SESSION_LIFETIME = 30 * DAY;

/** One row per signed-in device. Tokens are signed, so the database holds none of them. */
export function createSessions({db, clock, secrets, caches, bus, jobs}) {
  const live = () =>
    db.selectFrom('sessions').where('expiresAt', '>', clock.iso());

  async function load(sessionId) {
    const row = await live()
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'inCookie', 'isAdmin', 'passwordIssued'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();
    return (
      row && {
        sessionId,
        userId: row.userId,
        inCookie: Boolean(row.inCookie),
        isAdmin: Boolean(row.isAdmin),
        mustChangePassword: Boolean(row.passwordIssued),
      }
    );
  }

  // `exhibition admin` ends sessions from another process, which the bus does not reach.
  const identities = caches.create('sessions', load, {ttl: SECOND});
  // A stream's viewer fetches several files a second, and has a minute to be shut out.
  const readers = caches.create('readers', load, {ttl: 30 * SECOND});

  const tokensFor = ({id, userId, generation, inCookie}) => ({
    userId,
    inCookie: Boolean(inCookie),
    accessToken: secrets.sign('access', id, clock.now() + ACCESS_LIFETIME),
    refreshToken: secrets.sign('refresh', id, generation),
    readToken: secrets.sign('read', id),
  });

  async function identity(sessionId, cache = identities) {
    const found = sessionId && (await cache.get(sessionId));
    if (!found) {
      throw new Refusal('invalid_token');
    }
    return found;
  }

  /** Call after the commit that deleted these sessions. */
  function announceEnded(sessionIds) {
    if (sessionIds.length > 0) {
      identities.invalidate(sessionIds);
      readers.invalidate(sessionIds);
      bus.publish('sessions:ended', sessionIds);
    }
  }

  async function end(sessionId) {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    announceEnded([sessionId]);
  }

  jobs.every('sessions.sweep', HOUR, () =>
    db.deleteFrom('sessions').where('expiresAt', '<=', clock.iso()).execute(),
  );

  return {
    identity,
    announceEnded,

    async begin(trx, userId, inCookie) {
      const session = {
        id: randomUUID(),
        userId,
        generation: 0,
        inCookie: Number(Boolean(inCookie)),
        expiresAt: clock.iso(SESSION_LIFETIME),
      };
      await trx.insertInto('sessions').values(session).execute();
      return tokensFor(session);
    },

    async byAccessToken(token) {
      const [sessionId, expiry] = secrets.verify('access', token) ?? [];
      return identity(Number(expiry) > clock.now() && sessionId);
    },

    byReadToken: async token =>
      identity(secrets.verify('read', token)?.[0], readers),

    /**
     * Token n gives token n + 1, as often as it is sent, until that one is used. A still
     * older one means that two parties hold the session, so it ends for both.
     */
    async refresh(token) {
      const [sessionId, sent] = secrets.verify('refresh', token) ?? [];
      if (!sessionId) {
        throw new Refusal('invalid_token');
      }
      const generation = Number(sent) + 1;
      const session = await db
        .updateTable('sessions')
        .set({generation, expiresAt: clock.iso(SESSION_LIFETIME)})
        .where('id', '=', sessionId)
        .where('generation', '<=', generation)
        .where('expiresAt', '>', clock.iso())
        .returningAll()
        .executeTakeFirst();
      if (!session) {
        await end(sessionId);
        throw new Refusal('invalid_token');
      }
      return tokensFor(session);
    },

    async endByRefreshToken(token) {
      const [sessionId] = secrets.verify('refresh', token) ?? [];
      if (sessionId) {
        await end(sessionId);
      }
    },

    /** Deletes these people's sessions, and gives their ids for `announceEnded`. */
    async deleteOf(trx, userIds) {
      const rows = await trx
        .deleteFrom('sessions')
        .where('userId', 'in', userIds)
        .returning('id')
        .execute();
      return rows.map(row => row.id);
    },

    /** Those of `sessionIds` that have ended. */
    async endedAmong(sessionIds) {
      const rows = await inBatches(sessionIds, ids =>
        live().select('id').where('id', 'in', ids).execute(),
      );
      const alive = new Set(rows.map(row => row.id));
      return sessionIds.filter(id => !alive.has(id));
    },
  };
}
