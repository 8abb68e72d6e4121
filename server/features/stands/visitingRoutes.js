import {language, shape} from '@exhibition/rules/schema';
import {searchInput} from '@exhibition/rules/standSearch';
import {page} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import * as shapes from './shapes.js';

export const hallInput = shape({language: language()});

function sendHallList({headers}, reply, {list, plain, gzipped}) {
  reply.headers({
    etag: `W/"${list.revision}"`,
    // A device may keep it, but must ask before each use, which checks its invitation too.
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (headers['if-none-match']?.includes(`"${list.revision}"`)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return /\bgzip\b/.test(headers['accept-encoding'])
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}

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
      sendHallList(
        request,
        reply,
        await stands.hallList(request.caller.eventId, request.query.language),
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
    {access: 'invitee', summary: 'Read a whole stand', reply: shapes.stand},
    ({caller, params}) => stands.stand(caller, params.exhibitorId),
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
