import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import SolidUserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';
import {selectRequestCount} from '../../store/cards';
import CardsKeeper from './CardsKeeper';
import CardMessage from './swap/CardMessage';
import SendCardAction from './swap/SendCardAction';
import StandAction from './swap/StandAction';
import ThreadAction from './swap/ThreadAction';

const contactPath = ({data}) => `/contacts/${data.userId}`;

export default {
  tab: {
    name: 'Networking',
    path: 'networking',
    title: 'events.tabs.networking',
    icon: UserGroupIcon,
    selectedIcon: SolidUserGroupIcon,
    selectBadge: selectRequestCount,
    load: () => import('./index'),
  },
  screens: [
    {
      name: 'CardEditor',
      path: 'my-card',
      title: 'cards.editor.title',
      load: () => import('./own/CardEditor'),
    },
    {
      name: 'Directory',
      path: 'directory',
      title: 'cards.directory.title',
      load: () => import('./directory/Directory'),
    },
    {
      name: 'Contact',
      path: 'contacts/:userId',
      title: 'cards.contact.title',
      load: () => import('./contacts/Contact'),
    },
    {
      name: 'Leads',
      path: 'leads',
      title: 'cards.leads.title',
      load: () => import('./leads/Leads'),
    },
    {
      name: 'Lead',
      path: 'leads/:userId',
      title: 'cards.lead.title',
      load: () => import('./leads/Lead'),
    },
  ],
  menu: [
    {
      title: 'cards.leads.title',
      icon: RectangleStackIcon,
      screen: 'Leads',
      roles: ['exhibitor'],
    },
  ],
  background: [CardsKeeper],
  standActions: [{name: 'swapCard', Action: StandAction}],
  threadActions: [ThreadAction],
  composerActions: [SendCardAction],
  messageKinds: [
    {
      field: 'card',
      Body: CardMessage,
      preview: (_message, t) => t('cards.contact.title'),
    },
  ],
  notices: [
    {
      kind: 'cards_request',
      icon: ArrowsRightLeftIcon,
      path: () => '/networking?section=swap',
    },
    {kind: 'cards_accepted', icon: IdentificationIcon, path: contactPath},
    {kind: 'cards_scanned', icon: QrCodeIcon, path: contactPath},
  ],
};
