import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';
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
    name: 'FloorPlan',
    path: 'floor-plan',
    title: 'stands.plan.title',
    icon: Squares2X2Icon,
    inEvent: true,
    load: () => import('./FloorPlan'),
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
