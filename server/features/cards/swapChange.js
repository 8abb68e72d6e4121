// The steps that a swap can take, inside one transaction that holds the cards' locks.
import {randomUUID} from 'node:crypto';
import {rooms} from '../../core/realtime.js';
import {found} from '../../core/replies.js';
import {cardOf, lockCard, pairKey, withInvitation} from './rows.js';

/** All that a socket is told: whoever gets it reads again what they may. */
export const outline = ({id, status, fromUserId, toUserId, exhibitorId}) => ({
  id,
  status,
  fromUserId,
  toUserId,
  exhibitorId,
});

/** Each of two people as a stand's lead, with the other as the staff who took the card. */
const leadsBetween = (one, other) =>
  [
    [one, other],
    [other, one],
  ]
    .filter(
      ([person, staff]) =>
        staff.exhibitorId && staff.exhibitorId !== person.exhibitorId,
    )
    .map(([person, {exhibitorId}]) => ({person, exhibitorId}));

function steps(
  {clock, realtime, notices, stats, chat},
  trx,
  eventId,
  afterCommit,
) {
  const swaps = trx.selectFrom('cardSwaps').selectAll();

  const between = (oneId, otherId) =>
    swaps
      .where(eb => eb.and({eventId, pairKey: pairKey(oneId, otherId)}))
      .executeTakeFirst();

  const staffIds = async exhibitorId =>
    (
      await trx
        .selectFrom('exhibitorStaff')
        .select('userId')
        .where('exhibitorId', '=', exhibitorId)
        .execute()
    ).map(({userId}) => userId);

  const askedIn = swap =>
    swap.toUserId ? [swap.toUserId] : staffIds(swap.exhibitorId);

  function emit(name, swap, standIds = []) {
    const targets = [
      ...[swap.fromUserId, swap.toUserId]
        .filter(id => id && (name !== 'swap:request' || id === swap.toUserId))
        .map(id => rooms.user(eventId, id)),
      ...[swap.exhibitorId, ...standIds].filter(Boolean).map(rooms.staff),
    ];
    afterCommit.push(() => realtime.to(targets).emit(name, outline(swap)));
  }

  async function notify(kind, swap, userIds, {userId, name}) {
    const notice = {eventId, userIds, kind, subjectId: swap.id};
    afterCommit.push(
      await notices.post(trx, [{...notice, data: {userId, name}}]),
    );
  }

  const settleRequest = async swap =>
    afterCommit.push(await notices.settle(trx, swap.id, await askedIn(swap)));

  /** Writes a swap over `existing`, which keeps its id, or as a new one. */
  function save(existing, fields) {
    const changedAt = clock.iso();
    const query = existing
      ? trx
          .updateTable('cardSwaps')
          .set({...fields, changedAt})
          .where('id', '=', existing.id)
      : trx.insertInto('cardSwaps').values({
          id: randomUUID(),
          eventId,
          createdAt: changedAt,
          changedAt,
          ...fields,
        });
    return query.returningAll().executeTakeFirst();
  }

  async function countAndShare(swap, one, other) {
    const leads = leadsBetween(one, other);
    for (const {person, exhibitorId} of leads) {
      await trx
        .insertInto('standShares')
        .values({
          eventId,
          userId: person.userId,
          exhibitorId,
          swapId: swap.id,
          source: swap.source,
          at: clock.iso(),
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    // Away from any stand it counts once for the event, under whichever is not an organiser.
    const [attendee] = [one, other]
      .filter(({role}) => role !== 'organiser')
      .sort((a, b) => (a.userId < b.userId ? -1 : 1));
    const counts = leads.length > 0 ? leads : [{person: attendee ?? one}];
    for (const {person, exhibitorId} of counts) {
      const counted = {type: 'card_swap', id: swap.id, exhibitorId};
      await stats.record(trx, person, counted);
    }
    return leads.map(({exhibitorId}) => exhibitorId);
  }

  /** The open requests that a swap between two people answers, to each other or their stands. */
  async function openRequests(one, other) {
    const requests = [await between(one.userId, other.userId)];
    for (const {person, exhibitorId} of leadsBetween(one, other)) {
      requests.push(await between(person.userId, exhibitorId));
    }
    return requests.filter(swap => swap?.status === 'pending');
  }

  return {
    trx,
    between,
    openRequests,
    notify,
    byId: id => swaps.where('id', '=', id).executeTakeFirst(),

    /** Someone who can be swapped with: they have a card and can enter. */
    person: async userId =>
      found(
        await withInvitation(cardOf(trx, eventId, userId))
          .select(['cards.eventId', 'cards.userId', 'cards.name'])
          .select(['role', 'exhibitorId'])
          .executeTakeFirst(),
      ),

    async ask(sender, {toUserId = null, exhibitorId = null, ...more}, ended) {
      const swap = await save(ended, {
        ...more,
        pairKey: pairKey(sender.userId, toUserId ?? exhibitorId),
        fromUserId: sender.userId,
        toUserId,
        exhibitorId,
        status: 'pending',
        endedBy: null,
        createdAt: clock.iso(),
      });
      await notify('cards_request', swap, await askedIn(swap), sender);
      emit('swap:request', swap);
      afterCommit.push(() =>
        realtime
          .toUser(eventId, sender.userId)
          .emit('swap:update', outline(swap)),
      );
      return swap;
    },

    /** Makes two people contacts. `request` is the one being answered; without it, a scan. */
    async join(sender, receiver, request) {
      const ofPair = await between(sender.userId, receiver.userId);
      const answered = await openRequests(sender, receiver);
      const isStanding = ofPair?.status === 'accepted';
      const kept = isStanding ? ofPair : (request ?? ofPair ?? answered[0]);
      for (const open of answered) {
        await settleRequest(open);
      }
      for (const spare of [ofPair, ...answered]) {
        if (spare && spare.id !== kept.id) {
          await trx
            .deleteFrom('cardSwaps')
            .where('id', '=', spare.id)
            .execute();
        }
      }
      const swap = isStanding
        ? ofPair
        : await save(kept, {
            pairKey: pairKey(sender.userId, receiver.userId),
            fromUserId: sender.userId,
            toUserId: receiver.userId,
            exhibitorId: null,
            toName: '',
            source: request?.source ?? 'scan',
            status: 'accepted',
            endedBy: null,
          });
      emit('swap:update', swap, await countAndShare(swap, sender, receiver));
      return swap;
    },

    /** Declines, withdraws or removes it. The row stays, so that the pair counts once. */
    async end(swap, userId) {
      await settleRequest(swap);
      const withdrawn = await trx
        .deleteFrom('standShares')
        .where(eb => eb.and({eventId, userId, swapId: swap.id}))
        .returning('exhibitorId')
        .execute();
      const ended = await save(swap, {status: 'declined', endedBy: userId});
      emit(
        'swap:update',
        ended,
        withdrawn.map(({exhibitorId}) => exhibitorId),
      );
      afterCommit.push(() =>
        chat.parted(eventId, [swap.fromUserId, swap.toUserId].filter(Boolean)),
      );
      return ended;
    },
  };
}

/**
 * Runs `work(steps)` with these people's cards locked, in id order. Whatever a person does
 * with another person or a stand takes their lock, so crossing requests and scans take turns.
 */
export async function changeSwaps(services, eventId, userIds, work) {
  const afterCommit = [];
  const result = await services.db.transaction().execute(async trx => {
    for (const userId of [...userIds].sort()) {
      found(await lockCard(trx, eventId, userId));
    }
    return work(steps(services, trx, eventId, afterCommit));
  });
  afterCommit.forEach(announce => announce());
  return result;
}
