import {randomUUID} from 'node:crypto';
import {Refusal} from '@exhibition/rules/errors';
import {
  admits,
  opensAt,
  scheduleProblems,
  statusAt,
} from '@exhibition/rules/events';
import {DEFAULT_LANGUAGE} from '@exhibition/rules/languages';
import {eventFromRow, lockEvent} from '../../core/access.js';
import {inBatches} from '../../core/database.js';
import {requireVersion} from '../../core/replies.js';
import {createCredentials} from './credentials.js';
import {createInvitations} from './invitations.js';
import {readerOf} from './invitationLetter.js';
import {newInvitation, organisers, saveEvent, toEventRow} from './rows.js';

function requireSchedule(event) {
  const fields = scheduleProblems(event);
  if (fields) {
    throw new Refusal('invalid', {fields});
  }
}

export function createEvents(services) {
  const {db, clock, access, sessions} = services;

  const invitedTo = userId =>
    db
      .selectFrom('invitations')
      .innerJoin('events', 'events.id', 'invitations.eventId')
      .selectAll('events')
      .select(['role', 'exhibitorId', 'locked', 'locale'])
      .where('userId', '=', userId)
      .where('invitations.status', '!=', 'revoked')
      .orderBy('startsAt')
      .orderBy('events.id');

  const listFor = async userId =>
    (await invitedTo(userId).execute()).map(eventFromRow);

  const shown = event => ({
    ...event,
    status: statusAt(event, clock.now()),
    opensAt: opensAt(event),
  });

  async function seenBy(userId, eventId) {
    const row = await invitedTo(userId)
      .where('events.id', '=', eventId)
      .executeTakeFirstOrThrow();
    return shown(eventFromRow(row));
  }

  return {
    invitations: createInvitations(services),
    credentials: createCredentials(services),
    seenBy,
    list: async userId => ({
      items: (await listFor(userId)).map(shown),
      now: clock.iso(),
    }),

    /** Refuses a sign-in that could lead nowhere. A locked invitation is enough. */
    async requireSomeEntry(userId) {
      const events = await listFor(userId);
      if (events.length === 0) {
        throw new Refusal('no_active_invitation');
      }
      if (
        !events.some(
          event => event.locked || admits(event, event.role, clock.now()),
        )
      ) {
        throw new Refusal('event_not_open', {
          opensAt: events.map(opensAt).sort()[0],
        });
      }
    },

    /** The language for someone who has not chosen one: what their organiser said, or uses. */
    async invitedLanguage(userId) {
      const event = (await listFor(userId)).at(-1);
      return event && (event.locale ?? event.languages[0]);
    },

    /** How to write to one of an event's people, unless their invitation is revoked. */
    async readerOf(event, userId, trx = db) {
      const invitation = await trx
        .selectFrom('invitations')
        .select(['email', 'name', 'locale'])
        .where('eventId', '=', event.id)
        .where('userId', '=', userId)
        .where('status', '!=', 'revoked')
        .executeTakeFirst();
      const user = await trx
        .selectFrom('users')
        .select(['locale', 'timezone', 'formats'])
        .where('id', '=', userId)
        .executeTakeFirst();
      return invitation && readerOf(invitation, user, event);
    },

    organiserIds: async (trx, eventId) =>
      (
        await organisers(trx)
          .select('userId')
          .where('eventId', '=', eventId)
          .execute()
      ).map(row => row.userId),

    /** Creates an event with `userId` as its organiser. */
    async create(userId, input) {
      const event = {
        id: randomUUID(),
        status: 'draft',
        hallLayout: {width: 6, height: 4},
        languages: [DEFAULT_LANGUAGE],
        createdAt: clock.iso(),
        ...input,
      };
      requireSchedule(event);
      const {email, name} = await services.accounts.byId(userId);
      const invitation = newInvitation(
        event.id,
        userId,
        {email, name, role: 'organiser'},
        clock,
      );
      await db.transaction().execute(async trx => {
        await trx.insertInto('events').values(toEventRow(event)).execute();
        await trx
          .insertInto('invitations')
          .values({
            ...invitation,
            status: 'accepted',
            enteredAt: clock.iso(),
            credentialsAt: clock.iso(),
          })
          .execute();
      });
      return seenBy(userId, event.id);
    },

    async update({eventId, userId}, {version, ...changes}) {
      const announce = await db.transaction().execute(async trx => {
        const event = await lockEvent(trx, eventId);
        requireVersion(event, version);
        // A draft that has opened by itself stays open when its dates are moved.
        const status = statusAt(event, clock.now());
        const changed = {...event, status, ...changes};
        requireSchedule(changed);
        if (changes.hallLayout) {
          await services.stands.fitToHall(trx, changed);
        }
        await saveEvent(trx, changed);
        const isShorter =
          changed.startsAt > event.startsAt || changed.endsAt < event.endsAt;
        return isShorter
          ? services.meetings.fitToEvent(trx, changed)
          : undefined;
      });
      access.eventChanged(eventId);
      announce?.();
      return seenBy(userId, eventId);
    },

    /** Deletes an event with all that belongs to it, and the accounts that had no other. */
    async remove(eventId) {
      const people = await db
        .selectFrom('invitations')
        .select(['id', 'userId'])
        .where('eventId', '=', eventId)
        .execute();
      await inBatches(people, async batch => {
        const userIds = batch.map(person => person.userId);
        const ended = await db.transaction().execute(async trx => {
          await trx
            .deleteFrom('invitations')
            .where(
              'id',
              'in',
              batch.map(({id}) => id),
            )
            .execute();
          return services.accounts.afterUninvited(trx, userIds, eventId);
        });
        access.invitationsChanged(eventId, userIds);
        sessions.announceEnded(ended);
      });
      await db.deleteFrom('events').where('id', '=', eventId).execute();
      access.eventChanged(eventId);
    },
  };
}
