import {record, text} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {createSample} from './service.js';

// To anyone but a server admin or one of its organisers, the sample show is not found.
const routes = ({sample}) => [
  route(
    'GET /sample-show',
    {
      access: 'signedIn',
      summary: 'Find the sample show',
      reply: record({id: text, name: text}),
    },
    ({caller}) => sample.manageable(caller),
  ),
  route(
    'DELETE /sample-show',
    {access: 'signedIn', summary: 'Remove the sample show for good'},
    ({caller}) => sample.remove(caller),
  ),
];

export default {name: 'sample', createService: createSample, routes};
