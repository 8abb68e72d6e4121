import {randomUUID} from 'node:crypto';
import {DEFAULT_NOTICE_SETTINGS} from '@exhibition/rules/notices';
import {MINUTE} from '@exhibition/rules/time';
import {newestFirst} from '../../core/pages.js';
import {rooms} from '../../core/realtime.js';
import {scheduleDigests} from './digest.js';
import {noticesPrivacy} from './privacy.js';

const UNREAD_BEFORE_MAIL = 15 * MINUTE;
const ROWS_AT_ONCE = 1000;
const AS_READ = {read: 1, mailDueAt: null, mailedAt: null};

const shown = ({id, kind, subjectId, data, at, read}) => ({
  id,
  kind,
  subjectId,
  data: JSON.parse(data),
  at,
  read: Boolean(read),
});

export function createNotices(services) {
  const {db, clock, realtime} = services;

  const own = (query, {eventId, userId}) =>
    query.where('userId', '=', userId).where('eventId', '=', eventId);

  async function settingsOf(userId) {
    const row = await db
      .selectFrom('noticeSettings')
      .select('settings')
      .where('userId', '=', userId)
      .executeTakeFirst();
    return {
      ...DEFAULT_NOTICE_SETTINGS,
      ...(row && JSON.parse(row.settings)),
      canMail: services.mail.isConfigured,
    };
  }

  const upsert = (trx, rows) =>
    trx
      .insertInto('notices')
      .values(rows)
      .onConflict(conflict =>
        conflict.columns(['subjectId', 'kind', 'userId']).doUpdateSet(eb => ({
          data: eb.ref('excluded.data'),
          at: eb.ref('excluded.at'),
          read: 0,
          // A stream of news about one subject must not put its mail off for ever.
          mailDueAt: eb.fn.coalesce('notices.mailDueAt', 'excluded.mailDueAt'),
        })),
      )
      .returningAll()
      .execute();

  const announceRead = rows =>
    realtime
      .to(rows.map(({eventId, userId}) => rooms.user(eventId, userId)))
      .emit('notice:read');

  scheduleDigests(services, settingsOf);

  return {
    ...noticesPrivacy(services, settingsOf),
    settingsOf,

    /**
     * Stores notices, each `{eventId, userIds, kind, subjectId, data}`, in the caller's
     * transaction. Call the function that it gives after the commit, to tell open apps.
     */
    async post(trx, notices) {
      const [at, mailDueAt] = [clock.iso(), clock.iso(UNREAD_BEFORE_MAIL)];
      const rows = notices.flatMap(
        ({eventId, userIds, kind, subjectId, data}) => {
          const common = {
            eventId,
            kind,
            subjectId,
            data: JSON.stringify(data),
            at,
            mailDueAt,
          };
          return userIds.map(userId => ({id: randomUUID(), userId, ...common}));
        },
      );
      const stored = [];
      while (rows.length > 0) {
        stored.push(...(await upsert(trx, rows.splice(0, ROWS_AT_ONCE))));
      }
      return () =>
        stored.forEach(row =>
          realtime
            .toUser(row.eventId, row.userId)
            .emit('notice:new', shown(row)),
        );
    },

    /** Marks these people's notices about a subject as read. Gives a function, as `post` does. */
    async settle(trx, subjectId, userIds) {
      const rows =
        userIds.length === 0
          ? []
          : await trx
              .updateTable('notices')
              .set(AS_READ)
              .where('subjectId', '=', subjectId)
              .where('userId', 'in', userIds)
              .where('read', '=', 0)
              .returning(['eventId', 'userId'])
              .execute();
      return () => announceRead(rows);
    },

    async list(caller, cursor) {
      const notices = own(db.selectFrom('notices'), caller);
      const {items, next} = await newestFirst(
        notices.selectAll(),
        ['at', 'id'],
        cursor,
      );
      const {unread} = await notices
        .select(eb => eb.fn.countAll().as('unread'))
        .where('read', '=', 0)
        .executeTakeFirst();
      return {items: items.map(shown), next, unread};
    },

    async markRead(caller, ids) {
      if (ids?.length !== 0) {
        await own(db.updateTable('notices'), caller)
          .set(AS_READ)
          .where('read', '=', 0)
          .$if(Boolean(ids), query => query.where('id', 'in', ids))
          .execute();
        announceRead([caller]);
      }
    },

    async changeSettings(userId, changes) {
      const merged = {...(await settingsOf(userId)), ...changes};
      const settings = JSON.stringify({muted: merged.muted, mail: merged.mail});
      await db
        .insertInto('noticeSettings')
        .values({userId, settings})
        .onConflict(conflict =>
          conflict.column('userId').doUpdateSet({settings}),
        )
        .execute();
      return merged;
    },
  };
}
