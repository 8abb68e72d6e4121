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
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useErrorText from '../../hooks/useErrorText';
import useTime from '../../hooks/useTime';
import {
  useNoticesInfiniteQuery,
  useReadNoticesMutation,
} from '../../store/notices';
import {space} from '../../theme';
import NoticeRow from './NoticeRow';
import useNoticeContent from './useNoticeContent';

/** The inbox behind the bell. */
export default function Inbox({navigation}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {eventId} = useCurrentEvent();
  const time = useTime();
  const linkTo = useLinkTo();
  const contentOf = useNoticeContent();
  const query = useNoticesInfiniteQuery({eventId});
  const [markRead] = useReadNoticesMutation();
  const notices = query.data?.pages.flatMap(page => page.items) ?? [];

  const markAllRead = () =>
    markRead({eventId})
      .unwrap()
      .catch(error => toast.error(errorText(error)));

  function renderNotice({item: notice, index}) {
    const {path, ...content} = contentOf(notice);
    const startsDay =
      index === 0 ||
      time.dayOf(notices[index - 1].at) !== time.dayOf(notice.at);
    const open = () => {
      markRead({eventId, ids: [notice.id]});
      if (path) {
        linkTo(path);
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
          {...content}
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
          query.data?.pages[0].unread > 0 && (
            <IconButton
              variant="onNavy"
              icon={CheckIcon}
              label={t('notices.markAllRead')}
              onPress={markAllRead}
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
