import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ANNOUNCEMENT_LIMITS,
  AUDIENCES,
  newAnnouncementInput,
} from '@exhibition/rules/announcements';
import Conflicts from '../../../components/Conflicts';
import SharedForm from '../../../components/SharedForm';
import TranslatedFields from '../../../components/TranslatedFields';
import FormSelect from '../../../components/ui/FormSelect';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useSaveAnnouncementMutation} from '../../../store/announcements';

const valuesOf = ({
  audience = 'all',
  title = '',
  text = '',
  translations = {},
}) => ({audience, title, text, translations});

/** Corrects `announcement`, or sends a new one if it has no `id`. */
export default function AnnouncementSheet({
  event,
  announcement,
  reread,
  onClose,
}) {
  const {t} = useTranslation('console');
  const [save] = useSaveAnnouncementMutation();
  const [isDirty, setDirty] = useState(false);
  const unlessTyping = useLeaveGuard(isDirty);
  const {id} = announcement;
  const labels = {
    title: t('announcements.form.title'),
    text: t('announcements.form.text'),
  };
  return (
    <Sheet
      visible
      onClose={() => unlessTyping(onClose)}
      title={t(id ? 'announcements.correct' : 'announcements.write')}>
      <SharedForm
        schema={newAnnouncementInput}
        record={announcement}
        valuesOf={valuesOf}
        write={data => save({eventId: event.id, id, data}).unwrap()}
        reread={reread}
        onDirtyChange={setDirty}
        onSaved={onClose}>
        {form => (
          <>
            <FormSelect
              name="audience"
              label={t('announcements.form.audience')}
              disabled={Boolean(id)}
              options={AUDIENCES.map(value => ({
                value,
                label: t(`app:announcements.audience.${value}`),
              }))}
            />
            <TranslatedFields
              languages={event.languages}
              fields={['title', 'text'].map(name => ({
                name,
                label: labels[name],
                limit: ANNOUNCEMENT_LIMITS[name],
                multiline: name === 'text',
              }))}
            />
            <Conflicts {...form} labelOf={name => labels[name]} />
            <SubmitButton
              label={t(id ? 'common.save' : 'announcements.send')}
            />
          </>
        )}
      </SharedForm>
    </Sheet>
  );
}
