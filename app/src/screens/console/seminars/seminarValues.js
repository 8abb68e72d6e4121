// A seminar as it is typed in its form. Times are clock readings in the event's zone, and lists
// are plain text, so that a colleague's change replaces a list as a whole.
import {hasEdits} from '@exhibition/rules/merge';
import {readTime, readingOf} from '../events/eventValues';

export const splitList = text => text.split(',').filter(Boolean);

export const joinInterpreters = interpreters =>
  interpreters.map(({userId, language}) => `${userId} ${language}`).join();

export const splitInterpreters = text =>
  splitList(text)
    .map(entry => entry.split(' '))
    .map(([userId, language]) => ({userId, language}));

export const valuesOf = (seminar, {timezone, languages}) => ({
  title: seminar.title ?? '',
  speakerText: seminar.speakerText ?? '',
  description: seminar.description ?? '',
  translations: seminar.translations ?? {},
  startsAt: readingOf(seminar.startsAt, timezone),
  endsAt: readingOf(seminar.endsAt, timezone),
  language: seminar.language ?? languages[0],
  exhibitorId: seminar.exhibitorId ?? '',
  hostIds: seminar.hostIds?.join() ?? '',
  interpreters: joinInterpreters(seminar.interpreters ?? []),
});

/** What the schema checks. A reading that means no single instant becomes empty, which it refuses. */
export const inputOf = (values, {timezone}) => ({
  ...values,
  startsAt: readTime(values.startsAt, timezone).instant ?? '',
  endsAt: readTime(values.endsAt, timezone).instant ?? '',
  exhibitorId: values.exhibitorId || null,
  hostIds: splitList(values.hostIds),
  interpreters: splitInterpreters(values.interpreters),
});

/** Only what was edited, so that a new title can never move a time by its seconds. */
export function changesTo(seminar, input, event) {
  const before = inputOf(valuesOf(seminar, event), event);
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) =>
      hasEdits(before[field], value),
    ),
  );
}
