import {inBatches} from '../../core/database.js';
import {statsPrivacy} from './privacy.js';
import {createReading} from './reading.js';
import {createRebuilding} from './rebuilding.js';
import {createRecording, insert} from './recording.js';

export function createStats(services) {
  const {db, bus} = services;
  const rebuilding = createRebuilding(services);

  // A new zone moves every hour and day. Starting now spares the next reader the wait.
  bus.subscribe('event:changed', ({eventId}) => rebuilding.follow(eventId));

  return {
    ...createRecording(services),
    ...createReading(services, rebuilding),
    ...statsPrivacy(services),
    rebuild: rebuilding.rebuild,
    close: rebuilding.close,

    /** Stores ready-made rows of `analyticsEvents`, unchecked, and counts the event afresh. */
    async addHistory(eventId, rows) {
      await inBatches(rows, slice =>
        insert(
          db,
          slice.map(row => ({...row, eventId})),
        ),
      );
      await rebuilding.rebuild(eventId);
    },
  };
}
