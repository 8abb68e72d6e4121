// A stand's leads are worked out from consent at every read, so withdrawing it acts at once.
import {createHash} from 'node:crypto';
import {distinctTags} from '@exhibition/rules/cardsLeads';
import {invalidField} from '@exhibition/rules/errors';
import {contains, inBatches} from '../../core/database.js';
import {PAGE_SIZE} from '../../core/pages.js';
import {found, requireVersion} from '../../core/replies.js';
import {consentTime, leadSource} from './consent.js';
import {activityOf} from './leadActivity.js';
import {SHARED_COLUMNS, lockCard, matching, sharedCard} from './rows.js';

/** The same in every export, and different for each stand, so two cannot match their lists by it. */
const leadId = (exhibitorId, userId) =>
  `L${createHash('sha256').update(`${exhibitorId} ${userId}`).digest('hex').slice(0, 19)}`;

const byText = (a, b) => Number(a > b) - Number(a < b);

const newestFirst = (a, b) => byText(b.consentAt, a.consentAt);

const ORDERS = {
  newest: {columns: [], compare: newestFirst},
  oldest: {columns: [], compare: (a, b) => newestFirst(b, a)},
  rating: {
    columns: ['details.rating'],
    compare: (a, b) => b.rating - a.rating || newestFirst(a, b),
  },
  name: {
    columns: ['cards.searchText'],
    compare: (a, b) => byText(a.searchText, b.searchText),
  },
};

const JUDGED_AT_ONCE = 1000;

export function createLeads(services) {
  const {db, realtime} = services;

  /** Cards with what a stand's team has added. Only a row with a `consentAt` is a lead. */
  const cardsAt = ({eventId, exhibitorId}) =>
    db
      .selectFrom('cards')
      .leftJoin('leadDetails as details', join =>
        join
          .on('details.exhibitorId', '=', exhibitorId)
          .onRef('details.userId', '=', 'cards.userId'),
      )
      // An owner who has left the stand counts as none.
      .leftJoin('exhibitorStaff as owner', join =>
        join
          .on('owner.eventId', '=', eventId)
          .on('owner.exhibitorId', '=', exhibitorId)
          .onRef('owner.userId', '=', 'details.ownerId'),
      )
      .select(eb => consentTime(eb, exhibitorId).as('consentAt'))
      .where('cards.eventId', '=', eventId);

  const consenting = async query =>
    (await query.execute()).filter(({consentAt}) => consentAt);

  /** The ids of everyone who has swapped with a stand or visited it, consenting or not. */
  async function candidatesAt({exhibitorId}) {
    const peopleIn = table =>
      db
        .selectFrom(table)
        .select('userId')
        .where('exhibitorId', '=', exhibitorId);
    const rows = await peopleIn('standShares')
      .union(peopleIn('analyticsEvents').where('type', '=', 'stand_visit'))
      .orderBy('userId')
      .execute();
    return rows.map(({userId}) => userId);
  }

  /** The ids of all leads that pass `filter`, in its order. */
  async function idsOf(stand, {q, source, minRating, tag, owner, sort}) {
    const order = ORDERS[sort ?? 'newest'];
    const filtered = cardsAt(stand)
      .select(['cards.userId', ...order.columns])
      .$call(matching(q))
      .$if(Boolean(source), query =>
        query.where(eb => eb(leadSource(eb, stand.exhibitorId), '=', source)),
      )
      .$if(minRating > 0, query =>
        query.where('details.rating', '>=', minRating),
      )
      .$if(Boolean(tag), query =>
        query.where(contains('details.tags', JSON.stringify(tag))),
      )
      .$if(Boolean(owner), query =>
        owner === 'none'
          ? query.where('owner.userId', 'is', null)
          : query.where('owner.userId', '=', owner),
      );
    const rows = await inBatches(
      await candidatesAt(stand),
      batch => consenting(filtered.where('cards.userId', 'in', batch)),
      JUDGED_AT_ONCE,
    );
    return rows
      .sort((a, b) => order.compare(a, b) || byText(a.userId, b.userId))
      .map(({userId}) => userId);
  }

  /** These people as whole leads, in the same order, less any who no longer consent. */
  async function describe(stand, userIds) {
    if (userIds.length === 0) {
      return [];
    }
    const {exhibitorId} = stand;
    const rows = await consenting(
      cardsAt(stand)
        .select(SHARED_COLUMNS)
        .select(['details.rating', 'tags', 'note', 'details.version'])
        .select(['owner.userId as ownerId', 'owner.name as ownerName'])
        .select(eb => leadSource(eb, exhibitorId).as('source'))
        .where('cards.userId', 'in', userIds),
    );
    const activity = await activityOf(db, exhibitorId, rows);
    const meetings = await services.meetings.ofLeads(exhibitorId, userIds);
    const byId = new Map(rows.map(row => [row.userId, row]));
    return userIds
      .map(userId => byId.get(userId))
      .filter(Boolean)
      .map(row => ({
        id: leadId(exhibitorId, row.userId),
        card: sharedCard(row),
        source: row.source,
        consent: {
          basis: row.source === 'visit' ? 'shareOnVisit' : 'swap',
          at: row.consentAt,
        },
        ...activity.get(row.userId),
        meetings: meetings.get(row.userId) ?? [],
        rating: row.rating ?? 0,
        tags: JSON.parse(row.tags ?? '[]'),
        owner: row.ownerId && {userId: row.ownerId, name: row.ownerName},
        note: row.note ?? '',
        version: row.version ?? 0,
      }));
  }

  const one = async (stand, userId) =>
    found((await describe(stand, [userId]))[0]);

  const teamOf = (trx, {exhibitorId}) =>
    trx
      .selectFrom('exhibitorStaff')
      .select(['userId', 'name'])
      .where('exhibitorId', '=', exhibitorId)
      .orderBy('name')
      .execute();

  async function saveDetails(trx, stand, userId, {version, tags, ...changes}) {
    const {eventId, exhibitorId} = stand;
    found(await lockCard(trx, eventId, userId));
    const before = (await trx
      .selectFrom('leadDetails')
      .select('version')
      .where(eb => eb.and({exhibitorId, userId}))
      .executeTakeFirst()) ?? {version: 0};
    requireVersion(before, version);
    const team = (await teamOf(trx, stand)).map(member => member.userId);
    if (changes.ownerId && !team.includes(changes.ownerId)) {
      throw invalidField('ownerId', 'not_allowed');
    }
    const values = {
      ...changes,
      ...(tags && {tags: JSON.stringify(distinctTags(tags))}),
      version: before.version + 1,
    };
    await trx
      .insertInto('leadDetails')
      .values({eventId, exhibitorId, userId, ...values})
      .onConflict(conflict =>
        conflict.columns(['exhibitorId', 'userId']).doUpdateSet(values),
      )
      .execute();
  }

  return {
    one,
    idsOf,

    async list(stand, {cursor: offset = 0, ...filter}) {
      const ids = await idsOf(stand, filter);
      const end = offset + PAGE_SIZE;
      const shown = ids.slice(offset, end);
      return {
        items: await describe(stand, shown),
        next: end < ids.length ? String(end) : undefined,
        total: ids.length,
      };
    },

    /** Every lead that passes `filter`, each through `convert`, letting other requests in between. */
    async all(stand, filter, convert) {
      return inBatches(await idsOf(stand, filter), async batch =>
        (await describe(stand, batch)).map(convert),
      );
    },

    /** What a team can filter by and choose from: its tags in use, and its members. */
    async choices(stand) {
      const rows = await consenting(
        cardsAt(stand).select('tags').where('tags', '!=', '[]'),
      );
      const tags = new Set(rows.flatMap(row => JSON.parse(row.tags)));
      return {tags: [...tags].sort(), team: await teamOf(db, stand)};
    },

    async change(stand, userId, changes) {
      await one(stand, userId);
      await db
        .transaction()
        .execute(trx => saveDetails(trx, stand, userId, changes));
      realtime.toStaff(stand.exhibitorId).emit('lead:update', {userId});
      return one(stand, userId);
    },
  };
}
