import LifebuoyIcon from 'react-native-heroicons/outline/LifebuoyIcon';

export default [
  {
    name: 'ReissuePassword',
    path: 'reissue-password',
    title: 'accounts.reissue.title',
    icon: LifebuoyIcon,
    adminOnly: true,
    load: () => import('./ReissuePassword'),
  },
];
