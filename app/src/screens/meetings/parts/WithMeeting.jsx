import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import QueryState from '../../../components/ui/QueryState';
import StackPage from '../../../components/StackPage';
import useMeetings from './useMeetings';

/** Gives its children `{meeting, userId, now}`, or is a page that says why there is none. */
export default function WithMeeting({id, title, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, meetings, userId, now} = useMeetings();
  const meeting = meetings.find(one => one.id === id);
  if (meeting) {
    return children({meeting, userId, now});
  }
  return (
    <StackPage title={title} width="form">
      <QueryState
        query={query.isFetching ? {isFetching: true} : query}
        isEmpty={() => true}
        empty={{
          icon: CalendarDaysIcon,
          title: t('meetings.missing'),
          action: {
            label: t('meetings.seeAll'),
            onPress: () => navigation.replace('Meetings'),
          },
        }}
      />
    </StackPage>
  );
}
