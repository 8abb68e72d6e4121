import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/ui/Screen';
import useWays from '../useWays';

/** The page of a stand or a product that is not here: still loading, out of reach, or `gone`. */
export default function Unavailable({title, query, gone}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {toHall} = useWays();
  const isGone = query.data
    ? !query.isFetching
    : ['not_found', 'invalid'].includes(query.error?.error);
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {isGone ? (
        <EmptyState
          icon={EyeSlashIcon}
          action={{label: t('stands.stand.toHall'), onPress: toHall}}
          {...gone}
        />
      ) : (
        <QueryState
          query={{...query, data: undefined, currentData: undefined}}
          skeleton="cards"
        />
      )}
    </Screen>
  );
}
