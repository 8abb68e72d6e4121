import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import EllipsisVerticalIcon from 'react-native-heroicons/outline/EllipsisVerticalIcon';
import {useSelector} from 'react-redux';
import {dotted} from '@exhibition/rules/formats';
import BackButton from '../../../components/ui/BackButton';
import HeaderBand from '../../../components/ui/HeaderBand';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import useAreas from '../../../hooks/useAreas';
import {selectPeerOnline, selectTypist} from '../../../store/chat';
import {colors, space} from '../../../theme';
import PeerAvatar from '../PeerAvatar';

// Any narrower, and the name needs the place of the actions, and then of the avatar.
const ONE_ROW_FROM = 540;
const AVATAR_FROM = 320;

/** `onBack` is missing beside the list, where the header is a plain bar. */
export default function ThreadHeader({thread, peer, onBack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, conversation, exhibitorId} = thread;
  const typist = useSelector(state => selectTypist(state, id));
  const isOnline = useSelector(state => selectPeerOnline(state, conversation));
  const actions = useAreas('threadActions');
  const windowWidth = useWindowDimensions().width;
  const [ownWidth, setOwnWidth] = useState();
  const width = ownWidth ?? windowWidth - 2 * space.lg;
  const isOneRow = width >= ONE_ROW_FROM;
  const status = typist
    ? t('chat.thread.typing', {name: typist})
    : dotted([
        isOnline && t('common.ui.online'),
        exhibitorId ? t('chat.thread.standTeam') : peer?.company,
      ]);

  const statusLine = Boolean(status) && (
    <Text
      userText
      variant="caption"
      color="onPrimaryMuted"
      numberOfLines={isOneRow ? 1 : 2}
      maxFontSizeMultiplier={1.4}>
      {status}
    </Text>
  );
  const buttons =
    thread.to &&
    actions.map((Action, index) => (
      <Action
        key={index}
        conversation={conversation}
        exhibitorId={exhibitorId}
      />
    ));

  function measure({nativeEvent: {layout}}) {
    // A hidden screen has no width on the web.
    if (layout.width > 0) {
      setOwnWidth(layout.width);
    }
  }

  const content = (
    <View style={styles.rows} onLayout={measure}>
      <View style={styles.row}>
        {onBack && <BackButton onPress={onBack} />}
        {peer && width >= AVATAR_FROM && (
          <PeerAvatar
            peer={peer}
            online={isOnline}
            size={40}
            color={colors.muted}
          />
        )}
        <View style={styles.words}>
          <Text
            userText
            heading={onBack ? 1 : 2}
            variant="rowTitle"
            color="onPrimary"
            numberOfLines={isOneRow ? 1 : 2}
            maxFontSizeMultiplier={1.4}>
            {peer?.name ?? t('chat.title')}
          </Text>
          {isOneRow && statusLine}
        </View>
        {isOneRow && buttons}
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
      {!isOneRow && (
        <View style={styles.row}>
          <View style={styles.words}>{statusLine}</View>
          {buttons}
        </View>
      )}
    </View>
  );
  return onBack ? (
    <HeaderBand>{content}</HeaderBand>
  ) : (
    <View style={styles.bar}>{content}</View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: space.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flex: 1, marginStart: 2},
  bar: {
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    backgroundColor: colors.primary,
  },
});
