import {fileRoutes} from './routes.js';
import {createFiles} from './service.js';

export default {name: 'files', createService: createFiles, routes: fileRoutes};
