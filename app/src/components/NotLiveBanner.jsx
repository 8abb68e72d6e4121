import {useTranslation} from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import useCurrentEvent from '../hooks/useCurrentEvent';
import useTime from '../hooks/useTime';
import Banner from './ui/Banner';

/** Shows outside the event's live hours, and says what is switched off until when. */
export default function NotLiveBanner() {
  const {t} = useTranslation();
  const {event, live, phase} = useCurrentEvent();
  const {formatWithZone} = useTime();
  if (live) {
    return null;
  }
  const message = t(`events.notLive.${phase}`, {
    date: formatWithZone(event.startsAt),
  });
  return <Banner strip icon={ClockIcon} message={message} />;
}
