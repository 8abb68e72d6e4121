import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useOwnCardQuery} from '../../store/cards';

/** The card that holds one's photo. There is none outside an event, or once it is deleted. */
export default function useProfileCard() {
  const eventId = useCurrentEvent()?.eventId;
  const {currentData, isLoading} = useOwnCardQuery({eventId}, {skip: !eventId});
  return {data: currentData, isLoading};
}
