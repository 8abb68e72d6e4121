import {searchTerms} from '@exhibition/rules/text';
import {contains} from '../../core/database.js';
import {PAGE_SIZE} from '../../core/pages.js';

export function createInvitationList({db}) {
  const withMailState = query =>
    query
      .leftJoin('mails', 'mails.id', 'invitations.mailId')
      .selectAll('invitations')
      .select('mails.state as mailState');

  function matching(eventId, {q = '', role, status}) {
    return db
      .selectFrom('invitations')
      .where(eb => eb.and({eventId, role, status}))
      .where(eb =>
        eb.and(searchTerms(q).map(term => contains('searchText', term))),
      );
  }

  return {
    byId: id =>
      withMailState(db.selectFrom('invitations'))
        .where('invitations.id', '=', id)
        .executeTakeFirst(),

    async search(eventId, {cursor = '', ...filters}) {
      const rows = await withMailState(matching(eventId, filters))
        .where('email', '>', cursor)
        .orderBy('email')
        .limit(PAGE_SIZE + 1)
        .execute();
      const {total} = await matching(eventId, filters)
        .select(eb => eb.fn.countAll().as('total'))
        .executeTakeFirst();
      return {
        items: rows.slice(0, PAGE_SIZE),
        next: rows[PAGE_SIZE] && rows[PAGE_SIZE - 1].email,
        total,
      };
    },

    summary: eventId =>
      db
        .selectFrom('invitations')
        .innerJoin('users', 'users.id', 'invitations.userId')
        .where('eventId', '=', eventId)
        .select(eb => {
          const withStatus = status =>
            eb.fn.countAll().filterWhere('status', '=', status);
          const active = eb.fn
            .countAll()
            .filterWhere('status', '!=', 'revoked');
          return [
            ...['sent', 'accepted', 'revoked'].map(status =>
              withStatus(status).as(status),
            ),
            active.filterWhere(awaitsCredentials).as('withoutCredentials'),
            active.filterWhere(hasUnusedCredentials).as('unusedCredentials'),
          ];
        })
        .executeTakeFirst(),
  };
}

// Conditions on invitations joined with their users.

export const awaitsCredentials = eb => eb('credentialsAt', 'is', null);

export const hasUnusedCredentials = eb =>
  eb.and([
    eb('credentialsAt', 'is not', null),
    eb.or([eb('locked', '=', 1), eb('passwordIssued', '=', 1)]),
  ]);
