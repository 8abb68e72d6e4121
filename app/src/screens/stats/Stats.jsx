import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import StackPage from '../../components/StackPage';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import Dashboard from './Dashboard';
import OrganiserDashboard from './OrganiserDashboard';

export default function Stats({navigation}) {
  const {t} = useTranslation();
  const {event, eventId, role, exhibitorId} = useCurrentEvent();

  return (
    <StackPage title={t('stats.title')} subtitle={event.name}>
      {role === 'organiser' && <OrganiserDashboard eventId={eventId} />}
      {role === 'exhibitor' && (
        <Dashboard
          scope={{eventId, exhibitorId}}
          visitorAction={
            <Button
              compact
              variant="tonal"
              label={t('cards.leads.show')}
              onPress={() => navigation.navigate('Leads')}
            />
          }
        />
      )}
      {role === 'visitor' && (
        <EmptyState icon={LockClosedIcon} title={t('stats.notForVisitors')} />
      )}
    </StackPage>
  );
}
