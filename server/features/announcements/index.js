import {
  announcementChangeInput,
  announcementsReadInput,
  newAnnouncementInput,
} from '@exhibition/rules/announcements';
import {
  anyRecord,
  count,
  page,
  record,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {createAnnouncements} from './service.js';

const PATH = '/events/:eventId/announcements';

const announcement = record({
  id: text,
  audience: text,
  title: text,
  text,
  translations: anyRecord,
  at: text,
  version: count,
  read: yesNo,
});

const routes = ({announcements}) => [
  route(
    `GET ${PATH}`,
    {
      access: 'invitee',
      summary: 'List the announcements for the own role',
      reply: page(announcement),
    },
    ({caller}) => announcements.list(caller),
  ),
  route(
    `POST ${PATH}/read`,
    {
      access: 'invitee',
      summary: 'Mark announcements as read',
      body: announcementsReadInput,
    },
    ({caller, body}) => announcements.markRead(caller, body.ids),
  ),
  route(
    `POST ${PATH}`,
    {
      access: 'organiser',
      summary: 'Send an announcement',
      body: newAnnouncementInput,
      reply: announcement,
    },
    ({caller, body}) => announcements.create(caller, body),
  ),
  route(
    `PATCH ${PATH}/:id`,
    {
      access: 'organiser',
      summary: 'Correct an announcement',
      body: announcementChangeInput,
      reply: announcement,
    },
    ({caller, params, body}) => announcements.update(caller, params.id, body),
  ),
  route(
    `DELETE ${PATH}/:id`,
    {access: 'organiser', summary: 'Withdraw an announcement'},
    async ({caller, params}) => {
      await announcements.remove(caller, params.id);
    },
  ),
];

export default {
  name: 'announcements',
  createService: createAnnouncements,
  routes,
};
