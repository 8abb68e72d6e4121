import {noticeSettingsInput, noticesReadInput} from '@exhibition/rules/notices';
import {shape} from '@exhibition/rules/schema';
import {cursorInput} from '../../core/pages.js';
import {
  anyRecord,
  count,
  many,
  page,
  record,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {createNotices} from './service.js';

const notice = record({
  id: text,
  kind: text,
  subjectId: text,
  data: anyRecord,
  at: text,
  read: yesNo,
});

const settings = record({muted: many(text), mail: yesNo, canMail: yesNo});

const routes = ({notices}) => [
  route(
    'GET /events/:eventId/notices',
    {
      access: 'invitee',
      summary: 'List the own notices',
      query: shape({cursor: cursorInput}),
      reply: page(notice, {unread: count}),
    },
    ({caller, query}) => notices.list(caller, query.cursor),
  ),
  route(
    'POST /events/:eventId/notices/read',
    {
      access: 'invitee',
      summary: 'Mark notices as read',
      body: noticesReadInput,
    },
    ({caller, body}) => notices.markRead(caller, body.ids),
  ),
  route(
    'GET /me/notice-settings',
    {
      access: 'signedIn',
      summary: 'Read the own notice settings',
      reply: settings,
    },
    ({caller}) => notices.settingsOf(caller.userId),
  ),
  route(
    'PATCH /me/notice-settings',
    {
      access: 'signedIn',
      summary: 'Change the own notice settings',
      body: noticeSettingsInput,
      reply: settings,
    },
    ({caller, body}) => notices.changeSettings(caller.userId, body),
  ),
];

export default {name: 'notices', createService: createNotices, routes};
