import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {confirm} from '../../../components/ui/confirm';
import IconButton from '../../../components/ui/IconButton';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';

/** Says the `effect` of deleting `name`, and then starts the mutation `onDelete`. */
export default function DeleteButton({name, effect, onDelete}) {
  const {t} = useTranslation('console');
  const {errorText, problemText} = useErrorText();

  async function ask() {
    const isSure = await confirm({
      title: t('stands.delete.question', {name}),
      message: effect,
      confirmLabel: t('stands.delete.action'),
      danger: true,
    });
    if (isSure) {
      await onDelete()
        .unwrap()
        .then(
          () => toast.success(t('stands.delete.done', {name})),
          error =>
            toast.error(
              problemText(error.fields?.exhibitorId) ?? errorText(error),
            ),
        );
    }
  }

  return (
    <IconButton
      icon={TrashIcon}
      label={t('stands.delete.label', {name})}
      onPress={ask}
    />
  );
}
