// The hall, its stands and what the person saved, as visitors read them.
import {api} from './api';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

const withEntry = (entries, entry, isWanted, idOf) => [
  ...(isWanted ? [entry] : []),
  ...entries.filter(other => idOf(other) !== idOf(entry)),
];

/** Saving and unsaving one `kind`. The heart changes at once, and back if the server did not hear. */
const saving = (kind, list, idOf) => ({
  query: ({eventId, entry, saved}) => ({
    method: saved ? 'put' : 'delete',
    url: `/events/${eventId}/saved/${kind}/${idOf(entry)}`,
    data: {},
  }),
  onQueryStarted({eventId, entry, saved}, {dispatch, queryFulfilled}) {
    const show = isSaved =>
      dispatch(
        api.util.updateQueryData('saved', {eventId}, data => {
          data[list] = withEntry(data[list], entry, isSaved, idOf);
        }),
      );
    show(saved);
    queryFulfilled.catch(() => show(!saved));
  },
  invalidatesTags: (_reply, error) => (error ? [] : ['Saved']),
});

export const standsApi = api
  .enhanceEndpoints({addTagTypes: ['Stand', 'Saved']})
  .injectEndpoints({
    endpoints: build => ({
      hall: build.query({
        query: ({eventId, language}) => ({
          url: `/events/${eventId}/exhibitors`,
          params: {language},
        }),
      }),
      hallSearch: build.query({
        query: ({eventId, q}) => ({
          url: `/events/${eventId}/exhibitors/search`,
          params: {q},
        }),
        keepUnusedDataFor: 10,
      }),
      stand: build.query({
        query: ({eventId, exhibitorId}) =>
          `/events/${eventId}/exhibitors/${encodeURIComponent(exhibitorId)}`,
        providesTags: (_stand, _error, {exhibitorId}) => [
          {type: 'Stand', id: exhibitorId},
        ],
      }),
      saved: build.query({
        query: ({eventId}) => `/events/${eventId}/saved`,
        providesTags: ['Saved'],
      }),
      saveStand: build.mutation(saving('exhibitors', 'exhibitorIds', id => id)),
      saveProduct: build.mutation(saving('products', 'products', ({id}) => id)),
    }),
  });

export const {
  useHallQuery,
  useHallSearchQuery,
  useStandQuery,
  useSavedQuery,
  useSaveStandMutation,
  useSaveProductMutation,
} = standsApi;

const {hall, stand, saved} = standsApi.endpoints;
[hall, stand, saved].forEach(endpoint => keepOffline(endpoint, {version: 1}));

onSocket('stand:update', ({exhibitorId}, {dispatch}) =>
  dispatch(api.util.invalidateTags([{type: 'Stand', id: exhibitorId}])),
);
