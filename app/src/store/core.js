// The state that every area stands on.
import {createSlice} from '@reduxjs/toolkit';

/** A mirror of services/session.js and services/connection.js. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {current: {status: 'starting'}, online: true},
  reducers: {
    sessionChanged(state, {payload}) {
      state.current = payload;
    },
    onlineChanged(state, {payload}) {
      state.online = payload;
    },
  },
  selectors: {
    selectSession: state => state.current,
    selectOnline: state => state.online,
  },
});

/** The open `event`, or the `refusal` that Event Picker explains. */
export const visitSlice = createSlice({
  name: 'visit',
  initialState: {},
  reducers: {
    eventEntered: (_state, {payload: event}) => ({event}),
    eventLeft: (_state, {payload: refusal}) => ({refusal}),
    eventRead(state, {payload: event}) {
      if (state.event?.id === event.id) {
        state.event = event;
      }
    },
  },
  selectors: {
    selectEvent: state => state.event,
    selectRefusal: state => state.refusal,
  },
});

export const {sessionChanged, onlineChanged} = sessionSlice.actions;
export const {selectSession, selectOnline} = sessionSlice.selectors;
export const {eventEntered, eventLeft, eventRead} = visitSlice.actions;
export const {selectEvent, selectRefusal} = visitSlice.selectors;
