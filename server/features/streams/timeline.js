import {LRUCache} from 'lru-cache';
import {MINUTE} from '@exhibition/rules/time';

const emptyTimeline = () => ({
  segments: [],
  takes: [],
  ends: 0,
  // The highest bit rate of each track that has been sent.
  peaks: {},
});

/** Adds a stored row. A segment knows its `take`, and a take its `first` and `last` segment. */
function extend(timeline, {number, ends, file, parts, take}) {
  const {segments, takes, peaks} = timeline;
  const segment = {number, file, parts, starts: timeline.ends, ends};
  if (take) {
    takes.push({...take, index: takes.length, first: segment});
  }
  segment.take = takes.at(-1);
  segment.take.last = segment;
  segments.push(segment);
  timeline.ends = ends;
  const seconds = Math.max(ends - segment.starts, 1);
  for (const [track, [, size]] of Object.entries(parts)) {
    peaks[track] = Math.max(peaks[track] ?? 0, Math.ceil((8 * size) / seconds));
  }
}

/**
 * Each stream's segments, in memory. A node asks the database for the new ones once per
 * segment made, however many people are watching.
 */
export function createTimelines({db, caches}) {
  const known = new LRUCache({
    max: 100,
    ttl: 10 * MINUTE,
    updateAgeOnGet: true,
  });

  const current = caches.create(
    'streams.timelines',
    async seminarId => {
      const timeline = known.get(seminarId) ?? emptyTimeline();
      known.set(seminarId, timeline);
      const rows = await db
        .selectFrom('streamSegments')
        .selectAll()
        .where('seminarId', '=', seminarId)
        .where('number', '>=', timeline.segments.length)
        .orderBy('number')
        .execute();
      // Another load may have added some of them meanwhile.
      rows
        .filter(row => row.number >= timeline.segments.length)
        .forEach(row =>
          extend(timeline, {
            ...row,
            parts: JSON.parse(row.parts),
            take: JSON.parse(row.take),
          }),
        );
      return timeline;
    },
    {max: 100},
  );

  return {
    get: current.get,

    /** As the database has it now, for whoever is about to continue it. */
    latest(seminarId) {
      current.invalidate([seminarId]);
      return current.get(seminarId);
    },

    /** False if another sender has taken that number. */
    async append(seminarId, {parts, take, ...row}) {
      const added = await db
        .insertInto('streamSegments')
        .values({
          ...row,
          seminarId,
          parts: JSON.stringify(parts),
          take: take && JSON.stringify(take),
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('number')
        .executeTakeFirst();
      current.invalidate([seminarId]);
      return Boolean(added);
    },
  };
}
