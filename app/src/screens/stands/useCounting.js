import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {VISIT_STAY, isAudience} from '@exhibition/rules/visits';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {isInForeground, onForegroundChange} from '../../platform/foreground';
import {visitLog} from '../../services/visitLog';

/** Records each unbroken stay on a stand. Another screen, or leaving the app, breaks it. */
export function useVisitCounting(exhibitorId) {
  const current = useCurrentEvent();
  const {eventId} = current;
  const counts = isAudience(current, exhibitorId);

  useFocusEffect(
    useCallback(() => {
      let timer;
      function restart(isInFront) {
        clearTimeout(timer);
        if (counts && isInFront) {
          timer = setTimeout(
            () => visitLog.record(eventId, {type: 'stand_visit', exhibitorId}),
            VISIT_STAY,
          );
        }
      }
      restart(isInForeground());
      const stopListening = onForegroundChange(restart);
      return () => {
        stopListening();
        clearTimeout(timer);
      };
    }, [counts, eventId, exhibitorId]),
  );
}

/** Records one view for each time that a product is opened. */
export function useViewCounting({id: productId, exhibitorId}) {
  const current = useCurrentEvent();
  const {eventId} = current;
  const counts = isAudience(current, exhibitorId);

  useEffect(() => {
    if (counts) {
      visitLog.record(eventId, {type: 'product_view', exhibitorId, productId});
    }
  }, [counts, eventId, exhibitorId, productId]);
}
