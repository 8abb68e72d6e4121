import {useTranslation} from 'react-i18next';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function Networking() {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader />}>
      <EmptyState
        icon={UserGroupIcon}
        title={t('cards.unavailable')}
        hint={t('cards.unavailableHint')}
      />
    </Screen>
  );
}
