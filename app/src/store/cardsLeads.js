import {cardsApi, pagedByCursor} from './cards';
import {onSocket} from './index';

export const leadsPath = ({eventId, exhibitorId}) =>
  `/events/${eventId}/exhibitors/${exhibitorId}/leads`;

const leadPath = lead =>
  `${leadsPath(lead)}/${encodeURIComponent(lead.userId)}`;

// Leads are not kept on the device, since the consent behind one can end at any time.
export const {
  useLeadsInfiniteQuery,
  useLeadChoicesQuery,
  useLeadQuery,
  useChangeLeadMutation,
} = cardsApi.injectEndpoints({
  endpoints: build => ({
    leads: build.infiniteQuery({
      infiniteQueryOptions: pagedByCursor,
      query: ({queryArg, pageParam: cursor}) => ({
        url: leadsPath(queryArg),
        params: {...queryArg.filter, cursor},
      }),
      providesTags: ['Leads'],
      keepUnusedDataFor: 0,
    }),
    leadChoices: build.query({
      query: stand => `${leadsPath(stand)}/choices`,
      providesTags: ['Leads'],
    }),
    lead: build.query({
      query: leadPath,
      providesTags: ['Leads'],
      keepUnusedDataFor: 0,
    }),
    changeLead: build.mutation({
      query: ({changes, ...lead}) => ({
        method: 'patch',
        url: leadPath(lead),
        data: changes,
      }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Leads']),
    }),
  }),
});

onSocket('lead:update', (_lead, {dispatch}) =>
  dispatch(cardsApi.util.invalidateTags(['Leads'])),
);
