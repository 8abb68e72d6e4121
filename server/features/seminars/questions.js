import {randomUUID} from 'node:crypto';
import {invalidField} from '@exhibition/rules/errors';
import {
  QUESTION_ORDERS,
  SEMINAR_LIMITS,
  isHost,
} from '@exhibition/rules/seminars';
import {lockRow} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {shownQuestion} from './questionFeed.js';
import {requireHost} from './running.js';

/** An update of questions that raises their version, by which apps tell newer news from older. */
export const changing = (trx, {votes = 0, ...columns}) =>
  trx.updateTable('questions').set(eb => ({
    ...columns,
    upvotes: eb('upvotes', '+', votes),
    version: eb('version', '+', 1),
  }));

const asFlag = value => (value === undefined ? undefined : Number(value));

export function createQuestions({db, clock}, schedule, feed) {
  const seminarOf = async ({eventId}, id) =>
    found(await schedule.find(eventId, id));

  async function requireLive(caller, seminarId) {
    if ((await seminarOf(caller, seminarId)).state !== 'live') {
      throw invalidField('state', 'seminar_not_live');
    }
  }

  async function questionsWhere({userId}, values) {
    const rows = await db
      .selectFrom('questions')
      .leftJoin('questionVotes as vote', join =>
        join
          .onRef('vote.questionId', '=', 'questions.id')
          .on('vote.userId', '=', userId),
      )
      .selectAll('questions')
      .select('vote.userId as voted')
      .where(eb => eb.and(values))
      .execute();
    return rows.map(row => shownQuestion({...row, voted: Boolean(row.voted)}));
  }

  const one = async (caller, id) =>
    found((await questionsWhere(caller, {id}))[0]);

  /** Gives the id of the question, which is the earlier one if it is sent again. */
  async function store(trx, caller, seminarId, {text, clientId}) {
    const {userId, name, invitationId} = caller;
    await lockRow(trx, 'invitations', invitationId);
    const own = await trx
      .selectFrom('questions')
      .select(['id', 'clientId'])
      .where(eb => eb.and({userId, seminarId}))
      .execute();
    const earlier = own.find(row => row.clientId === clientId);
    if (earlier) {
      return earlier.id;
    }
    const max = SEMINAR_LIMITS.questionsPerPerson;
    if (own.length >= max) {
      throw invalidField('text', 'question_limit', {max});
    }
    const id = randomUUID();
    await trx
      .insertInto('questions')
      .values({
        id,
        seminarId,
        userId,
        clientId: clientId ?? id,
        name,
        text,
        createdAt: clock.iso(),
      })
      .execute();
    return id;
  }

  /** Whether the vote was not so already. */
  async function cast(trx, vote, voted) {
    const query = voted
      ? trx
          .insertInto('questionVotes')
          .values(vote)
          .onConflict(conflict => conflict.doNothing())
      : trx.deleteFrom('questionVotes').where(eb => eb.and(vote));
    return Boolean(await query.returning('userId').executeTakeFirst());
  }

  return {
    async list(caller, seminarId) {
      const seminar = await seminarOf(caller, seminarId);
      const hidden = isHost(caller, seminar) ? undefined : 0;
      const all = await questionsWhere(caller, {seminarId, hidden});
      return all.sort(QUESTION_ORDERS.top);
    },

    async ask(caller, seminarId, input) {
      await requireLive(caller, seminarId);
      const id = await db
        .transaction()
        .execute(trx => store(trx, caller, seminarId, input));
      feed.announce('asked', {id, seminarId});
      return one(caller, id);
    },

    async vote(caller, seminarId, id, voted) {
      await requireLive(caller, seminarId);
      const {row, isChanged} = await db.transaction().execute(async trx => {
        const before = await lockRow(trx, 'questions', id);
        found(before?.seminarId === seminarId && !before.hidden);
        if (
          !(await cast(trx, {userId: caller.userId, questionId: id}, voted))
        ) {
          return {row: before};
        }
        const after = await changing(trx, {votes: voted ? 1 : -1})
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
        return {row: after, isChanged: true};
      });
      if (isChanged) {
        feed.announce('voted', row);
      }
      return shownQuestion({...row, voted});
    },

    async moderate(caller, seminarId, id, {answered, hidden}) {
      requireHost(caller, await seminarOf(caller, seminarId));
      const marks = {answered: asFlag(answered), hidden: asFlag(hidden)};
      const row = await changing(db, marks)
        .where(eb => eb.and({id, seminarId}))
        .returningAll()
        .executeTakeFirst();
      feed.announce('changed', found(row));
      return one(caller, id);
    },
  };
}
