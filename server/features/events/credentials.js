import {invalidField} from '@exhibition/rules/errors';
import {MINUTE} from '@exhibition/rules/time';
import {lockEvent} from '../../core/access.js';
import {inBatches, setEach} from '../../core/database.js';
import {sameSecret, typeableHash, typeableSecret} from '../../core/secrets.js';
import {invitationLetter} from './invitationLetter.js';
import {awaitsCredentials, hasUnusedCredentials} from './invitationList.js';
import {eventsRunBy} from './rows.js';

export function createCredentials(services) {
  const {config, db, clock, access, sessions, mail, limits} = services;
  const wrongCodes = limits.create('invitationCodes', {
    count: 10,
    period: 15 * MINUTE,
  });

  const recipients = (trx, {invitationIds, reissue}) =>
    trx
      .selectFrom('invitations')
      .innerJoin('users', 'users.id', 'invitations.userId')
      .where('status', '!=', 'revoked')
      .$if(!invitationIds, query =>
        query.where(reissue ? hasUnusedCredentials : awaitsCredentials),
      );

  async function everyRecipient(eventId, options) {
    const rows = await recipients(db, options)
      .select('invitations.id')
      .where('eventId', '=', eventId)
      .orderBy('invitations.email')
      .execute();
    return rows.map(({id}) => id);
  }

  async function recipientsAmong(trx, eventId, ids, options) {
    // The event is checked here: in the query, it would make SQLite scan all its invitations.
    const rows = await recipients(trx, options)
      .selectAll('invitations')
      .where('invitations.id', 'in', ids)
      .execute();
    const byId = new Map(rows.map(row => [row.id, row]));
    return ids.map(id => byId.get(id)).filter(row => row?.eventId === eventId);
  }

  /** Whoever resets a password can sign in with it, so it must open nothing new to them. */
  function resetRefusal(caller, {user, invitations}, ownEvents, isNamed) {
    if (user.id === caller.userId) {
      return 'privileged';
    }
    if (caller.isAdmin && isNamed) {
      return undefined;
    }
    if (user.isAdmin || invitations.some(({role}) => role === 'organiser')) {
      return 'privileged';
    }
    if (invitations.some(({eventId}) => !ownEvents.has(eventId))) {
      return 'other_events';
    }
    return mail.isConfigured && !user.passwordIssued
      ? 'use_reset_link'
      : undefined;
  }

  /** Each of `batch` with its `user`, and what it `gets`: a password, a code or neither. */
  async function decide(trx, caller, batch, {invitationIds, reissue}) {
    const userIds = batch.map(invitation => invitation.userId);
    const users = new Map(
      (await services.accounts.lock(trx, userIds)).map(user => [user.id, user]),
    );
    const ownEvents = await eventsRunBy(trx, caller.userId);
    const everywhere = reissue
      ? await trx
          .selectFrom('invitations')
          .select(['userId', 'eventId', 'role'])
          .where('userId', 'in', userIds)
          .execute()
      : [];

    return batch.map(invitation => {
      const user = users.get(invitation.userId);
      const item = {...invitation, invitationId: invitation.id, user};
      if (
        invitation.locked ||
        (!user.passwordHash && !ownEvents.has(user.homeEventId))
      ) {
        return {...item, gets: 'code'};
      }
      if (!user.passwordHash) {
        return {...item, gets: 'password'};
      }
      if (!reissue) {
        return item;
      }
      const invitations = everywhere.filter(({userId}) => userId === user.id);
      const refused = resetRefusal(
        caller,
        {user, invitations},
        ownEvents,
        Boolean(invitationIds),
      );
      return refused ? {...item, refused} : {...item, gets: 'password'};
    });
  }

  async function grant(trx, items) {
    const userIds = items
      .filter(({gets}) => gets === 'password')
      .map(item => item.userId);
    const {passwords, endedSessions} = await services.accounts.issuePasswords(
      trx,
      userIds,
    );
    const codeHashes = new Map();
    for (const item of items) {
      item.password = passwords.get(item.userId);
      if (item.gets === 'code') {
        item.code = typeableSecret(2, 5);
        codeHashes.set(item.id, typeableHash(item.code));
      }
    }
    await setEach(trx, 'invitations', 'codeHash', codeHashes, {locked: 1});
    return endedSessions;
  }

  async function issueBatch(caller, ids, options) {
    const {eventId} = caller;
    const {items, ended} = await db.transaction().execute(async trx => {
      const event = await lockEvent(trx, eventId);
      // Read again under the lock: a colleague may have served them since they were listed.
      const batch = await recipientsAmong(trx, eventId, ids, options);
      const decided =
        batch.length > 0 ? await decide(trx, caller, batch, options) : [];
      const served = decided.filter(item => !item.refused);
      const endedSessions = await grant(trx, served);
      const letters = options.send
        ? served.map(item => invitationLetter(item, event, config))
        : [];
      const mailIds = await mail.queue(trx, letters);
      const mailIdOf = new Map(
        served.map((item, index) => [item.id, mailIds[index] ?? null]),
      );
      await setEach(trx, 'invitations', 'mailId', mailIdOf, {
        credentialsAt: clock.iso(),
      });
      return {items: decided, ended: endedSessions};
    });
    sessions.announceEnded(ended);
    access.invitationsChanged(
      eventId,
      items.filter(item => item.code).map(item => item.userId),
    );
    return items.map(
      ({
        invitationId,
        email,
        name,
        role,
        company,
        password,
        code,
        refused,
      }) => ({
        invitationId,
        email,
        name,
        role,
        company,
        refused,
        ...(!options.send && {password, code}),
      }),
    );
  }

  return {
    async issue(caller, options) {
      if (options.send) {
        mail.requireConfigured();
      }
      const listed = options.invitationIds
        ? [...new Set(options.invitationIds)]
        : await everyRecipient(caller.eventId, options);
      return inBatches(listed, ids => issueBatch(caller, ids, options));
    },

    async unlock({eventId, userId, invitationId}, code) {
      const {locked, codeHash} = await db
        .selectFrom('invitations')
        .select(['locked', 'codeHash'])
        .where('id', '=', invitationId)
        .executeTakeFirstOrThrow();
      if (!locked) {
        return;
      }
      const isRight = () =>
        Boolean(codeHash) && sameSecret(codeHash, typeableHash(code));
      if (!(await wrongCodes.guess(invitationId, isRight))) {
        throw invalidField('code', 'wrong_code');
      }
      await db
        .updateTable('invitations')
        .set({locked: 0, codeHash: null})
        .where('id', '=', invitationId)
        .execute();
      access.invitationsChanged(eventId, [userId]);
    },
  };
}
