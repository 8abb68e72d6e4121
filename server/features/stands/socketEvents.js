import {id, shape} from '@exhibition/rules/schema';
import {socketEvent} from '../../core/realtime.js';
import {found} from '../../core/replies.js';
import {hallInput} from './visitingRoutes.js';

const access = 'invitee';

export const standSocketEvents = ({stands}) => [
  socketEvent('hall:watch', {access, payload: hallInput}, ({socket, payload}) =>
    stands.watchHall(socket, payload.language),
  ),
  socketEvent('hall:unwatch', {access}, ({socket}) =>
    stands.unwatchHall(socket),
  ),
  socketEvent(
    'stand:watch',
    {
      access,
      payload: shape({exhibitorId: id().required()}),
      prepare: async ({caller, payload}) =>
        found(await stands.canSee(caller, payload.exhibitorId)),
    },
    ({socket, payload}) => stands.watchStands(socket, [payload.exhibitorId]),
  ),
  socketEvent('stand:unwatch', {access}, ({socket}) => {
    stands.watchStands(socket, []);
  }),
];
