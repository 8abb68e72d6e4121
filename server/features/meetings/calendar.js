// Meetings as calendar entries. Times are written in UTC, which every calendar reads alike.
import ical from 'ical-generator';
import addressesIn from 'nodemailer/lib/addressparser/index.js';
import {sideOf} from '@exhibition/rules/meetings';
import {formatInZone} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';

// A meeting that was booked and is requested again is waiting for a new host.
const STATUS = {accepted: 'CONFIRMED', requested: 'TENTATIVE'};

/** The entry keeps the meeting's id for life, and each change raises its sequence. */
export function calendarEntry(meeting, {userId, event, language, publicUrl}) {
  const name =
    sideOf(meeting, userId) === 'visitor'
      ? meeting.standName
      : [meeting.requesterName, meeting.requesterCompany]
          .filter(Boolean)
          .join(', ');
  const url = `${publicUrl}/events/${event.id}/meetings/${meeting.id}`;
  return {
    id: meeting.id,
    sequence: meeting.version,
    stamp: new Date(meeting.updatedAt),
    start: new Date(meeting.startsAt),
    end: new Date(meeting.endsAt),
    status: STATUS[meeting.status] ?? 'CANCELLED',
    summary: mailTexts(language)('meetings.summary', {name}),
    description: [meeting.topic, url].filter(Boolean).join('\n\n'),
    location: event.name,
    url,
  };
}

export const calendarFile = (events, method = 'PUBLISH') =>
  `${ical({prodId: '//Exhibition//Meetings//EN', method, events})}\r\n`;

/**
 * The mail that puts a meeting in the reader's calendar, or changes or removes it. It comes
 * from the server and lists the reader alone, so neither side learns the other's address.
 */
export function calendarLetter(meeting, kind, {reader, config, ...context}) {
  const {to, language} = reader;
  const t = mailTexts(language);
  const entry = calendarEntry(meeting, {
    ...context,
    language,
    publicUrl: config.publicUrl,
  });
  const method = kind === 'cancelled' ? 'CANCEL' : 'REQUEST';
  const [sender] = addressesIn(config.mailFrom);
  const invitation = {
    ...entry,
    ...(kind === 'cancelled' && {status: 'CANCELLED'}),
    organizer: {name: context.event.name, email: sender.address},
    attendees: [
      {name: to.name, email: to.address, status: 'ACCEPTED', rsvp: false},
    ],
  };
  const {startsAt, topic, reason} = meeting;
  return {
    to,
    language,
    subject: t(`meetings.subject.${kind}`, {summary: entry.summary}),
    icalEvent: {method, content: calendarFile([invitation], method)},
    parts: [
      t('common.greeting', {name: to.name}),
      t(`meetings.intro.${kind}`, {
        event: context.event.name,
        time: formatInZone(startsAt, reader),
      }),
      ...(topic ? [t('meetings.topic', {topic})] : []),
      ...(reason ? [t('meetings.reason', {reason})] : []),
      {label: t('meetings.open'), url: entry.url},
    ],
  };
}
