import {useTranslation} from 'react-i18next';
import {toast} from '../../components/ui/toast';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useSession from '../../hooks/useSession';
import {shareLink} from '../../platform/share';

/** Shares the web address of `path` in this event, which needs no app to open. */
export default function useShare(title, path) {
  const {t} = useTranslation();
  const {server} = useSession();
  const {eventId} = useCurrentEvent();
  return async () => {
    const outcome = await shareLink({
      title,
      url: `${server}/events/${eventId}/${path}`,
    });
    if (outcome === 'copied') {
      toast.success(t('stands.share.copied'));
    } else if (outcome === 'failed') {
      toast.error(t('stands.share.failed'));
    }
  };
}
