// The list of conversations, and what is done to one besides writing in it.
import {SECOND} from '@exhibition/rules/time';
import {api} from './api';
import {chat} from './chat';
import {selectEvent} from './core';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

// A busy stand gets many messages a second, and reads its list once for all of them.
const GATHERING_TIME = SECOND / 4;

const listUrl = ({eventId}) => `/events/${eventId}/conversations`;
const urlOf = argument => `${listUrl(argument)}/${argument.conversationId}`;
const standUrl = ({eventId, exhibitorId}) =>
  `/events/${eventId}/exhibitors/${exhibitorId}`;
const repliesUrl = argument => `${standUrl(argument)}/replies`;

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: page => page.next,
};

const conversationPages = {
  infiniteQueryOptions,
  query: ({queryArg: {eventId, ...params}, pageParam}) => ({
    url: listUrl({eventId}),
    params: {...params, cursor: pageParam || undefined},
  }),
  providesTags: ['Conversations'],
};

const conversationChange = query => ({
  query,
  onQueryStarted: (_argument, {queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => chat().threads.describe(data),
      () => {},
    ),
  invalidatesTags: ['Conversations'],
});

const inboxApi = api
  .enhanceEndpoints({
    addTagTypes: ['Conversations', 'ChatFiles', 'SavedReplies'],
  })
  .injectEndpoints({
    endpoints: build => ({
      conversations: build.infiniteQuery(conversationPages),
      // Apart, so that searches are not stored on the device.
      conversationSearch: build.infiniteQuery(conversationPages),
      chatCounts: build.query({
        query: argument => `${listUrl(argument)}/summary`,
        providesTags: ['Conversations'],
      }),
      chatFiles: build.infiniteQuery({
        infiniteQueryOptions,
        query: ({queryArg, pageParam}) => ({
          url: `${urlOf(queryArg)}/files`,
          params: {cursor: pageParam || undefined},
        }),
        providesTags: ['ChatFiles'],
      }),
      assignConversation: build.mutation(
        conversationChange(({assigneeId, ...argument}) => ({
          method: 'put',
          url: `${urlOf(argument)}/assignee`,
          data: {assigneeId},
        })),
      ),
      blockConversation: build.mutation(
        conversationChange(({blocked, ...argument}) => ({
          method: blocked ? 'put' : 'delete',
          url: `${urlOf(argument)}/block`,
        })),
      ),
      reportMessage: build.mutation({
        query: ({report, ...argument}) => ({
          method: 'post',
          url: `${urlOf(argument)}/reports`,
          data: report,
        }),
      }),
      standTeam: build.query({query: argument => `${standUrl(argument)}/team`}),
      savedReplies: build.query({
        query: repliesUrl,
        providesTags: ['SavedReplies'],
      }),
      saveReply: build.mutation({
        query: ({id, reply, ...argument}) => ({
          method: id ? 'patch' : 'post',
          url: id ? `${repliesUrl(argument)}/${id}` : repliesUrl(argument),
          data: reply,
        }),
        invalidatesTags: ['SavedReplies'],
      }),
      deleteReply: build.mutation({
        query: ({id, ...argument}) => ({
          method: 'delete',
          url: `${repliesUrl(argument)}/${id}`,
        }),
        invalidatesTags: ['SavedReplies'],
      }),
    }),
  });

export const {
  useConversationsInfiniteQuery,
  useConversationSearchInfiniteQuery,
  useChatCountsQuery,
  useChatFilesInfiniteQuery,
  useAssignConversationMutation,
  useBlockConversationMutation,
  useReportMessageMutation,
  useStandTeamQuery,
  useSavedRepliesQuery,
  useSaveReplyMutation,
  useDeleteReplyMutation,
} = inboxApi;

const {conversations, chatCounts, savedReplies} = inboxApi.endpoints;

keepOffline(conversations, {
  version: 1,
  trim: ({pages, pageParams}) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }),
});
keepOffline(chatCounts, {version: 1});
keepOffline(savedReplies, {version: 1});

export const selectUnreadChats = state =>
  chatCounts.select({eventId: selectEvent(state)?.id})(state).data?.unread;

let gathering;

function refreshList(_payload, {dispatch}) {
  gathering ??= setTimeout(() => {
    gathering = undefined;
    dispatch(api.util.invalidateTags(['Conversations']));
  }, GATHERING_TIME);
}

['message:new', 'chat:read', 'chat:update'].forEach(name =>
  onSocket(name, refreshList),
);

onSocket(
  'message:new',
  ({attachment}, {dispatch}) =>
    attachment && dispatch(api.util.invalidateTags(['ChatFiles'])),
);
