import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import Sheet from '../../../components/ui/Sheet';
import {toast} from '../../../components/ui/toast';
import {copyText} from '../../../platform/clipboard';
import ActionRow from '../ActionRow';
import ReportSheet from '../details/ReportSheet';

export default function MessageOptions({message, conversation, onClose}) {
  const {t} = useTranslation();
  const [isReporting, setReporting] = useState(false);

  async function copy() {
    const isCopied = await copyText(message.text);
    onClose();
    if (isCopied) {
      toast.success(t('chat.message.copied'));
    } else {
      toast.error(t('chat.message.copyFailed'));
    }
  }

  if (isReporting) {
    return <ReportSheet messages={[message]} onClose={onClose} />;
  }
  return (
    <Sheet visible title={t('chat.message.options')} onClose={onClose}>
      {Boolean(message.text) && (
        <ActionRow
          icon={DocumentDuplicateIcon}
          label={t('chat.message.copy')}
          onPress={copy}
        />
      )}
      {Boolean(message.seq) && message.side !== conversation.side && (
        <ActionRow
          icon={FlagIcon}
          tone="danger"
          label={t('chat.report.action')}
          onPress={() => setReporting(true)}
        />
      )}
    </Sheet>
  );
}
