import {standEditorApi} from './standEditor';

const categoriesOf = eventId => `/events/${eventId}/categories`;

export const {
  useAllStandsQuery,
  useDeleteStandMutation,
  useMoveStandMutation,
  useTakeStandDownMutation,
  useSaveCategoryMutation,
  useDeleteCategoryMutation,
} = standEditorApi
  .enhanceEndpoints({addTagTypes: ['Invitation', 'Event']})
  .injectEndpoints({
    endpoints: build => ({
      // Stands come from invitations, and so do their staff.
      allStands: build.query({
        query: ({eventId}) => `/events/${eventId}/exhibitors/all`,
        providesTags: ['Invitation', 'Event'],
      }),
      deleteStand: build.mutation({
        query: ({eventId, id}) => ({
          method: 'DELETE',
          url: `/events/${eventId}/exhibitors/${id}`,
        }),
        invalidatesTags: ['Invitation'],
      }),
      moveStand: build.mutation({
        query: ({eventId, id, cell}) => ({
          method: 'PUT',
          url: `/events/${eventId}/exhibitors/${id}/position`,
          data: cell,
        }),
        invalidatesTags: ['Invitation'],
      }),
      takeStandDown: build.mutation({
        query: ({eventId, id}) => ({
          method: 'DELETE',
          url: `/events/${eventId}/exhibitors/${id}/publication`,
        }),
        invalidatesTags: ['Invitation'],
      }),
      saveCategory: build.mutation({
        query: ({eventId, id, data}) =>
          id
            ? {method: 'PATCH', url: `${categoriesOf(eventId)}/${id}`, data}
            : {method: 'POST', url: categoriesOf(eventId), data},
        invalidatesTags: ['Categories'],
      }),
      deleteCategory: build.mutation({
        query: ({eventId, id}) => ({
          method: 'DELETE',
          url: `${categoriesOf(eventId)}/${id}`,
        }),
        invalidatesTags: ['Categories'],
      }),
    }),
  });
