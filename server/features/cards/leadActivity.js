import {whileSharing} from './consent.js';

const TYPES = ['stand_visit', 'product_view', 'doc_download'];

/**
 * What each of these leads (`{userId, source}`) did at a stand, by user id. Without a swap,
 * only what happened while they were sharing is theirs to show.
 */
export async function activityOf(db, exhibitorId, leads) {
  const idsOf = some => ['', ...some.map(({userId}) => userId)];
  const rows = await db
    .selectFrom('analyticsEvents')
    .leftJoin('products', 'products.id', 'subjectId')
    .leftJoin('documents', 'documents.id', 'subjectId')
    .select(['userId', 'type', 'subjectId', 'at', 'counted'])
    .select(['products.name as product', 'documents.title as document'])
    .where('analyticsEvents.exhibitorId', '=', exhibitorId)
    .where('userId', 'in', idsOf(leads))
    .where('type', 'in', TYPES)
    .where(eb =>
      eb.or([
        eb(
          'userId',
          'in',
          idsOf(leads.filter(({source}) => source !== 'visit')),
        ),
        whileSharing(eb, 'analyticsEvents'),
      ]),
    )
    .orderBy('userId')
    .orderBy('type')
    .orderBy('at')
    .execute();

  const activity = new Map(
    leads.map(({userId}) => [
      userId,
      {visits: 0, lastVisitAt: null, products: [], documents: []},
    ]),
  );
  for (const {userId, type, subjectId, at, counted, ...named} of rows) {
    const theirs = activity.get(userId);
    const list = named.product ? theirs.products : theirs.documents;
    const name = named.product ?? named.document;
    if (type === 'stand_visit') {
      // A first shared visit can be a repeat of one from before sharing began.
      theirs.visits = Math.max(1, theirs.visits + counted);
      theirs.lastVisitAt = at;
    } else if (name && !list.some(({id}) => id === subjectId)) {
      list.push({id: subjectId, name});
    }
  }
  return activity;
}
