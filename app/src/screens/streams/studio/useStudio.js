import {SECOND} from '@exhibition/rules/time';
import {useStudioQuery} from '../../../store/streams';
import {idsOf} from '../useStream';

/** The query for what only hosts see, read again every few seconds while the seminar is live. */
export default function useStudio(seminar) {
  return useStudioQuery(idsOf(seminar), {
    pollingInterval: seminar.state === 'live' ? 2 * SECOND : 0,
  });
}
