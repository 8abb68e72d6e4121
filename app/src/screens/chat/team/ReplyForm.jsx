import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CHAT_LIMITS, savedReplyInput} from '@exhibition/rules/chat';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Button from '../../../components/ui/Button';
import {confirm} from '../../../components/ui/confirm';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import FormSelect from '../../../components/ui/FormSelect';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useErrorText from '../../../hooks/useErrorText';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {
  useDeleteReplyMutation,
  useSaveReplyMutation,
} from '../../../store/chatInbox';

/** Edits `reply`, or adds it if it has no `id`. */
export default function ReplyForm({
  reply: {id, text, language, version},
  onClose,
}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {eventId, exhibitorId} = useCurrentEvent();
  const [isDirty, setDirty] = useState(false);
  const askFirst = useLeaveGuard(isDirty);
  const [saveReply] = useSaveReplyMutation();
  const [deleteReply] = useDeleteReplyMutation();
  const [isOverruling, setOverruling] = useState(false);

  async function save(values) {
    const reply = {...values, version: isOverruling ? undefined : version};
    const {error} = await saveReply({eventId, exhibitorId, id, reply});
    if (error) {
      setOverruling(isOverruling || error.error === 'stale_version');
      throw error;
    }
    onClose();
  }

  async function remove() {
    const isWanted = await confirm({
      danger: true,
      title: t('chat.replies.deleteTitle'),
      message: t('chat.replies.deleteHint'),
      confirmLabel: t('chat.delete'),
    });
    if (isWanted) {
      await deleteReply({eventId, exhibitorId, id})
        .unwrap()
        .then(onClose, failure => toast.error(errorText(failure)));
    }
  }

  function describeError({error, fields = {}}) {
    if (Object.values(fields).some(({code}) => code === 'too_many')) {
      return t('chat.replies.full', {max: CHAT_LIMITS.savedReplies});
    }
    return error === 'stale_version' ? t('chat.replies.changed') : undefined;
  }

  return (
    <Sheet
      visible
      title={id ? t('chat.replies.edit') : t('chat.replies.add')}
      onClose={() => askFirst(onClose)}>
      <Form
        schema={savedReplyInput}
        initialValues={{text, language}}
        describeError={describeError}
        onDirtyChange={setDirty}
        onSubmit={save}>
        <FormField
          name="text"
          multiline
          label={t('chat.replies.text')}
          limit={TEXT_LIMITS.message}
        />
        <FormSelect
          name="language"
          label={t('chat.replies.language')}
          options={LANGUAGE_OPTIONS}
        />
        <SubmitButton label={t('chat.replies.save')} />
      </Form>
      {Boolean(id) && (
        <Button variant="text" label={t('chat.delete')} onPress={remove} />
      )}
    </Sheet>
  );
}
