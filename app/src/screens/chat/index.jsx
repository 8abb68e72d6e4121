import {useTranslation} from 'react-i18next';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function Chats() {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader />}>
      <EmptyState
        icon={ChatBubbleLeftRightIcon}
        title={t('chat.unavailable')}
      />
    </Screen>
  );
}
