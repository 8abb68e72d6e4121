// What organisers do to the schedule.
import {randomUUID} from 'node:crypto';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {localised} from '@exhibition/rules/languages';
import {
  SEMINAR_LIMITS,
  crewOf,
  seminarProblems,
  stateOf,
} from '@exhibition/rules/seminars';
import {lockRow} from '../../core/database.js';
import {found, requireVersion} from '../../core/replies.js';
import {cancelInAgendas} from './agenda.js';
import {addToAgendas, saveCrew, seminarsBy, toRow} from './rows.js';

const NO_CREW = {hostIds: [], interpreters: []};

const newcomers = (before, after) =>
  crewOf(after).filter(userId => !crewOf(before).includes(userId));

/** Locks a seminar of the caller's event, and gives it as it now is. */
export async function lockSeminar(trx, {eventId}, id) {
  await lockRow(trx, 'seminars', id);
  const [seminar] = await seminarsBy(trx, 'id', id);
  return found(seminar?.eventId === eventId && seminar);
}

async function requireSound(trx, before, seminar) {
  const {eventId, exhibitorId, hostIds} = seminar;
  const fields = seminarProblems(seminar);
  if (fields) {
    throw new Refusal('invalid', {fields});
  }
  const existing = (table, values) =>
    trx
      .selectFrom(table)
      .select('id')
      .where(eb => eb.and({eventId, ...values}));
  if (
    exhibitorId &&
    !(await existing('exhibitors', {id: exhibitorId}).executeTakeFirst())
  ) {
    throw invalidField('exhibitorId', 'not_allowed');
  }
  for (const userId of newcomers(before, seminar)) {
    const invitation = await existing('invitations', {userId})
      .where('status', '!=', 'revoked')
      .executeTakeFirst();
    if (!invitation) {
      throw invalidField(
        hostIds.includes(userId) ? 'hostIds' : 'interpreters',
        'seminar_not_invited',
      );
    }
  }
}

async function requireRoom(trx, eventId) {
  await lockRow(trx, 'events', eventId);
  const {total} = await trx
    .selectFrom('seminars')
    .select(eb => eb.fn.countAll().as('total'))
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  if (total >= SEMINAR_LIMITS.perEvent) {
    throw invalidField('title', 'seminar_limit', {
      max: SEMINAR_LIMITS.perEvent,
    });
  }
}

export function createPlanning(services, schedule) {
  const {db, clock} = services;

  /** Tells those who saved it, or those of them who `isMeant`, with its title in their language. */
  async function tell(trx, caller, seminar, news, isMeant = () => true) {
    const readers = await trx
      .selectFrom('agendaItems')
      .innerJoin('users', 'users.id', 'agendaItems.userId')
      .innerJoin('invitations', 'invitations.userId', 'users.id')
      .select(['users.id', 'users.locale', 'invitations.locale as invitedIn'])
      .where('seminarId', '=', seminar.id)
      .where('eventId', '=', seminar.eventId)
      .where('status', '!=', 'revoked')
      .where('users.id', '!=', caller.userId)
      .execute();
    return services.notices.post(
      trx,
      readers
        .filter(({id}) => isMeant(id))
        .map(({id, locale, invitedIn}) => ({
          eventId: seminar.eventId,
          userIds: [id],
          kind: `seminars_${news}`,
          subjectId: seminar.id,
          data: {
            name: localised(seminar, 'title', locale ?? invitedIn),
            time: seminar.startsAt,
          },
        })),
    );
  }

  /** Whoever is newly named finds the seminar in their agenda, and is told. */
  async function enlist(trx, caller, before, seminar) {
    await saveCrew(trx, seminar);
    const named = newcomers(before, seminar);
    if (named.length === 0 || stateOf(seminar, clock.now()) === 'ended') {
      return [];
    }
    await addToAgendas(trx, seminar.id, named);
    const hosts = userId => seminar.hostIds.includes(userId);
    const tellNamed = (news, fits) =>
      tell(trx, caller, seminar, news, id => named.includes(id) && fits(id));
    return [
      await tellNamed('hosting', hosts),
      await tellNamed('interpreting', userId => !hosts(userId)),
    ];
  }

  /** `work` gives the functions that announce its notices. */
  async function commit({eventId}, id, work) {
    const announcements = await db.transaction().execute(work);
    schedule.changed({eventId, id});
    announcements.forEach(announce => announce());
  }

  return {
    async create(caller, input) {
      const {eventId, event} = caller;
      const id = randomUUID();
      const seminar = {
        id,
        eventId,
        exhibitorId: null,
        speakerText: '',
        description: '',
        translations: {},
        language: event.languages[0],
        ...NO_CREW,
        ...input,
      };
      await commit(caller, id, async trx => {
        await requireRoom(trx, eventId);
        await requireSound(trx, NO_CREW, seminar);
        await trx
          .insertInto('seminars')
          .values({id, eventId, ...toRow(seminar), updatedAt: clock.iso()})
          .execute();
        return enlist(trx, caller, NO_CREW, seminar);
      });
      return schedule.one(caller, id);
    },

    async update(caller, id, {version, ...changes}) {
      await commit(caller, id, async trx => {
        const before = await lockSeminar(trx, caller, id);
        requireVersion(before, version);
        const seminar = {...before, ...changes};
        const moved = ['startsAt', 'endsAt'].find(
          field => seminar[field] !== before[field],
        );
        const state = stateOf(before, clock.now());
        if (moved && state === 'ended') {
          throw invalidField(moved, 'seminar_ended');
        }
        await requireSound(trx, before, seminar);
        // Ended is final, so a mistyped date could never be put right.
        if (moved && stateOf(seminar, clock.now()) === 'ended') {
          throw invalidField('endsAt', 'slot_past');
        }
        await trx
          .updateTable('seminars')
          .set({
            ...toRow(seminar),
            version: before.version + 1,
            updatedAt: clock.iso(),
          })
          .where('id', '=', id)
          .execute();
        // Giving a running seminar more time is no news to those who saved it.
        const isNews = moved && state === 'scheduled';
        return [
          ...(isNews ? [await tell(trx, caller, seminar, 'moved')] : []),
          ...(await enlist(trx, caller, before, seminar)),
        ];
      });
      return schedule.one(caller, id);
    },

    remove: (caller, id) =>
      commit(caller, id, async trx => {
        const seminar = await lockSeminar(trx, caller, id);
        const announcements = [];
        if (stateOf(seminar, clock.now()) !== 'ended') {
          announcements.push(await tell(trx, caller, seminar, 'cancelled'));
          await cancelInAgendas(trx, seminar, clock.iso());
        }
        await trx.deleteFrom('seminars').where('id', '=', id).execute();
        return announcements;
      }),
  };
}
