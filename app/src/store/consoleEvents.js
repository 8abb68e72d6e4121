import {api} from './api';

export const {
  useCreateEventMutation,
  useChangeEventMutation,
  useSampleShowQuery,
  useRemoveSampleShowMutation,
  useReissuePasswordMutation,
} = api
  .enhanceEndpoints({addTagTypes: ['Event', 'SampleShow']})
  .injectEndpoints({
    endpoints: build => ({
      createEvent: build.mutation({
        query: data => ({method: 'post', url: '/events', data}),
        invalidatesTags: ['Event'],
      }),
      changeEvent: build.mutation({
        query: ({eventId, ...data}) => ({
          method: 'patch',
          url: `/events/${eventId}`,
          data,
        }),
        invalidatesTags: ['Event'],
      }),
      sampleShow: build.query({
        query: () => '/sample-show',
        providesTags: ['SampleShow'],
      }),
      removeSampleShow: build.mutation({
        query: () => ({method: 'delete', url: '/sample-show', timeout: 0}),
        invalidatesTags: ['Event', 'SampleShow'],
      }),
      reissuePassword: build.mutation({
        query: data => ({method: 'post', url: '/accounts/reissue', data}),
      }),
    }),
  });
