import {randomUUID} from 'node:crypto';
import {lockRows, setEach} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {issuePassword} from './passwords.js';
import {createPasswordReset} from './passwordReset.js';
import {accountsPrivacy} from './privacy.js';
import {createSignIn} from './signIn.js';

export function createAccounts(services) {
  const {db, clock, sessions} = services;

  const findBy = (column, value) =>
    db
      .selectFrom('users')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();

  /** Sets passwords (`hashes` by user id) and signs out every device. Gives the ended sessions. */
  async function replacePasswords(trx, hashes, {issued}) {
    const userIds = [...hashes.keys()];
    if (userIds.length === 0) {
      return [];
    }
    await setEach(trx, 'users', 'passwordHash', hashes, {
      passwordIssued: Number(issued),
    });
    await trx
      .deleteFrom('passwordResets')
      .where('userId', 'in', userIds)
      .execute();
    return sessions.deleteOf(trx, userIds);
  }

  /** Gives one-time `passwords` by user id. Announce `endedSessions` after the commit. */
  async function issuePasswords(trx, userIds) {
    const passwords = new Map();
    const hashes = new Map();
    for (const userId of userIds) {
      const {password, hash} = issuePassword();
      passwords.set(userId, password);
      hashes.set(userId, hash);
    }
    return {
      passwords,
      endedSessions: await replacePasswords(trx, hashes, {issued: true}),
    };
  }

  /** The accounts of `people` by address. Missing ones are made, and none is ever changed. */
  async function findOrCreate(trx, people, homeEventId) {
    const rows = people
      .map(({email, name}) => ({
        id: randomUUID(),
        authId: email,
        email,
        name,
        homeEventId,
        createdAt: clock.iso(),
      }))
      // One order for all, or two imports of the same people could wait for each other.
      .sort((a, b) => (a.email < b.email ? -1 : 1));
    await trx
      .insertInto('users')
      .values(rows)
      .onConflict(conflict => conflict.column('authId').doNothing())
      .execute();
    const users = await trx
      .selectFrom('users')
      .selectAll()
      .where(
        'authId',
        'in',
        rows.map(row => row.authId),
      )
      .execute();
    return new Map(users.map(user => [user.authId, user]));
  }

  async function reissue(findUser) {
    const {id, passwords, endedSessions} = await db
      .transaction()
      .execute(async trx => {
        const user = await findUser(trx);
        return {id: user.id, ...(await issuePasswords(trx, [user.id]))};
      });
    sessions.announceEnded(endedSessions);
    return passwords.get(id);
  }

  const accounts = {
    findOrCreate,
    issuePasswords,
    replacePasswords,
    byId: userId => findBy('id', userId),
    byEmail: email => findBy('authId', email),

    /** Holds these accounts still until the transaction ends, and gives them. */
    lock: (trx, userIds) => lockRows(trx, 'users', userIds, 'passwordIssued'),

    /** Creates or resets a server admin, and gives the one-time password. */
    makeAdmin: email =>
      reissue(async trx => {
        const name = email.split('@')[0];
        const user = (await findOrCreate(trx, [{email, name}], null)).get(
          email,
        );
        await trx
          .updateTable('users')
          .set({isAdmin: 1})
          .where('id', '=', user.id)
          .execute();
        return user;
      }),

    async reissueByEmail(email) {
      const user = found(await accounts.byEmail(email));
      return {email, password: await reissue(() => user)};
    },

    /** `deviceZone` becomes the account's zone, unless its owner has chosen one. */
    async updateProfile(userId, {deviceZone, zoneChosen, ...fields}) {
      const own = db.updateTable('users').where('id', '=', userId);
      const changes = {
        ...fields,
        ...(zoneChosen !== undefined && {zoneChosen: Number(zoneChosen)}),
      };
      if (Object.keys(changes).length > 0) {
        await own.set(changes).execute();
      }
      if (deviceZone) {
        await own
          .set({timezone: deviceZone})
          .where('zoneChosen', '=', 0)
          .execute();
      }
      return accounts.byId(userId);
    },

    /**
     * Tidies up after invitations of these people were deleted: an account with no other
     * goes, and one that lost its home event takes its earliest other. Gives the ended sessions.
     */
    async afterUninvited(trx, userIds, eventId) {
      const theirs = eb =>
        eb
          .selectFrom('invitations')
          .whereRef('invitations.userId', '=', 'users.id');
      const orphans = await trx
        .selectFrom('users')
        .select('id')
        .where('id', 'in', userIds)
        .where('isAdmin', '=', 0)
        .where(eb => eb.not(eb.exists(theirs(eb).select('invitations.id'))))
        .execute();
      await trx
        .updateTable('users')
        .set(eb => ({
          homeEventId: theirs(eb)
            .select('eventId')
            .orderBy('invitations.createdAt')
            .limit(1),
        }))
        .where('id', 'in', userIds)
        .where('homeEventId', '=', eventId)
        .execute();
      if (orphans.length === 0) {
        return [];
      }
      const orphanIds = orphans.map(user => user.id);
      const ended = await sessions.deleteOf(trx, orphanIds);
      await trx.deleteFrom('users').where('id', 'in', orphanIds).execute();
      return ended;
    },
  };
  return {
    ...accounts,
    ...createSignIn(services, accounts),
    ...createPasswordReset(services, accounts),
    ...accountsPrivacy(services),
  };
}
