import {mayAskAgain} from '@exhibition/rules/cards';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {found} from '../../core/replies.js';
import {cardOf, involving, otherIn, withInvitation} from './rows.js';
import {changeSwaps} from './swapChange.js';

const MAX_REQUESTS_SHOWN = 200;

const isAddressedTo = (swap, {userId, exhibitorId}) =>
  swap.toUserId
    ? swap.toUserId === userId
    : swap.exhibitorId === exhibitorId && swap.fromUserId !== userId;

export function createSwaps(services, {ownCards, codes, consent, directory}) {
  const {db, clock} = services;

  const withCardsOf = (caller, otherIds, work) =>
    changeSwaps(services, caller.eventId, [caller.userId, ...otherIds], work);

  async function requireUnblocked({eventId, userId, exhibitorId}, otherId) {
    const {isBlocked} = services.chat;
    if (
      (await isBlocked(eventId, userId, otherId)) ||
      (exhibitorId && (await isBlocked(eventId, otherId, exhibitorId)))
    ) {
      throw new Refusal('blocked');
    }
  }

  async function requireCard({eventId, userId}, field) {
    await ownCards.fillFor(eventId, userId);
    if (
      !(await cardOf(db, eventId, userId).select('userId').executeTakeFirst())
    ) {
      throw invalidField(field, 'card_deleted');
    }
  }

  function requireMayAsk(earlier, userId) {
    if (earlier?.status === 'pending') {
      throw new Refusal('duplicate_request');
    }
    if (earlier && !mayAskAgain(earlier, userId, clock.now())) {
      throw new Refusal('duplicate_request', {declined: true});
    }
  }

  async function accept(change, request, userId) {
    const sender = await change.person(request.fromUserId);
    const receiver = await change.person(userId);
    const swap = await change.join(sender, receiver, request);
    await change.notify('cards_accepted', swap, [sender.userId], receiver);
    return swap;
  }

  async function scan(caller, code) {
    const ownerId = await codes.ownerOf(caller, code);
    await requireUnblocked(caller, ownerId);
    return withCardsOf(caller, [ownerId], async change => {
      const scanner = await change.person(caller.userId);
      const swap = await change.join(scanner, await change.person(ownerId));
      await change.notify('cards_scanned', swap, [ownerId], scanner);
      return swap;
    });
  }

  /** `known` is `{toName, source}` if the caller may know of that person. */
  async function askPerson(caller, toUserId, known) {
    const {userId} = caller;
    if (toUserId === userId) {
      throw invalidField('toUserId', 'own_card');
    }
    await requireUnblocked(caller, toUserId);
    return withCardsOf(caller, [toUserId], async change => {
      const sender = await change.person(userId);
      const earlier = await change.between(userId, toUserId);
      if (earlier?.status === 'accepted') {
        return earlier;
      }
      const crossing = (
        await change.openRequests(sender, await change.person(toUserId))
      ).find(request => request.fromUserId === toUserId);
      if (crossing) {
        return accept(change, crossing, userId);
      }
      const request = {toUserId, ...found(known)};
      requireMayAsk(earlier, userId);
      return change.ask(sender, request, earlier);
    });
  }

  async function askListed(caller, toUserId) {
    const {eventId, exhibitorId} = caller;
    await ownCards.fillFor(eventId, toUserId);
    const isLead =
      exhibitorId && (await consent.isLeadOf(eventId, toUserId, exhibitorId));
    const name = await directory.nameOf(eventId, toUserId, isLead);
    const known = name && {toName: name, source: 'directory'};
    return askPerson(caller, toUserId, known);
  }

  /** The swaps between a person and those now on a stand's staff, that are not over. */
  const withStaffOf = (trx, person, exhibitorId) =>
    trx
      .selectFrom('cardSwaps')
      .selectAll()
      .$call(involving(person))
      .where('status', '!=', 'declined')
      .where(eb => {
        const staff = eb
          .selectFrom('exhibitorStaff as staff')
          .select('staff.userId')
          .where('staff.exhibitorId', '=', exhibitorId);
        return eb.or([
          eb('fromUserId', 'in', staff),
          eb('toUserId', 'in', staff),
        ]);
      })
      .execute();

  async function askStand(caller, exhibitorId, source) {
    const {eventId, userId} = caller;
    if (exhibitorId === caller.exhibitorId) {
      throw invalidField('exhibitorId', 'own_stand');
    }
    const stand = await services.stands.publishedStand(eventId, exhibitorId);
    const request = {exhibitorId, toName: found(stand).companyName, source};
    await requireUnblocked({eventId, userId}, exhibitorId);
    return withCardsOf(caller, [], async change => {
      const withStaff = await withStaffOf(change.trx, caller, exhibitorId);
      const standing = withStaff.find(({status}) => status === 'accepted');
      const crossing = withStaff.find(({toUserId}) => toUserId === userId);
      if (standing || crossing) {
        return standing ?? accept(change, crossing, userId);
      }
      const earlier = await change.between(userId, exhibitorId);
      requireMayAsk(earlier, userId);
      return change.ask(await change.person(userId), request, earlier);
    });
  }

  async function askInThread(caller, conversationId) {
    const {conversation, side} = await services.chat.conversations.membership(
      caller,
      conversationId,
    );
    const {userId, peerId, exhibitorId} = conversation;
    if (side === 'a' && exhibitorId) {
      return askStand(caller, exhibitorId, 'chat');
    }
    const toUserId = side === 'a' ? peerId : userId;
    const {peer} = await services.chat.inbox.one(caller, conversationId);
    await ownCards.fillFor(caller.eventId, toUserId);
    return askPerson(caller, toUserId, {toName: peer.name, source: 'chat'});
  }

  /** Runs `work(change, swap)` on a swap that `isOwn`, as it is once the cards are locked. */
  async function onSwap(caller, id, isOwn, work) {
    const own = swap =>
      found(swap?.eventId === caller.eventId && isOwn(swap) && swap);
    const seen = own(
      await db
        .selectFrom('cardSwaps')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst(),
    );
    await requireCard(caller, 'card');
    const otherIds = [otherIn(seen, caller.userId)].filter(Boolean);
    return withCardsOf(caller, otherIds, async change =>
      work(change, own(await change.byId(id))),
    );
  }

  /** Gives a request the status `wanted`. Answering again in the same way changes nothing. */
  const answer = (wanted, work) => (caller, id) =>
    onSwap(
      caller,
      id,
      swap =>
        isAddressedTo(swap, caller) &&
        ['pending', wanted].includes(swap.status),
      (change, swap) =>
        swap.status === wanted ? swap : work(change, swap, caller.userId),
    );

  const pending = () =>
    db
      .selectFrom('cardSwaps')
      .select(['cardSwaps.id', 'cardSwaps.status', 'cardSwaps.createdAt'])
      .select(['fromUserId', 'toUserId', 'cardSwaps.exhibitorId'])
      .where('cardSwaps.status', '=', 'pending')
      .orderBy('cardSwaps.createdAt', 'desc')
      .limit(MAX_REQUESTS_SHOWN);

  return {
    async start(caller, {code, toUserId, exhibitorId, conversationId}) {
      await requireCard(caller, code ? 'code' : 'card');
      if (code) {
        return scan(caller, code);
      }
      if (toUserId) {
        return askListed(caller, toUserId);
      }
      return exhibitorId
        ? askStand(caller, exhibitorId, 'stand')
        : askInThread(caller, conversationId);
    },

    accept: answer('accepted', accept),
    decline: answer('declined', (change, swap, by) => change.end(swap, by)),

    withdraw: (caller, id) =>
      onSwap(
        caller,
        id,
        swap => swap.fromUserId === caller.userId && swap.status === 'pending',
        (change, swap) => change.end(swap, caller.userId),
      ),

    /** Open requests. Asking shows one's name, title and company, and nothing more. */
    async requests({eventId, userId, exhibitorId}) {
      const incoming = await pending()
        .innerJoin('cards', join =>
          join
            .onRef('cards.eventId', '=', 'cardSwaps.eventId')
            .onRef('cards.userId', '=', 'fromUserId'),
        )
        .$call(withInvitation)
        .select(['cards.name', 'cards.title', 'cards.company'])
        .where('fromUserId', '!=', userId)
        .where(({or, and}) =>
          or([
            and({'cardSwaps.eventId': eventId, toUserId: userId}),
            and({'cardSwaps.exhibitorId': exhibitorId ?? ''}),
          ]),
        )
        .execute();
      const outgoing = await pending()
        .select('toName as name')
        .where(eb => eb.and({eventId, fromUserId: userId}))
        .execute();
      return {incoming, outgoing};
    },
  };
}
