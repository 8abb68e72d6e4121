import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {isMuted} from '@exhibition/rules/notices';
import Button from '../../components/ui/Button';
import Dialog from '../../components/ui/Dialog';
import useServerNow from '../../hooks/useServerNow';
import {navigationRef} from '../../navigation/navigationRef';
import {startRinging} from '../../platform/ringer';
import {socket} from '../../services/socket';
import {useNoticeSettingsQuery} from '../../store/notices';

/** Shows the calls that are ringing, oldest first, for as long as an event is open. */
export default function IncomingCall() {
  const {t} = useTranslation();
  const {data: settings} = useNoticeSettingsQuery();
  const [rings, setRings] = useState([]);
  const now = useServerNow(rings.map(({until}) => until));
  const ring = rings.find(({until}) => Date.parse(until) > now);

  const forget = ({roomName}) =>
    setRings(all => all.filter(one => one.roomName !== roomName));

  useEffect(() => {
    const stops = [
      socket.on('room:ring', one => setRings(all => [...all, one])),
      socket.on('room:silence', forget),
    ];
    return () => stops.forEach(stop => stop());
  }, []);

  // It would sound into a call that is going on.
  const isAudible =
    Boolean(ring) &&
    navigationRef.getCurrentRoute()?.name !== 'Room' &&
    !(settings && isMuted(settings, 'rooms_ringing'));
  useEffect(() => (isAudible ? startRinging() : undefined), [isAudible]);

  if (!ring) {
    return null;
  }
  const {roomName, name} = ring;

  function answer() {
    forget(ring);
    navigationRef.navigate('Room', {roomName});
  }

  function decline() {
    forget(ring);
    // If this is lost, the ring runs out by itself.
    socket.request('room:decline', {roomName}).catch(() => {});
  }

  return (
    <Dialog
      visible
      icon={VideoCameraIcon}
      tone="success"
      title={t('notices.kind.rooms_ringing', {name})}
      onClose={() => forget(ring)}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('rooms.decline')}
            onPress={decline}
          />
          <Button label={t('rooms.answer')} onPress={answer} />
        </>
      }
    />
  );
}
