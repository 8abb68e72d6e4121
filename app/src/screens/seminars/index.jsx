import {useTranslation} from 'react-i18next';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function Seminars() {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader />}>
      <EmptyState
        icon={PresentationChartBarIcon}
        title={t('seminars.unavailable')}
        hint={t('seminars.unavailableHint')}
      />
    </Screen>
  );
}
