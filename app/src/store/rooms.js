import {api} from './api';

export const {useRoomQuery, useConversationForCallMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      room: build.query({
        query: ({eventId, roomName}) =>
          `/events/${eventId}/rooms/${encodeURIComponent(roomName)}`,
        keepUnusedDataFor: 0,
      }),
      conversationForCall: build.mutation({
        query: ({eventId, exhibitorId}) => ({
          method: 'post',
          url: `/events/${eventId}/conversations`,
          data: {exhibitorId},
        }),
      }),
    }),
  });
