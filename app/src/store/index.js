import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {socket} from '../services/socket';
import {api} from './api';
import {selectEvent, sessionSlice, visitSlice} from './core';
import {apiReducer, offlineCopies} from './keepOffline';

const slices = combineSlices(sessionSlice, visitSlice, {api: apiReducer});
const listeners = createListenerMiddleware();

/** An area's slice lasts for one visit: it starts afresh whenever the open event changes. */
function reducer(state, action) {
  const next = slices(state, action);
  if (!state || selectEvent(state)?.id === selectEvent(next)?.id) {
    return next;
  }
  const lasting = {session: next.session, visit: next.visit, api: next.api};
  return slices(lasting, {type: 'visit/began'});
}

export const store = configureStore({
  reducer,
  middleware: getDefaults =>
    // Both checks walk the whole hall on every action, and uploads carry files and callbacks.
    getDefaults({immutableCheck: false, serializableCheck: false})
      .prepend(listeners.middleware)
      .concat(api.middleware, offlineCopies),
  devTools: __DEV__,
});

/** Adds an area's slice. Its state is discarded, never stored. */
export function addSlice(slice) {
  slices.inject(slice, {overrideExisting: true});
  store.dispatch({type: 'slice/added'});
}

/** Redux Toolkit's `startListening`. */
export const onAction = listeners.startListening;

/** Calls `react(payload, {dispatch, getState, eventId})` for each such event on the socket. */
export const onSocket = (name, react) =>
  socket.on(name, payload => {
    const {dispatch, getState} = store;
    react(payload, {dispatch, getState, eventId: selectEvent(getState())?.id});
  });
