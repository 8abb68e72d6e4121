// One's own card, swaps, contacts and the directory.
import {api} from './api';
import {selectEvent, selectSession} from './core';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

const SWAP_TAGS = [
  'Swaps',
  'Contacts',
  'Holders',
  'SharedCard',
  'Suggestions',
  'Leads',
];

const read = (path, tag) => ({
  query: ({eventId}) => `/events/${eventId}/${path}`,
  providesTags: [tag],
});

// A refusal too shows that what is on screen is out of date.
const swapping = request => ({
  query({eventId, ...input}) {
    const {path, ...config} = request(input);
    return {url: `/events/${eventId}/${path}`, ...config};
  },
  invalidatesTags: (_reply, error) =>
    error?.error === 'offline' ? [] : SWAP_TAGS,
});

export const pagedByCursor = {
  initialPageParam: '0',
  getNextPageParam: page => page.next,
};

export const cardsApi = api
  .enhanceEndpoints({addTagTypes: ['OwnCard', ...SWAP_TAGS]})
  .injectEndpoints({
    endpoints: build => ({
      ownCard: build.query(read('card', 'OwnCard')),
      changeCard: build.mutation({
        query: ({eventId, ...data}) => ({
          method: 'put',
          url: `/events/${eventId}/card`,
          data,
        }),
        // A switch for consent moves only once the server has heard.
        onQueryStarted: ({eventId}, {dispatch, queryFulfilled}) =>
          queryFulfilled.then(
            ({data}) =>
              dispatch(
                api.util.updateQueryData('ownCard', {eventId}, () => data),
              ),
            () => {},
          ),
        invalidatesTags: (_reply, error) =>
          error ? [] : ['Suggestions', 'SharedCard'],
      }),
      startCard: build.mutation({
        query: ({eventId}) => ({
          method: 'post',
          url: `/events/${eventId}/card`,
          data: {},
        }),
        invalidatesTags: ['OwnCard'],
      }),
      cardCode: build.query({
        query: ({eventId}) => ({
          method: 'post',
          url: `/events/${eventId}/card/code`,
          data: {},
        }),
      }),
      cardHolders: build.query(read('card/holders', 'Holders')),
      sharedCard: build.query({
        query: ({eventId, userId}) =>
          `/events/${eventId}/cards/${encodeURIComponent(userId)}`,
        providesTags: (_card, _error, {userId}) => [
          {type: 'SharedCard', id: userId},
        ],
      }),
      swapRequests: build.query(read('swaps', 'Swaps')),
      contacts: build.query(read('contacts', 'Contacts')),
      suggestions: build.query(read('suggestions', 'Suggestions')),
      interestChoices: build.query({
        query: ({eventId}) => `/events/${eventId}/categories`,
      }),
      directory: build.infiniteQuery({
        infiniteQueryOptions: pagedByCursor,
        query: ({queryArg: {eventId, q}, pageParam: cursor}) => ({
          url: `/events/${eventId}/directory`,
          params: {q, cursor},
        }),
        keepUnusedDataFor: 10,
      }),
      startSwap: build.mutation(
        swapping(data => ({method: 'post', path: 'swaps', data})),
      ),
      answerSwap: build.mutation(
        swapping(({id, answer}) => ({
          method: 'post',
          path: `swaps/${id}/${answer}`,
          data: {},
        })),
      ),
      withdrawSwap: build.mutation(
        swapping(({id}) => ({method: 'delete', path: `swaps/${id}`})),
      ),
      removeContact: build.mutation(
        swapping(({userId}) => ({
          method: 'delete',
          path: `contacts/${userId}`,
        })),
      ),
      takeCardBack: build.mutation(
        swapping(({exhibitorId}) => ({
          method: 'delete',
          path: `card/holders/${exhibitorId}`,
        })),
      ),
    }),
  });

export const {
  useOwnCardQuery,
  useChangeCardMutation,
  useStartCardMutation,
  useCardCodeQuery,
  useCardHoldersQuery,
  useSharedCardQuery,
  useSwapRequestsQuery,
  useContactsQuery,
  useSuggestionsQuery,
  useInterestChoicesQuery,
  useDirectoryInfiniteQuery,
  useStartSwapMutation,
  useAnswerSwapMutation,
  useWithdrawSwapMutation,
  useRemoveContactMutation,
  useTakeCardBackMutation,
} = cardsApi;

const {ownCard, contacts, swapRequests} = cardsApi.endpoints;
[ownCard, contacts, swapRequests].forEach(endpoint =>
  keepOffline(endpoint, {version: 1}),
);

export const selectRequestCount = state =>
  swapRequests.select({eventId: selectEvent(state)?.id})(state).data?.incoming
    .length;

onSocket('swap:request', (_swap, {dispatch}) =>
  dispatch(api.util.invalidateTags(['Swaps'])),
);
onSocket('swap:update', (_swap, {dispatch}) =>
  dispatch(api.util.invalidateTags(SWAP_TAGS)),
);
onSocket('card:update', ({userId}, {dispatch, getState}) => {
  const isOwn = userId === selectSession(getState()).user?.id;
  dispatch(
    api.util.invalidateTags([
      isOwn ? 'OwnCard' : 'Contacts',
      {type: 'SharedCard', id: userId},
    ]),
  );
});
