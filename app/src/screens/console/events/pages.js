import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

export default [
  {
    name: 'Events',
    path: '',
    title: 'events.list.title',
    icon: CalendarDaysIcon,
    load: () => import('./EventList'),
  },
  {
    name: 'NewEvent',
    path: 'new-event',
    title: 'events.create.title',
    adminOnly: true,
    load: () => import('./NewEvent'),
  },
  {
    name: 'Overview',
    path: '',
    title: 'events.overview.title',
    icon: HomeIcon,
    inEvent: true,
    load: () => import('./Overview'),
  },
  {
    name: 'EventSettings',
    path: 'settings',
    title: 'events.settings.title',
    icon: Cog6ToothIcon,
    inEvent: true,
    load: () => import('./EventSettings'),
  },
];
