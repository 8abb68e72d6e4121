// The people whom statistics may name. They show a name, title and company, and no more.
import {inBatches} from '../../core/database.js';
import {whileSharing} from './consent.js';

export function createVisitors({db}, leads) {
  /** Those who share their card now, and did so at a visit to that stand or to any. */
  async function sharingVisitors(eventId, exhibitorId) {
    const sharing = await db
      .selectFrom('cards')
      .select('userId')
      .where(eb => eb.and({eventId, shareOnVisit: 1}))
      .orderBy('searchText')
      .orderBy('userId')
      .execute();
    const sharedVisit = ({exists, selectFrom}) =>
      exists(
        selectFrom('analyticsEvents')
          .select('analyticsEvents.id')
          .whereRef('analyticsEvents.userId', '=', 'cards.userId')
          .where(eb =>
            exhibitorId
              ? eb('analyticsEvents.exhibitorId', '=', exhibitorId)
              : eb('analyticsEvents.eventId', '=', eventId),
          )
          .where('type', '=', 'stand_visit')
          .where(eb => whileSharing(eb, 'cards')),
      );
    const ids = sharing.map(({userId}) => userId);
    const rows = await inBatches(ids, batch =>
      db
        .selectFrom('cards')
        .select('userId')
        .where('eventId', '=', eventId)
        .where('userId', 'in', batch)
        .where(sharedVisit)
        .execute(),
    );
    const named = new Set(rows.map(({userId}) => userId));
    return ids.filter(id => named.has(id));
  }

  return {
    /** Their ids, by name. A swap names someone to that stand alone, never to an organiser. */
    namedTo: (caller, exhibitorId) =>
      caller.role === 'organiser'
        ? sharingVisitors(caller.eventId, exhibitorId)
        : leads.idsOf(caller, {sort: 'name'}),

    describe: (eventId, userIds) =>
      inBatches(userIds, async batch => {
        const cards = await db
          .selectFrom('cards')
          .select(['userId', 'name', 'title', 'company'])
          .where('eventId', '=', eventId)
          .where('userId', 'in', batch)
          .execute();
        const byId = new Map(cards.map(card => [card.userId, card]));
        return batch.flatMap(userId => byId.get(userId) ?? []);
      }),
  };
}
