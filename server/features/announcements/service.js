// An announcement is one row, whoever it is for. Only reading one adds a row for a person.
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {ANNOUNCEMENT_LIMITS, isFor} from '@exhibition/rules/announcements';
import {invalidField} from '@exhibition/rules/errors';
import {ROLES} from '@exhibition/rules/invitations';
import {MINUTE, toMillis} from '@exhibition/rules/time';
import {emitInSlices} from '../../core/crowds.js';
import {lockRow} from '../../core/database.js';
import {rooms} from '../../core/realtime.js';
import {found, foundIn, requireVersion} from '../../core/replies.js';

const fromRow = ({eventId, translations, ...row}) => ({
  ...row,
  translations: JSON.parse(translations),
});

const toRow = (eventId, announcement) => ({
  ...announcement,
  eventId,
  translations: JSON.stringify(announcement.translations),
});

async function allOf(trx, eventId) {
  const rows = await trx
    .selectFrom('announcements')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('at', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(fromRow);
}

const RESENT_WITHIN = 5 * MINUTE;

/** An organiser whose reply was lost presses Send again, and the show must not hear it twice. */
const isRepeat = (words, latest, now) =>
  latest &&
  now - toMillis(latest.at) < RESENT_WITHIN &&
  isDeepStrictEqual({...latest, ...words}, latest);

export function createAnnouncements({db, clock, bus, caches, jobs, realtime}) {
  const lists = caches.create('announcements', eventId => allOf(db, eventId));

  // Devices are sent the announcement itself, or thousands would ask for it at once.
  bus.subscribe('announcement', ({eventId, name, announcement}) =>
    jobs.inBackground('announcements.tell', async () => {
      for (const role of ROLES.filter(one => isFor(announcement, one))) {
        await emitInSlices(
          realtime.io,
          rooms.role(eventId, role),
          name,
          announcement,
        );
      }
    }),
  );

  /** `work(trx, announcements)` gives one of them, or news that readers are then told of as `name`. */
  async function change({eventId}, name, work) {
    let before;
    const announcement = await db.transaction().execute(async trx => {
      found(await lockRow(trx, 'events', eventId));
      before = await allOf(trx, eventId);
      return work(trx, before);
    });
    if (!before.includes(announcement)) {
      lists.invalidate([eventId]);
      bus.publish('announcement', {eventId, name, announcement});
    }
    return announcement;
  }

  const seenBy = async ({eventId, role}) =>
    (await lists.get(eventId)).filter(one => isFor(one, role));

  return {
    async list(caller) {
      const announcements = await seenBy(caller);
      const reads = await db
        .selectFrom('announcementReads')
        .select('announcementId')
        .where('userId', '=', caller.userId)
        .execute();
      const readIds = new Set(reads.map(row => row.announcementId));
      return {
        items: announcements.map(one => ({...one, read: readIds.has(one.id)})),
      };
    },

    create: (caller, {audience = 'all', title, text = '', translations = {}}) =>
      change(caller, 'announcement:new', async (trx, announcements) => {
        const words = {audience, title, text, translations};
        if (isRepeat(words, announcements[0], clock.now())) {
          return announcements[0];
        }
        const max = ANNOUNCEMENT_LIMITS.perEvent;
        if (announcements.length >= max) {
          throw invalidField('title', 'too_many', {max});
        }
        const announcement = {
          id: randomUUID(),
          ...words,
          version: 1,
          at: clock.iso(),
        };
        await trx
          .insertInto('announcements')
          .values(toRow(caller.eventId, announcement))
          .execute();
        return announcement;
      }),

    update: (caller, id, {version, ...changes}) =>
      change(caller, 'announcement:update', async (trx, announcements) => {
        const before = foundIn(announcements, id);
        requireVersion(before, version);
        const after = {...before, ...changes, version: before.version + 1};
        await trx
          .updateTable('announcements')
          .set(toRow(caller.eventId, after))
          .where('id', '=', id)
          .execute();
        return after;
      }),

    remove: (caller, id) =>
      change(caller, 'announcement:removed', async (trx, announcements) => {
        const {audience} = foundIn(announcements, id);
        await trx.deleteFrom('announcements').where('id', '=', id).execute();
        return {id, audience};
      }),

    async markRead(caller, wanted) {
      const {eventId, userId} = caller;
      const ids = (await seenBy(caller))
        .map(({id}) => id)
        .filter(id => wanted.includes(id));
      if (ids.length > 0) {
        await db
          .insertInto('announcementReads')
          .columns(['userId', 'announcementId'])
          // Selected again, since one may have been withdrawn meanwhile.
          .expression(eb =>
            eb
              .selectFrom('announcements')
              .select([eb.val(userId).as('userId'), 'id'])
              .where('id', 'in', ids),
          )
          .onConflict(conflict => conflict.doNothing())
          .execute();
        realtime.toUser(eventId, userId).emit('announcement:read', {ids});
      }
    },
  };
}
