import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import NotLiveBanner from '../../components/NotLiveBanner';
import OfflineStrip from '../../components/OfflineStrip';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import useWide from '../../hooks/useWide';
import {colors, radii, shadows, sizes, space} from '../../theme';
import ConversationList from './list/ConversationList';
import ThreadHeader from './thread/ThreadHeader';
import ThreadPane from './thread/ThreadPane';
import useThread from './thread/useThread';

const NOBODY = {conversationId: undefined, exhibitorId: undefined};

/** With `onBack` it has the screen to itself. */
function OpenThread({party, onBack}) {
  const {t} = useTranslation();
  const thread = useThread(party);
  const peer = thread.conversation?.peer;
  return (
    <>
      <ThreadHeader {...{thread, peer, onBack}} />
      {onBack && (
        <>
          <OfflineStrip message={t('chat.offline')} />
          <NotLiveBanner />
        </>
      )}
      <ThreadPane thread={thread} />
    </>
  );
}

export default function Chats({route, navigation}) {
  const {t} = useTranslation();
  const isWide = useWide();
  const [search, setSearch] = useState('');
  const {conversationId, exhibitorId} = route.params ?? {};
  const openId = conversationId ?? exhibitorId;
  // A thread that was opened beside the list stays, with its upload, when the screen narrows.
  const isThreadAlone = !isWide && Boolean(openId);

  const close = () => navigation.setParams(NOBODY);
  const open = party =>
    isWide
      ? navigation.setParams({...NOBODY, ...party})
      : navigation.navigate('Thread', party);

  return (
    <Screen
      scroll={false}
      header={
        <View style={isThreadAlone && styles.hidden}>
          <TabHeader
            offlineMessage={t('chat.offline')}
            search={{
              label: t('chat.list.search'),
              value: search,
              onChangeText: setSearch,
            }}
          />
        </View>
      }>
      <View style={[styles.fill, isWide && styles.columns]}>
        <View
          style={[
            isWide ? styles.list : styles.fill,
            isThreadAlone && styles.hidden,
          ]}>
          <ConversationList search={search} openId={openId} onOpen={open} />
        </View>
        {(isWide || isThreadAlone) && (
          <View style={isWide ? styles.thread : styles.fill}>
            {openId ? (
              <OpenThread
                key={openId}
                party={{conversationId, exhibitorId}}
                onBack={isThreadAlone ? close : undefined}
              />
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
  hidden: {display: 'none'},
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
