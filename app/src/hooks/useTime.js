import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  dayOf,
  formatCalendarDate,
  formatInstant,
  offsetMinutes,
  zoneLabel,
} from '@exhibition/rules/time';
import {deviceZone} from '../platform/locale';

/** Times in the viewer's language and zone, or in `otherZone`. Styles are those of rules/time.js. */
export default function useTime(otherZone) {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const zone = otherZone ?? deviceZone();

  return useMemo(() => {
    const format = (instant, style) =>
      formatInstant(instant, {zone, language}, style);
    return {
      zone,
      language,
      format,
      formatDate: (date, style) => formatCalendarDate(date, language, style),
      dayOf: instant => dayOf(instant, zone),
      zoneLabel: instant => zoneLabel(instant, zone),
      differsFrom: (another, instant) =>
        offsetMinutes(instant, another) !== offsetMinutes(instant, zone),

      /** `18 May 2027, 19:00, Berlin, UTC+2` */
      formatWithZone: (instant, style) =>
        t('events.timeInZone', {
          time: format(instant, style),
          zone: zoneLabel(instant, zone),
        }),

      /** The date is given once when both ends fall on one day. */
      formatRange: (start, end) =>
        t('events.timeRange', {
          start: format(start),
          end: format(
            end,
            dayOf(start, zone) === dayOf(end, zone) ? 'time' : 'dateTime',
          ),
        }),
    };
  }, [t, language, zone]);
}
