import {memo} from 'react';
import Avatar from '../../../components/ui/Avatar';
import ListRow from './ListRow';
import useStandSummary from './useStandSummary';

export default memo(function StandRow({stand, categoryName, onOpen, end}) {
  const {logo, detail, isStaffed} = useStandSummary(stand, categoryName);
  return (
    <ListRow
      picture={
        <Avatar name={stand.companyName} uri={logo} online={isStaffed} />
      }
      title={stand.companyName}
      detail={detail}
      onPress={() => onOpen(stand.id)}
      end={end}
    />
  );
});
