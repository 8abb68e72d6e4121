import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, FlatList, StyleSheet, View} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import {useSelector} from 'react-redux';
import IconButton from '../../../components/ui/IconButton';
import {useColumnStyle} from '../../../components/ui/screenWidth';
import useOnline from '../../../hooks/useOnline';
import useSession from '../../../hooks/useSession';
import useTime from '../../../hooks/useTime';
import {socket} from '../../../services/socket';
import {chat, selectTypist} from '../../../store/chat';
import {radii, shadows, space} from '../../../theme';
import useMessageKinds from '../useMessageKinds';
import MessageOptions from './MessageOptions';
import MessageRow from './MessageRow';
import {rowsOf} from './rows';
import ThreadStart from './ThreadStart';
import TypingBubble from './TypingBubble';
import useReadMark from './useReadMark';

const NEAR_END = 80;
const HOLD_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END};

/** Upside down, so that it opens at the newest message and older pages move nothing. */
export default function MessageList({thread}) {
  const {t} = useTranslation();
  const {id, conversation, unsent, older} = thread;
  const userId = useSession().user?.id;
  const isOnline = useOnline();
  const {dayOf} = useTime();
  const {kindOf, previewOf} = useMessageKinds();
  const column = useColumnStyle();
  const typist = useSelector(state => selectTypist(state, id));
  const list = useRef();
  const [isAtEnd, setAtEnd] = useState(true);
  const [chosen, setChosen] = useState();
  useReadMark(thread, isAtEnd);

  const isNote = message => Boolean(kindOf(message)?.note);
  const rows = rowsOf(thread, {userId, isOnline, dayOf, isNote});
  const showEnd = () =>
    list.current.scrollToOffset({offset: 0, animated: false});

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) {
      showEnd();
    }
  }, [justWritten]);

  const readOut = useEffectEvent(message => {
    if (message.conversationId === id && message.senderId !== userId) {
      AccessibilityInfo.announceForAccessibility(
        t('chat.list.fromColleague', {
          name: message.senderName,
          text: previewOf(message),
        }),
      );
    }
  });
  useEffect(() => socket.on('message:new', message => readOut(message)), []);

  const missed = thread.messages.filter(
    ({seq, side}) => seq > conversation?.readSeq && side !== conversation.side,
  ).length;

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.thread.messages')}
        tabIndex={0}
        data={rows}
        initialNumToRender={20}
        renderItem={({item: {key, ...row}}) => (
          <MessageRow
            {...row}
            conversation={conversation}
            onOptions={setChosen}
          />
        )}
        ListHeaderComponent={<View>{Boolean(typist) && <TypingBubble />}</View>}
        ListFooterComponent={<ThreadStart thread={thread} />}
        onEndReached={() => older !== 'failed' && chat().threads.loadOlder(id)}
        onEndReachedThreshold={1}
        onScroll={({nativeEvent}) =>
          setAtEnd(nativeEvent.contentOffset.y < NEAR_END)
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={HOLD_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.content]}
      />
      {!isAtEnd && (
        <IconButton
          variant="primary"
          icon={ChevronDownIcon}
          label={t('chat.thread.toLatest')}
          badge={missed}
          onPress={showEnd}
          style={styles.toEnd}
        />
      )}
      {chosen && (
        <MessageOptions
          message={chosen}
          conversation={conversation}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingVertical: space.md, paddingHorizontal: space.lg},
  toEnd: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    borderRadius: radii.pill,
    ...shadows.raised,
  },
});
