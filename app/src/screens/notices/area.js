import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import Announcer from './Announcer';
import Bell from './Bell';
import NoticeSettingsRow from './NoticeSettingsRow';

export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'notices.title',
      load: () => import('./index'),
    },
    {
      name: 'NoticeSettings',
      path: 'notifications',
      title: 'notices.settings.title',
      load: () => import('./NoticeSettings'),
    },
  ],
  headerButtons: [Bell],
  settingsRows: [NoticeSettingsRow],
  background: [Announcer],
  // Reports are dealt with in the console, so this kind leads nowhere in the app.
  notices: [{kind: 'report', icon: FlagIcon}],
};
