import {useIsFocused} from '@react-navigation/native';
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

function Visit({client, roomName, room, onOutside}) {
  const state = useSyncExternalStore(client.subscribe, client.state);
  const isOutside = state.status === 'outside';
  useEffect(() => onOutside(isOutside), [onOutside, isOutside]);
  const View = ['inside', 'rejoining'].includes(state.status)
    ? Call
    : DeviceCheck;
  return <View {...{client, state, roomName, room}} />;
}

/** The devices are claimed only once the server has said that there is such a room. */
function WithClient({eventId, roomName, room}) {
  const [client, setClient] = useState();
  const [startsMuted] = useState(room.people >= CROWD);
  const [isOutside, setOutside] = useState(true);
  // A call goes on under another screen, but a camera that nobody sees must not stay on.
  const needsDevices = useIsFocused() || !isOutside;
  useEffect(() => {
    if (!needsDevices) {
      return;
    }
    const made = createRoomClient(eventId);
    made.devices.check({muted: startsMuted});
    setClient(made);
    return () => {
      made.close();
      setClient(undefined);
    };
  }, [eventId, startsMuted, needsDevices]);
  return client ? (
    <Visit {...{client, roomName, room}} onOutside={setOutside} />
  ) : null;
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
