import {
  categoryChangeInput,
  newCategoryInput,
  standPositionInput,
} from '@exhibition/rules/stands';
import {page} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {listRoutes} from './listRoutes.js';
import {category, rosterEntry} from './shapes.js';

const access = 'organiser';

export const organisingRoutes = ({stands}) => [
  route(
    'GET /events/:eventId/exhibitors/all',
    {
      access,
      summary: 'List all stands, published or not',
      reply: page(rosterEntry),
    },
    async ({caller}) => ({
      items: await stands.roster.list(caller.eventId),
    }),
  ),
  route(
    'DELETE /events/:eventId/exhibitors/:exhibitorId',
    {access, summary: 'Remove a stand that has no staff'},
    ({caller, params}) =>
      stands.roster.remove(caller.eventId, params.exhibitorId),
  ),
  route(
    'PUT /events/:eventId/exhibitors/:exhibitorId/position',
    {
      access,
      summary: 'Move a stand, or swap it with the one that is there',
      body: standPositionInput,
    },
    ({caller, params, body}) =>
      stands.roster.move(caller.eventId, params.exhibitorId, body),
  ),
  route(
    'DELETE /events/:eventId/exhibitors/:exhibitorId/publication',
    {access, summary: 'Unpublish a stand as an organiser'},
    ({caller, params}) =>
      stands.roster.unpublish(caller.eventId, params.exhibitorId),
  ),
  ...listRoutes('/events/:eventId/categories', stands.categories, {
    access,
    noun: 'category',
    newInput: newCategoryInput,
    changeInput: categoryChangeInput,
    reply: category,
  }),
];
