import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Dialog from '../../components/ui/Dialog';
import Text from '../../components/ui/Text';
import {toast} from '../../components/ui/toast';
import useErrorText from '../../hooks/useErrorText';
import {useDeleteContentMutation} from '../../store/privacy';

export default function DeleteDialog({onClose}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const [deleteContent, {isLoading, error}] = useDeleteContentMutation();

  async function run() {
    if (!(await deleteContent()).error) {
      onClose();
      toast.success(t('privacy.delete.done'));
    }
  }

  return (
    <Dialog
      visible
      // A failure has nowhere else to show.
      onClose={() => isLoading || onClose()}
      icon={TrashIcon}
      tone="danger"
      title={t('privacy.delete.title')}
      message={t('privacy.delete.warning')}
      actions={
        <>
          <Button
            variant="danger"
            label={t('privacy.delete.confirm')}
            busy={isLoading}
            onPress={run}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            disabled={isLoading}
            onPress={onClose}
          />
        </>
      }>
      {['goes', 'stays'].map(part => (
        <View key={part}>
          <Text weight={700}>{t(`privacy.delete.${part}.title`)}</Text>
          <Text color="paragraph">{t(`privacy.delete.${part}.text`)}</Text>
        </View>
      ))}
      {error && <Banner tone="danger" message={errorText(error)} />}
    </Dialog>
  );
}
