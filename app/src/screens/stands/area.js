import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import SolidBuildingStorefrontIcon from 'react-native-heroicons/solid/BuildingStorefrontIcon';

export default {
  tab: {
    name: 'Hall',
    path: 'hall',
    title: 'events.tabs.hall',
    icon: BuildingStorefrontIcon,
    selectedIcon: SolidBuildingStorefrontIcon,
    load: () => import('./index'),
  },
};
