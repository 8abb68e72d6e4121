import {roomInputs, roomTokenInput} from '@exhibition/rules/rooms';
import {count, record, text} from '../../core/replies.js';
import {socketEvent} from '../../core/realtime.js';
import {route} from '../../core/routes.js';
import {createRooms} from './service.js';

const WAYS_OUT = ['leave', 'release', 'decline'];

const routes = ({rooms}) => [
  route(
    'POST /rooms/token',
    {
      access: 'invitee',
      live: true,
      summary: 'Hold a seat in a video room',
      body: roomTokenInput,
      reply: record({token: text, roomName: text}),
    },
    ({caller, body}) => rooms.issueToken(caller, body),
  ),
  route(
    'GET /events/:eventId/rooms/:roomName',
    {
      access: 'invitee',
      live: true,
      summary: 'Name a video room and count its people',
      reply: record({title: text, people: count}),
    },
    ({caller, params}) => rooms.lookInto(caller, params.roomName),
  ),
];

// Being invited only opens the door: each handler checks the caller's seat.
const socketEvents = ({rooms}) =>
  Object.entries(roomInputs).map(([name, payload]) =>
    socketEvent(
      `room:${name}`,
      {access: 'invitee', live: !WAYS_OUT.includes(name), payload},
      rooms.actions[name],
    ),
  );

export default {
  name: 'rooms',
  createService: createRooms,
  routes,
  socketEvents,
};
