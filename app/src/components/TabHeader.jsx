import useCurrentEvent from '../hooks/useCurrentEvent';
import HeaderMenu from './HeaderMenu';
import NotLiveBanner from './NotLiveBanner';
import OfflineStrip from './OfflineStrip';
import Slot from './Slot';
import Masthead from './ui/Masthead';
import ZoneNotice from './ZoneNotice';

/**
 * The top of a tab: the menu, the event's name and the areas' buttons, then the offline strip
 * and the "Event not live" banner. It takes the props of `Masthead`.
 */
export default function TabHeader({offlineMessage, ...props}) {
  const {event} = useCurrentEvent();
  return (
    <>
      <Masthead
        title={event.name}
        start={<HeaderMenu />}
        end={<Slot name="headerButtons" />}
        {...props}
      />
      <OfflineStrip message={offlineMessage} />
      <NotLiveBanner />
      <ZoneNotice />
      <Slot name="headerStrips" />
    </>
  );
}
