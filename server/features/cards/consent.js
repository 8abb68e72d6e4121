// Who may see whose card. Every route, file and export asks here.
import {sql} from 'kysely';
import {cardOf, pairKey} from './rows.js';

/**
 * A condition on `analyticsEvents`: the person had `shareOnVisit` on when it happened. The event
 * is taken from the table `eventFrom`; naming one already read spares fetching each row.
 */
export const whileSharing = ({exists, selectFrom}, eventFrom) =>
  exists(
    selectFrom('sharePeriods as period')
      .select('period.userId')
      .whereRef('period.eventId', '=', `${eventFrom}.eventId`)
      .whereRef('period.userId', '=', 'analyticsEvents.userId')
      .whereRef('period.startsAt', '<=', 'analyticsEvents.at')
      .where(eb =>
        eb.or([
          eb('period.endsAt', 'is', null),
          eb('period.endsAt', '>', eb.ref('analyticsEvents.at')),
        ]),
      ),
  );

const firstShare = (eb, exhibitorId, column) =>
  eb
    .selectFrom('standShares as share')
    .select(`share.${column}`)
    .where('share.exhibitorId', '=', exhibitorId)
    .whereRef('share.userId', '=', 'cards.userId')
    .orderBy('share.at')
    .limit(1);

const firstSharedVisit = (eb, exhibitorId) =>
  eb
    .selectFrom('analyticsEvents')
    .select('analyticsEvents.at')
    .where('analyticsEvents.exhibitorId', '=', exhibitorId)
    .whereRef('analyticsEvents.userId', '=', 'cards.userId')
    .where('analyticsEvents.type', '=', 'stand_visit')
    .where('cards.shareOnVisit', '=', 1)
    .where(inner => whileSharing(inner, 'cards'))
    .orderBy('analyticsEvents.at')
    .limit(1);

/** SQL for a row of `cards`: since when the stand may name that person. Null if it may not. */
export const consentTime = (eb, exhibitorId) =>
  eb.fn.coalesce(
    firstShare(eb, exhibitorId, 'at'),
    firstSharedVisit(eb, exhibitorId),
  );

/** SQL for a lead's row of `cards`: how it reached the stand. */
export const leadSource = (eb, exhibitorId) =>
  eb.fn.coalesce(firstShare(eb, exhibitorId, 'source'), sql.lit('visit'));

export function createConsent(services) {
  const {db} = services;

  /** Whether two people have an accepted swap that stands. */
  const areContacts = async (eventId, userId, otherId) =>
    Boolean(
      await db
        .selectFrom('cardSwaps')
        .select('id')
        .where(eb => eb.and({eventId, pairKey: pairKey(userId, otherId)}))
        .where('status', '=', 'accepted')
        .executeTakeFirst(),
    );

  /** Whether a person has shared their card with a stand, and that still holds. */
  async function isLeadOf(eventId, userId, exhibitorId) {
    const card = await cardOf(db, eventId, userId)
      .select(eb => consentTime(eb, exhibitorId).as('consentAt'))
      .executeTakeFirst();
    return Boolean(card?.consentAt);
  }

  return {
    areContacts,
    isLeadOf,

    async maySee(caller, ownerId) {
      const {eventId, userId, exhibitorId} = caller;
      return (
        userId === ownerId ||
        (await areContacts(eventId, userId, ownerId)) ||
        (exhibitorId && (await isLeadOf(eventId, ownerId, exhibitorId))) ||
        services.chat.hasSentCard(caller, ownerId)
      );
    },
  };
}
