import {useTranslation} from 'react-i18next';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import IconButton from '../../../components/ui/IconButton';
import {useTakeStandDownMutation} from '../../../store/consoleStands';
import useConfirmed from '../parts/useConfirmed';

export default function UnpublishButton({
  eventId,
  stand: {id, companyName: name},
}) {
  const {t} = useTranslation('console');
  const ask = useConfirmed();
  const [takeDown] = useTakeStandDownMutation();
  const label = t('stands.unpublish.label', {name});
  const question = {
    title: label,
    message: t('stands.unpublish.effect'),
    confirmLabel: t('stands.unpublish.action'),
    done: t('stands.unpublish.done', {name}),
    danger: true,
  };
  return (
    <IconButton
      icon={EyeSlashIcon}
      label={label}
      onPress={() => ask(question, () => takeDown({eventId, id}))}
    />
  );
}
