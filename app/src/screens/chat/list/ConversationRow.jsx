import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import {useSelector} from 'react-redux';
import Badge from '../../../components/ui/Badge';
import Tag from '../../../components/ui/Tag';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useSession from '../../../hooks/useSession';
import {
  addressOf,
  chat,
  isTeams,
  selectDraft,
  selectPeerOnline,
  selectThread,
  selectTypist,
} from '../../../store/chat';
import {useStandQuery} from '../../../store/stands';
import {colors, radii, shadows, space} from '../../../theme';
import PeerAvatar from '../PeerAvatar';
import useAssigneeText from '../team/useAssigneeText';
import useDayText from '../useDayText';
import useMessageKinds from '../useMessageKinds';

/** One line, and before it a `flag` if something here waits on the viewer's side. */
function usePreview(conversation, unsent) {
  const {t} = useTranslation();
  const {user} = useSession();
  const {previewOf} = useMessageKinds();
  const typist = useSelector(state => selectTypist(state, conversation?.id));
  const draft = useSelector(state =>
    selectDraft(state, conversation && addressOf(conversation)),
  );
  const refused = unsent.find(entry => entry.refusal);

  if (typist) {
    return {text: t('chat.thread.typing', {name: typist})};
  }
  if (refused) {
    return {
      flag: t('chat.state.failed'),
      color: 'danger',
      text: previewOf(refused),
    };
  }
  if (unsent.length > 0) {
    return {
      flag: t('chat.state.queued'),
      color: 'warning',
      text: previewOf(unsent.at(-1)),
    };
  }
  if ((draft.text.trim() || draft.attachment) && !conversation.unread) {
    return {flag: t('chat.list.draft'), color: 'info', text: previewOf(draft)};
  }
  const {senderId, senderName: name, side} = conversation.lastMessage;
  const text = previewOf(conversation.lastMessage);
  if (senderId === user?.id) {
    return {text: t('chat.list.fromYou', {text})};
  }
  return {
    text:
      side === conversation.side
        ? t('chat.list.fromColleague', {name, text})
        : text,
  };
}

/** Whom a conversation that the server does not list yet is with. */
function useUnlistedPeer({exhibitorId, conversationId} = {}) {
  const {eventId} = useCurrentEvent();
  const known = useSelector(
    state => selectThread(state, conversationId).conversation?.peer,
  );
  const {currentData: stand} = useStandQuery(
    {eventId, exhibitorId},
    {skip: !exhibitorId || Boolean(known)},
  );
  return known ?? (stand && {name: stand.companyName, logoUrl: stand.logoUrl});
}

export default function ConversationRow({
  conversation,
  unsent,
  openId,
  onOpen,
}) {
  const {t} = useTranslation();
  const {recencyText} = useDayText();
  const isOnline = useSelector(state => selectPeerOnline(state, conversation));
  const {flag, color, text} = usePreview(conversation, unsent);
  const assigneeText = useAssigneeText(conversation ?? {});
  const unlistedPeer = useUnlistedPeer(conversation ? undefined : unsent[0]);
  const peer = conversation?.peer ?? unlistedPeer ?? {name: t('chat.title')};
  const conversationId = conversation?.id ?? unsent[0].conversationId;
  const exhibitorId = conversation
    ? addressOf(conversation)
    : unsent[0].exhibitorId;
  const isOpen =
    Boolean(openId) && [conversationId, exhibitorId].includes(openId);
  const unread = conversation?.unread ?? 0;
  const time = recencyText(
    (unsent.at(-1) ?? conversation.lastMessage).createdAt,
  );
  const tag = conversation?.blockedByMe
    ? {icon: NoSymbolIcon, tone: 'danger', label: t('chat.block.tag')}
    : conversation &&
      isTeams(conversation) && {
        icon: UserIcon,
        tone: conversation.assignee ? 'neutral' : 'warning',
        label: assigneeText,
      };

  function open() {
    if (conversation) {
      chat().threads.introduce(conversation);
    }
    onOpen(conversationId ? {conversationId} : {exhibitorId});
  }

  const spoken = [
    unread
      ? t('common.ui.withNew', {label: peer.name, number: unread})
      : peer.name,
    isOnline && t('common.ui.online'),
    flag,
    text,
    time,
    tag?.label,
  ];

  return (
    <Tappable
      label={spoken.filter(Boolean).join(', ')}
      aria-current={isOpen}
      onPress={open}
      style={[styles.row, isOpen && styles.open]}>
      <PeerAvatar peer={peer} online={isOnline} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text
            userText
            variant="rowTitle"
            numberOfLines={1}
            style={styles.shrink}>
            {peer.name}
          </Text>
          <Text
            variant="caption"
            color={unread ? 'primary' : 'muted'}
            weight={unread ? 600 : 400}
            style={styles.atEnd}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {Boolean(flag) && (
            <Text color={color} weight={600}>
              {flag}
            </Text>
          )}
          <Text
            userText
            color={unread ? 'text' : 'muted'}
            weight={unread ? 500 : 400}
            numberOfLines={1}
            style={styles.shrink}>
            {text}
          </Text>
          <Badge tone="brand" count={unread} style={styles.atEnd} />
        </View>
        {tag && <Tag {...tag} style={styles.tag} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  open: {
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1.5px ${colors.primary}`,
  },
  words: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  shrink: {flexShrink: 1},
  atEnd: {flexShrink: 0, marginStart: 'auto'},
  tag: {marginTop: space.xs},
});
