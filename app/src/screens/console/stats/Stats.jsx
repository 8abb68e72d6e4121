import {useTranslation} from 'react-i18next';
import PrinterIcon from 'react-native-heroicons/outline/PrinterIcon';
import Button from '../../../components/ui/Button';
import {useStatsQuery} from '../../../store/stats';
import OrganiserDashboard from '../../stats/OrganiserDashboard';
import Page from '../parts/Page';
import Report from './Report';

export default function Stats({event}) {
  const {t} = useTranslation('console');
  const {data} = useStatsQuery({eventId: event.id, by: 'day'});
  return (
    <Page
      title={t('app:stats.title')}
      actions={
        data?.items.length > 0 && (
          <Button
            variant="secondary"
            icon={PrinterIcon}
            label={t('stats.print')}
            onPress={() => window.print()}
          />
        )
      }>
      <OrganiserDashboard eventId={event.id}>
        {(shown, name) => <Report event={event} name={name} data={shown} />}
      </OrganiserDashboard>
    </Page>
  );
}
