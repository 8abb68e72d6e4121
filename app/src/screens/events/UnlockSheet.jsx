import {useTranslation} from 'react-i18next';
import {unlockInput} from '@exhibition/rules/invitations';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import Sheet from '../../components/ui/Sheet';
import SubmitButton from '../../components/ui/SubmitButton';
import Text from '../../components/ui/Text';
import {useUnlockEventMutation} from '../../store/events';

/** Asks for the one-time code of a locked invitation to `event`. */
export default function UnlockSheet({event, onClose, onUnlocked}) {
  const {t} = useTranslation();
  const [unlock] = useUnlockEventMutation();

  async function submit({code}) {
    onUnlocked(await unlock({eventId: event.id, code}).unwrap());
  }

  return (
    <Sheet visible onClose={onClose} title={t('events.unlock.title')}>
      <Text color="muted">{t('events.unlock.why', {name: event.name})}</Text>
      <Form schema={unlockInput} initialValues={{code: ''}} onSubmit={submit}>
        <FormField
          submits
          name="code"
          kind="code"
          label={t('events.unlock.code')}
        />
        <SubmitButton label={t('events.unlock.submit')} />
      </Form>
    </Sheet>
  );
}
