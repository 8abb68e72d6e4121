import {memo} from 'react';
import {useSelector} from 'react-redux';
import {positionLabel} from '@exhibition/rules/hall';
import Avatar from '../../../components/ui/Avatar';
import {selectStaffCounts} from '../../../store/standWatching';
import ListRow from './ListRow';
import useThumbnail from './useThumbnail';

export default memo(function StandRow({stand, categoryName, onOpen, end}) {
  const thumbnail = useThumbnail();
  const isStaffed = useSelector(
    state => selectStaffCounts(state)[stand.id] > 0,
  );
  return (
    <ListRow
      picture={
        <Avatar
          name={stand.companyName}
          uri={thumbnail(stand.logoUrl)}
          online={isStaffed}
        />
      }
      title={stand.companyName}
      detail={[categoryName, positionLabel(stand)].filter(Boolean).join(' · ')}
      onPress={() => onOpen(stand.id)}
      end={end}
    />
  );
});
