import useCurrentEvent from '../../hooks/useCurrentEvent';
import useSeminars from './useSeminars';

export default function useSeminar(seminarId) {
  const {query, seminars} = useSeminars(useCurrentEvent().eventId);
  return {query, seminar: seminars.find(({id}) => id === seminarId)};
}
