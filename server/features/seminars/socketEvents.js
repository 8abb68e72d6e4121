import {flag, id, shape} from '@exhibition/rules/schema';
import {socketEvent} from '../../core/realtime.js';
import {found} from '../../core/replies.js';

const access = 'invitee';

export const seminarSocketEvents = ({seminars}) => [
  socketEvent(
    'seminar:watch',
    {
      access,
      payload: shape({seminarId: id().required()}),
      prepare: async ({caller, payload}) =>
        found(await seminars.find(caller.eventId, payload.seminarId)),
    },
    ({socket, prepared}) =>
      socket.connected && seminars.watch(socket, prepared),
  ),
  socketEvent('seminar:unwatch', {access}, ({socket}) =>
    seminars.unwatch(socket),
  ),
  socketEvent(
    'question:upvote',
    {
      access,
      payload: shape({
        seminarId: id().required(),
        questionId: id().required(),
        voted: flag().default(true),
      }),
    },
    async ({caller, payload: {seminarId, questionId, voted}}) => ({
      question: await seminars.questions.vote(
        caller,
        seminarId,
        questionId,
        voted,
      ),
    }),
  ),
];
