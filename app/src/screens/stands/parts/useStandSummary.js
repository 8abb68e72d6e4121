import {useSelector} from 'react-redux';
import {dotted} from '@exhibition/rules/formats';
import {positionLabel} from '@exhibition/rules/hall';
import {selectStaffCounts} from '../../../store/standWatching';
import useThumbnail from './useThumbnail';

/** What a stand's row shows beside its name. */
export default function useStandSummary(stand, categoryName) {
  const thumbnail = useThumbnail();
  return {
    logo: thumbnail(stand?.logoUrl),
    detail: dotted([categoryName, stand && positionLabel(stand)]),
    isStaffed: useSelector(state => selectStaffCounts(state)[stand?.id] > 0),
  };
}
