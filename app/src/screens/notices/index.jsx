import {useLinkTo} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import OfflineStrip from '../../components/OfflineStrip';
import Grid from '../../components/ui/Grid';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {toast} from '../../components/ui/toast';
import useErrorText from '../../hooks/useErrorText';
import useTime from '../../hooks/useTime';
import {space} from '../../theme';
import NoticeRow from './NoticeRow';
import useInbox from './useInbox';

/** The inbox behind the bell. */
export default function Inbox({navigation}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const time = useTime();
  const linkTo = useLinkTo();
  const {query, entries: notices, hasUnread, markAllRead} = useInbox();

  function renderNotice({item: notice, index}) {
    const startsDay =
      index === 0 ||
      time.dayOf(notices[index - 1].at) !== time.dayOf(notice.at);
    const open = () => {
      notice.markRead();
      if (notice.path) {
        linkTo(notice.path);
      }
    };
    return (
      <>
        {startsDay && (
          <Text variant="pill" color="muted" heading={2} style={styles.day}>
            {t('events.timeInZone', {
              time: time.format(notice.at, 'longDate'),
              zone: time.zoneLabel(notice.at),
            })}
          </Text>
        )}
        <NoticeRow
          icon={notice.icon}
          text={notice.text}
          read={notice.read}
          time={time.format(notice.at, 'time')}
          onPress={open}
        />
      </>
    );
  }

  const header = (
    <>
      <Header
        title={t('notices.title')}
        onBack={navigation.goBack}
        actions={
          hasUnread && (
            <IconButton
              variant="onNavy"
              icon={CheckIcon}
              label={t('notices.markAllRead')}
              onPress={() =>
                markAllRead().catch(error => toast.error(errorText(error)))
              }
            />
          )
        }
      />
      <OfflineStrip />
    </>
  );
  const empty = {
    icon: BellIcon,
    title: t('notices.empty'),
    hint: t('notices.emptyHint'),
  };

  return (
    <Screen
      header={header}
      background="surface"
      width="text"
      scroll={notices.length === 0}>
      <QueryState
        query={query}
        skeleton="rows"
        empty={empty}
        isEmpty={() => notices.length === 0}>
        {() => (
          <Grid
            data={notices}
            renderItem={renderNotice}
            minItemWidth={Infinity}
            contentContainerStyle={styles.list}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0, paddingTop: 0},
  day: {
    marginTop: space.lg,
    marginBottom: space.sm,
    marginHorizontal: space.xs,
  },
});
