// The console holds no socket, so a refused request is its only news of a lost role or invitation.
import {isRejectedWithValue} from '@reduxjs/toolkit';
import {api} from './api';
import './events';
import {onAction} from './index';

const {event, events} = api.endpoints;
const AFRESH = {subscribe: false, forceRefetch: true};

onAction({
  matcher: isRejectedWithValue(),
  effect(action, {dispatch}) {
    const eventId = action.meta.arg.originalArgs?.eventId;
    if (
      eventId &&
      action.payload.status === 403 &&
      !event.matchRejected(action)
    ) {
      dispatch(event.initiate({eventId}, AFRESH));
      dispatch(events.initiate(undefined, AFRESH));
    }
  },
});
