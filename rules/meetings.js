// A meeting is between a visitor and a stand. One side at a time has `slots` on the table,
// named by `proposedBy`. An accepted meeting keeps its time while a move is on the table.
import {LANGUAGES} from './languages.js';
import {
  checked,
  id,
  instant,
  integer,
  language,
  line,
  listOf,
  paragraph,
  problem,
  shape,
  zone,
} from './schema.js';
import {MINUTE, toMillis} from './time.js';

export const MEETING_LIMITS = {
  slots: 3,
  topic: 200,
  reason: 500,
  openRequests: 20,
  hours: 4,
  blocks: 50,
};

export const REMINDER_LEAD = 10 * MINUTE;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const spanOf = (slot, minutes) => ({
  start: toMillis(slot),
  end: toMillis(slot) + minutes * MINUTE,
});

export function liesWithin(event, slot, minutes) {
  const {start, end} = spanOf(slot, minutes);
  return start >= toMillis(event.startsAt) && end <= toMillis(event.endsAt);
}

/** Why no meeting can start at `slot`, if so. */
export function slotProblem(slot, minutes, event, now) {
  if (toMillis(slot) <= now) {
    return {code: 'slot_past'};
  }
  return liesWithin(event, slot, minutes) ? undefined : {code: 'slot_outside'};
}

/** Staff are visitors at other stands, so the side depends on the meeting. */
export const sideOf = (meeting, userId) =>
  meeting.requesterId === userId ? 'visitor' : 'stand';

/** The proposed slots that can still be accepted. */
export const openSlots = (meeting, now) =>
  meeting.proposedBy ? meeting.slots.filter(slot => toMillis(slot) > now) : [];

/** The status as people see it: `expired` and `finished` follow from the clock. */
export function stateOf(meeting, now) {
  const {status, chosenSlot, minutes} = meeting;
  if (status === 'requested' && openSlots(meeting, now).length === 0) {
    return 'expired';
  }
  if (
    status === 'accepted' &&
    spanOf(chosenSlot, minutes).end <= now &&
    openSlots(meeting, now).length === 0
  ) {
    return 'finished';
  }
  return status;
}

const isActive = (meeting, now) =>
  ['requested', 'accepted'].includes(stateOf(meeting, now));

export const needsAnswerFrom = (meeting, userId, now) =>
  openSlots(meeting, now).length > 0 &&
  meeting.proposedBy !== sideOf(meeting, userId);

/** The lists of the Meetings screen. One that is being moved is in two of them. */
export const SECTIONS = {
  answer: needsAnswerFrom,
  waiting: (meeting, userId, now) =>
    openSlots(meeting, now).length > 0 &&
    meeting.proposedBy === sideOf(meeting, userId),
  upcoming: (meeting, _userId, now) => stateOf(meeting, now) === 'accepted',
  past: (meeting, _userId, now) => !isActive(meeting, now),
};

export const attends = (meeting, userId) =>
  meeting.requesterId === userId || meeting.assigneeId === userId;

/** The instant by which a meeting is sorted and headed. */
export const timeOf = meeting => meeting.chosenSlot ?? meeting.slots[0];

const slots = () =>
  listOf(instant(), MEETING_LIMITS.slots)
    .min(1, problem('slot_none'))
    .required();

export const meetingRequestInput = shape({
  exhibitorId: id().required(),
  slots: slots(),
  topic: line(MEETING_LIMITS.topic),
});

export const meetingOfferInput = shape({slots: slots(), version: integer()});

export const meetingAcceptInput = shape({
  slot: instant().required(),
  assigneeId: id(),
  version: integer(),
});

export const meetingEndInput = shape({
  reason: paragraph(MEETING_LIMITS.reason),
  version: integer(),
});

const clockTime = () =>
  checked(line(10), 'clock_time', text =>
    /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
  ).required();

const block = checked(
  shape({startsAt: instant().required(), endsAt: instant().required()}),
  'before_start',
  ({startsAt, endsAt}) => !(endsAt <= startsAt),
);

export const availabilityInput = shape({
  zone: zone().required(),
  // Hours that do not end after they start run into the next day.
  hours: listOf(
    shape({from: clockTime(), to: clockTime()}),
    MEETING_LIMITS.hours,
  ).default([]),
  weekdays: listOf(integer().min(0).max(6), WEEKDAYS.length)
    .min(1)
    .default(WEEKDAYS),
  blocks: listOf(block, MEETING_LIMITS.blocks).default([]),
  languages: listOf(language(), LANGUAGES.length).default([]),
});
