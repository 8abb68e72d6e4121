import {exportInput} from '@exhibition/rules/cards';
import {leadChangeInput, leadFilterInput} from '@exhibition/rules/cardsLeads';
import {isRightToLeft} from '@exhibition/rules/languages';
import {shape} from '@exhibition/rules/schema';
import {count, page, sendCsv, sendDownload} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import * as replies from './replies.js';
import {offsetInput} from './routes.js';
import {leadTable} from './tables.js';
import {XLSX_TYPE, writeWorkbook} from './workbook.js';

const LEADS = '/events/:eventId/exhibitors/:exhibitorId/leads';

const fileInput = shape({...leadFilterInput.fields, ...exportInput.fields});

const forStaff = (name, summary, options, handler) =>
  route(name, {access: 'standStaff', summary, ...options}, handler);

export const leadRoutes = ({leads}) => [
  forStaff(
    `GET ${LEADS}`,
    "List a stand's leads",
    {
      query: shape({...leadFilterInput.fields, cursor: offsetInput}),
      reply: page(replies.lead, {total: count}),
    },
    ({caller, query}) => leads.list(caller, query),
  ),
  forStaff(
    `GET ${LEADS}.csv`,
    "Download a stand's leads as CSV",
    {query: fileInput, produces: 'text/csv'},
    async ({caller, query}, reply) => {
      const {headings, row} = leadTable(query);
      const rows = await leads.all(caller, query, row);
      return sendCsv(reply, 'leads.csv', [headings, ...rows]);
    },
  ),
  forStaff(
    `GET ${LEADS}.xlsx`,
    "Download a stand's leads as a workbook",
    {query: fileInput, produces: XLSX_TYPE},
    async ({caller, query}, reply) => {
      const {title, headings, row} = leadTable(query);
      const file = await writeWorkbook(
        {sheet: title, headings, rightToLeft: isRightToLeft(query.language)},
        await leads.all(caller, query, row),
      );
      return sendDownload(reply, 'leads.xlsx', XLSX_TYPE, file);
    },
  ),
  forStaff(
    `GET ${LEADS}/choices`,
    'List the tags in use and the possible owners',
    {reply: replies.leadChoices},
    ({caller}) => leads.choices(caller),
  ),
  forStaff(
    `GET ${LEADS}/:userId`,
    'Read one lead',
    {reply: replies.lead},
    ({caller, params}) => leads.one(caller, params.userId),
  ),
  forStaff(
    `PATCH ${LEADS}/:userId`,
    'Rate, tag, assign or annotate a lead',
    {body: leadChangeInput, reply: replies.lead},
    ({caller, params, body}) => leads.change(caller, params.userId, body),
  ),
];
