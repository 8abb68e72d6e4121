import {useTranslation} from 'react-i18next';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import EmptyState from '../../../components/ui/EmptyState';
import useAttempt from '../../../hooks/useAttempt';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useStartCardMutation} from '../../../store/cards';

/** After "Delete my content". Only a press here makes a card again. */
export default function NoCard() {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {eventId} = useCurrentEvent();
  const [startCard] = useStartCardMutation();
  return (
    <EmptyState
      icon={IdentificationIcon}
      title={t('cards.own.deleted')}
      hint={t('cards.own.deletedHint')}
      action={{
        label: t('cards.own.start'),
        onPress: () => attempt(startCard({eventId}).unwrap()),
      }}
    />
  );
}
