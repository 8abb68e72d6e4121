import {useTranslation} from 'react-i18next';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {
  useSwapRequestsQuery,
  useWithdrawSwapMutation,
} from '../../../store/cards';
import Person from '../parts/Person';
import useAttempt from '../../../hooks/useAttempt';

export default function SentRequests() {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {eventId} = useCurrentEvent();
  const {data} = useSwapRequestsQuery({eventId});
  const [withdraw] = useWithdrawSwapMutation();

  const withdrawal = ({id, name}) => (
    <Button
      compact
      variant="text"
      label={t('cards.requests.withdraw')}
      aria-label={`${t('cards.requests.withdraw')}: ${name}`}
      onPress={() => attempt(withdraw({eventId, id}).unwrap())}
    />
  );

  return data?.outgoing.length > 0 ? (
    <Card title={t('cards.requests.outgoing')}>
      {data.outgoing.map(request => (
        <Person
          key={request.id}
          card={request}
          size={40}
          end={withdrawal(request)}
        />
      ))}
    </Card>
  ) : null;
}
