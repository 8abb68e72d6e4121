import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useSession from '../../hooks/useSession';
import EventFrame from '../../navigation/EventFrame';
import {eventIdOf, screenMap} from '../../navigation/links';
import Stage from '../../navigation/Stage';
import Waiting from '../../navigation/Waiting';
import {selectEvent} from '../../store/core';
import {arrive} from '../../store/events';

const ROOT = '/vr';
const HALL = {
  name: 'VrHall',
  title: 'vr.title',
  load: () => import('./VrHall'),
};

/** The app's own screens as far as Event Picker, and after them only the hall. */
function mapOf(status, eventId) {
  const {screens, config} = eventId
    ? {
        screens: [HALL],
        config: {
          initialRouteName: HALL.name,
          screens: {[HALL.name]: `events/${eventId}`},
        },
      }
    : screenMap(status);
  return {screens, config: {...config, path: ROOT}};
}

/** True once the event in the page's address, or the person's only one, has been opened or refused. */
function useArrival(userId) {
  const dispatch = useDispatch();
  const wanted = useRef(eventIdOf(window.location.pathname.slice(ROOT.length)));
  const [arrivedAs, setArrivedAs] = useState();
  useEffect(() => {
    if (userId) {
      dispatch(arrive({eventId: wanted.current, shortcut: true})).then(() =>
        setArrivedAs(userId),
      );
      wanted.current = undefined;
    }
    return () => setArrivedAs(undefined);
  }, [dispatch, userId]);
  return arrivedAs === userId;
}

export default function VrNavigation() {
  const {status, user} = useSession();
  const userId = status === 'signedIn' ? user.id : undefined;
  const isReady = useArrival(userId) && status !== 'starting';
  const openEvent = useSelector(selectEvent);
  const event = userId && openEvent;
  const eventId = event?.id;
  const map = useMemo(
    () => isReady && mapOf(status, eventId),
    [isReady, status, eventId],
  );
  if (!map) {
    return <Waiting />;
  }

  const navigator = (
    <Stage key={status} map={map} eventName={event?.name} onMove={() => {}} />
  );
  return event ? (
    <EventFrame key={eventId} event={event}>
      {navigator}
    </EventFrame>
  ) : (
    navigator
  );
}
