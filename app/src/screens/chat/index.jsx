import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import useWide from '../../hooks/useWide';
import {colors, radii, shadows, sizes, space} from '../../theme';
import ConversationList from './list/ConversationList';
import ThreadHeader from './thread/ThreadHeader';
import ThreadPane from './thread/ThreadPane';
import useThread from './thread/useThread';

function OpenThread({party}) {
  const thread = useThread(party);
  return (
    <>
      <ThreadHeader thread={thread} peer={thread.conversation?.peer} />
      <ThreadPane thread={thread} />
    </>
  );
}

export default function Chats({route, navigation}) {
  const {t} = useTranslation();
  const isWide = useWide();
  const [search, setSearch] = useState('');
  const {conversationId, exhibitorId} = route.params ?? {};
  const openId = isWide ? (conversationId ?? exhibitorId) : undefined;

  const open = party =>
    isWide
      ? navigation.setParams({
          conversationId: undefined,
          exhibitorId: undefined,
          ...party,
        })
      : navigation.navigate('Thread', party);

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          offlineMessage={t('chat.offline')}
          search={{
            label: t('chat.list.search'),
            value: search,
            onChangeText: setSearch,
          }}
        />
      }>
      <View style={[styles.fill, isWide && styles.columns]}>
        <View style={isWide ? styles.list : styles.fill}>
          <ConversationList search={search} openId={openId} onOpen={open} />
        </View>
        {isWide && (
          <View style={styles.thread}>
            {openId ? (
              <OpenThread key={openId} party={{conversationId, exhibitorId}} />
            ) : (
              <EmptyState
                icon={ChatBubbleLeftRightIcon}
                title={t('chat.list.choose')}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content.wide,
  },
  list: {width: '38%', minWidth: 330},
  thread: {
    flex: 1,
    overflow: 'hidden',
    marginVertical: space.lg,
    marginEnd: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.page,
    ...shadows.card,
  },
});
