import '../../store/privacy';

export default {
  screens: [
    {
      name: 'BlockedPeople',
      path: 'blocked',
      title: 'privacy.blocked.title',
      load: () => import('./BlockedPeople'),
    },
  ],
};
