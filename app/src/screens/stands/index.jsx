import {useTranslation} from 'react-i18next';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function Hall() {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader />}>
      <EmptyState
        icon={BuildingStorefrontIcon}
        title={t('stands.unavailable')}
      />
    </Screen>
  );
}
