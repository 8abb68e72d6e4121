import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {
  useRemoveSampleShowMutation,
  useSampleShowQuery,
} from '../../../store/consoleEvents';
import Row from '../parts/Row';

/** Offers to remove the sample show, to those who may, for as long as it exists. */
export default function SampleShow() {
  const {t} = useTranslation('console');
  const {errorText} = useErrorText();
  const sample = useSampleShowQuery();
  const [remove, removal] = useRemoveSampleShowMutation();

  if (!sample.data || sample.error?.status === 404 || removal.isSuccess) {
    return null;
  }

  async function ask() {
    const agreed = await confirm({
      title: t('events.sample.confirmTitle'),
      message: t('events.sample.confirmMessage'),
      confirmLabel: t('events.sample.confirm'),
      icon: TrashIcon,
      danger: true,
    });
    if (agreed) {
      const {error} = await remove();
      if (error) {
        toast.error(errorText(error));
      } else {
        toast.success(t('events.sample.removed'));
      }
    }
  }

  return (
    <Card title={t('events.sample.title')}>
      <Text color="muted">
        {t('events.sample.about', {name: sample.data.name})}
      </Text>
      <Row>
        <Button
          variant="secondary"
          icon={TrashIcon}
          label={t('events.sample.remove')}
          busy={removal.isLoading}
          onPress={ask}
        />
      </Row>
    </Card>
  );
}
