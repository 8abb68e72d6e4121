import ChartBarIcon from 'react-native-heroicons/outline/ChartBarIcon';

export default [
  {
    name: 'Stats',
    path: 'stats',
    title: 'app:stats.title',
    icon: ChartBarIcon,
    inEvent: true,
    load: () => import('./Stats'),
  },
];
