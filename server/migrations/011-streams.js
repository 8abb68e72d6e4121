import {index, ownedBy, required, startingAt} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('streams')
    .addColumn('seminarId', 'text', column =>
      ownedBy('seminars')(column).primaryKey(),
    )
    .addColumn('eventId', 'text', ownedBy('events'))
    // The encoder's key is derived from this number. It has none while this is 0.
    .addColumn('keyVersion', 'integer', startingAt(0))
    .addColumn('withdrawn', 'integer', startingAt(0))
    // Why an encoder was last turned away, for the studio to show.
    .addColumn('problem', 'text')
    .execute();

  // One row for each person who is sending. `track` is `main`, or an interpreter's language.
  await db.schema
    .createTable('streamLeases')
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addColumn('track', 'text', required)
    .addColumn('holder', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('onAir', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('streamLeases_key', ['seminarId', 'track'])
    .execute();

  await db.schema
    .createTable('streamSegments')
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addColumn('number', 'integer', required)
    // Seconds from the start of the recording.
    .addColumn('ends', 'double precision', required)
    .addColumn('file', 'text', required)
    // Where each track lies in the file: {track: [offset, length]}.
    .addColumn('parts', 'text', required)
    // Set on the first segment of a take, which is an unbroken run from one encoder.
    .addColumn('take', 'text')
    .addPrimaryKeyConstraint('streamSegments_key', ['seminarId', 'number'])
    .execute();

  await db.schema
    .createTable('streamCaptions')
    .addColumn('seminarId', 'text', ownedBy('seminars'))
    .addColumn('language', 'text', required)
    .addColumn('startMs', 'integer', required)
    .addColumn('endMs', 'integer', required)
    .addColumn('text', 'text', required)
    .execute();
  await index(db, 'streamCaptions', 'seminarId', 'language').execute();
}
