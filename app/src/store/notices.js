import {isRejectedWithValue} from '@reduxjs/toolkit';
import {
  applyNoticeSettings,
  askAtFirstUse,
  dropRemindersOf,
  withdraw,
} from '../services/deviceNotices';
import {session} from '../services/session';
import {api} from './api';
import {onAction, onSocket} from './index';
import {keepOffline} from './keepOffline';

const SETTINGS = '/me/notice-settings';

const noticesApi = api
  .enhanceEndpoints({addTagTypes: ['Notice', 'NoticeSettings']})
  .injectEndpoints({
    endpoints: build => ({
      notices: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: page => page.next,
        },
        query: ({queryArg: {eventId}, pageParam: cursor}) => ({
          url: `/events/${eventId}/notices`,
          params: {cursor},
        }),
        providesTags: ['Notice'],
      }),
      readNotices: build.mutation({
        query: ({eventId, ids}) => ({
          method: 'post',
          url: `/events/${eventId}/notices/read`,
          data: {ids},
        }),
        invalidatesTags: (_reply, error) => (error ? [] : ['Notice']),
      }),
      noticeSettings: build.query({
        query: () => SETTINGS,
        providesTags: ['NoticeSettings'],
      }),
      changeNoticeSettings: build.mutation({
        query: data => ({method: 'patch', url: SETTINGS, data}),
        // A read that was under way would otherwise bring the old value back.
        invalidatesTags: ['NoticeSettings'],
        // The switch moves at once, and moves back if the server did not hear.
        onQueryStarted(changes, {dispatch, queryFulfilled}) {
          const change = settings => ({...settings, ...changes});
          queryFulfilled.catch(
            dispatch(
              api.util.updateQueryData('noticeSettings', undefined, change),
            ).undo,
          );
        },
      }),
    }),
  });

export const {
  useNoticesInfiniteQuery,
  useReadNoticesMutation,
  useNoticeSettingsQuery,
  useChangeNoticeSettingsMutation,
} = noticesApi;

const {notices, noticeSettings} = noticesApi.endpoints;

keepOffline(notices, {
  version: 1,
  trim: ({pages, pageParams}) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }),
});
keepOffline(noticeSettings, {version: 1});

const refresh = (_payload, {dispatch}) =>
  dispatch(api.util.invalidateTags(['Notice']));
onSocket('notice:new', refresh);
onSocket('notice:read', refresh);

// Whoever has just written, or been written to, now has a reason to allow notifications.
onSocket('notice:new', askAtFirstUse);
onSocket(
  'message:new',
  ({senderId}) => senderId === session.state().user?.id && askAtFirstUse(),
);

const selectSettings = state => noticeSettings.select()(state).data;

onAction({
  predicate: (_action, now, before) =>
    now.api.queries !== before.api.queries &&
    selectSettings(now) !== selectSettings(before),
  effect(_action, {getState}) {
    const settings = selectSettings(getState());
    if (settings) {
      applyNoticeSettings(settings);
    }
  },
});

// What was read on another device leaves this one's tray.
onAction({
  matcher: notices.matchFulfilled,
  effect(action, {getOriginalState}) {
    const idsOf = (data, read) =>
      (data?.pages ?? []).flatMap(page =>
        page.items.filter(item => item.read === read).map(({id}) => id),
      );
    const before = notices.select(action.meta.arg.originalArgs)(
      getOriginalState(),
    ).data;
    const wasUnread = new Set(idsOf(before, false));
    idsOf(action.payload, true)
      .filter(id => wasUnread.has(id))
      .forEach(withdraw);
  },
});

onSocket('refused', ({eventId}) => dropRemindersOf(eventId));
onAction({
  matcher: isRejectedWithValue(),
  effect({payload: {error}, meta}) {
    if (error === 'no_active_invitation') {
      dropRemindersOf(meta.arg.originalArgs?.eventId);
    }
  },
});
