// An event as it is typed in its form. Times are clock readings in the event's own zone.
import {MEETING_MINUTES} from '@exhibition/rules/events';
import {hasEdits} from '@exhibition/rules/merge';
import {instantsAt, toMillis, wallClock} from '@exhibition/rules/time';

const TIMES = ['startsAt', 'endsAt', 'opensAt'];

/** A reading is `2027-10-31T02:30`. One that happens twice is followed by ` 0` or ` 1`. */
export const withOccurrence = (wall, index) => `${wall} ${index}`;

/** The reading of a half-typed time. Unlike an empty one, it is refused in an optional field. */
export const INCOMPLETE = ' ';

/** Gives the `instants` that a reading could mean, and the `instant` that it does mean, if any. */
export function readTime(reading, zone) {
  const [wall, occurrence] = reading.split(' ');
  const instants = instantsAt(wall, zone);
  const instant = instants.length === 1 ? instants[0] : instants[occurrence];
  return {wall, instants, instant};
}

export function readingOf(instant, zone) {
  const wall = wallClock(instant, zone);
  const [, later] = instantsAt(wall, zone);
  return later
    ? withOccurrence(wall, Number(toMillis(instant) >= toMillis(later)))
    : wall;
}

export const blankValues = (timezone, language) => ({
  name: '',
  timezone,
  startsAt: '',
  endsAt: '',
  opensAt: '',
  status: 'draft',
  hallLayout: {width: '6', height: '4'},
  meetingMinutes: `${MEETING_MINUTES.usual}`,
  languages: language,
});

export const valuesOf = event => ({
  name: event.name,
  timezone: event.timezone,
  startsAt: readingOf(event.startsAt, event.timezone),
  endsAt: readingOf(event.endsAt, event.timezone),
  opensAt:
    event.opensAt === event.startsAt
      ? ''
      : readingOf(event.opensAt, event.timezone),
  status: event.status,
  hallLayout: {
    width: `${event.hallLayout.width}`,
    height: `${event.hallLayout.height}`,
  },
  meetingMinutes: `${event.meetingMinutes}`,
  languages: event.languages.join(),
});

/** What the schema checks. A reading that means no single instant becomes empty, which it refuses. */
export const inputOf = values => ({
  ...values,
  ...Object.fromEntries(
    TIMES.map(field => [
      field,
      readTime(values[field], values.timezone).instant ?? '',
    ]),
  ),
  ...(!values.opensAt && {opensAt: null}),
  languages: values.languages.split(','),
});

/** Only what was edited, so that saving a new name cannot move a time or undo an opening. */
export function changesTo(event, input) {
  const {hallLayout, meetingMinutes} = event;
  const before = {...inputOf(valuesOf(event)), hallLayout, meetingMinutes};
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) =>
      hasEdits(before[field], value),
    ),
  );
}
