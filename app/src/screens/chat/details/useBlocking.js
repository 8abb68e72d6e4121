import {useTranslation} from 'react-i18next';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import {confirm} from '../../../components/ui/confirm';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {isTeams} from '../../../store/chat';
import {useBlockConversationMutation} from '../../../store/chatInbox';

export default function useBlocking(conversation) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const [blockConversation] = useBlockConversationMutation();
  const {eventId, id: conversationId, peer} = conversation;

  const setBlocked = blocked =>
    blockConversation({eventId, conversationId, blocked})
      .unwrap()
      .catch(failure => toast.error(errorText(failure)));

  return {
    unblock: () => setBlocked(false),
    async block() {
      const isWanted = await confirm({
        danger: true,
        icon: NoSymbolIcon,
        title: t('chat.block.question', {name: peer.name}),
        message: isTeams(conversation)
          ? t('chat.block.teamHint')
          : t('chat.block.hint'),
        confirmLabel: t('chat.block.action'),
      });
      if (isWanted) {
        await setBlocked(true);
      }
    },
  };
}
