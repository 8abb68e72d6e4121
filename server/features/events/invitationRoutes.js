import {
  INVITATION_STATUSES,
  ROLES,
  credentialsInput,
  invitationChangeInput,
  inviteeInput,
} from '@exhibition/rules/invitations';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {choice, line, shape} from '@exhibition/rules/schema';
import {
  count,
  maybeText,
  page,
  record,
  sendCsv,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';

const invitation = record({
  id: text,
  eventId: text,
  userId: text,
  email: text,
  name: text,
  role: text,
  company: text,
  exhibitorId: maybeText,
  locale: maybeText,
  status: text,
  locked: yesNo,
  credentialsAt: maybeText,
  mailState: maybeText,
  createdAt: text,
  version: count,
});

const searchInput = shape({
  q: line(TEXT_LIMITS.email),
  role: choice(ROLES),
  status: choice(INVITATION_STATUSES),
  cursor: line(TEXT_LIMITS.email),
});

const summary = record({
  sent: count,
  accepted: count,
  revoked: count,
  withoutCredentials: count,
  unusedCredentials: count,
});

const CREDENTIAL_FIELDS = [
  'email',
  'name',
  'role',
  'company',
  'password',
  'code',
  'refused',
];

const credential = record(
  Object.fromEntries(
    ['invitationId', ...CREDENTIAL_FIELDS].map(field => [field, text]),
  ),
);

export function invitationRoutes({config, events: {invitations, credentials}}) {
  const access = 'organiser';
  const issuing = {access, body: credentialsInput};
  return [
    route(
      'GET /events/:eventId/invitations',
      {
        access,
        summary: 'Search invitations',
        query: searchInput,
        reply: page(invitation, {total: count}),
      },
      ({caller, query}) => invitations.search(caller.eventId, query),
    ),
    route(
      'GET /events/:eventId/invitations/summary',
      {access, summary: 'Count invitations', reply: summary},
      ({caller}) => invitations.summary(caller.eventId),
    ),
    route(
      'POST /events/:eventId/invitations',
      {
        access,
        summary: 'Invite or reinstate one person',
        body: inviteeInput,
        reply: invitation,
      },
      ({caller, body}) => invitations.invite(caller, body),
    ),
    route(
      'PATCH /events/:eventId/invitations/:id',
      {
        access,
        summary: 'Correct an invitation',
        body: invitationChangeInput,
        reply: invitation,
      },
      ({caller, params, body}) => invitations.correct(caller, params.id, body),
    ),
    route(
      'DELETE /events/:eventId/invitations/:id',
      {access, summary: 'Revoke an invitation'},
      ({caller, params}) => invitations.revoke(caller, params.id),
    ),
    route(
      'POST /events/:eventId/credentials',
      {...issuing, summary: 'Issue credentials', reply: page(credential)},
      async ({caller, body}) => ({
        items: await credentials.issue(caller, body),
      }),
    ),
    route(
      'POST /events/:eventId/credentials.csv',
      {
        ...issuing,
        summary: 'Issue credentials as a file',
        produces: 'text/csv',
      },
      async ({caller, body}, reply) => {
        const items = await credentials.issue(caller, body);
        const rows = items.map(item => [
          ...CREDENTIAL_FIELDS.map(field => item[field]),
          config.publicUrl,
        ]);
        return sendCsv(reply, 'credentials.csv', [
          [...CREDENTIAL_FIELDS, 'url'],
          ...rows,
        ]);
      },
    ),
  ];
}
