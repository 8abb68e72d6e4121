import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  dayOf,
  formatCalendarDate,
  formatInstant,
  offsetMinutes,
  zoneLabel,
} from '@exhibition/rules/time';
import useFormats from './useFormats';
import useViewerZone from './useViewerZone';

/** Times in the viewer's language and zone, or in `otherZone`. Styles are those of rules/time.js. */
export default function useTime(otherZone) {
  const {t} = useTranslation();
  const {reader} = useFormats();
  const viewer = useViewerZone();
  const zone = otherZone ?? viewer.zone;

  return useMemo(() => {
    const {language} = reader;
    const formatIn = (where, instant, style) =>
      formatInstant(instant, {...reader, zone: where}, style);
    const format = (instant, style) => formatIn(zone, instant, style);
    return {
      zone,
      language,
      format,
      formatIn,
      formatDate: (date, style) => formatCalendarDate(date, reader, style),
      dayOf: instant => dayOf(instant, zone),
      zoneLabel: (instant, where = zone) => zoneLabel(instant, where, language),
      differsFrom: (another, instant) =>
        offsetMinutes(instant, another) !== offsetMinutes(instant, zone),

      /** `18 May 2027, 19:00, Berlin, UTC+2` */
      formatWithZone: (instant, style) =>
        t('events.timeInZone', {
          time: format(instant, style),
          zone: zoneLabel(instant, zone, language),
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
  }, [t, reader, zone]);
}
