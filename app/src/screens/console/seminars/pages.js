import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';

export default [
  {
    name: 'Seminars',
    path: 'seminars',
    title: 'seminars.title',
    icon: PresentationChartBarIcon,
    inEvent: true,
    load: () => import('./Schedule'),
  },
];
