import {useTranslation} from 'react-i18next';
import {cardInput} from '@exhibition/rules/cards';
import Card from '../../../components/ui/Card';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import QueryState from '../../../components/ui/QueryState';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useChangeCardMutation, useOwnCardQuery} from '../../../store/cards';
import StackPage from '../../../components/StackPage';
import PhotoField from './PhotoField';
import usePhotoForm from './usePhotoForm';

const FIELDS = {
  name: {autoComplete: 'name'},
  title: {autoComplete: 'organization-title'},
  company: {autoComplete: 'organization'},
  phone: {kind: 'phone'},
  email: {kind: 'email'},
  website: {kind: 'url', submits: true},
};

const valuesOf = card => ({
  photoUrl: card.photoUrl,
  ...Object.fromEntries(
    Object.keys(FIELDS).map(field => [field, card[field] ?? '']),
  ),
});

export default function CardEditor() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const query = useOwnCardQuery({eventId});
  const [change] = useChangeCardMutation();
  const {setDirty, isUploading, setUploading, leaveSaved} = usePhotoForm();

  async function save(values) {
    await change({eventId, ...values}).unwrap();
    toast.success(t('cards.editor.saved'));
    leaveSaved();
  }

  return (
    <StackPage title={t('cards.editor.title')} width="form">
      <QueryState query={query} skeleton="rows">
        {card => (
          <Form
            schema={cardInput}
            initialValues={valuesOf(card)}
            onSubmit={save}
            onDirtyChange={setDirty}>
            <Card>
              <PhotoField onBusyChange={setUploading} />
              {Object.entries(FIELDS).map(([name, props]) => (
                <FormField
                  key={name}
                  name={name}
                  label={t(`cards.field.${name}`)}
                  {...props}
                />
              ))}
            </Card>
            <SubmitButton
              label={t('cards.editor.save')}
              disabled={isUploading}
            />
          </Form>
        )}
      </QueryState>
    </StackPage>
  );
}
