import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MeetingNote from './MeetingNote';
import NextStaffed from './NextStaffed';
import Reminders from './Reminders';
import {StandAction, ThreadAction} from './RequestButtons';

const CHANGES = [
  'requested',
  'offered',
  'accepted',
  'assigned',
  'declined',
  'kept',
  'cancelled',
  'returned',
];

export default {
  screens: [
    {
      name: 'Meetings',
      path: 'meetings',
      title: 'meetings.title',
      load: () => import('./list/Meetings'),
    },
    {
      name: 'Meeting',
      path: 'meetings/:meetingId',
      title: 'meetings.one',
      load: () => import('./detail/Meeting'),
    },
    {
      name: 'MeetingRequest',
      path: 'stands/:standId/meet',
      title: 'meetings.request.title',
      load: () => import('./picker/Request'),
    },
    {
      name: 'MeetingOffer',
      path: 'meetings/:meetingId/offer',
      title: 'meetings.offer.title',
      load: () => import('./picker/Offer'),
    },
    {
      name: 'Availability',
      path: 'availability',
      title: 'meetings.availability.title',
      load: () => import('./availability/Availability'),
    },
  ],
  menu: [
    {title: 'meetings.title', icon: CalendarDaysIcon, screen: 'Meetings'},
    {
      title: 'meetings.availability.title',
      icon: ClockIcon,
      screen: 'Availability',
      roles: ['exhibitor'],
    },
  ],
  background: [Reminders],
  standActions: [{name: 'requestMeeting', Action: StandAction}],
  standAbsence: [NextStaffed],
  threadActions: [ThreadAction],
  messageKinds: [
    {
      field: 'meeting',
      note: true,
      Body: MeetingNote,
      preview: ({meeting}, t) => t(`meetings.note.${meeting.change}`),
    },
  ],
  notices: CHANGES.map(change => ({
    kind: `meetings_${change}`,
    icon: CalendarDaysIcon,
    path: ({subjectId}) => `/meetings/${subjectId}`,
  })),
};
