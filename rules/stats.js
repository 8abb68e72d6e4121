// The figures, and the hours and days in which they are counted.
import {calendarDate, choice, id, language, shape} from './schema.js';
import {
  HOUR,
  MINUTE,
  dayOf,
  instantsAt,
  offsetMinutes,
  toIso,
  toMillis,
} from './time.js';

/** The figure that each type of analytics event adds to. */
export const FIGURE_OF = {
  stand_visit: 'visits',
  card_swap: 'cardSwaps',
  chat_start: 'chatsStarted',
  product_view: 'productViews',
  seminar_join: 'seminarAttendance',
  doc_download: 'downloads',
};

export const FIGURES = [
  'visits',
  'uniqueVisitors',
  'cardSwaps',
  'chatsStarted',
  'productViews',
  'seminarAttendance',
  'downloads',
];

export const SPANS = ['day', 'hour'];

export const statsInput = shape({
  by: choice(SPANS),
  day: calendarDate(),
  exhibitorId: id(),
});

/** `language` is that of the headings. */
export const statsFileInput = shape({
  ...statsInput.fields,
  language: language(),
});

/** Every zone's offset, and every change of it, is a multiple of this. */
export const QUARTER_HOUR = 15 * MINUTE;

/** The first instant of the hour in `zone`. An hour that the clocks repeat is two hours. */
export function hourStart(instant, zone) {
  const offset = offsetMinutes(instant, zone);
  const millis = toMillis(instant);
  let start = millis - ((millis + offset * MINUTE) % HOUR);
  // Lord Howe and Chatham change their clocks in the middle of an hour.
  while (offsetMinutes(start, zone) !== offset) {
    start += QUARTER_HOUR;
  }
  return toIso(start);
}

/** The first instant of a calendar date in `zone`, where some clocks skip midnight. */
export const startOfDate = (date, zone) =>
  instantsAt(`${date}T00:00`, zone)[0] ?? instantsAt(`${date}T01:00`, zone)[0];

export const dayStart = (instant, zone) =>
  startOfDate(dayOf(instant, zone), zone);

// Thirty hours on is in the next day, however long either is.
export const nextDayStart = (start, zone) =>
  dayStart(toMillis(start) + 30 * HOUR, zone);

/** The starts of the 23, 24 or 25 hours of the day that begins at `start`. */
export function hoursOfDay(start, zone) {
  const end = toMillis(nextDayStart(start, zone));
  const hours = new Set();
  for (let at = toMillis(start); at < end; at += QUARTER_HOUR) {
    hours.add(hourStart(at, zone));
  }
  return [...hours];
}
