import {api} from './api';
import {selectEvent} from './core';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

const standPath = ({eventId, exhibitorId}) =>
  `/events/${eventId}/exhibitors/${exhibitorId}`;

const patchDraft = ({eventId, exhibitorId}, change) =>
  standEditorApi.util.updateQueryData(
    'standDraft',
    {eventId, exhibitorId},
    change,
  );

/**
 * A write to the stand. `apply(draft, reply, args)` shows its result at once, and the draft is
 * read again after a refusal, which often means that a colleague was quicker.
 */
const writing = (request, apply) => ({
  query(args) {
    const {path, ...config} = request(args);
    return {url: standPath(args) + path, ...config};
  },
  async onQueryStarted(args, {dispatch, queryFulfilled}) {
    const reply = await queryFulfilled.catch(() => undefined);
    if (reply) {
      dispatch(patchDraft(args, draft => apply(draft, reply.data, args)));
    }
  },
  invalidatesTags: (_reply, error) =>
    error?.fields?.category ? ['StandDraft', 'Categories'] : ['StandDraft'],
});

const replaced = (_draft, saved) => saved;

// `list` is `products` or `documents`.
export const standEditorApi = api
  .enhanceEndpoints({addTagTypes: ['StandDraft', 'Categories']})
  .injectEndpoints({
    endpoints: build => ({
      standDraft: build.query({
        query: stand => `${standPath(stand)}/draft`,
        providesTags: ['StandDraft'],
      }),
      categories: build.query({
        query: ({eventId}) => `/events/${eventId}/categories`,
        providesTags: ['Categories'],
      }),
      saveDraft: build.mutation(
        writing(({data}) => ({method: 'PUT', path: '/draft', data}), replaced),
      ),
      publishStand: build.mutation(
        writing(
          ({version}) => ({method: 'POST', path: '/publish', data: {version}}),
          replaced,
        ),
      ),
      unpublishStand: build.mutation(
        writing(
          () => ({method: 'POST', path: '/unpublish', data: {}}),
          replaced,
        ),
      ),
      saveStandItem: build.mutation(
        writing(
          ({list, id, data}) =>
            id
              ? {method: 'PATCH', path: `/${list}/${id}`, data}
              : {method: 'POST', path: `/${list}`, data},
          (draft, item, {list}) => {
            const index = draft[list].findIndex(({id}) => id === item.id);
            draft[list][index < 0 ? draft[list].length : index] = item;
          },
        ),
      ),
      deleteStandItem: build.mutation(
        writing(
          ({list, id}) => ({method: 'DELETE', path: `/${list}/${id}`}),
          (draft, _reply, {list, id}) => {
            draft[list] = draft[list].filter(item => item.id !== id);
          },
        ),
      ),
      orderProducts: build.mutation({
        query: ({products, ...stand}) => ({
          method: 'PUT',
          url: `${standPath(stand)}/products/order`,
          data: {productIds: products.map(({id}) => id)},
        }),
        // The list moves before the reply, so that one press can follow another.
        async onQueryStarted({products, ...stand}, {dispatch, queryFulfilled}) {
          const {undo} = dispatch(
            patchDraft(stand, draft => ({...draft, products})),
          );
          await queryFulfilled.catch(undo);
        },
        invalidatesTags: ['StandDraft'],
      }),
    }),
  });

export const {
  useStandDraftQuery,
  useCategoriesQuery,
  useSaveDraftMutation,
  usePublishStandMutation,
  useUnpublishStandMutation,
  useSaveStandItemMutation,
  useDeleteStandItemMutation,
  useOrderProductsMutation,
} = standEditorApi;

keepOffline(standEditorApi.endpoints.standDraft, {version: 1});
keepOffline(standEditorApi.endpoints.categories, {version: 1});

onSocket('stand:update', ({exhibitorId}, {dispatch, getState}) => {
  if (exhibitorId === selectEvent(getState())?.exhibitorId) {
    dispatch(api.util.invalidateTags(['StandDraft']));
  }
});
