import {batchInput} from '@exhibition/rules/visits';
import {route} from '../../core/routes.js';
import {createStats} from './service.js';

const routes = ({stats}) => [
  route(
    'POST /analytics',
    {
      access: 'invitee',
      summary: 'Report stand visits and product views',
      body: batchInput,
    },
    ({caller, body}) => stats.report(caller, body.events),
  ),
];

export default {name: 'stats', createService: createStats, routes};
