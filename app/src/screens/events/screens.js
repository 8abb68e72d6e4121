export const pickerScreen = {
  name: 'EventPicker',
  path: 'events',
  title: 'events.picker.title',
  load: () => import('./EventPicker'),
};
