import {importRoutes} from './import/routes.js';
import {invitationRoutes} from './invitationRoutes.js';
import {eventRoutes} from './routes.js';
import {createEvents} from './service.js';

export default {
  name: 'events',
  createService: createEvents,
  routes: services =>
    [eventRoutes, invitationRoutes, importRoutes].flatMap(routes =>
      routes(services),
    ),
};
