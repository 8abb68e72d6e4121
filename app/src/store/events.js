import {isRejectedWithValue} from '@reduxjs/toolkit';
import {admits, opensAt, shortcutEvent} from '@exhibition/rules/events';
import {SECOND} from '@exhibition/rules/time';
import {clock} from '../services/clock';
import {shutsOut} from '../services/failures';
import {session} from '../services/session';
import {wipeEvents} from '../services/stored';
import {api} from './api';
import {eventEntered, eventLeft, eventRead, selectEvent} from './core';
import {onAction, onSocket} from './index';
import {keepOffline, readOfflineCopy} from './keepOffline';

const NO_INVITATION = {error: 'no_active_invitation'};
// How long a launch waits for the server's list when it has a stored one.
const PATIENCE = 1.5 * SECOND;

const eventsApi = api
  .enhanceEndpoints({addTagTypes: ['Event']})
  .injectEndpoints({
    endpoints: build => ({
      events: build.query({query: () => '/events', providesTags: ['Event']}),
      event: build.query({
        query: ({eventId}) => `/events/${eventId}`,
        providesTags: ['Event'],
      }),
      unlockEvent: build.mutation({
        query: ({eventId, code}) => ({
          method: 'POST',
          url: `/events/${eventId}/unlock`,
          data: {code},
        }),
        invalidatesTags: unlocked => (unlocked ? ['Event'] : []),
      }),
    }),
  });

export const {useEventsQuery, useEventQuery, useUnlockEventMutation} =
  eventsApi;

const {events, event: oneEvent} = eventsApi.endpoints;

keepOffline(events, {version: 1});

const changeList = change =>
  eventsApi.util.updateQueryData('events', undefined, list => {
    list.items = change(list.items);
  });

/** Why `event` cannot be entered now, if it cannot. */
function entryRefusal(event, now) {
  if (!event) {
    return NO_INVITATION;
  }
  if (event.locked) {
    return {error: 'invitation_locked'};
  }
  return admits(event, event.role, now)
    ? undefined
    : {error: 'event_not_open', opensAt: opensAt(event)};
}

/** Opens the event at once, on what is stored. The server's refusal, if any, follows. */
export function enterEvent(event) {
  const refusal = entryRefusal(event, clock.now());
  return refusal
    ? eventLeft({...refusal, eventName: event?.name})
    : eventEntered(event);
}

/** Wipes the event's cache and, if it is open, returns to Event Picker with the reason. */
const shutOut = (eventId, refusal) => (dispatch, getState) => {
  const open = selectEvent(getState());
  const isOver = !shutsOut(refusal) || refusal.error === NO_INVITATION.error;
  if (open?.id === eventId) {
    if (isOver) {
      dispatch(changeList(items => items.filter(({id}) => id !== eventId)));
    }
    const reason = isOver ? NO_INVITATION : refusal;
    dispatch(eventLeft({...reason, eventName: open.name}));
    dispatch(api.util.resetApiState());
  }
  wipeEvents(session.account(), id => id === eventId);
};

async function listAtArrival(dispatch) {
  const stored = (await readOfflineCopy(events))?.items;
  const asked = dispatch(
    events.initiate(undefined, {subscribe: false, forceRefetch: true}),
  );
  let timer;
  const outOfPatience = new Promise(resolve => {
    timer = stored && setTimeout(resolve, PATIENCE);
  });
  const answer = await Promise.race([asked, outOfPatience]);
  clearTimeout(timer);
  return {stored, items: answer?.data?.items ?? stored};
}

/**
 * Opens the event that a link names or, with `shortcut`, the person's only one. Anything else
 * leaves them at Event Picker.
 */
export const arrive =
  ({eventId, shortcut}) =>
  async dispatch => {
    const owner = session.owner();
    const {stored = [], items} = await listAtArrival(dispatch);
    if (!items || owner !== session.owner()) {
      return;
    }
    const onlyOf = list => shortcut && shortcutEvent(list, clock.now());
    // The one that they last had counts too, so that losing it is explained.
    const last = onlyOf(stored);
    const isLost = last && !items.some(({id}) => id === last.id);
    const wanted = eventId ?? (isLost ? last : onlyOf(items))?.id;
    if (wanted) {
      dispatch(enterEvent(items.find(({id}) => id === wanted)));
    }
  };

onAction({
  matcher: events.matchFulfilled,
  effect({payload: {items, now}}) {
    clock.set(now);
    // Invitations revoked while the app was closed.
    wipeEvents(session.account(), id => !items.some(item => item.id === id));
  },
});

onAction({
  matcher: oneEvent.matchFulfilled,
  effect({payload: event}, {dispatch}) {
    dispatch(eventRead(event));
  },
});

onAction({
  matcher: isRejectedWithValue(),
  effect({payload: failure, meta}, {dispatch, getState}) {
    if (shutsOut(failure)) {
      const eventId =
        meta.arg.originalArgs?.eventId ?? selectEvent(getState())?.id;
      dispatch(shutOut(eventId, failure));
    }
  },
});

onSocket('refused', ({eventId, refusal}, {dispatch}) =>
  dispatch(shutOut(eventId, refusal)),
);

onSocket('event:update', (_payload, {dispatch}) =>
  dispatch(api.util.invalidateTags(['Event'])),
);
