import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';

export default [
  {
    name: 'Announcements',
    path: 'announcements',
    title: 'app:announcements.title',
    icon: MegaphoneIcon,
    inEvent: true,
    load: () => import('./Announcements'),
  },
];
