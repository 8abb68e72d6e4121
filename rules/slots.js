// When people are free, and which shared times are kindest. A span is `{start, end}` in
// milliseconds, and its end is not part of it, so back-to-back meetings do not clash.
import {
  DAY,
  HOUR,
  MINUTE,
  dayOf,
  instantsAt,
  offsetMinutes,
  toIso,
  toMillis,
} from './time.js';

/** How far ahead free slots are offered. Later times can still be picked by hand. */
const HORIZON = 14 * DAY;

const HALF_HOUR = 30 * MINUTE;
const OFFICE = {from: 9, to: 17};
const AWAKE = {from: 7, to: 22};

export const overlaps = (one, other) =>
  one.start < other.end && other.start < one.end;

export const isClear = (span, busy) => !busy.some(one => overlaps(one, span));

export const toSpan = ({startsAt, endsAt}) => ({
  start: toMillis(startsAt),
  end: toMillis(endsAt),
});

const addDays = (day, days) => toIso(Date.parse(day) + days * DAY).slice(0, 10);

/** A reading that the clocks skip counts by the offset from before the change. */
function instantNear(wall, zone, which) {
  const asUtc = Date.parse(`${wall}:00Z`);
  const instant = instantsAt(wall, zone).at(which);
  return instant
    ? toMillis(instant)
    : asUtc - offsetMinutes(asUtc - DAY, zone) * MINUTE;
}

/** A calendar day in `zone`, which lasts 23 or 25 hours when the clocks change. */
export const daySpan = (day, zone) => ({
  start: instantNear(`${day}T00:00`, zone, 0),
  end: instantNear(`${addDays(day, 1)}T00:00`, zone, 0),
});

/** The calendar days in `zone` that `span` touches. */
export function daysOf({start, end}, zone) {
  const days = [];
  const last = dayOf(end - 1, zone);
  for (let day = dayOf(start, zone); day <= last; day = addDays(day, 1)) {
    days.push(day);
  }
  return days;
}

function joined(spans) {
  const result = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, span.end);
    } else {
      result.push(span);
    }
  }
  return result;
}

/** Someone's working hours around `range`. No hours means the whole event. */
export function shiftsOf({zone, hours, weekdays}, event, range) {
  if (hours.length === 0) {
    const {start, end} = toSpan(event);
    const offset = offsetMinutes(start, event.timezone) * MINUTE;
    const round = Math.ceil((start + offset) / HALF_HOUR) * HALF_HOUR - offset;
    return [{start: round, end}];
  }
  const days = daysOf({start: range.start - DAY, end: range.end}, zone).filter(
    day => weekdays.includes(new Date(day).getUTCDay()),
  );
  return joined(
    days.flatMap(day =>
      hours.map(({from, to}) => ({
        start: instantNear(`${day}T${from}`, zone, 0),
        end: instantNear(
          `${to > from ? day : addDays(day, 1)}T${to}`,
          zone,
          -1,
        ),
      })),
    ),
  );
}

/** The part of the event that is still to come, as far as the horizon. */
export function rangeAhead(event, now) {
  const {start, end} = toSpan(event);
  const from = Math.max(start, now + 1);
  return {start: from, end: Math.min(end, from + HORIZON)};
}

const hourIn = (instant, zone) =>
  ((toMillis(instant) + offsetMinutes(instant, zone) * MINUTE) % DAY) / HOUR;

export function isNight(instant, zone) {
  const hour = hourIn(instant, zone);
  return hour < AWAKE.from || hour >= AWAKE.to;
}

/** Nothing in office hours, then rising steeply, so that a burden is shared. */
function strain(instant, zone) {
  const hour = hourIn(instant, zone);
  if (hour >= OFFICE.from && hour <= OFFICE.to) {
    return 0;
  }
  const away = Math.min(
    (OFFICE.from - hour + 24) % 24,
    (hour - OFFICE.to + 24) % 24,
  );
  return away ** 2 + (isNight(instant, zone) ? 100 : 0);
}

function freeStarts(member, event, range, length) {
  const taken = [...member.busy, ...member.blocks.map(toSpan)];
  const starts = [];
  for (const shift of shiftsOf(member, event, range)) {
    const skipped = Math.max(
      0,
      Math.ceil((range.start - shift.start) / length),
    );
    const last = Math.min(shift.end, range.end) - length;
    for (let at = shift.start + skipped * length; at <= last; at += length) {
      if (isClear({start: at, end: at + length}, taken)) {
        starts.push(at);
      }
    }
  }
  return starts;
}

/**
 * The slots when `visitor` (`{zone, language, busy}`) and someone of `team` are both free,
 * best first. A slot's `zone` is that of the member of staff whom it suits best.
 */
export function freeSlots({event, minutes, team, visitor, now}) {
  const range = rangeAhead(event, now);
  const length = minutes * MINUTE;
  const best = new Map();
  for (const member of team) {
    const {zone, hours, languages} = member;
    const isForeign =
      languages.length > 0 && !languages.includes(visitor.language);
    for (const start of freeStarts(member, event, range, length)) {
      // Hours that someone chose are no strain to them, whatever their clock says.
      const cost =
        (hours.length > 0 ? 0 : strain(start, zone)) + Number(isForeign);
      if (cost < (best.get(start)?.cost ?? Infinity)) {
        best.set(start, {start, zone, cost});
      }
    }
  }
  return [...best.values()]
    .filter(({start}) => isClear({start, end: start + length}, visitor.busy))
    .map(slot => ({
      ...slot,
      cost: slot.cost + strain(slot.start, visitor.zone),
    }))
    .sort((a, b) => a.cost - b.cost || a.start - b.start)
    .map(({start, zone}) => ({startsAt: toIso(start), zone}));
}

/** Whether `span` lies in someone's working hours and outside the times they blocked. */
export const isOnDuty = (member, event, span) =>
  isClear(span, member.blocks.map(toSpan)) &&
  (member.hours.length === 0 ||
    shiftsOf(member, event, span).some(
      ({start, end}) => start <= span.start && span.end <= end,
    ));

/** When someone of `team` next comes on duty. Nothing if someone is on duty now. */
export function nextStaffed(team, event, now) {
  const range = rangeAhead(event, now);
  const arrivals = team.flatMap(member =>
    [
      range.start,
      ...shiftsOf(member, event, range).map(({start}) => start),
      ...member.blocks.map(({endsAt}) => toMillis(endsAt)),
    ].filter(
      start =>
        start >= range.start &&
        start < range.end &&
        isOnDuty(member, event, {start, end: start + 1}),
    ),
  );
  const first = Math.min(...arrivals);
  return first > now + 1 && first < Infinity ? toIso(first) : undefined;
}
