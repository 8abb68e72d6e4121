import PhoneXMarkIcon from 'react-native-heroicons/outline/PhoneXMarkIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {ownerOf, roomNameOf} from '@exhibition/rules/rooms';
import {MeetingAction, StandAction, ThreadAction} from './Entrances';
import IncomingCall from './IncomingCall';
import MissedCall from './MissedCall';

const roomPath = ({subjectId}) => `/rooms/${subjectId}`;

function missedPath(notice) {
  const {conversationId} = ownerOf(notice.subjectId);
  return conversationId ? `/thread/${conversationId}` : roomPath(notice);
}

export default {
  screens: [
    {
      name: 'Room',
      path: 'rooms/:roomName',
      title: 'rooms.title',
      // A stray swipe would end the call.
      options: {gestureEnabled: false},
      load: () => import('./Room'),
    },
  ],
  menu: [
    {
      title: 'rooms.ownStand',
      icon: VideoCameraIcon,
      screen: 'Room',
      roles: ['exhibitor'],
      params: ({exhibitorId}) => ({roomName: roomNameOf({exhibitorId})}),
    },
  ],
  background: [IncomingCall],
  threadActions: [ThreadAction],
  meetingActions: [MeetingAction],
  standActions: [{name: 'videoRoom', Action: StandAction}],
  messageKinds: [
    {
      field: 'call',
      note: true,
      Body: MissedCall,
      preview: (_message, t) => t('rooms.missed'),
    },
  ],
  notices: [
    {kind: 'rooms_ringing', icon: VideoCameraIcon, path: roomPath},
    {kind: 'rooms_missed', icon: PhoneXMarkIcon, path: missedPath},
  ],
};
