import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useSavedQuery} from '../../../store/stands';
import {selectStaffCounts} from '../../../store/standWatching';

export default function useFilteredStands(stands, {category, staffed, saved}) {
  const {eventId} = useCurrentEvent();
  // Each is read only while its filter is on, or every arrival of staff would redraw the hall.
  const staffCounts = useSelector(state => staffed && selectStaffCounts(state));
  const {data} = useSavedQuery({eventId}, {skip: !saved});
  const savedIds = saved && data?.exhibitorIds;
  return useMemo(
    () =>
      stands.filter(
        stand =>
          (!category || stand.category === category) &&
          (!staffed || staffCounts[stand.id] > 0) &&
          (!saved || savedIds?.includes(stand.id)),
      ),
    [stands, category, staffed, staffCounts, saved, savedIds],
  );
}
