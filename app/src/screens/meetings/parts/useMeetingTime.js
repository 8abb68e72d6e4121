import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {spanOf} from '@exhibition/rules/meetings';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {selectInEventTime} from '../../../store/meetings';

/** `useTime` in the zone that the switch has chosen, with the wordings that meetings share. */
export default function useMeetingTime() {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const inEventTime = useSelector(selectInEventTime);
  const time = useTime(inEventTime ? event.timezone : undefined);

  const dayText = day =>
    t('meetings.time.day', {
      weekday: time.formatDate(day, 'weekday'),
      date: time.formatDate(day, 'shortDate'),
    });

  return {
    ...time,
    inEventTime,
    dayText,
    hoursText: (slot, minutes) =>
      t('events.timeRange', {
        start: time.format(slot, 'time'),
        end: time.format(spanOf(slot, minutes).end, 'time'),
      }),
    shortText: slot =>
      t('meetings.time.onDay', {
        day: time.format(slot, 'shortDate'),
        time: time.format(slot, 'time'),
      }),
  };
}
