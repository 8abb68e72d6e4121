import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import SolidUserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';

export default {
  tab: {
    name: 'Networking',
    path: 'networking',
    title: 'events.tabs.networking',
    icon: UserGroupIcon,
    selectedIcon: SolidUserGroupIcon,
    load: () => import('./index'),
  },
};
