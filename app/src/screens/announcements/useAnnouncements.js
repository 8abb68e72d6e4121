import useCurrentEvent from '../../hooks/useCurrentEvent';
import {
  useAnnouncementsQuery,
  useReadAnnouncementsMutation,
} from '../../store/announcements';

/** The open event's announcements, newest first. */
export default function useAnnouncements() {
  const {eventId} = useCurrentEvent();
  const query = useAnnouncementsQuery({eventId});
  const [read] = useReadAnnouncementsMutation();
  const all = query.data?.items ?? [];
  return {
    query,
    all,
    unread: all.filter(one => !one.read),
    markRead: some =>
      some.length > 0 && read({eventId, ids: some.map(({id}) => id)}),
  };
}
