import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {FIGURES, statsInput} from '@exhibition/rules/stats';
import {offsetLabel, wallClock} from '@exhibition/rules/time';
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

// In English, as in every export, so that a saved spreadsheet keeps working.
const HEADINGS = {
  visits: 'Visits',
  uniqueVisitors: 'Unique visitors',
  cardSwaps: 'Card swaps',
  chatsStarted: 'Chats started',
  productViews: 'Product views',
  seminarAttendance: 'Seminar attendance',
  downloads: 'Downloads',
};

const figureTable = (headings, items, cellsOf) => [
  [...headings, ...FIGURES.map(figure => HEADINGS[figure])],
  ...items.map(item => [
    ...cellsOf(item),
    ...FIGURES.map(figure => item[figure]),
  ]),
];

const forReaders = {access: 'invitee', query: statsInput};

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
      ...forReaders,
      summary: "Read your stand's figures, or as an organiser any",
      reply: view,
    },
    ({caller, query}) => stats.read(caller, query),
  ),
  route(
    `GET ${STATS}.csv`,
    {
      ...forReaders,
      summary: 'Download those figures by day or hour',
      produces: 'text/csv',
    },
    async ({caller, query}, reply) => {
      const {timezone} = caller.event;
      const table = figureTable(
        ['Start', 'Event time', 'Offset'],
        await stats.itemsToExport(caller, query),
        ({start}) => [
          start,
          wallClock(start, timezone).replace('T', ' '),
          offsetLabel(start, timezone),
        ],
      );
      return sendCsv(reply, 'stats.csv', table);
    },
  ),
  route(
    `GET ${STATS}/visitors.csv`,
    {
      ...forReaders,
      summary: 'Download the visitors who agreed to be named',
      produces: 'text/csv',
    },
    async ({caller, query}, reply) =>
      sendCsv(reply, 'visitors.csv', [
        ['Name', 'Job title', 'Company'],
        ...(await stats.visitors(caller, query)).map(({name, title, company}) =>
          [name, title, company].map(withoutDirectionMarks),
        ),
      ]),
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
      produces: 'text/csv',
    },
    async ({caller}, reply) =>
      sendCsv(
        reply,
        'stands.csv',
        figureTable(['Stand'], await stats.standsToExport(caller), row => [
          row.companyName,
        ]),
      ),
  ),
];
