import {api} from './api';

export const {useLazyMeetingsOutsideQuery} = api.injectEndpoints({
  endpoints: build => ({
    meetingsOutside: build.query({
      query: ({eventId, ...params}) => ({
        url: `/events/${eventId}/meetings-outside`,
        params,
      }),
    }),
  }),
});
