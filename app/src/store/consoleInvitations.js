import {http} from '../services/http';
import {socket} from '../services/socket';
import {api} from './api';

const invitationsOf = eventId => `/events/${eventId}/invitations`;

// A new exhibitor gets a stand, which can make the hall grow.
const CHANGED = ['Invitation', 'Event'];

export const {
  useInvitationsQuery,
  useLazyInvitationsQuery,
  useInvitationSummaryQuery,
  useInviteMutation,
  useCorrectInvitationMutation,
  useRevokeInvitationMutation,
} = api.enhanceEndpoints({addTagTypes: CHANGED}).injectEndpoints({
  endpoints: build => ({
    invitations: build.query({
      query: ({eventId, ...params}) => ({url: invitationsOf(eventId), params}),
      providesTags: ['Invitation'],
    }),
    invitationSummary: build.query({
      query: ({eventId}) => `${invitationsOf(eventId)}/summary`,
      providesTags: ['Invitation'],
    }),
    invite: build.mutation({
      query: ({eventId, ...data}) => ({
        method: 'post',
        url: invitationsOf(eventId),
        data,
      }),
      invalidatesTags: CHANGED,
    }),
    correctInvitation: build.mutation({
      query: ({eventId, id, ...data}) => ({
        method: 'patch',
        url: `${invitationsOf(eventId)}/${id}`,
        data,
      }),
      invalidatesTags: CHANGED,
    }),
    revokeInvitation: build.mutation({
      query: ({eventId, id}) => ({
        method: 'delete',
        url: `${invitationsOf(eventId)}/${id}`,
      }),
      invalidatesTags: CHANGED,
    }),
  }),
});

/**
 * For replies that must stay out of the store: passwords, and 100,000 imported rows. They
 * never time out, because the server would finish anyway and the passwords would be lost.
 */
const postBulk = config => async dispatch => {
  try {
    return (await http({method: 'post', timeout: 0, ...config})).data;
  } finally {
    dispatch(api.util.invalidateTags(CHANGED));
  }
};

/** Gives `{items}`. `options` are `{invitationIds?, reissue?, send?}`. */
export const issueCredentials = (eventId, options) =>
  postBulk({url: `/events/${eventId}/credentials`, data: options});

/** Gives a CSV file. */
export const issueCredentialsFile = (eventId, options) =>
  postBulk({
    url: `/events/${eventId}/credentials.csv`,
    data: options,
    responseType: 'blob',
  });

/** Gives `{file, items}`. `options` are those of `importOptionsInput`. */
export function importInvitees(eventId, file, options, signal) {
  const data = new FormData();
  data.set('file', file);
  const url = `${invitationsOf(eventId)}/import`;
  return postBulk({url, data, params: options, signal});
}

/** `listener` gets `{done, total, dryRun}`. Gives the way to stop. */
export function watchImports(eventId, listener) {
  socket.open(eventId);
  const stopListening = socket.on('import:progress', listener);
  return () => {
    stopListening();
    socket.close();
  };
}
