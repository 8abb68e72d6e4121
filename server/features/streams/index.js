import {captionRoutes, playerRoutes, streamRoutes} from './routes.js';
import {createStreams} from './service.js';
import {streamSocketEvents} from './socketEvents.js';

export default {
  name: 'streams',
  createService: createStreams,
  routes: services =>
    [streamRoutes, captionRoutes, playerRoutes].flatMap(routes =>
      routes(services),
    ),
  socketEvents: streamSocketEvents,
};
