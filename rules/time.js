// The one time module. Offsets come from a bundled zone table and never from the engine,
// whose data differs between Node, browsers and phones. `Intl` only spells the result.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import {perReader} from './formats.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are given as ISO 8601 text or as milliseconds. */
export const toMillis = instant => new Date(instant).getTime();
export const toIso = instant => new Date(instant).toISOString();

export const zoneNames = () => moment.tz.names();

const knownZones = new Set(zoneNames());
export const isZone = name => knownZones.has(name);

/** Minutes that `zone` is ahead of UTC at `instant`. */
export const offsetMinutes = (instant, zone) =>
  0 - moment.tz.zone(zone).utcOffset(toMillis(instant));

const shifted = (instant, zone) =>
  toMillis(instant) + offsetMinutes(instant, zone) * MINUTE;

/** What a clock in `zone` shows, as `2027-05-18T19:00`. */
export const wallClock = (instant, zone) =>
  toIso(shifted(instant, zone)).slice(0, 16);

/** The calendar date in `zone`, as `2027-05-18`. */
export const dayOf = (instant, zone) => wallClock(instant, zone).slice(0, 10);

/**
 * Every instant at which clocks in `zone` show `wall`, earliest first: none when the
 * clocks skip it, two when they repeat it.
 */
export function instantsAt(wall, zone) {
  const asUtc = Date.parse(`${wall}:00Z`);
  if (Number.isNaN(asUtc)) {
    return [];
  }
  const offsets = new Set(
    [asUtc - DAY, asUtc + DAY].map(near => offsetMinutes(near, zone)),
  );
  return [...offsets]
    .map(offset => toIso(asUtc - offset * MINUTE))
    .filter(instant => wallClock(instant, zone) === wall)
    .sort();
}

// Some engines roll 31 February over into March, and others refuse it.
export const isCalendarDate = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  new Date(`${text}T00:00:00Z`).toJSON()?.slice(0, 10) === text;

/** True for ISO 8601 with an offset. Without one, the machine's zone would decide. */
export const isInstant = text =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isCalendarDate(text.slice(0, 10)) &&
  toMillis(text) >= 0 &&
  toMillis(text) < Date.UTC(9999, 0);

const TIME = {hour: 'numeric', minute: '2-digit'};
const DATE = {year: 'numeric', month: 'short', day: 'numeric'};
const STYLES = {
  time: TIME,
  date: DATE,
  dateTime: {...DATE, ...TIME},
  shortDate: {month: 'short', day: 'numeric'},
  longDate: {weekday: 'long', year: 'numeric', month: 'long', day: 'numeric'},
  weekday: {weekday: 'long'},
};

const dateFormat = perReader(
  ({locale, hourCycle}, style) =>
    new Intl.DateTimeFormat(locale, {
      ...STYLES[style],
      ...(hourCycle && {hourCycle}),
      // Days are grouped and picked in this calendar, whichever one a region prefers.
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

/** `reader` is `{zone, language, formats?}`, and `style` a key of STYLES. */
export const formatInstant = (instant, reader, style = 'dateTime') =>
  dateFormat(reader, style).format(shifted(instant, reader.zone));

/** A calendar date is the same day everywhere, so no zone applies. */
export const formatCalendarDate = (date, reader, style = 'date') =>
  formatInstant(`${date}T00:00Z`, {...reader, zone: 'UTC'}, style);

/** `UTC+5:30`, or plain `UTC`. */
export function offsetLabel(instant, zone) {
  const offset = offsetMinutes(instant, zone);
  if (offset === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

const placesByLanguage = new Map();

/** Takes a language's `zones.json`: each zone's `[city, country?]`. */
export const addPlaces = (language, places) =>
  placesByLanguage.set(language, places);

/** `{city, country?}` in `language`. A zone such as `UTC` has neither. */
export function placeOf(zone, language) {
  const isPlace = zone.includes('/') && !zone.startsWith('Etc/');
  const [city, country] =
    placesByLanguage.get(language)?.[zone] ??
    (isPlace ? [zone.split('/').pop().replace(/_/g, ' ')] : []);
  return {city, country};
}

const COMMAS = {ar: '، ', ja: '、', 'zh-Hans': '，'};

/** `Berlin, UTC+2`: names the zone in which a time is shown. */
export const zoneLabel = (instant, zone, language) =>
  [placeOf(zone, language).city, offsetLabel(instant, zone)]
    .filter(Boolean)
    .join(COMMAS[language] ?? ', ');

/** `2027-05-18 19:00 (Berlin, UTC+2)`: the year comes first, so that a spreadsheet sorts it. */
export const sortableInZone = (instant, zone, language) =>
  `${wallClock(instant, zone).replace('T', ' ')} (${zoneLabel(instant, zone, language)})`;

/** `18 May 2027, 19:00 (Berlin, UTC+2)`, for text that is read away from the app. */
export const formatInZone = (instant, reader, style) =>
  `${formatInstant(instant, reader, style)} (${zoneLabel(instant, reader.zone, reader.language)})`;
