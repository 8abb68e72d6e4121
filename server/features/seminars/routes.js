import {
  moderationInput,
  newSeminarInput,
  questionInput,
  seminarChangeInput,
} from '@exhibition/rules/seminars';
import {page} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {question, seminar} from './replies.js';

const ALL = '/events/:eventId/seminars';
const ONE = `${ALL}/:seminarId`;

export const scheduleRoutes = seminars => [
  route(
    `GET ${ALL}`,
    {access: 'invitee', summary: 'List the schedule', reply: page(seminar)},
    async ({caller}) => ({items: await seminars.list(caller)}),
  ),
  route(
    `POST ${ALL}`,
    {
      access: 'organiser',
      summary: 'Add a seminar',
      body: newSeminarInput,
      reply: seminar,
    },
    ({caller, body}) => seminars.create(caller, body),
  ),
  route(
    `GET ${ONE}`,
    {access: 'invitee', summary: 'Read a seminar', reply: seminar},
    ({caller, params}) => seminars.one(caller, params.seminarId),
  ),
  route(
    `PATCH ${ONE}`,
    {
      access: 'organiser',
      summary: 'Change or move a seminar',
      body: seminarChangeInput,
      reply: seminar,
    },
    ({caller, params, body}) => seminars.update(caller, params.seminarId, body),
  ),
  route(
    `DELETE ${ONE}`,
    {access: 'organiser', summary: 'Delete a seminar'},
    ({caller, params}) => seminars.remove(caller, params.seminarId),
  ),
  ...[
    ['start', 'Start a seminar, as its host'],
    ['stop', 'End a seminar for good, as its host'],
  ].map(([name, summary]) =>
    route(
      `POST ${ONE}/${name}`,
      {access: 'invitee', summary, reply: seminar},
      ({caller, params}) => seminars[name](caller, params.seminarId),
    ),
  ),
  ...[
    ['PUT', 'Add a seminar to the own agenda'],
    ['DELETE', 'Take a seminar off the own agenda'],
  ].map(([method, summary]) =>
    route(
      `${method} ${ONE}/saved`,
      {access: 'invitee', summary},
      ({caller, params}) =>
        seminars.setSaved(caller, params.seminarId, method === 'PUT'),
    ),
  ),
];

export const questionRoutes = questions => [
  route(
    `GET ${ONE}/questions`,
    {
      access: 'invitee',
      summary: "List a seminar's questions, top first",
      reply: page(question),
    },
    async ({caller, params}) => ({
      items: await questions.list(caller, params.seminarId),
    }),
  ),
  route(
    `POST ${ONE}/questions`,
    {
      access: 'invitee',
      summary: 'Ask a question in a live seminar',
      body: questionInput,
      reply: question,
    },
    ({caller, params, body}) => questions.ask(caller, params.seminarId, body),
  ),
  route(
    `PATCH ${ONE}/questions/:id`,
    {
      access: 'invitee',
      summary: 'Mark a question answered or hidden, as a host',
      body: moderationInput,
      reply: question,
    },
    ({caller, params, body}) =>
      questions.moderate(caller, params.seminarId, params.id, body),
  ),
  ...[
    ['PUT', 'Vote for a question'],
    ['DELETE', 'Take the own vote back'],
  ].map(([method, summary]) =>
    route(
      `${method} ${ONE}/questions/:id/vote`,
      {access: 'invitee', summary, reply: question},
      ({caller, params}) =>
        questions.vote(caller, params.seminarId, params.id, method === 'PUT'),
    ),
  ),
];
