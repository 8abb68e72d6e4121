import PaintBrushIcon from 'react-native-heroicons/outline/PaintBrushIcon';

export const editorScreens = [
  {
    name: 'StandEditor',
    path: 'my-stand',
    title: 'stands.editor.title',
    load: () => import('./StandEditor'),
  },
  {
    name: 'ProductEditor',
    path: 'my-stand/product/:id?',
    title: 'stands.editor.products.one',
    load: () => import('./ProductEditor'),
  },
  {
    name: 'DocumentEditor',
    path: 'my-stand/document/:id?',
    title: 'stands.editor.documents.one',
    load: () => import('./DocumentEditor'),
  },
];

export const editorMenu = [
  {
    title: 'stands.editor.title',
    icon: PaintBrushIcon,
    screen: 'StandEditor',
    roles: ['exhibitor'],
  },
];
