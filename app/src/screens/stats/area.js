import ChartBarIcon from 'react-native-heroicons/outline/ChartBarIcon';

export default {
  screens: [
    {
      name: 'Stats',
      path: 'stats',
      title: 'stats.title',
      load: () => import('./Stats'),
    },
  ],
  menu: [
    {
      title: 'stats.title',
      icon: ChartBarIcon,
      screen: 'Stats',
      roles: ['exhibitor', 'organiser'],
    },
  ],
};
