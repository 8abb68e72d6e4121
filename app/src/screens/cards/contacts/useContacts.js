import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useContactsQuery} from '../../../store/cards';
import {selectUnsentNotes} from '../../../store/cardsNotes';

/** The `query`, and its `contacts` with the notes that still wait on this device. */
export default function useContacts() {
  const {eventId} = useCurrentEvent();
  const query = useContactsQuery({eventId});
  const unsent = useSelector(selectUnsentNotes);
  const contacts = useMemo(
    () =>
      (query.data?.items ?? []).map(contact => {
        const waiting = unsent[contact.card.userId];
        return waiting
          ? {...contact, note: waiting.note, isUnsent: true}
          : contact;
      }),
    [query.data, unsent],
  );
  return {query, contacts};
}
