import {changingSeminar, seminarPath, seminarsApi} from './seminars';

export const {useSaveSeminarMutation, useDeleteSeminarMutation} =
  seminarsApi.injectEndpoints({
    endpoints: build => ({
      saveSeminar: build.mutation(
        changingSeminar(({eventId, id, data}) =>
          id
            ? {method: 'patch', url: seminarPath({eventId, id}), data}
            : {method: 'post', url: `/events/${eventId}/seminars`, data},
        ),
      ),
      deleteSeminar: build.mutation({
        query: seminar => ({method: 'delete', url: seminarPath(seminar)}),
        invalidatesTags: ['Seminars'],
      }),
    }),
  });
