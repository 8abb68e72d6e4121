import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../../components/ui/EmptyState';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import StackPage from '../../../components/StackPage';

/** Gives `children` the `{eventId, exhibitorId}` of one's stand. A link can bring others here. */
export default function StaffOnly({children}) {
  const {t} = useTranslation();
  const {eventId, exhibitorId} = useCurrentEvent();
  return exhibitorId ? (
    children({eventId, exhibitorId})
  ) : (
    <StackPage title={t('cards.leads.title')}>
      <EmptyState icon={LockClosedIcon} title={t('cards.leads.staffOnly')} />
    </StackPage>
  );
}
