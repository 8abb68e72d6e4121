import {buildingRoutes} from './buildingRoutes.js';
import {organisingRoutes} from './organisingRoutes.js';
import {createStands} from './service.js';
import {standSocketEvents} from './socketEvents.js';
import {visitingRoutes} from './visitingRoutes.js';

export default {
  name: 'stands',
  createService: createStands,
  routes: services =>
    [visitingRoutes, buildingRoutes, organisingRoutes].flatMap(routes =>
      routes(services),
    ),
  socketEvents: standSocketEvents,
};
