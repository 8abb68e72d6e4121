import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {hasEdits, mergeEdits} from '@exhibition/rules/merge';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {toast} from '../../../components/ui/toast';
import {useChangeEventMutation} from '../../../store/consoleEvents';
import {useEventQuery} from '../../../store/events';
import {useDraft} from '../parts/Drafts';
import Page from '../parts/Page';
import EventForm from './EventForm';
import {changesTo, valuesOf} from './eventValues';
import useLostMeetings from './useLostMeetings';

export default function EventSettings({event}) {
  const {t} = useTranslation('console');
  const {refetch} = useEventQuery({eventId: event.id});
  const [changeEvent] = useChangeEventMutation();
  // `{base, values, wasStale?}`: what was typed, and the version that it was typed over.
  const [draft, setDraft] = useDraft(`event ${event.id}`);
  const [discards, countDiscard] = useReducer(count => count + 1, 0);
  const lostMeetings = useLostMeetings(event);
  const base = draft?.base ?? event;

  function edit(values) {
    setDraft(
      hasEdits(valuesOf(base), values) ? {...draft, base, values} : undefined,
    );
  }

  function discard() {
    setDraft(undefined);
    countDiscard();
  }

  async function joinColleague() {
    const latest = await refetch().unwrap();
    const before = valuesOf(base);
    const {merged} = mergeEdits(
      before,
      draft?.values ?? before,
      valuesOf(latest),
    );
    setDraft({base: latest, values: merged, wasStale: true});
  }

  async function save(input) {
    const changes = changesTo(base, input);
    if (!(await lostMeetings.approve(changes))) {
      return;
    }
    const {error} = await changeEvent({
      eventId: event.id,
      version: base.version,
      ...changes,
    });
    if (!error) {
      setDraft(undefined);
      toast.success(t('events.settings.saved'));
    } else if (error.error === 'stale_version') {
      await joinColleague();
    } else {
      throw error;
    }
  }

  return (
    <Page
      narrow
      title={t('events.settings.title')}
      intro={t(draft ? 'events.settings.unsaved' : 'events.settings.intro')}
      actions={
        draft && (
          <Button
            compact
            variant="text"
            label={t('events.settings.discard')}
            onPress={discard}
          />
        )
      }>
      <EventForm
        key={`${base.version} ${discards}`}
        initialValues={draft?.values ?? valuesOf(base)}
        submitLabel={t('common.save')}
        notice={
          draft?.wasStale && (
            <Banner tone="warning" message={t('common.merged')} />
          )
        }
        onEdit={edit}
        onSubmit={save}
      />
      {lostMeetings.sheet}
    </Page>
  );
}
