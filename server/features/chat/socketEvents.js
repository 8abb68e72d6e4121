import {CHAT_LIMITS, messageInput} from '@exhibition/rules/chat';
import {id, listOf, shape, validate} from '@exhibition/rules/schema';
import {socketEvent} from '../../core/realtime.js';

const conversationPayload = shape({conversationId: id().required()});

export const chatSocketEvents = ({chat: {peerPresence, messages}}) => [
  socketEvent(
    'message:send',
    {
      access: 'invitee',
      live: true,
      hasOwnLimit: true,
      payload: messageInput,
      prepare: ({caller, payload}) => messages.prepare(caller, payload),
      // A message whose acknowledgement was lost did arrive, and must not show as refused.
      async whenNotLive({caller, input}) {
        const {value} = validate(messageInput, input);
        const message = value && (await messages.findSent(caller, value));
        return message && {message};
      },
    },
    async ({caller, prepared}) => ({
      message: await messages.send(caller, prepared),
    }),
  ),
  socketEvent(
    'chat:watch',
    {
      access: 'invitee',
      payload: shape({
        conversationIds: listOf(id(), CHAT_LIMITS.watched).required(),
      }),
      // In order, so that the last list sent is the one that holds.
      prepare: ({payload, socket}) =>
        peerPresence.watch(socket, payload.conversationIds),
    },
    ({prepared}) => prepared,
  ),
  socketEvent(
    'chat:typing',
    {access: 'invitee', live: true, payload: conversationPayload},
    ({caller, payload, socket}) =>
      messages.typing(caller, payload.conversationId, socket),
  ),
];
