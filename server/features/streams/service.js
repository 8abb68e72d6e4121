import {Refusal} from '@exhibition/rules/errors';
import {HOUR} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';
import {createCaptions} from './captions.js';
import {createDelivery} from './delivery.js';
import {createEncoders} from './encoders.js';
import {createRecords, editionUrl} from './records.js';
import {createSenders} from './senders.js';
import {createStore} from './store.js';
import {createTimelines} from './timeline.js';

export function createStreams(services) {
  const {access, bus, db, jobs, realtime} = services;
  const parts = {
    store: createStore(services),
    timelines: createTimelines(services),
  };
  parts.records = createRecords(services, parts.timelines);
  parts.captions = createCaptions(services, parts);
  parts.encoders = createEncoders(services, parts);
  parts.senders = createSenders(services, parts, {
    admitEncoder: parts.encoders.admit,
    onCrash: parts.encoders.portLost,
  });
  const {store, records, captions, encoders, senders} = parts;

  // A recording cannot be made again, so no cache decides this. The event must be there, or a
  // start with the wrong database would take every recording for a leftover.
  async function removeIfDeleted({eventId, id}) {
    const event = await db
      .selectFrom('events')
      .leftJoin('seminars', join => join.on('seminars.id', '=', id))
      .select('seminars.id as seminarId')
      .where('events.id', '=', eventId)
      .executeTakeFirst();
    if (event && !event.seminarId) {
      await store.remove({eventId, id});
    }
  }

  const review = afterwards =>
    jobs.inBackground('streams.review', async () => {
      await senders.review();
      await encoders.review();
      await afterwards?.();
    });

  bus.subscribe('streams:key', () => review());
  bus.subscribe('seminar:changed', ({eventId, seminarId: id}) =>
    review(async () => {
      await removeIfDeleted({eventId, id});
      await records.tellViewersHere({eventId, id});
    }),
  );
  bus.subscribe('event:changed', ({eventId}) =>
    jobs.inBackground('streams.removeEvent', async () => {
      if (!(await access.event(eventId))) {
        await store.removeEvent(eventId);
      }
    }),
  );
  jobs.every('streams.sweep', HOUR, async () => {
    for (const seminar of await store.seminars()) {
      await removeIfDeleted(seminar);
    }
  });
  realtime.onConnect(socket =>
    socket.once('disconnect', () => senders.endFrom(socket.id)),
  );

  const seminarFor = async (caller, seminarId) =>
    found(await services.seminars.find(caller.eventId, seminarId));

  return {
    records,
    captions,
    encoders,
    senders,
    read: createDelivery(parts),
    seminarFor,

    async hostedBy(caller, seminarId) {
      const seminar = await seminarFor(caller, seminarId);
      if (!(await services.seminars.isHost(caller, seminar))) {
        throw new Refusal('forbidden');
      }
      return seminar;
    },

    /** The address of each recording that can be watched, by the seminar's id. */
    async recordingUrls(seminars) {
      const urls = new Map();
      for (const seminar of seminars.filter(({state}) => state === 'ended')) {
        if (await records.isOffered(seminar)) {
          urls.set(seminar.id, editionUrl(seminar, 'recording'));
        }
      }
      return urls;
    },

    async addSampleRecording(seminar) {
      const {addSampleRecording} = await import('./sample/recording.js');
      await addSampleRecording(seminar, parts);
    },

    async close() {
      await encoders.close();
      await senders.close();
    },
  };
}
