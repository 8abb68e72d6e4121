import {FIGURES, statsFileInput, statsInput} from '@exhibition/rules/stats';
import {batchInput} from '@exhibition/rules/visits';
import {
  anyRecord,
  count,
  many,
  page,
  record,
  sendCsv,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {standTable, timeTable, visitorTable} from './tables.js';

const STATS = '/events/:eventId/stats';

const figures = Object.fromEntries(FIGURES.map(figure => [figure, count]));
const stand = record({id: text, companyName: text, ...figures});

const view = page(record({start: text, ...figures}), {
  timezone: text,
  isRecounting: yesNo,
  totals: record(figures),
  topProducts: many(
    record({
      id: text,
      name: text,
      translations: anyRecord,
      companyName: text,
      productViews: count,
    }),
  ),
  topStands: many(stand),
  visitors: many(
    record({userId: text, name: text, title: text, company: text}),
  ),
  visitorCount: count,
});

const asFile = {query: statsFileInput, produces: 'text/csv'};

export const statsRoutes = ({stats}) => [
  route(
    'POST /analytics',
    {
      access: 'invitee',
      summary: 'Report stand visits and product views',
      body: batchInput,
    },
    ({caller, body}) => stats.report(caller, body.events),
  ),
  route(
    `GET ${STATS}`,
    {
      access: 'invitee',
      query: statsInput,
      summary: "Read your stand's figures, or as an organiser any",
      reply: view,
    },
    ({caller, query}) => stats.read(caller, query),
  ),
  route(
    `GET ${STATS}.csv`,
    {
      access: 'invitee',
      summary: 'Download those figures by day or hour',
      ...asFile,
    },
    async ({caller, query}, reply) => {
      const items = await stats.itemsToExport(caller, query);
      return sendCsv(
        reply,
        'stats.csv',
        timeTable(items, query, caller.event.timezone),
      );
    },
  ),
  route(
    `GET ${STATS}/visitors.csv`,
    {
      access: 'invitee',
      summary: 'Download the visitors who agreed to be named',
      ...asFile,
    },
    async ({caller, query}, reply) =>
      sendCsv(
        reply,
        'visitors.csv',
        visitorTable(await stats.visitors(caller, query), query),
      ),
  ),
  route(
    `GET ${STATS}/stands`,
    {
      access: 'organiser',
      summary: 'List every stand with its totals',
      reply: page(stand),
    },
    async ({caller}) => ({items: await stats.stands(caller)}),
  ),
  route(
    `GET ${STATS}/stands.csv`,
    {
      access: 'organiser',
      summary: "Download every stand's totals",
      ...asFile,
    },
    async ({caller, query}, reply) =>
      sendCsv(
        reply,
        'stands.csv',
        standTable(await stats.standsToExport(caller), query),
      ),
  ),
];
