import {randomUUID} from 'node:crypto';
import {CHAT_LIMITS} from '@exhibition/rules/chat';
import {invalidField} from '@exhibition/rules/errors';
import {lockRow} from '../../core/database.js';
import {found, requireVersion} from '../../core/replies.js';

/** What a stand's team shares in its inbox: its members, and answers that it gives often. */
export function createTeam({db, clock}) {
  const repliesOf = (trx, exhibitorId) =>
    trx
      .selectFrom('savedReplies')
      .selectAll()
      .where('exhibitorId', '=', exhibitorId);

  const underStandLock = (exhibitorId, work) =>
    db.transaction().execute(async trx => {
      await lockRow(trx, 'exhibitors', exhibitorId);
      return work(trx);
    });

  return {
    members: exhibitorId =>
      db
        .selectFrom('exhibitorStaff')
        .select(['userId', 'name'])
        .where('exhibitorId', '=', exhibitorId)
        .orderBy('name')
        .execute(),

    replies: exhibitorId =>
      repliesOf(db, exhibitorId).orderBy('createdAt').orderBy('id').execute(),

    addReply: (exhibitorId, input) =>
      underStandLock(exhibitorId, async trx => {
        const max = CHAT_LIMITS.savedReplies;
        if ((await repliesOf(trx, exhibitorId).execute()).length >= max) {
          throw invalidField('text', 'too_many', {max});
        }
        return trx
          .insertInto('savedReplies')
          .values({
            id: randomUUID(),
            exhibitorId,
            ...input,
            createdAt: clock.iso(),
          })
          .returningAll()
          .executeTakeFirst();
      }),

    changeReply: (exhibitorId, id, {version, ...changes}) =>
      underStandLock(exhibitorId, async trx => {
        const reply = found(
          await repliesOf(trx, exhibitorId)
            .where('id', '=', id)
            .executeTakeFirst(),
        );
        requireVersion(reply, version);
        return trx
          .updateTable('savedReplies')
          .set({...changes, version: reply.version + 1})
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
      }),

    removeReply: (exhibitorId, id) =>
      db
        .deleteFrom('savedReplies')
        .where(eb => eb.and({id, exhibitorId}))
        .execute(),
  };
}
