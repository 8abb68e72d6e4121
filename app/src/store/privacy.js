import {session} from '../services/session';
import {wipeEvents} from '../services/stored';
import {api} from './api';
import {selectEvent} from './core';
import {onSocket} from './index';

/** Drops what this device kept of the deleted content. */
async function forgetContent({dispatch, getState}) {
  const openId = selectEvent(getState())?.id;
  // The open event's copies are replaced as everything in use is read again.
  dispatch(api.internalActions.onOnline());
  await wipeEvents(session.account(), eventId => eventId !== openId);
}

export const {useDeleteContentMutation} = api.injectEndpoints({
  endpoints: build => ({
    deleteContent: build.mutation({
      query: () => ({method: 'delete', url: '/me/content'}),
      onQueryStarted: (_nothing, {queryFulfilled, ...store}) =>
        queryFulfilled.then(
          () => forgetContent(store),
          () => {},
        ),
    }),
  }),
});

// The person's other devices.
onSocket('content:deleted', (_nothing, store) => forgetContent(store));
