// The organiser's view of all stands, published or not.
import {invalidField} from '@exhibition/rules/errors';
import {byPosition} from '@exhibition/rules/hall';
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

export const createRoster = ({db, files, bus}) => ({
  list: async eventId =>
    (await withStaffCounts(db, eventId).execute()).sort(byPosition),

  /** Removes a stand that nobody is invited to, with all that is in it. */
  async remove(eventId, exhibitorId) {
    await db.transaction().execute(async trx => {
      await lockRow(trx, 'events', eventId);
      const stand = found(
        await withStaffCounts(trx, eventId)
          .where('id', '=', exhibitorId)
          .executeTakeFirst(),
      );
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
});
