import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import LockOpenIcon from 'react-native-heroicons/outline/LockOpenIcon';
import Button from '../../../components/ui/Button';
import {useChangeEventMutation} from '../../../store/consoleEvents';
import useConfirmed from '../parts/useConfirmed';

export default function OpenOrClose({event, phase}) {
  const {t} = useTranslation('console');
  const ask = useConfirmed();
  const [change] = useChangeEventMutation();
  const isOpen = phase !== 'draft' && event.status !== 'closed';
  const status = isOpen ? 'closed' : 'open';
  const label = t(`events.turn.${status}.action`);
  const question = {
    title: event.name,
    message: t(`events.turn.${status}.effect`),
    confirmLabel: label,
    done: t(`events.turn.${status}.done`),
    danger: isOpen,
  };
  return (
    <Button
      variant="secondary"
      icon={isOpen ? LockClosedIcon : LockOpenIcon}
      label={label}
      onPress={() => ask(question, () => change({eventId: event.id, status}))}
    />
  );
}
