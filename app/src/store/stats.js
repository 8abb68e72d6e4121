import {api} from './api';

export const statsPath = eventId => `/events/${eventId}/stats`;

// Not kept on the device, since the consent behind a name can end at any time.
export const {useStatsQuery, useStandStatsQuery} = api.injectEndpoints({
  endpoints: build => ({
    stats: build.query({
      query: ({eventId, ...params}) => ({url: statsPath(eventId), params}),
      keepUnusedDataFor: 0,
    }),
    standStats: build.query({
      query: ({eventId}) => `${statsPath(eventId)}/stands`,
      keepUnusedDataFor: 0,
    }),
  }),
});
