import {mergeNotes} from '@exhibition/rules/cards';
import {found} from '../../core/replies.js';
import {SHARED_COLUMNS, cardOf, involving, sharedCard} from './rows.js';
import {changeSwaps} from './swapChange.js';

export function createContacts(services, {ownCards, consent}) {
  const {db, realtime} = services;

  const noteOf =
    ({eventId, userId}, contactId) =>
    eb =>
      eb.and({eventId, userId, contactId});

  /** Runs `work(change, swap)` while the two are certain to be contacts. */
  const withContact = ({eventId, userId}, contactId, work) =>
    changeSwaps(services, eventId, [userId, contactId], async change => {
      const swap = await change.between(userId, contactId);
      return work(change, found(swap?.status === 'accepted' && swap));
    });

  const sharesOf =
    ({eventId, userId}) =>
    query =>
      query
        .where('standShares.eventId', '=', eventId)
        .where('standShares.userId', '=', userId);

  return {
    /** Whole, by name, since the app searches it and keeps it for offline use. */
    async list({eventId, userId}) {
      const otherId = eb =>
        eb
          .case()
          .when('fromUserId', '=', userId)
          .then(eb.ref('toUserId'))
          .else(eb.ref('fromUserId'))
          .end();
      const swaps = db
        .selectFrom('cardSwaps')
        .select(eb => [otherId(eb).as('contactId'), 'changedAt'])
        .$call(involving({eventId, userId}))
        .where('status', '=', 'accepted');
      const rows = await db
        .selectFrom(swaps.as('swaps'))
        // As a cross join, or SQLite would walk all the event's cards to save the sorting.
        .crossJoin('cards')
        .leftJoin('contactNotes as notes', join =>
          join
            .on('notes.eventId', '=', eventId)
            .on('notes.userId', '=', userId)
            .onRef('notes.contactId', '=', 'cards.userId'),
        )
        .leftJoin('exhibitorStaff as staff', join =>
          join
            .on('staff.eventId', '=', eventId)
            .onRef('staff.userId', '=', 'cards.userId'),
        )
        .leftJoin('exhibitors as stand', join =>
          join
            .onRef('stand.id', '=', 'staff.exhibitorId')
            .on('published', '=', 1),
        )
        .select([...SHARED_COLUMNS, 'changedAt', 'note', 'stand.id as standId'])
        .where('cards.eventId', '=', eventId)
        .whereRef('cards.userId', '=', 'swaps.contactId')
        .orderBy('cards.searchText')
        .execute();
      return rows.map(row => ({
        card: sharedCard(row),
        note: row.note ?? '',
        swappedAt: row.changedAt,
        exhibitorId: row.standId,
      }));
    },

    /** Someone's card as it is now, if the caller may see it. */
    async card(caller, userId) {
      found(await consent.maySee(caller, userId));
      // A card can be sent in a chat before its owner has ever opened it.
      await ownCards.fillFor(caller.eventId, userId);
      const card = cardOf(db, caller.eventId, userId).select(SHARED_COLUMNS);
      return found(await card.executeTakeFirst());
    },

    async writeNote(caller, contactId, written) {
      const {eventId, userId} = caller;
      const saved = await withContact(caller, contactId, async ({trx}) => {
        const stored = await trx
          .deleteFrom('contactNotes')
          .where(noteOf(caller, contactId))
          .returning('note')
          .executeTakeFirst();
        const note = mergeNotes(stored?.note ?? '', written);
        if (note) {
          await trx
            .insertInto('contactNotes')
            .values({eventId, userId, contactId, note})
            .execute();
        }
        return {note};
      });
      realtime.toUser(eventId, userId).emit('card:update', {userId: contactId});
      return saved;
    },

    /** The other side's note is theirs, and is there again if the two swap once more. */
    remove: (caller, contactId) =>
      withContact(caller, contactId, async (change, swap) => {
        await change.trx
          .deleteFrom('contactNotes')
          .where(noteOf(caller, contactId))
          .execute();
        await change.end(swap, caller.userId);
      }),

    /** The stands that have the caller's card from a swap. */
    holders: caller =>
      db
        .selectFrom('standShares')
        .innerJoin('exhibitors', 'exhibitors.id', 'standShares.exhibitorId')
        .select(['exhibitorId', 'companyName'])
        .select(({fn}) => fn.min('at').as('since'))
        .$call(sharesOf(caller))
        .groupBy(['exhibitorId', 'companyName'])
        .orderBy('companyName')
        .execute(),

    /** Ends the caller's swaps with a stand, even if those who made them have left. */
    takeBack: (caller, exhibitorId) =>
      changeSwaps(services, caller.eventId, [caller.userId], async change => {
        const shares = await change.trx
          .deleteFrom('standShares')
          .$call(sharesOf(caller))
          .where('exhibitorId', '=', exhibitorId)
          .returning('swapId')
          .execute();
        for (const {swapId} of shares) {
          const swap = await change.byId(swapId);
          if (swap?.status === 'accepted') {
            await change.end(swap, caller.userId);
          }
        }
      }),
  };
}
