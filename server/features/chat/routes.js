import {
  INBOX_FILTERS,
  assignmentInput,
  conversationInput,
  readInput,
  reportChangeInput,
  reportInput,
  savedReplyChangeInput,
  savedReplyInput,
} from '@exhibition/rules/chat';
import {choice, flag, id, line, shape} from '@exhibition/rules/schema';
import {cursorInput} from '../../core/pages.js';
import {count, page, record} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {conversation, member, message, report, savedReply} from './replies.js';

const LIST = '/events/:eventId/conversations';
const ONE = `${LIST}/:id`;
const STAND = '/events/:eventId/exhibitors/:exhibitorId';

const seq = readInput.fields.seq.optional();
const inboxQuery = shape({
  filter: choice(INBOX_FILTERS),
  q: line(200),
  exhibitorId: id(),
  cursor: cursorInput,
});

function conversationRoutes({inbox, pairs, conversations, messages}) {
  const access = 'invitee';
  const changing = (name, options, change) =>
    route(
      name,
      {access, ...options, reply: conversation},
      async ({caller, params, body}) => {
        await change(caller, params.id, body);
        return inbox.one(caller, params.id);
      },
    );
  return [
    route(
      `GET ${LIST}`,
      {
        access,
        summary: 'List the own conversations',
        query: inboxQuery,
        reply: page(conversation),
      },
      ({caller, query}) => inbox.list(caller, query),
    ),
    route(
      `GET ${LIST}/summary`,
      {
        access,
        summary: 'Count unread and unanswered conversations',
        reply: record({unread: count, unanswered: count}),
      },
      ({caller}) => inbox.summary(caller),
    ),
    route(
      `POST ${LIST}`,
      {
        access,
        live: true,
        summary: 'Find or start a conversation',
        body: conversationInput,
        reply: conversation,
      },
      async ({caller, body}) =>
        inbox.one(caller, await pairs.open(caller, body)),
    ),
    route(
      `GET ${ONE}`,
      {access, summary: 'Read a conversation', reply: conversation},
      ({caller, params}) => inbox.one(caller, params.id),
    ),
    route(
      `GET ${ONE}/messages`,
      {
        access,
        summary: 'List messages',
        query: shape({after: seq, before: seq, cursor: seq}),
        reply: page(message),
      },
      ({caller, params, query}) => messages.list(caller, params.id, query),
    ),
    route(
      `GET ${ONE}/files`,
      {
        access,
        summary: 'List shared files',
        query: shape({cursor: seq}),
        reply: page(message),
      },
      ({caller, params, query}) =>
        messages.listFiles(caller, params.id, query.cursor),
    ),
    route(
      `PUT ${ONE}/read`,
      {access, summary: 'Mark messages as read', body: readInput},
      ({caller, params, body}) =>
        conversations.markRead(caller, params.id, body.seq),
    ),
    changing(
      `PUT ${ONE}/assignee`,
      {
        access: 'exhibitor',
        summary: 'Hand a conversation on',
        body: assignmentInput,
      },
      (caller, conversationId, {assigneeId}) =>
        conversations.assign(caller, conversationId, assigneeId),
    ),
    changing(
      `PUT ${ONE}/block`,
      {summary: 'Block the other side'},
      (caller, conversationId) =>
        conversations.setBlocked(caller, conversationId, true),
    ),
    changing(
      `DELETE ${ONE}/block`,
      {summary: 'Unblock the other side'},
      (caller, conversationId) =>
        conversations.setBlocked(caller, conversationId, false),
    ),
  ];
}

function teamRoutes({team}) {
  const access = 'standStaff';
  return [
    route(
      `GET ${STAND}/team`,
      {access, summary: 'List the colleagues', reply: page(member)},
      async ({caller}) => ({
        items: await team.members(caller.exhibitorId),
      }),
    ),
    route(
      `GET ${STAND}/replies`,
      {access, summary: 'List saved replies', reply: page(savedReply)},
      async ({caller}) => ({
        items: await team.replies(caller.exhibitorId),
      }),
    ),
    route(
      `POST ${STAND}/replies`,
      {
        access,
        summary: 'Save a reply',
        body: savedReplyInput,
        reply: savedReply,
      },
      ({caller, body}) => team.addReply(caller.exhibitorId, body),
    ),
    route(
      `PATCH ${STAND}/replies/:id`,
      {
        access,
        summary: 'Change a saved reply',
        body: savedReplyChangeInput,
        reply: savedReply,
      },
      ({caller, params, body}) =>
        team.changeReply(caller.exhibitorId, params.id, body),
    ),
    route(
      `DELETE ${STAND}/replies/:id`,
      {access, summary: 'Delete a saved reply'},
      ({caller, params}) => team.removeReply(caller.exhibitorId, params.id),
    ),
  ];
}

const reportRoutes = ({reports}) => [
  route(
    `POST ${ONE}/reports`,
    {access: 'invitee', summary: 'Report a message', body: reportInput},
    ({caller, params, body}) => reports.file(caller, params.id, body),
  ),
  route(
    'GET /events/:eventId/reports',
    {
      access: 'organiser',
      summary: 'List reported messages',
      query: shape({resolved: flag(), cursor: cursorInput}),
      reply: page(report),
    },
    ({caller, query}) => reports.list(caller.eventId, query),
  ),
  route(
    'PATCH /events/:eventId/reports/:id',
    {
      access: 'organiser',
      summary: 'Resolve or reopen a report',
      body: reportChangeInput,
    },
    ({caller, params, body}) =>
      reports.setResolved(caller.eventId, params.id, body.resolved),
  ),
];

export const chatRoutes = ({chat}) =>
  [conversationRoutes, teamRoutes, reportRoutes].flatMap(routes =>
    routes(chat),
  );
