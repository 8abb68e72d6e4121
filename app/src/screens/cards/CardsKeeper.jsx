import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useOnline from '../../hooks/useOnline';
import {
  useContactsQuery,
  useOwnCardQuery,
  useSwapRequestsQuery,
} from '../../store/cards';
import {sendNotes} from '../../store/cardsNotes';

/** Keeps the tab's count current and the contacts ready for offline use, and sends waiting notes. */
export default function CardsKeeper() {
  const dispatch = useDispatch();
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  useOwnCardQuery({eventId});
  useContactsQuery({eventId});
  useSwapRequestsQuery({eventId});

  useEffect(() => {
    dispatch(sendNotes(eventId));
  }, [dispatch, eventId, isOnline]);

  return null;
}
