import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import Herald from './Herald';
import Strip from './Strip';

export default {
  screens: [
    {
      name: 'Announcements',
      path: 'announcements',
      title: 'announcements.title',
      load: () => import('./index'),
    },
  ],
  menu: [
    {
      title: 'announcements.title',
      icon: MegaphoneIcon,
      screen: 'Announcements',
    },
  ],
  headerStrips: [Strip],
  background: [Herald],
};
