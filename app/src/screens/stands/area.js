import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import SolidBuildingStorefrontIcon from 'react-native-heroicons/solid/BuildingStorefrontIcon';
import {editorMenu, editorScreens} from './editor/screens';
import HallKeeper from './HallKeeper';

export default {
  tab: {
    name: 'Hall',
    path: 'hall',
    title: 'events.tabs.hall',
    icon: BuildingStorefrontIcon,
    selectedIcon: SolidBuildingStorefrontIcon,
    load: () => import('./index'),
  },
  screens: [
    {
      name: 'Stand',
      path: 'stands/:exhibitorId',
      title: 'stands.stand.title',
      load: () => import('./Stand'),
    },
    {
      name: 'Product',
      path: 'stands/:exhibitorId/products/:productId',
      title: 'stands.product.title',
      load: () => import('./Product'),
    },
    {
      name: 'Saved',
      path: 'saved',
      title: 'stands.saved.title',
      load: () => import('./Saved'),
    },
    ...editorScreens,
  ],
  menu: [
    ...editorMenu,
    {title: 'stands.saved.title', icon: HeartIcon, screen: 'Saved'},
  ],
  notices: [
    {kind: 'stands_unpublished', icon: EyeSlashIcon, path: () => '/my-stand'},
  ],
  background: [HallKeeper],
};
