import {randomUUID} from 'node:crypto';
import {newestFirst} from '../../core/pages.js';
import {found} from '../../core/replies.js';
import {messagesAt, messagesOf} from './messageRows.js';

/** Organisers see a message only because one of its readers reported it. */
export function createReports(services, {membership}) {
  const {db, clock} = services;

  async function peopleNamed(eventId, userIds) {
    const rows = await db
      .selectFrom('invitations')
      .select([
        'id as invitationId',
        'userId',
        'name',
        'company',
        'email',
        'status',
      ])
      .where('eventId', '=', eventId)
      .where('userId', 'in', userIds)
      .execute();
    return new Map(rows.map(row => [row.userId, row]));
  }

  return {
    async file(caller, conversationId, {seq, reason, note = ''}) {
      const {eventId, userId, name} = caller;
      const {side} = await membership(caller, conversationId);
      found(
        await messagesOf(db, conversationId)
          .where('seq', '=', seq)
          .where('side', '!=', side)
          .executeTakeFirst(),
      );
      const announce = await db.transaction().execute(async trx => {
        const {id} = await trx
          .insertInto('reports')
          .values({
            id: randomUUID(),
            eventId,
            conversationId,
            seq,
            reporterId: userId,
            reason,
            note,
            createdAt: clock.iso(),
          })
          .onConflict(conflict =>
            conflict
              .columns(['conversationId', 'seq', 'reporterId'])
              .doUpdateSet({reason, note, resolved: 0}),
          )
          .returning('id')
          .executeTakeFirst();
        const userIds = await services.events.organiserIds(trx, eventId);
        return services.notices.post(trx, [
          {eventId, userIds, kind: 'report', subjectId: id, data: {name}},
        ]);
      });
      announce();
    },

    async list(eventId, {resolved, cursor}) {
      const reports = db
        .selectFrom('reports')
        .selectAll()
        .where('eventId', '=', eventId)
        .$if(resolved !== undefined, query =>
          query.where('resolved', '=', Number(resolved)),
        );
      const {items, next} = await newestFirst(
        reports,
        ['createdAt', 'id'],
        cursor,
      );
      if (items.length === 0) {
        return {items};
      }
      const messageAt = await messagesAt(
        db,
        items.map(({conversationId, seq}) => [conversationId, seq]),
      );
      const reported = items.map(item => ({
        ...item,
        message: messageAt(item.conversationId, item.seq),
      }));
      const people = await peopleNamed(
        eventId,
        reported.flatMap(item => [item.reporterId, item.message.senderId]),
      );
      const named = item => ({
        ...item,
        reporter: people.get(item.reporterId),
        sender: people.get(item.message.senderId),
      });
      return {items: reported.map(named), next};
    },

    async setResolved(eventId, id, resolved) {
      const announce = await db.transaction().execute(async trx => {
        found(
          await trx
            .updateTable('reports')
            .set({resolved: Number(resolved)})
            .where(eb => eb.and({id, eventId}))
            .returning('id')
            .executeTakeFirst(),
        );
        return services.notices.settle(
          trx,
          id,
          await services.events.organiserIds(trx, eventId),
        );
      });
      announce();
    },

    isFileReported: async (conversationId, fileUrl) =>
      Boolean(
        await db
          .selectFrom('reports')
          .innerJoin('messages', join =>
            join
              .onRef('messages.conversationId', '=', 'reports.conversationId')
              .onRef('messages.seq', '=', 'reports.seq'),
          )
          .select('reports.id')
          .where('reports.conversationId', '=', conversationId)
          .where('fileUrl', '=', fileUrl)
          .executeTakeFirst(),
      ),
  };
}
