import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import SolidPresentationChartBarIcon from 'react-native-heroicons/solid/PresentationChartBarIcon';
import Reminders from './Reminders';
import StandSeminars from './StandSeminars';

const notice = (news, path) => ({
  kind: `seminars_${news}`,
  icon: PresentationChartBarIcon,
  path,
});

export default {
  tab: {
    name: 'Seminars',
    path: 'seminars',
    title: 'events.tabs.seminars',
    icon: PresentationChartBarIcon,
    selectedIcon: SolidPresentationChartBarIcon,
    load: () => import('./index'),
  },
  screens: [
    {
      name: 'Seminar',
      path: 'seminars/:seminarId',
      title: 'seminars.one',
      load: () => import('./Seminar'),
    },
  ],
  background: [Reminders],
  standSections: [StandSeminars],
  notices: [
    ...['moved', 'hosting', 'interpreting'].map(news =>
      notice(news, ({subjectId}) => `/seminars/${subjectId}`),
    ),
    notice('cancelled', () => '/seminars'),
  ],
};
