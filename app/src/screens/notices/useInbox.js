import {useTranslation} from 'react-i18next';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import {localised} from '@exhibition/rules/languages';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {
  useNoticesInfiniteQuery,
  useReadNoticesMutation,
} from '../../store/notices';
import useAnnouncements from '../announcements/useAnnouncements';
import useNoticeContent from './useNoticeContent';

/** The person's own notices and the organiser's announcements as one list, newest first. */
export default function useInbox() {
  const {i18n} = useTranslation();
  const {eventId} = useCurrentEvent();
  const contentOf = useNoticeContent();
  const announcements = useAnnouncements();
  const query = useNoticesInfiniteQuery({eventId});
  const [readNotices] = useReadNoticesMutation();
  const notices = query.data?.pages.flatMap(page => page.items) ?? [];
  // An older announcement waits for the page of notices that it belongs among.
  const since = query.hasNextPage ? notices.at(-1).at : '';

  const entries = [
    ...notices.map(notice => ({
      ...notice,
      ...contentOf(notice),
      markRead: () => readNotices({eventId, ids: [notice.id]}),
    })),
    ...announcements.all
      .filter(({at}) => at >= since)
      .map(announcement => ({
        ...announcement,
        icon: MegaphoneIcon,
        text: localised(announcement, 'title', i18n.language),
        path: `/events/${eventId}/announcements`,
        markRead: () => announcements.markRead([announcement]),
      })),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));

  return {
    query,
    entries,
    hasUnread:
      query.data?.pages[0].unread > 0 || announcements.unread.length > 0,
    markAllRead() {
      announcements.markRead(announcements.unread);
      return readNotices({eventId}).unwrap();
    },
  };
}
