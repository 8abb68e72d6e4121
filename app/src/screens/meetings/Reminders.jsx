import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {REMINDER_LEAD, attends} from '@exhibition/rules/meetings';
import {toMillis} from '@exhibition/rules/time';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useSession from '../../hooks/useSession';
import useTime from '../../hooks/useTime';
import {setReminders} from '../../services/deviceNotices';
import {useMeetingsQuery} from '../../store/meetings';
import {otherSide} from './parts/otherSide';

/** Keeps the meetings ready for offline use, and the device's reminders in step with them. */
export default function Reminders() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const userId = useSession().user?.id;
  const time = useTime();
  const meetings = useMeetingsQuery({eventId}).currentData?.items;

  useEffect(() => {
    if (!meetings || !userId) {
      return;
    }
    const reminders = meetings
      .filter(one => one.status === 'accepted' && attends(one, userId))
      .map(meeting => ({
        id: meeting.id,
        at: toMillis(meeting.chosenSlot) - REMINDER_LEAD,
        title: t('meetings.reminder', {
          name: otherSide(meeting, userId).name,
          time: time.formatWithZone(meeting.chosenSlot, 'time'),
        }),
        body: meeting.topic,
        path: `/events/${eventId}/meetings/${meeting.id}`,
      }));
    setReminders(`meetings:${eventId}`, reminders);
  }, [meetings, eventId, userId, t, time]);

  return null;
}
