import {useTranslation} from 'react-i18next';
import {hasEdits} from '@exhibition/rules/merge';
import {deviceZone} from '../../../platform/locale';
import {useCreateEventMutation} from '../../../store/consoleEvents';
import {useDraft} from '../parts/Drafts';
import Page from '../parts/Page';
import EventForm from './EventForm';
import {blankValues} from './eventValues';

export default function NewEvent({navigation}) {
  const {t, i18n} = useTranslation('console');
  const [createEvent] = useCreateEventMutation();
  const [draft, setDraft] = useDraft('new event');
  const blank = blankValues(deviceZone(), i18n.language);

  async function create(input) {
    const event = await createEvent(input).unwrap();
    setDraft(undefined);
    navigation.replace('Overview', {eventId: event.id});
  }

  return (
    <Page
      narrow
      title={t('events.create.title')}
      intro={t('events.create.intro')}>
      <EventForm
        initialValues={draft ?? blank}
        submitLabel={t('events.create.submit')}
        onEdit={values =>
          setDraft(hasEdits(blank, values) ? values : undefined)
        }
        onSubmit={create}
      />
    </Page>
  );
}
