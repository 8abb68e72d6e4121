import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {toast} from '../../components/ui/toast';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useOnline from '../../hooks/useOnline';
import {socket} from '../../services/socket';
import {
  useContactsQuery,
  useOwnCardQuery,
  useSwapRequestsQuery,
} from '../../store/cards';
import {sendNotes} from '../../store/cardsNotes';

/** Keeps the tab's count current and the contacts ready for offline use, and sends waiting notes. */
export default function CardsKeeper() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  useOwnCardQuery({eventId});
  useContactsQuery({eventId});
  useSwapRequestsQuery({eventId});

  useEffect(() => {
    dispatch(sendNotes(eventId));
  }, [dispatch, eventId, isOnline]);

  // Someone who is holding up their QR code should see at once that it worked, and with whom.
  useEffect(
    () =>
      socket.on('notice:new', ({kind, data: {name}}) => {
        if (kind === 'cards_scanned') {
          toast.success(t('notices.kind.cards_scanned', {name}));
        }
      }),
    [t],
  );

  return null;
}
