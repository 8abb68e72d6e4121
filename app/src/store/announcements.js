import {api} from './api';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

const pathOf = eventId => `/events/${eventId}/announcements`;

const patch = (eventId, change) =>
  api.util.updateQueryData('announcements', {eventId}, ({items}) => ({
    items: change(items),
  }));

const asRead = ids => items =>
  items.map(one => (ids.includes(one.id) ? {...one, read: true} : one));

const announcementsApi = api
  .enhanceEndpoints({addTagTypes: ['Announcement']})
  .injectEndpoints({
    endpoints: build => ({
      announcements: build.query({
        query: ({eventId}) => pathOf(eventId),
        providesTags: ['Announcement'],
      }),
      readAnnouncements: build.mutation({
        query: ({eventId, ids}) => ({
          method: 'post',
          url: `${pathOf(eventId)}/read`,
          data: {ids},
        }),
        // The banner goes at once, offline too. If the server did not hear, it returns with the next read.
        onQueryStarted({eventId, ids}, {dispatch}) {
          dispatch(patch(eventId, asRead(ids)));
        },
      }),
      saveAnnouncement: build.mutation({
        query: ({eventId, id, data}) =>
          id
            ? {method: 'patch', url: `${pathOf(eventId)}/${id}`, data}
            : {method: 'post', url: pathOf(eventId), data},
        invalidatesTags: ['Announcement'],
      }),
      withdrawAnnouncement: build.mutation({
        query: ({eventId, id}) => ({
          method: 'delete',
          url: `${pathOf(eventId)}/${id}`,
        }),
        invalidatesTags: ['Announcement'],
      }),
    }),
  });

export const {
  useAnnouncementsQuery,
  useReadAnnouncementsMutation,
  useSaveAnnouncementMutation,
  useWithdrawAnnouncementMutation,
} = announcementsApi;

const {announcements} = announcementsApi.endpoints;

keepOffline(announcements, {version: 1});

const without = (items, id) => items.filter(one => one.id !== id);

const CHANGES = {
  'announcement:new': news => items => [
    {...news, read: false},
    ...without(items, news.id),
  ],
  'announcement:update': news => items =>
    items.map(one => (one.id === news.id ? {...one, ...news} : one)),
  'announcement:removed':
    ({id}) =>
    items =>
      without(items, id),
  'announcement:read': ({ids}) => asRead(ids),
};

for (const [name, changeOf] of Object.entries(CHANGES)) {
  onSocket(name, (payload, {dispatch, getState, eventId}) =>
    // A read that is under way may have begun before this change, and would undo a patch.
    dispatch(
      announcements.select({eventId})(getState()).isLoading
        ? api.util.invalidateTags(['Announcement'])
        : patch(eventId, changeOf(payload)),
    ),
  );
}
