import {useSelector} from 'react-redux';
import {positionLabel} from '@exhibition/rules/hall';
import {selectStaffCounts} from '../../../store/standWatching';
import useThumbnail from './useThumbnail';

/** What a stand's row shows beside its name. */
export default function useStandSummary(stand, categoryName) {
  const thumbnail = useThumbnail();
  return {
    logo: thumbnail(stand?.logoUrl),
    detail: [categoryName, stand && positionLabel(stand)]
      .filter(Boolean)
      .join(' · '),
    isStaffed: useSelector(state => selectStaffCounts(state)[stand?.id] > 0),
  };
}
