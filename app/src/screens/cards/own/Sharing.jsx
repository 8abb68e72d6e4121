import {useTranslation} from 'react-i18next';
import Card from '../../../components/ui/Card';
import SwitchRow from '../../../components/ui/SwitchRow';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useChangeCardMutation} from '../../../store/cards';
import useAttempt from '../../../hooks/useAttempt';

export default function Sharing({card}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {eventId, role} = useCurrentEvent();
  const [change] = useChangeCardMutation();

  const switchFor = field => (
    <SwitchRow
      label={t(`cards.sharing.${field}.title`)}
      description={t(`cards.sharing.${field}.hint`)}
      checked={card[field]}
      onChange={isOn => attempt(change({eventId, [field]: isOn}).unwrap())}
    />
  );

  return (
    <Card title={t('cards.sharing.title')}>
      {/* An organiser's visits are not recorded, and staff are always listed. */}
      {role !== 'organiser' && switchFor('shareOnVisit')}
      {role === 'exhibitor' ? (
        <Text color="muted">{t('cards.sharing.staffListed')}</Text>
      ) : (
        switchFor('listed')
      )}
    </Card>
  );
}
