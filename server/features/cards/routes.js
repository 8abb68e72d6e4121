import {
  cardInput,
  exportInput,
  noteInput,
  swapInput,
} from '@exhibition/rules/cards';
import {integer, line, shape} from '@exhibition/rules/schema';
import {QUERY_LENGTH} from '@exhibition/rules/standSearch';
import {page, record, sendCsv, sendDownload, text} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import * as replies from './replies.js';
import {contactTable} from './tables.js';
import {VCARD_TYPE} from './vcard.js';

const E = '/events/:eventId';

export const offsetInput = integer().min(0).max(1_000_000);

const forInvitees = (name, summary, options, handler) =>
  route(name, {access: 'invitee', summary, ...options}, handler);

export const cardRoutes = ({ownCards, codes, contacts, vcards}) => [
  forInvitees(
    `GET ${E}/card`,
    'Read your own card',
    {reply: replies.ownCard},
    ({caller}) => ownCards.read(caller),
  ),
  forInvitees(
    `POST ${E}/card`,
    'Make a new card after deleting yours',
    {reply: replies.ownCard},
    ({caller}) => ownCards.start(caller),
  ),
  forInvitees(
    `PUT ${E}/card`,
    'Change any fields of your own card',
    {body: cardInput, reply: replies.ownCard},
    ({caller, body}) => ownCards.change(caller, body),
  ),
  forInvitees(
    `POST ${E}/card/code`,
    'Get a code that swaps cards with whoever enters it',
    {reply: record({code: text, expiresAt: text})},
    ({caller}) => codes.issue(caller),
  ),
  forInvitees(
    `GET ${E}/card/holders`,
    'List the stands that have your card from a swap',
    {reply: page(replies.holder)},
    async ({caller}) => ({items: await contacts.holders(caller)}),
  ),
  forInvitees(
    `DELETE ${E}/card/holders/:exhibitorId`,
    'End your swaps with a stand',
    {},
    ({caller, params}) => contacts.takeBack(caller, params.exhibitorId),
  ),
  forInvitees(
    `GET ${E}/cards/:userId`,
    'Read a card that was shared with you',
    {reply: replies.card},
    ({caller, params}) => contacts.card(caller, params.userId),
  ),
  forInvitees(
    `GET ${E}/cards/:userId/card.vcf`,
    'Download your own card, or one shared with you',
    {produces: 'text/vcard'},
    async ({caller, params}, reply) => {
      const card = await contacts.card(caller, params.userId);
      const file = await vcards(caller, [{card}]);
      return sendDownload(reply, 'card.vcf', VCARD_TYPE, file);
    },
  ),
];

export const swapRoutes = ({swaps}) => [
  forInvitees(
    `GET ${E}/swaps`,
    'List open swap requests',
    {reply: replies.requests},
    ({caller}) => swaps.requests(caller),
  ),
  forInvitees(
    `POST ${E}/swaps`,
    'Swap cards by a code, or ask a person or a stand to',
    {live: true, body: swapInput, reply: replies.swap},
    ({caller, body}) => swaps.start(caller, body),
  ),
  forInvitees(
    `POST ${E}/swaps/:id/accept`,
    'Accept a swap request',
    {live: true, reply: replies.swap},
    ({caller, params}) => swaps.accept(caller, params.id),
  ),
  forInvitees(
    `POST ${E}/swaps/:id/decline`,
    'Decline a swap request',
    {reply: replies.swap},
    ({caller, params}) => swaps.decline(caller, params.id),
  ),
  forInvitees(
    `DELETE ${E}/swaps/:id`,
    'Withdraw your swap request',
    {},
    ({caller, params}) => swaps.withdraw(caller, params.id),
  ),
];

export const contactRoutes = ({contacts, vcards}) => [
  forInvitees(
    `GET ${E}/contacts`,
    'List your contacts',
    {reply: page(replies.contact)},
    async ({caller}) => ({items: await contacts.list(caller)}),
  ),
  forInvitees(
    `GET ${E}/contacts.vcf`,
    'Download your contacts for an address book',
    {produces: 'text/vcard'},
    async ({caller}, reply) => {
      const file = await vcards(caller, await contacts.list(caller));
      return sendDownload(reply, 'contacts.vcf', VCARD_TYPE, file);
    },
  ),
  forInvitees(
    `GET ${E}/contacts.csv`,
    'Download your contacts as a table',
    {query: exportInput, produces: 'text/csv'},
    async ({caller, query}, reply) => {
      const {headings, row} = contactTable(query);
      const rows = (await contacts.list(caller)).map(row);
      return sendCsv(reply, 'contacts.csv', [headings, ...rows]);
    },
  ),
  forInvitees(
    `PUT ${E}/contacts/:userId/note`,
    'Write your private note on a contact',
    {body: noteInput, reply: record({note: text})},
    ({caller, params, body}) => contacts.writeNote(caller, params.userId, body),
  ),
  forInvitees(
    `DELETE ${E}/contacts/:userId`,
    'Remove a contact, for both sides',
    {},
    ({caller, params}) => contacts.remove(caller, params.userId),
  ),
];

export const directoryRoutes = ({directory}) => [
  forInvitees(
    `GET ${E}/directory`,
    'Search the people who are listed',
    {
      query: shape({q: line(QUERY_LENGTH), cursor: offsetInput}),
      reply: page(replies.listedPerson),
    },
    ({caller, query}) => directory.search(caller, query),
  ),
  forInvitees(
    `GET ${E}/suggestions`,
    'List stands and people that match your interests',
    {reply: replies.suggestions},
    ({caller}) => directory.suggestions(caller),
  ),
];
