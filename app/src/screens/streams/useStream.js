import {useStreamQuery} from '../../store/streams';

export const idsOf = ({eventId, id}) => ({eventId, seminarId: id});

/** The query for what a seminar has to play. The server sends each change to it. */
export default function useStream(seminar) {
  return useStreamQuery(idsOf(seminar));
}
