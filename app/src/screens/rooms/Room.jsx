import {useEffect, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import StackPage from '../../components/StackPage';
import QueryState from '../../components/ui/QueryState';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {createRoomClient} from '../../services/rooms';
import {useRoomQuery} from '../../store/rooms';
import Call from './call/Call';
import DeviceCheck from './DeviceCheck';

// Whoever walks in on this many starts muted.
const CROWD = 4;

function Visit({client, roomName, room}) {
  const state = useSyncExternalStore(client.subscribe, client.state);
  const View = ['inside', 'rejoining'].includes(state.status)
    ? Call
    : DeviceCheck;
  return <View {...{client, state, roomName, room}} />;
}

/** The devices are claimed only once the server has said that there is such a room. */
function WithClient({eventId, roomName, room}) {
  const [client, setClient] = useState();
  const [startsMuted] = useState(room.people >= CROWD);
  useEffect(() => {
    const made = createRoomClient(eventId);
    made.devices.check({muted: startsMuted});
    setClient(made);
    return () => {
      made.close();
    };
  }, [eventId, startsMuted]);
  return client ? <Visit {...{client, roomName, room}} /> : null;
}

export default function Room({route: {params}}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {roomName} = params;
  const query = useRoomQuery({eventId, roomName});
  const room = query.currentData;
  return room ? (
    <WithClient key={roomName} {...{eventId, roomName, room}} />
  ) : (
    <StackPage title={t('rooms.title')} width="form">
      <QueryState query={{...query, data: undefined}} skeleton="cards" />
    </StackPage>
  );
}
