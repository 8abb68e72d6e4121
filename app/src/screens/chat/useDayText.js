import {useTranslation} from 'react-i18next';
import {DAY, toMillis} from '@exhibition/rules/time';
import useTime from '../../hooks/useTime';
import {clock} from '../../services/clock';

const DAYS_IN_WEEK = 7;

/** Words for a day above its messages, and for a conversation's last message in the list. */
export default function useDayText() {
  const {t} = useTranslation();
  const {dayOf, format, formatDate} = useTime();
  const daysSince = day => (toMillis(dayOf(clock.now())) - toMillis(day)) / DAY;

  function dayText(day, olderStyle = 'longDate') {
    const days = daysSince(day);
    if (days === 0 || days === 1) {
      return days === 0 ? t('chat.today') : t('chat.yesterday');
    }
    return formatDate(
      day,
      days > 0 && days < DAYS_IN_WEEK ? 'weekday' : olderStyle,
    );
  }

  return {
    dayText,
    recencyText: instant =>
      daysSince(dayOf(instant)) === 0
        ? format(instant, 'time')
        : dayText(dayOf(instant), 'shortDate'),
  };
}
