import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import SolidChatBubbleLeftRightIcon from 'react-native-heroicons/solid/ChatBubbleLeftRightIcon';
import {selectUnreadChats} from '../../store/chatInbox';
import ChatKeeper from './ChatKeeper';

const threadPath = ({subjectId}) => `/thread/${subjectId}`;

export default {
  tab: {
    name: 'Chats',
    path: 'chats',
    title: 'events.tabs.chats',
    icon: ChatBubbleLeftRightIcon,
    selectedIcon: SolidChatBubbleLeftRightIcon,
    selectBadge: selectUnreadChats,
    load: () => import('./index'),
  },
  screens: [
    {
      name: 'Thread',
      path: 'thread/:conversationId?',
      title: 'chat.title',
      load: () => import('./Thread'),
    },
    {
      name: 'ChatDetails',
      path: 'thread/:conversationId/details',
      title: 'chat.details.title',
      load: () => import('./details/ChatDetails'),
    },
    {
      name: 'SharedFiles',
      path: 'thread/:conversationId/files',
      title: 'chat.files.title',
      load: () => import('./details/SharedFiles'),
    },
    {
      name: 'SavedReplies',
      path: 'saved-replies',
      title: 'chat.replies.title',
      load: () => import('./team/SavedReplies'),
    },
  ],
  background: [ChatKeeper],
  notices: [
    {kind: 'chat', icon: ChatBubbleLeftRightIcon, path: threadPath},
    {kind: 'chat_assigned', icon: UserPlusIcon, path: threadPath},
  ],
};
