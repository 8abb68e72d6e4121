// The organiser's view of all stands, published or not.
import {invalidField} from '@exhibition/rules/errors';
import {byPosition} from '@exhibition/rules/hall';
import {lockEvent} from '../../core/access.js';
import {lockRow} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {asFileOwner} from './rows.js';

// Unlike `exhibitorStaff`, this counts those who have yet to enter their code.
const withStaffCounts = (trx, eventId) =>
  trx
    .selectFrom('exhibitors')
    .select(['id', 'companyName', 'gridX', 'gridY', 'published'])
    .select(query =>
      query
        .selectFrom('invitations')
        .select(({fn}) => fn.countAll().as('count'))
        .whereRef('invitations.exhibitorId', '=', 'exhibitors.id')
        .where('status', '!=', 'revoked')
        .as('staffCount'),
    )
    .where('eventId', '=', eventId);

const standIn = async (trx, eventId, exhibitorId) =>
  found(
    await withStaffCounts(trx, eventId)
      .where('id', '=', exhibitorId)
      .executeTakeFirst(),
  );

const place = (trx, id, {gridX, gridY}) =>
  trx
    .updateTable('exhibitors')
    .set({gridX, gridY})
    .where('id', '=', id)
    .execute();

const OFF_THE_FLOOR = {gridX: -1, gridY: -1};

export function createRoster(services, drafts) {
  const {db, files, bus} = services;
  return {
    list: async eventId =>
      (await withStaffCounts(db, eventId).execute()).sort(byPosition),

    /** Puts a stand in `cell`. A stand that is there takes its old place. */
    async move(eventId, exhibitorId, cell) {
      const moved = await db.transaction().execute(async trx => {
        const {hallLayout} = await lockEvent(trx, eventId);
        if (cell.gridX >= hallLayout.width || cell.gridY >= hallLayout.height) {
          throw invalidField(
            cell.gridX >= hallLayout.width ? 'gridX' : 'gridY',
            'outside_hall',
          );
        }
        const stand = await standIn(trx, eventId, exhibitorId);
        // No two stands may share a cell, even for one statement.
        await place(trx, stand.id, OFF_THE_FLOOR);
        const other = await withStaffCounts(trx, eventId)
          .where(eb => eb.and(cell))
          .executeTakeFirst();
        if (other) {
          await place(trx, other.id, stand);
        }
        await place(trx, stand.id, cell);
        return other ? [stand.id, other.id] : [stand.id];
      });
      moved.forEach(id =>
        bus.publish('hall:changed', {eventId, exhibitorId: id}),
      );
    },

    /** Takes a stand out of the hall, and tells its staff, who can publish it again. */
    async unpublish(eventId, exhibitorId) {
      const {published, companyName} = await standIn(db, eventId, exhibitorId);
      if (!published) {
        return;
      }
      await drafts.unpublish({eventId, exhibitorId});
      const staff = await db
        .selectFrom('exhibitorStaff')
        .select('userId')
        .where('exhibitorId', '=', exhibitorId)
        .execute();
      const tell = await services.notices.post(db, [
        {
          eventId,
          userIds: staff.map(({userId}) => userId),
          kind: 'stands_unpublished',
          subjectId: exhibitorId,
          data: {name: companyName},
        },
      ]);
      tell();
    },

    /** Removes a stand that nobody is invited to, with all that is in it. */
    async remove(eventId, exhibitorId) {
      await db.transaction().execute(async trx => {
        await lockRow(trx, 'events', eventId);
        const stand = await standIn(trx, eventId, exhibitorId);
        if (stand.staffCount > 0) {
          throw invalidField('exhibitorId', 'has_staff');
        }
        // Someone revoked and later invited again then gets a new stand.
        await trx
          .updateTable('invitations')
          .set({exhibitorId: null})
          .where('exhibitorId', '=', exhibitorId)
          .execute();
        await trx
          .deleteFrom('exhibitors')
          .where('id', '=', exhibitorId)
          .execute();
        await files.keepOnly(trx, asFileOwner(exhibitorId), []);
      });
      bus.publish('hall:changed', {eventId, exhibitorId});
    },
  };
}
