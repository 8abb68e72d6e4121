import {questionRoutes, scheduleRoutes} from './routes.js';
import {createSeminars} from './service.js';
import {seminarSocketEvents} from './socketEvents.js';

export default {
  name: 'seminars',
  createService: createSeminars,
  routes: ({seminars}) => [
    ...scheduleRoutes(seminars),
    ...questionRoutes(seminars.questions),
  ],
  socketEvents: seminarSocketEvents,
};
