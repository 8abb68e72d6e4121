import {LANGUAGES} from './languages.js';
import {HALL_SIDE, TEXT_LIMITS} from './limits.js';
import {
  choice,
  filled,
  instant,
  integer,
  language,
  line,
  listOf,
  shape,
  zone,
} from './schema.js';
import {toMillis} from './time.js';

export const EVENT_STATUSES = ['draft', 'open', 'closed'];

export const MEETING_MINUTES = {min: 10, max: 240, usual: 30};

/** When visitors are first let in. */
export const opensAt = event => event.opensAt ?? event.startsAt;

/** A draft opens by itself, so the status is derived and no restart can miss the moment. */
export const statusAt = (event, now) =>
  event.status === 'draft' && now >= toMillis(opensAt(event))
    ? 'open'
    : event.status;

/** Status decides entry: a draft admits only those who build the show. */
export const admits = (event, role, now) =>
  role !== 'visitor' || statusAt(event, now) !== 'draft';

/** The clock decides interaction: chat, calls and swaps need a live event. */
export const isLive = (event, now) =>
  statusAt(event, now) === 'open' &&
  now >= toMillis(event.startsAt) &&
  now < toMillis(event.endsAt);

/** The one word that describes an event to people: draft, upcoming, live or ended. */
export function phaseAt(event, now) {
  const status = statusAt(event, now);
  if (status === 'closed' || now >= toMillis(event.endsAt)) {
    return 'ended';
  }
  if (status === 'draft') {
    return 'draft';
  }
  return isLive(event, now) ? 'live' : 'upcoming';
}

/** The event that a sign-in or launch goes straight to: the only one, if it can be entered. */
export function shortcutEvent(events, now) {
  const [only] = events;
  const direct =
    events.length === 1 && !only.locked && admits(only, only.role, now);
  return direct ? only : undefined;
}

/** Problems between the times of a whole event, by field. A PATCH is judged once merged. */
export function scheduleProblems(event) {
  const end = toMillis(event.endsAt);
  if (end <= toMillis(event.startsAt)) {
    return {endsAt: {code: 'before_start'}};
  }
  if (end <= toMillis(opensAt(event))) {
    return {opensAt: {code: 'after_end'}};
  }
  return undefined;
}

const hallSide = () =>
  integer().min(HALL_SIDE.min).max(HALL_SIDE.max).required();

const eventFields = {
  name: filled(line(TEXT_LIMITS.eventName)),
  startsAt: instant(),
  endsAt: instant(),
  opensAt: instant().nullable(),
  timezone: zone(),
  status: choice(EVENT_STATUSES),
  hallLayout: shape({width: hallSide(), height: hallSide()}),
  meetingMinutes: integer().min(MEETING_MINUTES.min).max(MEETING_MINUTES.max),
  // The languages that content is written in. The first is also that of mail to new people.
  languages: listOf(language(), LANGUAGES.length).min(1),
};

export const newEventInput = shape({
  ...eventFields,
  name: eventFields.name.required(),
  startsAt: eventFields.startsAt.required(),
  endsAt: eventFields.endsAt.required(),
  timezone: eventFields.timezone.required(),
});

export const eventChangeInput = shape({...eventFields, version: integer()});
