import {api} from './api';

export const {useReportsInfiniteQuery, useResolveReportMutation} = api
  .enhanceEndpoints({addTagTypes: ['Report', 'Invitation']})
  .injectEndpoints({
    endpoints: build => ({
      reports: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: page => page.next,
        },
        query: ({queryArg: {eventId, resolved}, pageParam: cursor}) => ({
          url: `/events/${eventId}/reports`,
          params: {resolved, cursor},
        }),
        // Each shows whether its sender is still invited.
        providesTags: ['Report', 'Invitation'],
      }),
      resolveReport: build.mutation({
        query: ({eventId, id, resolved}) => ({
          method: 'patch',
          url: `/events/${eventId}/reports/${id}`,
          data: {resolved},
        }),
        invalidatesTags: ['Report'],
      }),
    }),
  });
