import {sendDownload} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {createPrivacy} from './service.js';

const routes = ({privacy}) => [
  route(
    'GET /me/data',
    {
      access: 'signedIn',
      summary: 'Download what is stored about you',
      produces: 'application/json',
    },
    async ({caller}, reply) =>
      sendDownload(
        reply,
        'my-data.json',
        'application/json; charset=utf-8',
        JSON.stringify(await privacy.gather(caller.userId), null, 2),
      ),
  ),
  route(
    'DELETE /me/content',
    {
      access: 'signedIn',
      summary: 'Delete your cards, questions, notes and favourites',
    },
    ({caller}) => privacy.erase(caller.userId),
  ),
];

export default {name: 'privacy', createService: createPrivacy, routes};
