import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import SolidPresentationChartBarIcon from 'react-native-heroicons/solid/PresentationChartBarIcon';

export default {
  tab: {
    name: 'Seminars',
    path: 'seminars',
    title: 'events.tabs.seminars',
    icon: PresentationChartBarIcon,
    selectedIcon: SolidPresentationChartBarIcon,
    load: () => import('./index'),
  },
};
