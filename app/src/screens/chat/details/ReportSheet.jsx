import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CHAT_LIMITS, REPORT_REASONS, reportInput} from '@exhibition/rules/chat';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import Field from '../../../components/ui/Field';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useFormField from '../../../components/ui/useFormField';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useReportMessageMutation} from '../../../store/chatInbox';
import {space} from '../../../theme';
import useMessageKinds from '../useMessageKinds';

const EXCERPT_LENGTH = 140;

const excerptOf = text =>
  Array.from(text).length > EXCERPT_LENGTH
    ? `${Array.from(text).slice(0, EXCERPT_LENGTH).join('')}…`
    : text;

function Choices({name, label, options}) {
  const {value, error, onChange} = useFormField(name);
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Reports one of `messages`, by default the last, to the organisers. */
export default function ReportSheet({messages, onClose}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {previewOf} = useMessageKinds();
  const [isDirty, setDirty] = useState(false);
  const askFirst = useLeaveGuard(isDirty);
  const [reportMessage] = useReportMessageMutation();
  const {conversationId, seq} = messages.at(-1);

  async function send(report) {
    await reportMessage({eventId, conversationId, report}).unwrap();
    onClose();
    toast.success(t('chat.report.sent'));
  }

  return (
    <Sheet
      visible
      title={t('chat.report.action')}
      onClose={() => askFirst(onClose)}>
      <Text color="muted">{t('chat.report.hint')}</Text>
      <Form
        schema={reportInput}
        initialValues={{seq, reason: undefined, note: ''}}
        onDirtyChange={setDirty}
        onSubmit={send}>
        <Choices
          name="seq"
          label={t('chat.composer.label')}
          options={messages.map(message => ({
            value: message.seq,
            label: excerptOf(previewOf(message)),
          }))}
        />
        <Choices
          name="reason"
          label={t('chat.report.reason')}
          options={REPORT_REASONS.map(value => ({
            value,
            label: t(`chat.report.reasons.${value}`),
          }))}
        />
        <FormField
          name="note"
          multiline
          label={t('chat.report.note')}
          limit={CHAT_LIMITS.reportNote}
        />
        <SubmitButton variant="danger" label={t('chat.report.send')} />
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({choices: {gap: space.sm}});
