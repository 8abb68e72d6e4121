import {leadRoutes} from './leadRoutes.js';
import {
  cardRoutes,
  contactRoutes,
  directoryRoutes,
  swapRoutes,
} from './routes.js';
import {createCards} from './service.js';

export default {
  name: 'cards',
  createService: createCards,
  routes: ({cards}) =>
    [
      cardRoutes,
      swapRoutes,
      contactRoutes,
      directoryRoutes,
      leadRoutes,
    ].flatMap(routes => routes(cards)),
};
