import {chatRoutes} from './routes.js';
import {createChat} from './service.js';
import {chatSocketEvents} from './socketEvents.js';

export default {
  name: 'chat',
  createService: createChat,
  routes: chatRoutes,
  socketEvents: chatSocketEvents,
};
