import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import StackPage from '../../components/StackPage';
import QueryState from '../../components/ui/QueryState';
import useSeminar from './useSeminar';

/** Gives its children the seminar, or is a page that says why there is none. */
export default function WithSeminar({seminarId, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, seminar} = useSeminar(seminarId);
  if (seminar) {
    return children(seminar);
  }
  return (
    <StackPage title={t('seminars.one')} width="form">
      <QueryState
        query={query.isFetching ? {isFetching: true} : query}
        isEmpty={() => true}
        empty={{
          icon: PresentationChartBarIcon,
          title: t('seminars.missing'),
          action: {
            label: t('seminars.seeAll'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Seminars'}),
          },
        }}
      />
    </StackPage>
  );
}
