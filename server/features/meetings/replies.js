import {count, many, maybeText, record, text} from '../../core/replies.js';

// An organiser learns who would lose a meeting and when, but not what it is about.
export const outline = {
  id: text,
  status: text,
  slots: many(text),
  chosenSlot: maybeText,
  requesterName: text,
  standName: text,
};

export const meeting = record({
  ...outline,
  eventId: text,
  topic: text,
  minutes: count,
  proposedBy: maybeText,
  requesterId: text,
  requesterCompany: text,
  requesterZone: text,
  exhibitorId: text,
  standLogoUrl: maybeText,
  standZone: text,
  assigneeId: maybeText,
  assigneeName: maybeText,
  endedBy: maybeText,
  reason: text,
  roomName: text,
  version: count,
});

/** The same fields for the socket, which no reply schema guards. */
export const shownMeeting = row =>
  Object.fromEntries(Object.keys(meeting.fields).map(key => [key, row[key]]));
