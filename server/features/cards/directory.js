import {suggestPeople, suggestStands} from '@exhibition/rules/cardsSuggestions';
import {contains} from '../../core/database.js';
import {PAGE_SIZE} from '../../core/pages.js';
import {cardOf, involving, matching, otherIn, withInvitation} from './rows.js';

// Scoring everyone in a large show would hold up the server for little gain.
const MAX_CANDIDATES = 200;

// The staff of an unpublished stand would give away that it exists.
const onlyListed = query =>
  withInvitation(query)
    .leftJoin('exhibitors as stand', join =>
      join
        .onRef('stand.id', '=', 'invitations.exhibitorId')
        .on('stand.published', '=', 1),
    )
    .where(eb =>
      eb.or([eb('cards.listed', '=', 1), eb('stand.id', 'is not', null)]),
    );

export function createDirectory({db}, ownCards) {
  const others = ({eventId, userId}) =>
    db
      .selectFrom('cards')
      .$call(onlyListed)
      .select(['cards.userId', 'cards.name', 'cards.title', 'cards.company'])
      .select('stand.id as exhibitorId')
      .where('cards.eventId', '=', eventId)
      .where('cards.userId', '!=', userId);

  async function peopleFor(caller, interests) {
    const swaps = await db
      .selectFrom('cardSwaps')
      .select(['fromUserId', 'toUserId'])
      .$call(involving(caller))
      .where('status', '!=', 'pending')
      .execute();
    const known = new Set(swaps.map(swap => otherIn(swap, caller.userId)));
    const people = await others(caller)
      .select(['cards.interests', 'stand.category'])
      .where(eb =>
        eb.or([
          eb('stand.category', 'in', interests),
          ...interests.map(id => contains('cards.interests', id)),
        ]),
      )
      .orderBy('cards.updatedAt', 'desc')
      .limit(MAX_CANDIDATES)
      .execute();
    return people
      .filter(({userId}) => !known.has(userId))
      .filter(
        ({exhibitorId}) => !exhibitorId || exhibitorId !== caller.exhibitorId,
      )
      .map(({category, ...person}) => ({
        ...person,
        interests: JSON.parse(person.interests),
        standCategory: category,
      }));
  }

  const standsFor = ({eventId, userId, exhibitorId}, interests) =>
    db
      .selectFrom('exhibitors as stand')
      .select(['id', 'companyName', 'logoUrl', 'category'])
      .select(({exists, selectFrom}) =>
        exists(
          selectFrom('products')
            .select('products.id')
            .whereRef('products.exhibitorId', '=', 'stand.id')
            .where('isNew', '=', 1),
        ).as('hasNewProduct'),
      )
      .where(eb => eb.and({eventId, published: 1}))
      .where('category', 'in', interests)
      .where('id', '!=', exhibitorId ?? '')
      .where('id', 'not in', eb =>
        eb
          .selectFrom('standShares as share')
          .select('share.exhibitorId')
          .where('share.eventId', '=', eventId)
          .where('share.userId', '=', userId),
      )
      .orderBy('companyName')
      .execute();

  return {
    async search(caller, {q, cursor: offset = 0}) {
      await ownCards.fillForStaff(caller.eventId);
      const rows = await others(caller)
        .$call(matching(q))
        .orderBy('cards.searchText')
        .orderBy('cards.userId')
        .offset(offset)
        .limit(PAGE_SIZE + 1)
        .execute();
      return {
        items: rows.slice(0, PAGE_SIZE),
        next: rows[PAGE_SIZE] && String(offset + PAGE_SIZE),
      };
    },

    /** The name of someone who is listed, or whom the caller `knows` in another way. */
    async nameOf(eventId, userId, knows) {
      const card = await cardOf(db, eventId, userId)
        .$if(!knows, onlyListed)
        .select('cards.name')
        .executeTakeFirst();
      return card?.name;
    },

    async suggestions(caller) {
      const {interests} = await ownCards.read(caller);
      if (interests.length === 0) {
        return {stands: [], people: []};
      }
      await ownCards.fillForStaff(caller.eventId);
      return {
        stands: suggestStands(interests, await standsFor(caller, interests)),
        people: suggestPeople(interests, await peopleFor(caller, interests)),
      };
    },
  };
}
