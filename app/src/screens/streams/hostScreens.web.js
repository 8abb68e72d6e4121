export default [
  {
    name: 'Studio',
    path: 'seminars/:seminarId/studio',
    title: 'streams.studio.title',
    load: () => import('./studio/Studio'),
  },
  {
    name: 'Booth',
    path: 'seminars/:seminarId/booth',
    title: 'streams.booth.title',
    load: () => import('./studio/Booth'),
  },
];
