import {rooms} from '../../core/realtime.js';
import {photoOwner} from './ownCard.js';
import {SHARED_FIELDS, involving, lockCard} from './rows.js';
import {outline} from './swapChange.js';

export function cardsPrivacy(services, contacts) {
  const {db, files, realtime} = services;

  /** Deletes one card, and gives the function that tells everyone who had it or was asked. */
  async function eraseCard(trx, card) {
    const {eventId, userId} = card;
    const theirs = eb => eb.and({eventId, userId});
    await lockCard(trx, eventId, userId);
    const swaps = await trx
      .selectFrom('cardSwaps')
      .selectAll()
      .$call(involving(card))
      .execute();
    const shares = await trx
      .selectFrom('standShares')
      .select('exhibitorId')
      .where(theirs)
      .execute();
    // Swaps, notes on either side, codes and what stands added all hang from this row.
    await trx.deleteFrom('cards').where(theirs).execute();
    await files.keepOnly(trx, photoOwner(card), []);

    return () => {
      for (const swap of swaps) {
        const people = [swap.fromUserId, swap.toUserId].filter(Boolean);
        realtime
          .to([
            ...people.map(id => rooms.user(eventId, id)),
            ...[swap.exhibitorId].filter(Boolean).map(rooms.staff),
          ])
          .emit('swap:update', outline({...swap, status: 'declined'}));
        services.chat.parted(eventId, people);
      }
      for (const {exhibitorId} of shares) {
        realtime.toStaff(exhibitorId).emit('lead:update', {userId});
      }
    };
  }

  return {
    async exportFor(userId) {
      const cards = await db
        .selectFrom('cards')
        .select([...SHARED_FIELDS, 'shareOnVisit', 'listed', 'interests'])
        .where(
          'eventId',
          'in',
          db
            .selectFrom('invitations')
            .select('eventId')
            .where('userId', '=', userId),
        )
        .where('userId', '=', userId)
        .execute();
      return Promise.all(
        cards.map(async card => ({
          ...card,
          shareOnVisit: Boolean(card.shareOnVisit),
          listed: Boolean(card.listed),
          interests: JSON.parse(card.interests),
          contacts: await contacts.list(card),
          heldByStands: await contacts.holders(card),
        })),
      );
    },

    async eraseFor(trx, userId) {
      // Marked as filled, so that no invitation makes a card by itself afterwards.
      const invitations = await trx
        .updateTable('invitations')
        .set({cardFilled: 1})
        .where('userId', '=', userId)
        .returning(['eventId', 'userId'])
        .execute();
      const announcements = [];
      for (const invitation of invitations) {
        announcements.push(await eraseCard(trx, invitation));
      }
      return () => announcements.forEach(announce => announce());
    },
  };
}
