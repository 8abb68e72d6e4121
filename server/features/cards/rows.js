import {sql} from 'kysely';
import {searchable} from '@exhibition/rules/standSearch';
import {searchTerms} from '@exhibition/rules/text';
import {contains} from '../../core/database.js';

/** What others get of a card. Its owner's settings are not among them. */
export const SHARED_FIELDS = [
  'userId',
  'eventId',
  'name',
  'title',
  'company',
  'phone',
  'email',
  'website',
  'photoUrl',
  'updatedAt',
];

export const SHARED_COLUMNS = SHARED_FIELDS.map(field => `cards.${field}`);

export const sharedCard = row =>
  Object.fromEntries(SHARED_FIELDS.map(field => [field, row[field]]));

export const searchTextOf = ({name, title, company}) =>
  searchable([name, title, company]);

/** Narrows a query that has `cards` to those whose name, title or company match `q`. */
export const matching = q => query =>
  searchTerms(q ?? '').reduce(
    (narrowed, term) => narrowed.where(contains('cards.searchText', term)),
    query,
  );

export const pairKey = (oneId, otherId) => [oneId, otherId].sort().join(' ');

export const cardOf = (db, eventId, userId) =>
  db
    .selectFrom('cards')
    .where('cards.eventId', '=', eventId)
    .where('cards.userId', '=', userId);

/** Joins the invitation of each card whose owner can still enter the event. */
export const withInvitation = query =>
  query
    .innerJoin('invitations', join =>
      join
        .onRef('invitations.eventId', '=', 'cards.eventId')
        .onRef('invitations.userId', '=', 'cards.userId'),
    )
    .where('invitations.status', '!=', 'revoked')
    .where('invitations.locked', '=', 0);

/** Locks a card until the transaction ends, and gives it as it now is. */
export const lockCard = (trx, eventId, userId) =>
  trx
    .updateTable('cards')
    .set({version: sql.ref('version')})
    .where(eb => eb.and({eventId, userId}))
    .returningAll()
    .executeTakeFirst();

/** Narrows a query on `cardSwaps` to those that a person is in. */
export const involving =
  ({eventId, userId}) =>
  query =>
    query.where(({or, and}) =>
      or([
        and({'cardSwaps.eventId': eventId, fromUserId: userId}),
        and({'cardSwaps.eventId': eventId, toUserId: userId}),
      ]),
    );

export const otherIn = (swap, userId) =>
  swap.fromUserId === userId ? swap.toUserId : swap.fromUserId;
