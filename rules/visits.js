// What counts as a visit. The device times the stay; the server weeds out repeats, since
// only it sees all of a person's devices.
import {array} from 'yup';
import {choice, id, instant, line, problem, shape} from './schema.js';
import {HOUR, MINUTE, SECOND, toMillis} from './time.js';

/** A stay is a visit once it has lasted this long, unbroken and in the foreground. */
export const VISIT_STAY = 5 * SECOND;

export const REPEAT_WINDOW = 30 * MINUTE;

export const BATCH_SIZE = 1000;

const LATEST_ARRIVAL = 72 * HOUR;

// A device follows the server's clock only as closely as its connection allows.
const CLOCK_SLACK = MINUTE;

/** Organisers, and staff at their own stand, are no audience. */
export const isAudience = (person, exhibitorId) =>
  person.role !== 'organiser' &&
  !(exhibitorId && person.exhibitorId === exhibitorId);

/** Whether something that happened `at` can still, and already, be reported. */
export const isReportable = (at, now) =>
  toMillis(at) >= now - LATEST_ARRIVAL && toMillis(at) <= now + CLOCK_SLACK;

/**
 * Those of one person's `{id, at}` visits to one stand that count: the 30 minutes run from
 * the last one that did. The order in which they are given makes no difference.
 */
export function countedVisits(visits) {
  const inOrder = [...visits].sort(
    (a, b) => toMillis(a.at) - toMillis(b.at) || (a.id < b.id ? -1 : 1),
  );
  let nextCounts = -Infinity;
  return inOrder.filter(({at}) => {
    const counts = toMillis(at) >= nextCounts;
    if (counts) {
      nextCounts = toMillis(at) + REPEAT_WINDOW;
    }
    return counts;
  });
}

/** One row of a batch. A bad row is dropped, so each is checked by itself. */
export const reportedEventInput = shape({
  id: line(64).required(),
  type: choice(['stand_visit', 'product_view']).required(),
  exhibitorId: id().required(),
  productId: id()
    .nullable()
    // `when` would build a schema for every row.
    .test(
      'required',
      problem('required'),
      (value, {parent}) => parent.type !== 'product_view' || Boolean(value),
    ),
  at: instant().required(),
});

export const batchInput = shape({
  eventId: id().required(),
  events: array().max(BATCH_SIZE).required(),
});
