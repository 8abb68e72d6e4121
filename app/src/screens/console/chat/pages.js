import FlagIcon from 'react-native-heroicons/outline/FlagIcon';

export default [
  {
    name: 'Reports',
    path: 'reports',
    title: 'chat.reports.title',
    icon: FlagIcon,
    inEvent: true,
    load: () => import('./Reports'),
  },
];
