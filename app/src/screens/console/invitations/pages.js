import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

export default [
  {
    name: 'Invitations',
    path: 'invitations',
    title: 'events.invitations.title',
    icon: UsersIcon,
    inEvent: true,
    load: () => import('./Invitations'),
  },
  {
    name: 'Import',
    path: 'import',
    title: 'events.import.title',
    icon: ArrowUpTrayIcon,
    inEvent: true,
    load: () => import('./import/Import'),
  },
  {
    name: 'Credentials',
    path: 'credentials',
    title: 'events.credentials.title',
    icon: KeyIcon,
    inEvent: true,
    load: () => import('./Credentials'),
  },
];
