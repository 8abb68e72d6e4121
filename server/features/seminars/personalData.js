// What seminars hold of a person, for "Download my data" and "Delete my content".
import {lockRows} from '../../core/database.js';
import {changing} from './questions.js';

export function createPersonalData({db, realtime}, feed) {
  const own = (query, userId, table) =>
    query.where(`${table}.userId`, '=', userId);

  const withSeminar = query =>
    query
      .innerJoin('seminars', 'seminars.id', 'seminarId')
      .select(['seminars.eventId', 'seminarId', 'seminars.title as seminar']);

  const savedBy = (trx, userId) =>
    withSeminar(
      own(trx.selectFrom('agendaItems'), userId, 'agendaItems'),
    ).execute();

  return {
    exportFor: async userId => ({
      saved: await savedBy(db, userId),
      questions: await withSeminar(
        own(db.selectFrom('questions'), userId, 'questions'),
      )
        .select(['text', 'upvotes', 'createdAt'])
        .orderBy('createdAt')
        .execute(),
      votes: await withSeminar(
        own(db.selectFrom('questionVotes'), userId, 'questionVotes').innerJoin(
          'questions',
          'questions.id',
          'questionId',
        ),
      )
        .select('questionId')
        .execute(),
    }),

    async eraseFor(trx, userId) {
      const erase = table => own(trx.deleteFrom(table), userId, table);
      const idsIn = (table, column) =>
        own(trx.selectFrom(table), userId, table).select(`${column} as id`);
      const votedFor = idsIn('questionVotes', 'questionId');
      // At once, or two people who voted for each other's questions could wait for each other.
      await lockRows(
        trx,
        'questions',
        votedFor.union(idsIn('questions', 'id')),
      );
      const asked = await erase('questions')
        .returning(['id', 'seminarId'])
        .execute();
      const votes = await erase('questionVotes')
        .returning('questionId')
        .execute();
      const voted = await changing(trx, {votes: -1})
        .where('id', 'in', ['', ...votes.map(({questionId}) => questionId)])
        .returning(['id', 'seminarId'])
        .execute();
      const saved = await savedBy(trx, userId);
      await erase('agendaItems').execute();
      await erase('agendaCancellations').execute();
      // Only those who had saved a seminar get these.
      await erase('notices')
        .where('kind', 'in', ['seminars_moved', 'seminars_cancelled'])
        .execute();
      return () => {
        asked.forEach(question => feed.announce('changed', question));
        voted.forEach(question => feed.announce('voted', question));
        for (const {eventId, seminarId} of saved) {
          realtime
            .toUser(eventId, userId)
            .emit('agenda:update', {seminarId, saved: false});
        }
      };
    },
  };
}
