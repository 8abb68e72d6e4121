import {accountRoutes} from './routes.js';
import {createAccounts} from './service.js';

export default {
  name: 'accounts',
  createService: createAccounts,
  routes: accountRoutes,
};
