import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';
import {useSelector} from 'react-redux';
import OfflineStrip from '../../../components/OfflineStrip';
import Card from '../../../components/ui/Card';
import Header from '../../../components/ui/Header';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/ui/Screen';
import Text from '../../../components/ui/Text';
import {selectPeerOnline} from '../../../store/chat';
import {space} from '../../../theme';
import ActionRow from '../ActionRow';
import {audienceOf} from '../audience';
import PeerAvatar from '../PeerAvatar';
import VisitorFacts from '../team/VisitorFacts';
import useThread from '../thread/useThread';
import ReportSheet from './ReportSheet';
import {PictureGrid, useSharedFiles} from './SharedFiles';
import useBlocking from './useBlocking';

const PREVIEWED_PICTURES = 4;
const REPORTABLE_MESSAGES = 3;

function Details({
  thread: {id, conversation, exhibitorId, messages},
  navigation,
}) {
  const {t} = useTranslation();
  const {peer, side, blockedByMe} = conversation;
  const isOnline = useSelector(state => selectPeerOnline(state, conversation));
  const {block, unblock} = useBlocking(conversation);
  const {pictures} = useSharedFiles(id);
  const [reportable, setReportable] = useState();
  const theirs = messages.filter(message => message.side !== side);

  return (
    <>
      <Card style={styles.profile}>
        <PeerAvatar peer={peer} online={isOnline} size={96} />
        <View>
          <Text userText centered heading={2} variant="title">
            {peer.name}
          </Text>
          {Boolean(peer.company) && (
            <Text userText centered variant="label" color="muted">
              {peer.company}
            </Text>
          )}
        </View>
        {Boolean(peer.locale || peer.timezone) && (
          <View style={styles.facts}>
            <VisitorFacts peer={peer} />
          </View>
        )}
        <Text centered color="muted">
          {t(`chat.audience.${audienceOf(conversation)}`)}
        </Text>
      </Card>
      <Card style={styles.group}>
        {exhibitorId && (
          <ActionRow
            icon={BuildingStorefrontIcon}
            label={t('chat.details.visitStand')}
            onPress={() => navigation.navigate('Stand', {exhibitorId})}
          />
        )}
        <ActionRow
          icon={PaperClipIcon}
          label={t('chat.files.title')}
          onPress={() =>
            navigation.navigate('SharedFiles', {conversationId: id})
          }
        />
        {pictures.length > 0 && (
          <View style={styles.pictures}>
            <PictureGrid
              pictures={pictures.slice(0, PREVIEWED_PICTURES)}
              columns={PREVIEWED_PICTURES}
            />
          </View>
        )}
      </Card>
      <Card style={styles.group}>
        <ActionRow
          icon={NoSymbolIcon}
          tone="danger"
          label={blockedByMe ? t('chat.block.undo') : t('chat.block.action')}
          onPress={blockedByMe ? unblock : block}
        />
        {theirs.length > 0 && (
          <ActionRow
            icon={FlagIcon}
            tone="danger"
            label={t('chat.report.action')}
            onPress={() => setReportable(theirs.slice(-REPORTABLE_MESSAGES))}
          />
        )}
      </Card>
      {reportable && (
        <ReportSheet
          messages={reportable}
          onClose={() => setReportable(undefined)}
        />
      )}
    </>
  );
}

export default function ChatDetails({route, navigation}) {
  const {t} = useTranslation();
  const thread = useThread({conversationId: route.params.conversationId});
  return (
    <Screen
      width="form"
      header={
        <>
          <Header title={t('chat.details.title')} onBack={navigation.goBack} />
          <OfflineStrip />
        </>
      }>
      {thread.conversation ? (
        <Details thread={thread} navigation={navigation} />
      ) : (
        <QueryState
          skeleton="rows"
          query={{error: thread.failure, refetch: thread.reload}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {alignItems: 'center', paddingVertical: space.xxl},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
  },
  group: {gap: 0, padding: space.xs},
  pictures: {paddingHorizontal: 10, paddingBottom: 10},
});
