import {
  index,
  ownedBy,
  pointingTo,
  primary,
  required,
  startingAt,
} from './columns.js';

export async function up(db) {
  // A room has a row only while someone holds a seat. Its id is its name.
  await db.schema
    .createTable('rooms')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('openerId', 'text', required)
    .addColumn('breakoutSizes', 'text', startingAt('[]'))
    .addColumn('breakoutsEndAt', 'text')
    .addColumn('ring', 'text')
    .addColumn('version', 'integer', startingAt(0))
    .execute();

  await db.schema
    .createTable('roomSeats')
    .addColumn('id', 'text', primary)
    .addColumn('roomId', 'text', ownedBy('rooms'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('name', 'text', required)
    .addColumn('isHost', 'integer', startingAt(0))
    .addColumn('breakout', 'integer', startingAt(0))
    .addColumn('muted', 'integer', startingAt(1))
    // Empty while the seat is held for someone who is on their way in, or back.
    .addColumn('socketId', 'text')
    .addColumn('enteredAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .addUniqueConstraint('roomSeats_one_each', ['roomId', 'userId'])
    .execute();

  // One connection to the media engine. It outlives its seat until the engine has closed it.
  await db.schema
    .createTable('roomLinks')
    .addColumn('id', 'text', primary)
    .addColumn('seatId', 'text', pointingTo('roomSeats'))
    .addColumn('source', 'text', required)
    // The link that sends what this one carries: itself, if it is the sender.
    .addColumn('streamId', 'text', required)
    .addColumn('handle', 'text', required)
    .execute();
  await index(db, 'roomLinks', 'seatId').execute();
  await index(db, 'roomLinks', 'streamId').execute();
}
