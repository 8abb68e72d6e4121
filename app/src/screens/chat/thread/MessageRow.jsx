import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {isDesk} from '../../../platform/composer';
import {colors, radii, shadows, sizes, space} from '../../../theme';
import useDayText from '../useDayText';
import useMessageKinds from '../useMessageKinds';
import Attachment from './Attachment';
import Delivery from './Delivery';
import MessageText from './MessageText';
import ProductChip from './ProductChip';

function Bubble({message, conversation, isOwn, endsRun, onOptions}) {
  const {t} = useTranslation();
  const {kindOf, previewOf} = useMessageKinds();
  const [isPointedAt, setPointedAt] = useState(false);
  const {text, attachment, product} = message;
  const Body = kindOf(message)?.Body;
  const hasOptions = Boolean(text) || !isOwn;
  const showOptions = () => onOptions(message);
  const onLongPress = hasOptions && !isDesk() ? showOptions : undefined;

  return (
    <View
      style={[styles.line, isOwn && styles.ownLine]}
      onPointerEnter={({nativeEvent}) =>
        setPointedAt(nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setPointedAt(false)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onLongPress}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.theirs,
          endsRun && (isOwn ? styles.ownTail : styles.theirTail),
        ]}>
        {product && <ProductChip product={product} isLink />}
        {attachment && (
          <Attachment attachment={attachment} onLongPress={onLongPress} />
        )}
        {Body && (
          <Body message={message} isOwn={isOwn} conversation={conversation} />
        )}
        {Boolean(text || !(attachment || Body)) && (
          <MessageText text={text || previewOf(message)} />
        )}
      </Pressable>
      {/* A long press does the same, so it shows only for a mouse or a keyboard. */}
      {hasOptions && (
        <Tappable
          label={t('chat.message.options')}
          onPress={showOptions}
          onFocus={() => setPointedAt(true)}
          onBlur={() => setPointedAt(false)}
          style={styles.options}>
          <Icon
            icon={EllipsisHorizontalIcon}
            color={isPointedAt ? colors.muted : colors.clear}
          />
        </Tappable>
      )}
    </View>
  );
}

function MessageRow(props) {
  const {
    message,
    conversation,
    isOwn,
    isNote,
    isNamed,
    day,
    startsDay,
    endsRun,
    state,
  } = props;
  const {dayText} = useDayText();
  const {kindOf} = useMessageKinds();
  const Note = isNote && kindOf(message).Body;
  return (
    <View style={[styles.row, endsRun && styles.runEnd]}>
      {startsDay && (
        <View style={styles.day}>
          <Text heading={2} variant="caption" weight={600} color="onPrimary">
            {dayText(day)}
          </Text>
        </View>
      )}
      {Note ? (
        <View style={styles.note}>
          <Note message={message} isOwn={isOwn} conversation={conversation} />
        </View>
      ) : (
        <View style={isOwn ? styles.atEnd : styles.atStart}>
          {isNamed && (
            <Text
              userText
              variant="caption"
              weight={600}
              color="muted"
              style={styles.name}>
              {message.senderName}
            </Text>
          )}
          <Bubble {...props} />
          {endsRun && <Delivery message={message} state={state} />}
        </View>
      )}
    </View>
  );
}

export default memo(MessageRow);

const TAIL = 5;

const styles = StyleSheet.create({
  row: {paddingTop: 3},
  runEnd: {paddingBottom: space.sm},
  day: {
    alignSelf: 'center',
    marginVertical: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
  note: {alignSelf: 'center', width: '100%', maxWidth: 420},
  atStart: {alignItems: 'flex-start'},
  atEnd: {alignItems: 'flex-end'},
  name: {marginBottom: 2, paddingHorizontal: space.sm},
  line: {flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch'},
  ownLine: {flexDirection: 'row-reverse'},
  bubble: {
    gap: space.sm,
    maxWidth: '82%',
    paddingVertical: 11,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    cursor: 'auto',
  },
  own: {
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1px ${colors.chip}`,
  },
  theirs: {backgroundColor: colors.surface, ...shadows.row},
  ownTail: {borderBottomEndRadius: TAIL},
  theirTail: {borderBottomStartRadius: TAIL},
  options: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
  },
});
