// Keeps the hall and the open stand current, and knows whose staff are online.
import {createSlice} from '@reduxjs/toolkit';
import {applyHallUpdate} from '@exhibition/rules/hall';
import {socket} from '../services/socket';
import {addSlice, onSocket} from './index';
import {standsApi} from './stands';

const NOBODY = {stands: {}, people: {}};

const presence = createSlice({
  name: 'standPresence',
  initialState: NOBODY,
  reducers: {
    // An acknowledgement leaves out whoever is offline, so it replaces what was known.
    presenceRead: (state, {payload}) => ({...state, ...payload}),
    presenceChanged(state, {payload: {stands, people}}) {
      Object.assign(state.stands, stands);
      Object.assign(state.people, people);
    },
  },
  selectors: {
    selectStaffCounts: state => state.stands,
    selectPeopleOnline: state => state.people,
  },
});
addSlice(presence);

const {presenceRead, presenceChanged} = presence.actions;
export const {selectStaffCounts, selectPeopleOnline} = presence.selectors;

onSocket('presence:update', (changes, {dispatch}) =>
  dispatch(presenceChanged(changes)),
);
onSocket('disconnect', (_payload, {dispatch}) =>
  dispatch(presenceRead(NOBODY)),
);

const latestWatch = {};

/** Watches on this connection and every later one, until the function that it gives is called. */
function watch(subject, payload, onAnswer) {
  const isLatest = () => latestWatch[subject] === payload;
  // A refusal is explained by the screen's own read, and a lost link ends in another `connect`.
  const ask = () =>
    socket.request(`${subject}:watch`, payload).then(
      answer => isLatest() && onAnswer(answer),
      () => {},
    );
  latestWatch[subject] = payload;
  ask();
  const stopAsking = socket.on('connect', ask);
  return () => {
    stopAsking();
    // The next screen can start its watch before the last one ends its own.
    if (isLatest()) {
      delete latestWatch[subject];
      socket.request(`${subject}:unwatch`, {}).catch(() => {});
    }
  };
}

const {hall, stand} = standsApi.endpoints;
const AFRESH = {subscribe: false, forceRefetch: true};

/** A thunk that gives the way to stop. `args` are those of the hall's query. */
export const watchHall = args => (dispatch, getState) => {
  const list = () => hall.select(args)(getState()).data;

  async function catchUp(revision) {
    await dispatch(standsApi.util.getRunningQueryThunk('hall', args));
    const {data, isUninitialized} = hall.select(args)(getState());
    if (!isUninitialized && data?.revision !== revision) {
      dispatch(hall.initiate(args, AFRESH));
    }
  }

  const stopUpdates = socket.on('hall:update', update => {
    const next = list() && applyHallUpdate(list(), update);
    if (next) {
      dispatch(standsApi.util.updateQueryData('hall', args, () => next));
    } else {
      catchUp(update.revision);
    }
  });
  const stopWatching = watch(
    'hall',
    {language: args.language},
    ({revision, stands}) => {
      dispatch(presenceRead({stands}));
      catchUp(revision);
    },
  );
  return () => {
    stopUpdates();
    stopWatching();
  };
};

/** A thunk that gives the way to stop. `args` are those of the stand's query. */
export const watchStand = args => dispatch =>
  watch('stand', {exhibitorId: args.exhibitorId}, ({people}) => {
    dispatch(presenceRead({people}));
    // It may have changed while another screen covered it.
    dispatch(stand.initiate(args, AFRESH));
  });
