// The persisted cache: the stored copy shows first, the refresh is quiet, and offline it stays.
import {createAction} from '@reduxjs/toolkit';
import {session} from '../services/session';
import {declareCached} from '../services/stored';
import {api} from './api';
import {selectEvent} from './core';

const kept = new Map();

/**
 * Stores a query's data on the device. Its argument's `eventId` says which event it belongs to.
 * `version` and `migrations` are as for `declareCached`; `trim(data)` gives the part to store.
 */
export function keepOffline(endpoint, {trim = data => data, ...declaration}) {
  const {name} = endpoint;
  kept.set(name, {trim, open: declareCached({name, ...declaration})});
}

const copyChanged = createAction('offline/copyChanged');

/** RTK Query's reducer, which also takes a stored copy while the request stays under way. */
export function apiReducer(state, action) {
  if (!copyChanged.match(action)) {
    return api.reducer(state, action);
  }
  const {key, data} = action.payload;
  const entry = {...state.queries[key], data};
  return {...state, queries: {...state.queries, [key]: entry}};
}

/** Only the open event is stored, so that a late reply cannot undo a wipe. */
function shelfOf({endpointName, originalArgs}, state) {
  const account = session.account();
  const eventId = originalArgs?.eventId;
  const isOpen = !eventId || eventId === selectEvent(state)?.id;
  return account && isOpen
    ? kept.get(endpointName)?.open({...account, eventId})
    : undefined;
}

const isGone = entry =>
  entry?.status === 'rejected' &&
  ['not_found', 'forbidden'].includes(entry.error?.error);

async function restore(key, shelf, {dispatch, getState}) {
  const owner = session.owner();
  const data = await shelf.read(key);
  const entry = getState().api.queries[key];
  const isWanted = entry && entry.data === undefined && !isGone(entry);
  if (data !== undefined && isWanted && owner === session.owner()) {
    dispatch(copyChanged({key, data}));
  }
}

function follow(key, before, entry, storeApi) {
  const shelf = shelfOf(entry, storeApi.getState());
  if (!shelf) {
    return;
  }
  if (isGone(entry)) {
    shelf.remove(key);
    storeApi.dispatch(copyChanged({key, data: undefined}));
  } else if (entry.data !== before?.data) {
    shelf.write(key, kept.get(entry.endpointName).trim(entry.data));
  } else if (!before) {
    restore(key, shelf, storeApi);
  }
}

export const offlineCopies = storeApi => next => action => {
  const before = storeApi.getState().api.queries;
  const result = next(action);
  const after = storeApi.getState().api.queries;
  if (after !== before && !copyChanged.match(action)) {
    for (const [key, entry] of Object.entries(after)) {
      if (entry !== before[key]) {
        follow(key, before[key], entry, storeApi);
      }
    }
  }
  return result;
};

/** The stored copy of a query outside any event, without asking the server. */
export const readOfflineCopy = async endpoint => {
  const copies = await kept
    .get(endpoint.name)
    .open(session.account())
    .entries();
  return copies[0]?.[1];
};
