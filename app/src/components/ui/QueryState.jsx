import {useTranslation} from 'react-i18next';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import useErrorText from '../../hooks/useErrorText';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

const hasNoItems = data => data.items?.length === 0;

/** Gives its children the data of an RTK Query result, or shows why there is none. */
export default function QueryState({
  query,
  skeleton,
  empty,
  isEmpty = hasNoItems,
  children,
}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {error, isFetching, refetch} = query;
  // `data` may answer an earlier argument: fine while the next loads, misleading once that fails.
  const data = error ? query.currentData : query.data;

  if (data !== undefined) {
    return empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data);
  }
  if (!error || isFetching) {
    return <Skeleton kind={skeleton} />;
  }
  const isOffline = error.error === 'offline';
  return (
    <EmptyState
      icon={isOffline ? SignalSlashIcon : ExclamationTriangleIcon}
      title={isOffline ? t('common.ui.offline') : t('common.ui.loadFailed')}
      hint={errorText(error)}
      action={{label: t('common.retry'), onPress: () => refetch()}}
    />
  );
}
