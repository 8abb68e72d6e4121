import {language, shape} from '@exhibition/rules/schema';
import {searchInput} from '@exhibition/rules/standSearch';
import {page} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {sendPacked} from './packed.js';
import * as shapes from './shapes.js';

export const hallInput = shape({language: language()});

const savingRoutes = (path, param, noun, list) => [
  route(
    `PUT /events/:eventId/saved/${path}/:${param}`,
    {access: 'invitee', summary: `Save a ${noun}`},
    ({caller, params}) => list.add(caller, params[param]),
  ),
  route(
    `DELETE /events/:eventId/saved/${path}/:${param}`,
    {access: 'invitee', summary: `Forget a saved ${noun}`},
    ({caller, params}) => list.remove(caller, params[param]),
  ),
];

export const visitingRoutes = ({stands}) => [
  route(
    'GET /events/:eventId/exhibitors',
    {
      access: 'invitee',
      summary: 'List the published stands',
      query: hallInput,
      reply: shapes.hallList,
      fastify: {compress: false},
    },
    async (request, reply) =>
      sendPacked(
        request,
        reply,
        await stands.packedHall(request.caller.eventId, request.query.language),
      ),
  ),
  route(
    'GET /events/:eventId/exhibitors/search',
    {
      access: 'invitee',
      summary: 'Search descriptions and products in every language',
      query: searchInput,
      reply: shapes.standsAndProducts,
    },
    ({caller, query}) => stands.search(caller.eventId, query.q),
  ),
  route(
    'GET /events/:eventId/exhibitors/:exhibitorId',
    {
      access: 'invitee',
      summary: 'Read a whole stand',
      reply: shapes.stand,
      fastify: {compress: false},
    },
    async (request, reply) => {
      const {caller, params} = request;
      const serialise = stand => reply.serialize(stand);
      return sendPacked(
        request,
        reply,
        await stands.packedStand(caller, params.exhibitorId, serialise),
      );
    },
  ),
  route(
    'GET /events/:eventId/exhibitors/:exhibitorId/products',
    {
      access: 'invitee',
      summary: 'List a stand’s products',
      reply: page(shapes.product),
    },
    async ({caller, params}) => ({
      items: await stands.productsOf(caller, params.exhibitorId),
    }),
  ),
  route(
    'GET /events/:eventId/products/:productId',
    {access: 'invitee', summary: 'Read a product', reply: shapes.product},
    ({caller, params}) => stands.product(caller, params.productId),
  ),
  route(
    'GET /events/:eventId/categories',
    {
      access: 'invitee',
      summary: 'List the categories',
      reply: page(shapes.category),
    },
    async ({caller}) => ({items: await stands.categories.list(caller.eventId)}),
  ),
  route(
    'GET /events/:eventId/saved',
    {
      access: 'invitee',
      summary: 'List saved stands and favourite products',
      reply: shapes.standsAndProducts,
    },
    ({caller}) => stands.saved.list(caller),
  ),
  ...savingRoutes(
    'exhibitors',
    'exhibitorId',
    'stand',
    stands.saved.exhibitors,
  ),
  ...savingRoutes('products', 'productId', 'product', stands.saved.products),
];
