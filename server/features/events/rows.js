// How events and invitations are stored.
import {randomUUID} from 'node:crypto';
import {foldForSearch} from '@exhibition/rules/text';

export const toEventRow = event => ({
  ...event,
  hallLayout: JSON.stringify(event.hallLayout),
  languages: JSON.stringify([...new Set(event.languages)]),
});

export const saveEvent = (trx, {id, ...event}) =>
  trx
    .updateTable('events')
    .set({...toEventRow(event), version: event.version + 1})
    .where('id', '=', id)
    .execute();

/** The columns that an organiser fills. */
export const invitationDetails = ({
  email,
  name,
  role,
  company = '',
  locale = null,
  exhibitorId = null,
}) => ({
  email,
  name,
  role,
  company,
  locale,
  exhibitorId,
  searchText: [email, name, company].map(foldForSearch).join(' '),
});

export const newInvitation = (eventId, userId, invitee, clock) => ({
  id: randomUUID(),
  eventId,
  userId,
  status: 'sent',
  createdAt: clock.iso(),
  ...invitationDetails(invitee),
});

/** Invitations that make their holders organisers right now. */
export const organisers = trx =>
  trx
    .selectFrom('invitations')
    .where('role', '=', 'organiser')
    .where('status', '!=', 'revoked')
    .where('locked', '=', 0);

export async function eventsRunBy(trx, userId) {
  const rows = await organisers(trx)
    .select('eventId')
    .where('userId', '=', userId)
    .execute();
  return new Set(rows.map(row => row.eventId));
}
