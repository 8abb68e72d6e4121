import {createSlice} from '@reduxjs/toolkit';
import {timeOf} from '@exhibition/rules/meetings';
import {api} from './api';
import {addSlice, onSocket} from './index';
import {keepOffline} from './keepOffline';

const MOST_STORED = 500;

const LIST_AND_SLOTS = ['Meetings', 'FreeSlots'];

/** Puts a changed meeting in the list, since a large team's list is too long to read each time. */
const receive = meeting => (dispatch, getState) => {
  const list = {eventId: meeting.eventId};
  dispatch(
    api.util.updateQueryData('meetings', list, ({items}) => {
      const index = items.findIndex(({id}) => id === meeting.id);
      if (index < 0) {
        items.push(meeting);
      } else if (items[index].version < meeting.version) {
        items[index] = meeting;
      }
    }),
  );
  // A read that is under way may have set out before the change.
  const {isSuccess} = api.endpoints.meetings.select(list)(getState());
  dispatch(api.util.invalidateTags(isSuccess ? ['FreeSlots'] : LIST_AND_SLOTS));
};

const changing = path => ({
  query: ({eventId, id, answer, ...data}) => ({
    method: 'post',
    url: `/events/${eventId}/${path({id, answer})}`,
    data,
  }),
  onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(receive(data)),
      // A refusal shows that what is on screen may be out of date.
      ({error}) =>
        error.status && dispatch(api.util.invalidateTags(LIST_AND_SLOTS)),
    ),
});

const meetingsApi = api
  .enhanceEndpoints({addTagTypes: [...LIST_AND_SLOTS, 'Availability']})
  .injectEndpoints({
    endpoints: build => ({
      meetings: build.query({
        query: ({eventId}) => `/events/${eventId}/meetings`,
        providesTags: ['Meetings'],
      }),
      freeSlots: build.query({
        query: ({eventId, exhibitorId, meetingId, zone}) => ({
          url: meetingId
            ? `/events/${eventId}/meetings/${meetingId}/slots`
            : `/events/${eventId}/exhibitors/${exhibitorId}/slots`,
          params: {zone},
        }),
        providesTags: ['FreeSlots'],
        keepUnusedDataFor: 0,
      }),
      staffing: build.query({
        query: ({eventId, exhibitorId}) =>
          `/events/${eventId}/exhibitors/${exhibitorId}/staffing`,
      }),
      teamAvailability: build.query({
        query: ({eventId}) => `/events/${eventId}/availability`,
        providesTags: ['Availability'],
      }),
      saveAvailability: build.mutation({
        query: ({eventId, ...data}) => ({
          method: 'put',
          url: `/events/${eventId}/availability`,
          data,
        }),
        invalidatesTags: ['Availability', 'FreeSlots'],
      }),
      requestMeeting: build.mutation(changing(() => 'meetings')),
      answerMeeting: build.mutation(
        changing(({id, answer}) => `meetings/${id}/${answer}`),
      ),
    }),
  });

export const {
  useMeetingsQuery,
  useFreeSlotsQuery,
  useStaffingQuery,
  useTeamAvailabilityQuery,
  useSaveAvailabilityMutation,
  useRequestMeetingMutation,
  useAnswerMeetingMutation,
} = meetingsApi;

keepOffline(meetingsApi.endpoints.meetings, {
  version: 1,
  trim: ({items}) => ({
    items: [...items]
      .sort((a, b) => timeOf(b).localeCompare(timeOf(a)))
      .slice(0, MOST_STORED),
  }),
});
keepOffline(meetingsApi.endpoints.teamAvailability, {version: 1});

onSocket('meeting:update', (meeting, {dispatch}) => dispatch(receive(meeting)));
onSocket('availability:update', (_payload, {dispatch}) =>
  dispatch(api.util.invalidateTags(['Availability', 'FreeSlots'])),
);
onSocket('event:update', (_payload, {dispatch}) =>
  dispatch(api.util.invalidateTags(LIST_AND_SLOTS)),
);

const clockChoice = createSlice({
  name: 'meetingClock',
  initialState: {inEventTime: false},
  reducers: {showEventTime: (_state, {payload}) => ({inEventTime: payload})},
});
addSlice(clockChoice);

export const {showEventTime} = clockChoice.actions;

export const selectInEventTime = state =>
  Boolean(state.meetingClock?.inEventTime);
