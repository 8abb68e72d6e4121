// Turns counted rows into buckets. New rows, deletions and a rebuild all go through here,
// so they cannot disagree.
import {LRUCache} from 'lru-cache';
import {QUARTER_HOUR, dayStart, hourStart} from '@exhibition/rules/stats';
import {toMillis} from '@exhibition/rules/time';

/** The `exhibitorId` of the buckets that count the whole event. */
export const WHOLE_EVENT = '';

export const TALLIED = [
  'userId',
  'type',
  'exhibitorId',
  'subjectId',
  'at',
  'firstIn',
];

/** From the widest to the narrowest. */
export const SPANS = ['all', 'day', 'hour'];

const slots = new LRUCache({
  max: 10_000,
  memoMethod(key) {
    const [zone, quarter] = key.split(' ');
    const at = quarter * QUARTER_HOUR;
    return {all: '', day: dayStart(at, zone), hour: hourStart(at, zone)};
  },
});

/** The slot that an instant falls in, by span. */
export const slotsAt = (at, zone) =>
  slots.memo(`${zone} ${Math.floor(toMillis(at) / QUARTER_HOUR)}`);

/**
 * Who a visit counts as across the event. Someone who deleted their content has another id at
 * each stand, so only their first visit of each hour, each day and the event stands for them.
 */
function eventVisitor({userId, firstIn}, span) {
  const standsForThem =
    !firstIn || SPANS.slice(0, SPANS.indexOf(span) + 1).includes(firstIn);
  return standsForThem ? userId : undefined;
}

function tally(rows, zone) {
  const buckets = new Map();
  function count(span, exhibitorId, slot, type, visitor) {
    const key = `${span} ${exhibitorId} ${slot} ${type}`;
    let bucket = buckets.get(key);
    if (!bucket) {
      bucket = {span, exhibitorId, slot, type, count: 0};
      buckets.set(key, bucket);
    }
    bucket.count += 1;
    if (visitor && type === 'stand_visit') {
      (bucket.visitors ??= new Set()).add(visitor);
    }
  }
  for (const row of rows) {
    const {userId, type, exhibitorId, subjectId} = row;
    const slot = slotsAt(row.at, zone);
    for (const span of SPANS) {
      count(span, WHOLE_EVENT, slot[span], type, eventVisitor(row, span));
      if (exhibitorId) {
        count(span, exhibitorId, slot[span], type, userId);
      }
    }
    if (type === 'product_view') {
      count('product', exhibitorId, subjectId, type);
    }
  }
  return buckets;
}

/**
 * What to add to each bucket when the rows `before` become the rows `after`. Both must hold
 * all the counted visits of anyone who has a visit in either.
 */
export function difference(before, after, zone) {
  const [was, is] = [tally(before, zone), tally(after, zone)];
  const changes = [];
  for (const key of new Set([...was.keys(), ...is.keys()])) {
    const [old, now] = [was.get(key), is.get(key)];
    const {span, exhibitorId, slot, type} = now ?? old;
    const count = (now?.count ?? 0) - (old?.count ?? 0);
    const uniqueUsers = (now?.visitors?.size ?? 0) - (old?.visitors?.size ?? 0);
    if (count !== 0 || uniqueUsers !== 0) {
      changes.push({span, exhibitorId, slot, type, count, uniqueUsers});
    }
  }
  return changes;
}
