import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import EllipsisVerticalIcon from 'react-native-heroicons/outline/EllipsisVerticalIcon';
import {useSelector} from 'react-redux';
import BackButton from '../../../components/ui/BackButton';
import HeaderBand from '../../../components/ui/HeaderBand';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import useAreas from '../../../hooks/useAreas';
import {selectPeerOnline, selectTypist} from '../../../store/chat';
import {colors, sizes, space} from '../../../theme';
import PeerAvatar from '../PeerAvatar';

// On a narrower screen the name needs the avatar's place.
const ROOMY_FROM = 300;

/** `onBack` is missing beside the list, where the header is a plain bar. */
export default function ThreadHeader({thread, peer, onBack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, conversation, exhibitorId} = thread;
  const typist = useSelector(state => selectTypist(state, id));
  const isOnline = useSelector(state => selectPeerOnline(state, conversation));
  const actions = useAreas('threadActions');
  const hasRoomForAvatar =
    useWindowDimensions().width >=
    ROOMY_FROM + actions.length * (sizes.target + space.sm);
  const status = typist
    ? t('chat.thread.typing', {name: typist})
    : [
        isOnline && t('common.ui.online'),
        exhibitorId ? t('chat.thread.standTeam') : peer?.company,
      ]
        .filter(Boolean)
        .join(' · ');

  const content = (
    <View style={styles.row}>
      {onBack && <BackButton onPress={onBack} />}
      {peer && hasRoomForAvatar && (
        <PeerAvatar
          peer={peer}
          online={isOnline}
          size={40}
          color={colors.muted}
        />
      )}
      <View style={styles.titles}>
        <Text
          userText
          heading={onBack ? 1 : 2}
          variant="rowTitle"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {peer?.name ?? t('chat.title')}
        </Text>
        {Boolean(status) && (
          <Text
            userText
            variant="caption"
            color="onPrimaryMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {status}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {thread.to &&
          actions.map((Action, index) => (
            <Action
              key={index}
              conversation={conversation}
              exhibitorId={exhibitorId}
            />
          ))}
        {conversation && (
          <IconButton
            variant="onNavy"
            icon={EllipsisVerticalIcon}
            label={t('chat.details.title')}
            onPress={() =>
              navigation.navigate('ChatDetails', {conversationId: id})
            }
          />
        )}
      </View>
    </View>
  );
  return onBack ? (
    <HeaderBand>{content}</HeaderBand>
  ) : (
    <View style={styles.bar}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 96, marginStart: 2},
  actions: {flexDirection: 'row', gap: space.xs, marginStart: 'auto'},
  bar: {
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    backgroundColor: colors.primary,
  },
});
