import {byStart, interpretedBy, isHost} from '@exhibition/rules/seminars';
import {api} from './api';
import {selectEvent, selectSession} from './core';
import {onSocket} from './index';
import {keepOffline} from './keepOffline';

export const seminarPath = ({eventId, id}) =>
  `/events/${eventId}/seminars/${id}`;

/** Changes the schedule in place, so that news to a whole show costs the server no reads. */
const amend = (eventId, change) => async (dispatch, getState) => {
  const apply = () =>
    dispatch(api.util.updateQueryData('seminars', {eventId}, change));
  apply();
  // A read that is under way may have set out before the change.
  if (api.endpoints.seminars.select({eventId})(getState()).isLoading) {
    await dispatch(api.util.getRunningQueryThunk('seminars', {eventId}));
    apply();
  }
};

const receive = seminar =>
  amend(seminar.eventId, schedule => {
    const known = schedule.items.find(({id}) => id === seminar.id);
    if (seminar.deleted || !(known?.version > seminar.version)) {
      schedule.items = [
        ...schedule.items.filter(other => other !== known),
        ...(seminar.deleted ? [] : [{...known, ...seminar}]),
      ].sort(byStart);
    }
  });

const markSaved = (eventId, id, saved) =>
  amend(eventId, ({items}) => {
    const seminar = items.find(one => one.id === id);
    if (seminar) {
      seminar.saved = saved;
    }
  });

/** A mutation whose reply is the seminar as it now is. */
export const changingSeminar = query => ({
  query,
  onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(receive(data)),
      ({error}) =>
        error.status && dispatch(api.util.invalidateTags(['Seminars'])),
    ),
});

const asHost = action =>
  changingSeminar(seminar => ({
    method: 'post',
    url: `${seminarPath(seminar)}/${action}`,
    data: {},
  }));

export const seminarsApi = api
  .enhanceEndpoints({addTagTypes: ['Seminars']})
  .injectEndpoints({
    endpoints: build => ({
      seminars: build.query({
        query: ({eventId}) => `/events/${eventId}/seminars`,
        providesTags: ['Seminars'],
      }),
      setSeminarSaved: build.mutation({
        query: ({saved, ...seminar}) => ({
          method: saved ? 'put' : 'delete',
          url: `${seminarPath(seminar)}/saved`,
        }),
        onQueryStarted: ({eventId, id, saved}, {dispatch, queryFulfilled}) =>
          queryFulfilled.then(
            () => dispatch(markSaved(eventId, id, saved)),
            () => {},
          ),
      }),
      startSeminar: build.mutation(asHost('start')),
      stopSeminar: build.mutation(asHost('stop')),
    }),
  });

export const {
  useSeminarsQuery,
  useSetSeminarSavedMutation,
  useStartSeminarMutation,
  useStopSeminarMutation,
} = seminarsApi;

keepOffline(seminarsApi.endpoints.seminars, {version: 1});

onSocket('seminar:state', (seminar, {dispatch, getState}) => {
  const userId = selectSession(getState()).user?.id;
  const role = selectEvent(getState())?.role;
  // Everyone gets the same news, so the viewer's own part in it is worked out here.
  const part = !seminar.deleted && {
    isHost: isHost({userId, role}, seminar),
    interprets: interpretedBy(seminar, userId),
  };
  dispatch(receive({...seminar, ...part}));
});

onSocket('agenda:update', ({seminarId, saved}, {dispatch, eventId}) =>
  dispatch(markSaved(eventId, seminarId, saved)),
);

// Being named host or interpreter puts a seminar in the agenda.
onSocket('notice:new', ({kind}, {dispatch}) => {
  if (['seminars_hosting', 'seminars_interpreting'].includes(kind)) {
    dispatch(api.util.invalidateTags(['Seminars']));
  }
});
