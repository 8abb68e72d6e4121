import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';

export default [
  {
    name: 'Stands',
    path: 'stands',
    title: 'stands.list.title',
    icon: BuildingStorefrontIcon,
    inEvent: true,
    load: () => import('./Stands'),
  },
  {
    name: 'Categories',
    path: 'categories',
    title: 'stands.categories.title',
    icon: TagIcon,
    inEvent: true,
    load: () => import('./Categories'),
  },
];
