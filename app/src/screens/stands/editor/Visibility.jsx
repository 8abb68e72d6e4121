import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useOnline from '../../../hooks/useOnline';
import {useUnpublishStandMutation} from '../../../store/standEditor';

/** Takes a published stand out of the hall. */
export default function Visibility({ids}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const isOnline = useOnline();
  const [unpublish, {isLoading}] = useUnpublishStandMutation();

  async function takeDown() {
    const isSure = await confirm({
      title: t('stands.editor.unpublish.question'),
      message: t('stands.editor.unpublish.effect'),
      confirmLabel: t('stands.editor.unpublish.action'),
      icon: EyeSlashIcon,
      danger: true,
    });
    if (isSure) {
      await unpublish(ids)
        .unwrap()
        .then(
          () => toast.success(t('stands.editor.unpublish.done')),
          error => toast.error(errorText(error)),
        );
    }
  }

  return (
    <Card title={t('stands.editor.unpublish.title')}>
      <Text color="muted">{t('stands.editor.unpublish.effect')}</Text>
      <Button
        compact
        variant="secondary"
        icon={EyeSlashIcon}
        label={t('stands.editor.unpublish.action')}
        busy={isLoading}
        disabled={!isOnline}
        onPress={takeDown}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
