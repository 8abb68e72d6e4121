import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../../components/ui/EmptyState';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import Page from '../parts/Page';

/** Gives `children` the `{eventId, exhibitorId}` of one's stand. A link can bring others here. */
export default function StaffOnly({children}) {
  const {t} = useTranslation();
  const {eventId, exhibitorId} = useCurrentEvent();
  return exhibitorId ? (
    children({eventId, exhibitorId})
  ) : (
    <Page title={t('cards.leads.title')}>
      <EmptyState icon={LockClosedIcon} title={t('cards.leads.staffOnly')} />
    </Page>
  );
}
