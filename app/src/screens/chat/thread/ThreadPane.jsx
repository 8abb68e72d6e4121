import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import {isTeams} from '../../../store/chat';
import {audienceOf} from '../audience';
import Composer from '../composer/Composer';
import TeamStrip from '../team/TeamStrip';
import MessageList from './MessageList';

function Messages({thread}) {
  const {t} = useTranslation();
  const {conversation, messages, unsent, isLoaded, failure, reload} = thread;
  if (unsent.length > 0 || (isLoaded && messages.length > 0)) {
    return <MessageList thread={thread} />;
  }
  if (!isLoaded) {
    return (
      <QueryState skeleton="rows" query={{error: failure, refetch: reload}} />
    );
  }
  return (
    <EmptyState
      icon={ChatBubbleLeftRightIcon}
      title={t('chat.thread.empty')}
      hint={t(`chat.audience.${audienceOf(conversation)}`)}
    />
  );
}

/** Everything of a thread below its header. `product` goes with the next message. */
export default function ThreadPane({thread, product, onProductDone}) {
  const {conversation, to} = thread;
  return (
    <>
      {conversation && isTeams(conversation) && (
        <TeamStrip conversation={conversation} />
      )}
      <View style={styles.messages}>
        <Messages thread={thread} />
      </View>
      {to && <Composer {...{to, conversation, product, onProductDone}} />}
    </>
  );
}

const styles = StyleSheet.create({messages: {flex: 1, overflow: 'hidden'}});
