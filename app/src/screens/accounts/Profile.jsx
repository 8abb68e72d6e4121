import {useTranslation} from 'react-i18next';
import {cardInput} from '@exhibition/rules/cards';
import StackPage from '../../components/StackPage';
import Card from '../../components/ui/Card';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import Skeleton from '../../components/ui/Skeleton';
import SubmitButton from '../../components/ui/SubmitButton';
import Text from '../../components/ui/Text';
import {toast} from '../../components/ui/toast';
import useSession from '../../hooks/useSession';
import {session} from '../../services/session';
import {useChangeCardMutation} from '../../store/cards';
import PhotoField from '../cards/own/PhotoField';
import usePhotoForm from '../cards/own/usePhotoForm';
import useProfileCard from './useProfileCard';

export default function Profile() {
  const {t} = useTranslation();
  const {user} = useSession();
  const {data: card, isLoading} = useProfileCard();
  const [changeCard] = useChangeCardMutation();
  const {setDirty, isUploading, setUploading, leaveSaved} = usePhotoForm();

  async function save({name, photoUrl}) {
    if (card) {
      await changeCard({eventId: card.eventId, name, photoUrl}).unwrap();
    }
    await session.updateProfile({name});
    toast.success(t('accounts.profile.saved'));
    leaveSaved();
  }

  return (
    <StackPage
      title={t('accounts.profile.title')}
      offlineMessage={t('errors.offline')}
      width="form">
      {isLoading && !card ? (
        <Skeleton kind="rows" />
      ) : (
        <Form
          schema={cardInput}
          initialValues={{
            name: (card ?? user).name,
            photoUrl: card?.photoUrl ?? null,
          }}
          onSubmit={save}
          onDirtyChange={setDirty}>
          <Card>
            {card && <PhotoField onBusyChange={setUploading} />}
            <FormField
              submits
              name="name"
              autoComplete="name"
              label={t('cards.field.name')}
            />
            <Text color="muted">{t('accounts.profile.hint')}</Text>
          </Card>
          <SubmitButton
            label={t('accounts.profile.save')}
            disabled={isUploading}
          />
        </Form>
      )}
    </StackPage>
  );
}
