import {inBatches} from '../../core/database.js';
import {createBuckets} from './buckets.js';
import {statsPrivacy} from './privacy.js';
import {createReading} from './reading.js';
import {createRecording, insert} from './recording.js';

export function createStats(services) {
  const {db, bus, jobs} = services;
  const buckets = createBuckets(services);

  // A new zone moves every hour and day. Starting now spares the next reader the wait.
  bus.subscribe('event:changed', ({eventId}) =>
    jobs.inBackground('stats.follow', () => buckets.ready(eventId)),
  );

  return {
    ...createRecording(services),
    ...createReading(services, buckets),
    ...statsPrivacy(services),
    rebuild: buckets.rebuild,
    close: buckets.close,

    /** Stores ready-made rows of `analyticsEvents`, unchecked, and counts the event afresh. */
    async addHistory(eventId, rows) {
      await inBatches(rows, slice =>
        insert(
          db,
          slice.map(row => ({...row, eventId})),
        ),
      );
      await buckets.rebuild(eventId);
    },
  };
}
