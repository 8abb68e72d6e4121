import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import IconButton from '../../../components/ui/IconButton';
import useConfirmed from './useConfirmed';

/** Says the `effect` of deleting `name`, and then starts the mutation `onDelete`. */
export default function DeleteButton({name, effect, onDelete}) {
  const {t} = useTranslation('console');
  const ask = useConfirmed();
  const question = {
    title: t('stands.delete.question', {name}),
    message: effect,
    confirmLabel: t('stands.delete.action'),
    done: t('stands.delete.done', {name}),
    danger: true,
  };
  return (
    <IconButton
      icon={TrashIcon}
      label={t('stands.delete.label', {name})}
      onPress={() => ask(question, onDelete)}
    />
  );
}
