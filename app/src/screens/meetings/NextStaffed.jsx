import {useTranslation} from 'react-i18next';
import {toMillis} from '@exhibition/rules/time';
import Text from '../../components/ui/Text';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useServerNow from '../../hooks/useServerNow';
import useTime from '../../hooks/useTime';
import {useStaffingQuery} from '../../store/meetings';

/** On a stand with nobody online: when someone's working hours next begin. */
export default function NextStaffed({stand}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {formatWithZone} = useTime();
  const {currentData} = useStaffingQuery({eventId, exhibitorId: stand.id});
  const next = currentData?.nextStaffedAt;
  const now = useServerNow(next ? [next] : []);
  return next && toMillis(next) > now ? (
    <Text weight={600}>
      {t('meetings.nextStaffed', {time: formatWithZone(next)})}
    </Text>
  ) : null;
}
