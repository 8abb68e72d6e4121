// The ways into a room: from a thread, a meeting and a stand.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {roomNameOf} from '@exhibition/rules/rooms';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import {toast} from '../../components/ui/toast';
import useAttempt from '../../hooks/useAttempt';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useConversationForCallMutation} from '../../store/rooms';
import ActionDisc from '../stands/ActionDisc';

/** Gives a function that opens the room of `{conversationId}`, `{meetingId}` or `{exhibitorId}`. */
export function useOpenRoom() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {live} = useCurrentEvent();
  return owner =>
    live
      ? navigation.navigate('Room', {roomName: roomNameOf(owner)})
      : toast.info(t('errors.event_not_live'));
}

export function ThreadAction({conversation, exhibitorId}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {attempt} = useAttempt();
  const openRoom = useOpenRoom();
  const [create] = useConversationForCallMutation();

  // A call can come before the first message.
  async function call() {
    const called =
      conversation ?? (await attempt(create({eventId, exhibitorId}).unwrap()));
    if (called) {
      openRoom({conversationId: called.id});
    }
  }

  return conversation || exhibitorId ? (
    <IconButton
      variant="onNavy"
      icon={VideoCameraIcon}
      label={t('rooms.start')}
      onPress={call}
    />
  ) : null;
}

export function MeetingAction({meeting}) {
  const {t} = useTranslation();
  const openRoom = useOpenRoom();
  return (
    <Button
      icon={VideoCameraIcon}
      label={t('rooms.join')}
      onPress={() => openRoom({meetingId: meeting.id})}
    />
  );
}

export function StandAction({stand}) {
  const {t} = useTranslation();
  const openRoom = useOpenRoom();
  return (
    <ActionDisc
      icon={VideoCameraIcon}
      label={t('rooms.title')}
      onPress={() => openRoom({exhibitorId: stand.id})}
    />
  );
}
