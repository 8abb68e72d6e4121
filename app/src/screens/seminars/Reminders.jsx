import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import {REMINDER_LEAD} from '@exhibition/rules/meetings';
import {toMillis} from '@exhibition/rules/time';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useTime from '../../hooks/useTime';
import {setReminders} from '../../services/deviceNotices';
import {useSeminarsQuery} from '../../store/seminars';

/** Keeps the schedule ready for offline use, and the device's reminders in step with it. */
export default function Reminders() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const time = useTime();
  const seminars = useSeminarsQuery({eventId}).currentData?.items;

  useEffect(() => {
    if (!seminars) {
      return;
    }
    const reminders = seminars
      .filter(({saved, stoppedAt}) => saved && !stoppedAt)
      .map(seminar => ({
        id: seminar.id,
        at: toMillis(seminar.startsAt) - REMINDER_LEAD,
        title: t('seminars.reminder', {
          time: time.formatWithZone(seminar.startsAt, 'time'),
        }),
        body: localised(seminar, 'title', time.language),
        path: `/events/${eventId}/seminars/${seminar.id}`,
      }));
    setReminders(`seminars:${eventId}`, reminders);
  }, [seminars, eventId, t, time]);

  return null;
}
