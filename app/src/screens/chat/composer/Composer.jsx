import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import PaperAirplaneIcon from 'react-native-heroicons/solid/PaperAirplaneIcon';
import Banner from '../../../components/ui/Banner';
import IconButton from '../../../components/ui/IconButton';
import {useColumnStyle} from '../../../components/ui/screenWidth';
import Text from '../../../components/ui/Text';
import UploadStatus from '../../../components/UploadStatus';
import useBottomInset from '../../../hooks/useBottomInset';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useUpload from '../../../hooks/useUpload';
import {chat, isTeams} from '../../../store/chat';
import {colors, sizes, space} from '../../../theme';
import useBlocking from '../details/useBlocking';
import RepliesSheet from '../team/RepliesSheet';
import {FileRow, PictureTile, isPicture} from '../thread/Attachment';
import ProductChip from '../thread/ProductChip';
import AddSheet from './AddSheet';
import LengthNote from './LengthNote';
import MessageInput from './MessageInput';
import useDraft from './useDraft';

/** Something that will go with the next message. */
function Enclosure({removeLabel, onRemove, children}) {
  return (
    <View style={styles.enclosure}>
      <View style={styles.shrink}>{children}</View>
      <IconButton icon={XMarkIcon} label={removeLabel} onPress={onRemove} />
    </View>
  );
}

function Blocked({conversation}) {
  const {t} = useTranslation();
  const {unblock} = useBlocking(conversation);
  const {blockedByMe} = conversation;
  return (
    <Banner
      tone="neutral"
      icon={NoSymbolIcon}
      message={blockedByMe ? t('chat.block.byMe') : t('chat.block.byPeer')}
      action={
        blockedByMe
          ? {label: t('chat.block.undo'), onPress: unblock}
          : undefined
      }
    />
  );
}

function Writing({to, conversation, product, onProductDone}) {
  const {t} = useTranslation();
  const {live} = useCurrentEvent();
  const draft = useDraft(to);
  const upload = useUpload('attachment', attachment =>
    draft.change({attachment}),
  );
  useLeaveGuard(upload.isBusy);
  const input = useRef();
  const [sheet, setSheet] = useState();
  const [isFocused, setFocused] = useState(false);
  const closeSheet = () => setSheet(undefined);
  const {attachment} = draft;
  const canSend = live && draft.isSendable && !upload.isBusy;

  function write(text) {
    draft.change({text});
    if (text && to.conversationId) {
      chat().company.announceTyping(to.conversationId);
    }
  }

  async function send() {
    if (canSend) {
      input.current.focus();
      if ((await draft.send(product)) && product) {
        onProductDone();
      }
    }
  }

  return (
    <>
      {product && (
        <Enclosure
          removeLabel={t('chat.composer.removeProduct')}
          onRemove={onProductDone}>
          <ProductChip product={product} />
        </Enclosure>
      )}
      {attachment && (
        <Enclosure
          removeLabel={t('chat.composer.removeFile')}
          onRemove={() => draft.change({attachment: undefined})}>
          {isPicture(attachment) ? (
            <View style={styles.picture}>
              <PictureTile attachment={attachment} style={styles.thumbnail} />
              <Text
                userText
                weight={600}
                numberOfLines={2}
                style={styles.shrink}>
                {attachment.name}
              </Text>
            </View>
          ) : (
            <FileRow attachment={attachment} />
          )}
        </Enclosure>
      )}
      <UploadStatus upload={upload} />
      <LengthNote length={draft.length} />
      <View style={styles.row}>
        <View style={[styles.pill, isFocused && styles.focused]}>
          <IconButton
            icon={PlusIcon}
            label={t('chat.composer.add')}
            disabled={!live || upload.isBusy}
            onPress={() => setSheet('add')}
          />
          <MessageInput
            ref={input}
            aria-label={t('chat.composer.label')}
            placeholder={
              live ? t('chat.composer.placeholder') : t('chat.notLive')
            }
            readOnly={!live}
            value={draft.text}
            onChangeText={write}
            onSend={send}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
          {conversation && isTeams(conversation) && (
            <IconButton
              icon={BoltIcon}
              label={t('chat.replies.title')}
              disabled={!live}
              onPress={() => setSheet('replies')}
            />
          )}
        </View>
        <IconButton
          directed
          variant="primary"
          icon={PaperAirplaneIcon}
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
      {sheet === 'add' && (
        <AddSheet
          upload={upload}
          conversation={conversation}
          exhibitorId={to.exhibitorId}
          onSend={draft.sendApart}
          onClose={closeSheet}
        />
      )}
      {sheet === 'replies' && (
        <RepliesSheet
          language={conversation.peer.locale}
          onChoose={draft.insert}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export default function Composer(props) {
  const {conversation} = props;
  const column = useColumnStyle();
  const bottomInset = useBottomInset();
  const isBlocked = conversation?.blockedByMe || conversation?.blockedByPeer;
  return (
    <View style={[styles.bar, {paddingBottom: bottomInset}]}>
      <View style={[column, styles.content]}>
        {isBlocked ? (
          <Blocked conversation={conversation} />
        ) : (
          <Writing {...props} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {gap: space.sm, padding: space.md},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.target / 2,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.chipBorder}`,
  },
  focused: {boxShadow: `0 0 0 2px ${colors.primary}`},
  input: {paddingStart: 0},
  enclosure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  shrink: {flexShrink: 1},
  picture: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  thumbnail: {width: 56},
});
