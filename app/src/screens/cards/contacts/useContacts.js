import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useFormats from '../../../hooks/useFormats';
import {useContactsQuery} from '../../../store/cards';
import {selectUnsentNotes} from '../../../store/cardsNotes';

/** The `query`, and its `contacts` in the reader's alphabet, with the notes that still wait on this device. */
export default function useContacts() {
  const {eventId} = useCurrentEvent();
  const query = useContactsQuery({eventId});
  const {sortedBy} = useFormats();
  const unsent = useSelector(selectUnsentNotes);
  const contacts = useMemo(
    () =>
      sortedBy(query.data?.items ?? [], ({card}) => card.name).map(contact => {
        const waiting = unsent[contact.card.userId];
        return waiting
          ? {...contact, note: waiting.note, isUnsent: true}
          : contact;
      }),
    [query.data, unsent, sortedBy],
  );
  return {query, contacts};
}
