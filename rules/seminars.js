// A seminar's state follows from its timestamps and the clock, so no restart can lose it.
import {LANGUAGES} from './languages.js';
import {
  checked,
  filled,
  flag,
  id,
  instant,
  integer,
  language,
  line,
  listOf,
  paragraph,
  shape,
  translationsOf,
} from './schema.js';
import {overlaps, toSpan} from './slots.js';
import {MINUTE, toMillis} from './time.js';

export const SEMINAR_LIMITS = {
  title: 160,
  speakerText: 200,
  description: 1000,
  hosts: 20,
  perEvent: 1000,
  question: 300,
  questionsPerPerson: 100,
};

const EARLY_START = 15 * MINUTE;
export const OVERRUN = 30 * MINUTE;

/** The first instant at which a host may start it. */
export const startableAt = ({startsAt}) => toMillis(startsAt) - EARLY_START;

/** The instant at which it ends, if no host has stopped it by then. */
export const cutOffAt = ({endsAt}) => toMillis(endsAt) + OVERRUN;

/** `scheduled`, `live` or `ended`. */
export function stateOf(seminar, now) {
  if (seminar.stoppedAt || now >= cutOffAt(seminar)) {
    return 'ended';
  }
  return seminar.startedAt ? 'live' : 'scheduled';
}

/** Why a host cannot start it now, if so. */
export function startProblem(seminar, now) {
  if (stateOf(seminar, now) === 'ended') {
    return {code: 'seminar_ended'};
  }
  return seminar.startedAt || now >= startableAt(seminar)
    ? undefined
    : {code: 'seminar_early'};
}

export const interpretedBy = ({interpreters}, userId) =>
  interpreters.find(one => one.userId === userId)?.language ?? null;

/** `person` is `{userId, role}`. */
export const isHost = (person, seminar) =>
  person.role === 'organiser' || seminar.hostIds.includes(person.userId);

/** Everyone whom the organiser named for it. */
export const crewOf = ({hostIds, interpreters}) => [
  ...new Set([...hostIds, ...interpreters.map(({userId}) => userId)]),
];

/** The languages in which it can be heard, its own first. */
export const languagesOf = seminar => [
  seminar.language,
  ...seminar.interpreters.map(one => one.language),
];

export const byStart = (a, b) =>
  toMillis(a.startsAt) - toMillis(b.startsAt) || (a.id < b.id ? -1 : 1);

/** Those of `entries` that share some time with `entry`. Back-to-back is no clash. */
export const clashesWith = (entry, entries) =>
  entries.filter(
    other => other.id !== entry.id && overlaps(toSpan(entry), toSpan(other)),
  );

const olderFirst = (a, b) =>
  toMillis(a.createdAt) - toMillis(b.createdAt) || (a.id < b.id ? -1 : 1);

const rank = ({hidden, answered}) => (hidden ? 2 : Number(answered));

export const QUESTION_ORDERS = {
  top: (a, b) => rank(a) - rank(b) || b.upvotes - a.upvotes || olderFirst(a, b),
  newest: (a, b) => olderFirst(b, a),
};

/** Problems between the fields of a whole seminar, by field, if it has any. */
export function seminarProblems(seminar) {
  const languages = languagesOf(seminar);
  if (seminar.endsAt <= seminar.startsAt) {
    return {endsAt: {code: 'before_start'}};
  }
  return new Set(languages).size < languages.length
    ? {interpreters: {code: 'seminar_language_twice'}}
    : undefined;
}

const seminarText = {
  title: line(SEMINAR_LIMITS.title),
  speakerText: line(SEMINAR_LIMITS.speakerText),
  description: paragraph(SEMINAR_LIMITS.description),
};

const interpreter = shape({
  userId: id().required(),
  language: language().required(),
});

const seminarFields = {
  ...seminarText,
  translations: translationsOf(seminarText),
  startsAt: instant(),
  endsAt: instant(),
  language: language(),
  exhibitorId: id().nullable(),
  hostIds: listOf(id(), SEMINAR_LIMITS.hosts),
  interpreters: checked(
    listOf(interpreter, LANGUAGES.length),
    'seminar_interpreter_twice',
    all => new Set(all.map(one => one?.userId)).size === all.length,
  ),
};

export const newSeminarInput = shape({
  ...seminarFields,
  title: seminarText.title.required(),
  startsAt: instant().required(),
  endsAt: instant().required(),
});

export const seminarChangeInput = shape({
  ...seminarFields,
  title: filled(seminarText.title),
  version: integer(),
});

export const questionInput = shape({
  text: paragraph(SEMINAR_LIMITS.question).required(),
  clientId: filled(line(64)),
});

export const moderationInput = shape({answered: flag(), hidden: flag()});
