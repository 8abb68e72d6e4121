// Each stage (signed out, new password, no event, each event) gets a navigator of its own,
// so no screen, history entry or parameter can cross from one person or event to the next.
import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import useSession from '../hooks/useSession';
import {onPath} from '../platform/links';
import {selectEvent} from '../store/core';
import {arrive} from '../store/events';
import EventFrame from './EventFrame';
import {
  afterSignIn,
  beforeSignIn,
  eventIdOf,
  inEvent,
  isPicker,
  screenMap,
  signedOutRoute,
  stateFor,
} from './links';
import Stage from './Stage';
import useLink from './useLink';
import Waiting from './Waiting';

const isReset = path => signedOutRoute(path)?.name === 'ResetPassword';

/** True once the event that `link` asks for has been opened or refused. */
function useArrival(link, userId) {
  const dispatch = useDispatch();
  const store = useStore();
  const [arrival, setArrival] = useState();
  const launchedFor = useRef();

  useEffect(() => {
    if (!link || !userId) {
      launchedFor.current = undefined;
      return undefined;
    }
    let isCurrent = true;
    const path = afterSignIn(link.path);
    const eventId = eventIdOf(path);
    // Only at sign-in and launch. Later it would send a revoked visitor round in a loop.
    const shortcut = launchedFor.current !== userId && !isPicker(path);
    launchedFor.current = userId;
    const isOpen = eventId && eventId === selectEvent(store.getState())?.id;
    Promise.resolve(isOpen || dispatch(arrive({eventId, shortcut}))).then(
      () => isCurrent && setArrival({link, userId}),
    );
    return () => {
      isCurrent = false;
      setArrival(undefined);
    };
  }, [dispatch, store, link, userId]);

  return arrival?.link === link && arrival?.userId === userId;
}

export default function Navigation() {
  const {status, user} = useSession();
  const {link, follow, holdInvitation, remember} = useLink();
  const followed = useRef();

  // A reset link works whoever is signed in on this device.
  const stage = link && isReset(link.path) ? 'signedOut' : status;
  const userId = stage === 'signedIn' ? user.id : undefined;
  const hasArrived = useArrival(link, userId);
  const openEvent = useSelector(selectEvent);
  const event = userId && openEvent;
  const eventId = event?.id;

  const isReady = link && stage !== 'starting' && (!userId || hasArrived);
  const map = useMemo(
    () => (isReady ? screenMap(stage, eventId) : undefined),
    [isReady, stage, eventId],
  );

  useEffect(
    () =>
      onPath(path => {
        if (map && stateFor(path, map)) {
          return;
        }
        holdInvitation(path);
        const isInvitation = signedOutRoute(path)?.params?.email;
        if (!(userId && isInvitation)) {
          follow(path);
        }
      }),
    [map, userId, follow, holdInvitation],
  );

  if (!map) {
    return <Waiting />;
  }

  // A link waits for the stage that has its screen, and is used once.
  const linked =
    stage === 'signedOut'
      ? stateFor(beforeSignIn(link.path), map)
      : followed.current !== link &&
        stateFor(inEvent(afterSignIn(link.path), eventId), map);

  function moved(path) {
    remember(path);
    if (linked && userId) {
      followed.current = link;
    }
    if (isReset(link.path) && !isReset(path)) {
      follow(path);
    }
  }

  const navigator = (
    <Stage
      key={`${stage} ${link.serial}`}
      map={map}
      initialState={linked || undefined}
      eventName={event?.name}
      onMove={moved}
    />
  );
  return event ? (
    <EventFrame key={eventId} event={event}>
      {navigator}
    </EventFrame>
  ) : (
    navigator
  );
}
