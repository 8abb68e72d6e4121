import {calendarRoutes, diaryRoutes, meetingRoutes} from './routes.js';
import {createMeetings} from './service.js';

export default {
  name: 'meetings',
  createService: createMeetings,
  routes: ({meetings}) =>
    [meetingRoutes, calendarRoutes, diaryRoutes].flatMap(routes =>
      routes(meetings),
    ),
};
