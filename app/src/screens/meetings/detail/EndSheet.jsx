import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MEETING_LIMITS, meetingEndInput} from '@exhibition/rules/meetings';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useAnswerMeetingMutation} from '../../../store/meetings';

/** Asks for the reason of an `answer` that is `decline` or `cancel`, and sends it. */
export default function EndSheet({meeting, answer, label, onClose}) {
  const {t} = useTranslation();
  const {id, eventId, version} = meeting;
  const [send] = useAnswerMeetingMutation();
  const [isDirty, setDirty] = useState(false);
  const ask = useLeaveGuard(isDirty);

  async function submit({reason}) {
    await send({eventId, id, version, answer, reason}).unwrap();
    onClose();
  }

  return (
    <Sheet visible title={label} onClose={() => ask(onClose)}>
      <Form
        schema={meetingEndInput}
        initialValues={{reason: ''}}
        describeError={({error}) =>
          error === 'stale_version' && t('meetings.changedMeanwhile')
        }
        onDirtyChange={setDirty}
        onSubmit={submit}>
        <FormField
          multiline
          name="reason"
          label={t('meetings.detail.reason')}
          hint={t('meetings.detail.reasonHint')}
          limit={MEETING_LIMITS.reason}
        />
        <SubmitButton variant="danger" label={label} />
      </Form>
    </Sheet>
  );
}
