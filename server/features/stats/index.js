import {statsRoutes} from './routes.js';
import {createStats} from './service.js';

export default {name: 'stats', createService: createStats, routes: statsRoutes};
