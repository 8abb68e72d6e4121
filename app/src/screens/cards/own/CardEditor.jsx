import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {cardInput} from '@exhibition/rules/cards';
import Card from '../../../components/ui/Card';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import QueryState from '../../../components/ui/QueryState';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import useFormField from '../../../components/ui/useFormField';
import UploadField from '../../../components/UploadField';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useChangeCardMutation, useOwnCardQuery} from '../../../store/cards';
import StackPage from '../../../components/StackPage';

const FIELDS = {
  name: {autoComplete: 'name'},
  title: {autoComplete: 'organization-title'},
  company: {autoComplete: 'organization'},
  phone: {kind: 'phone', dir: 'ltr'},
  email: {kind: 'email'},
  website: {kind: 'url', submits: true},
};

const valuesOf = card => ({
  photoUrl: card.photoUrl,
  ...Object.fromEntries(
    Object.keys(FIELDS).map(field => [field, card[field] ?? '']),
  ),
});

function PhotoField(props) {
  const {t} = useTranslation();
  return (
    <UploadField
      purpose="photo"
      label={t('cards.field.photo')}
      {...useFormField('photoUrl')}
      {...props}
    />
  );
}

export default function CardEditor({navigation}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const query = useOwnCardQuery({eventId});
  const [change] = useChangeCardMutation();
  const [isDirty, setDirty] = useState(false);
  const [isUploading, setUploading] = useState(false);
  const [isSaved, setSaved] = useState(false);
  useLeaveGuard(!isSaved && (isDirty || isUploading));

  // Only after a render without the guard, which would otherwise ask about what was just saved.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function save(values) {
    await change({eventId, ...values}).unwrap();
    toast.success(t('cards.editor.saved'));
    setSaved(true);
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
