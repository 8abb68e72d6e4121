import {useTranslation} from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import useAreas from '../../hooks/useAreas';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useTime from '../../hooks/useTime';

/** Gives a notice's `text`, `icon` and `path`, from what its area declares for its kind. */
export default function useNoticeContent() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {formatWithZone} = useTime();
  const kinds = useAreas('notices');

  return notice => {
    const {kind, data} = notice;
    const declared = kinds.find(entry => entry.kind === kind);
    // A newer server may know kinds that this app does not.
    if (!declared) {
      return {text: t('notices.unknown'), icon: BellIcon};
    }
    const replace = {...data, time: data.time && formatWithZone(data.time)};
    return {
      text: t(`notices.kind.${kind}`, {replace}),
      icon: declared.icon,
      path: declared.path && `/events/${eventId}${declared.path(notice)}`,
    };
  };
}
