// Ties the services to the store.
import {setupListeners} from '@reduxjs/toolkit/query';
import {connection} from '../services/connection';
import {followAccountLanguage} from '../services/language';
import {session} from '../services/session';
import {socket} from '../services/socket';
import {viewerZone} from '../services/zone';
import {api} from './api';
import {eventLeft, onlineChanged, selectEvent, sessionChanged} from './core';
import {store} from './index';

/** Gives a function that runs `begin(key)` when its key changes, after ending the last. */
function whileKeyed(begin) {
  let current;
  let end;
  return key => {
    if (key !== current) {
      current = key;
      end?.();
      end = key ? begin(key) : undefined;
    }
  };
}

/** Restores the session and keeps the store, the socket and the probe in step. Gives the way to stop. */
export function startStore({probe = true} = {}) {
  const {dispatch, getState} = store;
  const probeServer = whileKeyed(connection.watch);
  const holdSocket = whileKeyed(eventId => {
    socket.open(eventId);
    return socket.close;
  });
  let holder;

  function mirror(state) {
    // Nothing in memory outlives its account or its server.
    const nextHolder = `${state.server} ${state.user?.id}`;
    const hasChanged = holder !== nextHolder;
    holder = nextHolder;
    dispatch(sessionChanged(state));
    if (hasChanged) {
      dispatch(eventLeft());
      dispatch(api.util.resetApiState());
    }
    probeServer(probe && state.server);
  }

  const stops = [
    session.onChange(mirror),
    connection.onChange(online => dispatch(onlineChanged(online))),
    store.subscribe(() => holdSocket(selectEvent(getState())?.id)),
    // The socket is only a hint, so whatever is on screen is read again after any gap.
    setupListeners(dispatch, (_dispatch, {onOnline}) => {
      const refetch = () => dispatch(onOnline());
      const stopSocket = socket.on('connect', refetch);
      const stopProbe = connection.onChange(online => online && refetch());
      return () => [stopSocket, stopProbe].forEach(stop => stop());
    }),
    followAccountLanguage(),
    viewerZone.start(),
    session.start(),
  ];
  // The session stops first, which closes the socket and the probe.
  return () => stops.reverse().forEach(stop => stop());
}
