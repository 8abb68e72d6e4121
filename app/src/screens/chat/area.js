import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import SolidChatBubbleLeftRightIcon from 'react-native-heroicons/solid/ChatBubbleLeftRightIcon';

export default {
  tab: {
    name: 'Chats',
    path: 'chats',
    title: 'events.tabs.chats',
    icon: ChatBubbleLeftRightIcon,
    selectedIcon: SolidChatBubbleLeftRightIcon,
    load: () => import('./index'),
  },
};
