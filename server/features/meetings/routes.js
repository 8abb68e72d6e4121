import {
  availabilityInput,
  meetingAcceptInput,
  meetingEndInput,
  meetingOfferInput,
  meetingRequestInput,
} from '@exhibition/rules/meetings';
import {instant, shape, zone} from '@exhibition/rules/schema';
import {
  count,
  many,
  maybeText,
  page,
  record,
  sendDownload,
  text,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {meeting, outline} from './replies.js';

const E = '/events/:eventId';
const CALENDAR = 'text/calendar';

const availability = {
  zone: text,
  hours: many(record({from: text, to: text})),
  weekdays: many(count),
  blocks: many(record({startsAt: text, endsAt: text})),
  languages: many(text),
};

const freeSlots = {
  access: 'invitee',
  query: shape({zone: zone()}),
  reply: page(record({startsAt: text, zone: text})),
};

const sendCalendar = (reply, name, body) =>
  sendDownload(reply, name, `${CALENDAR}; charset=utf-8`, body);

const ANSWERS = [
  ['accept', 'Accept one of the proposed slots', meetingAcceptInput],
  ['offer', 'Offer other slots, or move a meeting', meetingOfferInput],
  ['decline', 'Decline a request or a move', meetingEndInput],
  ['cancel', 'Cancel a meeting', meetingEndInput],
];

export const meetingRoutes = meetings => [
  route(
    `GET ${E}/meetings`,
    {
      access: 'invitee',
      summary: "List the own meetings and the own stand's",
      reply: page(meeting),
    },
    async ({caller}) => ({items: await meetings.list(caller)}),
  ),
  route(
    `POST ${E}/meetings`,
    {
      access: 'invitee',
      summary: 'Request a meeting with a stand',
      body: meetingRequestInput,
      reply: meeting,
    },
    ({caller, body}) => meetings.request(caller, body),
  ),
  route(
    `GET ${E}/meetings/:id`,
    {access: 'invitee', summary: 'Read a meeting', reply: meeting},
    ({caller, params}) => meetings.one(caller, params.id),
  ),
  ...ANSWERS.map(([name, summary, input]) =>
    route(
      `POST ${E}/meetings/:id/${name}`,
      {access: 'invitee', summary, body: input, reply: meeting},
      ({caller, params, body}) => meetings[name](caller, params.id, body),
    ),
  ),
  route(
    `GET ${E}/meetings-outside`,
    {
      access: 'organiser',
      summary: 'List the meetings that other event times would cancel',
      query: shape({startsAt: instant(), endsAt: instant()}),
      reply: page(record(outline)),
    },
    async ({caller, query}) => ({
      items: await meetings.outside({...caller.event, ...query}),
    }),
  ),
];

export const calendarRoutes = meetings => [
  route(
    `GET ${E}/meetings/:id/calendar.ics`,
    {access: 'invitee', summary: 'Export a meeting', produces: CALENDAR},
    async ({caller, params}, reply) =>
      sendCalendar(
        reply,
        'meeting.ics',
        await meetings.calendarOf(caller, params.id),
      ),
  ),
  route(
    `GET ${E}/agenda.ics`,
    {access: 'invitee', summary: 'Export the own agenda', produces: CALENDAR},
    async ({caller}, reply) =>
      sendCalendar(reply, 'agenda.ics', await meetings.agenda(caller)),
  ),
];

export const diaryRoutes = meetings => [
  route(
    `GET ${E}/exhibitors/:exhibitorId/slots`,
    {...freeSlots, summary: 'List free slots with a stand, best first'},
    async ({caller, params, query}) => ({
      items: await meetings.slotsAt(caller, params.exhibitorId, query.zone),
    }),
  ),
  route(
    `GET ${E}/meetings/:id/slots`,
    {...freeSlots, summary: 'List other free slots for a meeting, best first'},
    async ({caller, params, query}) => ({
      items: await meetings.slotsInstead(caller, params.id, query.zone),
    }),
  ),
  route(
    `GET ${E}/exhibitors/:exhibitorId/staffing`,
    {
      access: 'invitee',
      summary: 'Say when a stand is next staffed, and in which languages',
      reply: record({
        nextStaffedAt: maybeText,
        languages: many(text),
        zone: text,
      }),
    },
    ({caller, params}) => meetings.staffing(caller, params.exhibitorId),
  ),
  route(
    `GET ${E}/availability`,
    {
      access: 'exhibitor',
      summary: "List the own team's availability",
      reply: page(record({userId: text, name: text, ...availability})),
    },
    async ({caller}) => ({items: await meetings.team(caller)}),
  ),
  route(
    `PUT ${E}/availability`,
    {
      access: 'exhibitor',
      summary: 'Set the own availability',
      body: availabilityInput,
      reply: record(availability),
    },
    ({caller, body}) => meetings.saveAvailability(caller, body),
  ),
];
