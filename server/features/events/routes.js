import {eventChangeInput, newEventInput} from '@exhibition/rules/events';
import {unlockInput} from '@exhibition/rules/invitations';
import {
  count,
  many,
  maybeText,
  page,
  record,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';

const event = record({
  id: text,
  name: text,
  startsAt: text,
  endsAt: text,
  opensAt: text,
  timezone: text,
  status: text,
  hallLayout: record({width: count, height: count}),
  languages: many(text),
  meetingMinutes: count,
  isSample: yesNo,
  version: count,
  role: text,
  exhibitorId: maybeText,
  locked: yesNo,
});

export const eventRoutes = ({events}) => [
  route(
    'GET /events',
    {
      access: 'signedIn',
      summary: 'List the own events',
      reply: page(event, {now: text}),
    },
    ({caller}) => events.list(caller.userId),
  ),
  route(
    'POST /events',
    {
      access: 'admin',
      summary: 'Create an event',
      body: newEventInput,
      reply: event,
    },
    ({caller, body}) => events.create(caller.userId, body),
  ),
  route(
    'GET /events/:eventId',
    {access: 'invitee', summary: 'Enter an event', reply: event},
    ({caller}) => events.seenBy(caller.userId, caller.eventId),
  ),
  route(
    'PATCH /events/:eventId',
    {
      access: 'organiser',
      summary: 'Change an event',
      body: eventChangeInput,
      reply: event,
    },
    ({caller, body}) => events.update(caller, body),
  ),
  route(
    'POST /events/:eventId/unlock',
    {
      access: 'invited',
      summary: 'Unlock an invitation with its code',
      body: unlockInput,
      reply: event,
    },
    async ({caller, body}) => {
      await events.credentials.unlock(caller, body.code);
      return events.seenBy(caller.userId, caller.eventId);
    },
  ),
];
