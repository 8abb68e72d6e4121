import {languagesOf} from '@exhibition/rules/seminars';
import {emitInSlices} from '../../core/crowds.js';
import {rooms} from '../../core/realtime.js';

export const editionUrl = ({eventId, id}, edition) =>
  `/api/events/${eventId}/seminars/${id}/hls/${edition}/auto.m3u8`;

/** What is stored about each stream besides its segments, and the status that viewers get. */
export function createRecords(services, timelines) {
  const {db, bus, caches, jobs, realtime} = services;

  const cache = caches.create('streams.records', async seminarId => {
    const rowsOf = table =>
      db.selectFrom(table).where('seminarId', '=', seminarId);
    const [row, leases, captions, first] = await Promise.all([
      rowsOf('streams').selectAll().executeTakeFirst(),
      rowsOf('streamLeases').select(['track', 'source', 'onAir']).execute(),
      rowsOf('streamCaptions')
        .select('language')
        .distinct()
        .orderBy('language')
        .execute(),
      rowsOf('streamSegments')
        .select('number')
        .where('number', '=', 0)
        .executeTakeFirst(),
    ]);
    return {
      keyVersion: row?.keyVersion ?? 0,
      withdrawn: Boolean(row?.withdrawn),
      problem: row?.problem ?? null,
      sender: leases.find(lease => lease.track === 'main'),
      interpreting: leases
        .map(lease => lease.track)
        .filter(track => track !== 'main'),
      captions: captions.map(cue => cue.language),
      hasSegments: Boolean(first),
    };
  });

  /** By event, for its schedule: the seminars that have segments and are not withdrawn. */
  const offered = caches.create('streams.offered', async eventId => {
    const rows = await db
      .selectFrom('seminars')
      .innerJoin('streamSegments', 'streamSegments.seminarId', 'seminars.id')
      .leftJoin('streams', 'streams.seminarId', 'seminars.id')
      .select(['seminars.id', 'withdrawn'])
      .where('seminars.eventId', '=', eventId)
      .where('number', '=', 0)
      .execute();
    return new Set(rows.filter(row => !row.withdrawn).map(row => row.id));
  });

  const upsert = (into, {id, eventId}, values, changes = values) =>
    into
      .insertInto('streams')
      .values({seminarId: id, eventId, ...values})
      .onConflict(conflict => conflict.column('seminarId').doUpdateSet(changes))
      .execute();

  /** `live`, `recording`, or nothing to play. It stays live until its last segment is stored. */
  function editionOf(seminar, {hasSegments, sender, withdrawn}) {
    if (!hasSegments) {
      return null;
    }
    if (seminar.state !== 'ended' || sender) {
      return 'live';
    }
    return withdrawn ? null : 'recording';
  }

  async function status(seminar) {
    const record = await cache.get(seminar.id);
    const {peaks, ends} = await timelines.get(seminar.id);
    const edition = editionOf(seminar, record);
    const recorded = Object.keys(peaks).flatMap(
      track => /^audio-(.+)/.exec(track)?.[1] ?? [],
    );
    return {
      seminarId: seminar.id,
      edition,
      url: edition && editionUrl(seminar, edition),
      onAir: Boolean(record.sender?.onAir),
      withdrawn: record.withdrawn,
      seconds: edition === 'live' ? null : Math.round(ends),
      qualities: ['auto', ...(peaks.low ? ['high', 'low'] : []), 'audio'],
      audio:
        edition === 'live'
          ? languagesOf(seminar)
          : [...new Set([seminar.language, ...recorded])],
      captions: record.captions,
    };
  }

  async function tellViewersHere({eventId, id}) {
    const seminar = await services.seminars.find(eventId, id);
    const news = seminar && (await status(seminar));
    if (news && (news.edition || news.withdrawn)) {
      const room = rooms.event(eventId);
      await emitInSlices(realtime.io, room, 'stream:update', news);
    }
  }

  bus.subscribe('streams:changed', seminar =>
    jobs.inBackground('streams.tell', () => tellViewersHere(seminar)),
  );

  /** Call after committing a change. Every node and every viewer hears of it. */
  function changed({eventId, id}) {
    cache.invalidate([id]);
    offered.invalidate([eventId]);
    bus.publish('streams:changed', {eventId, id});
  }

  return {
    get: cache.get,
    isOffered: async ({eventId, id}) => (await offered.get(eventId)).has(id),
    editionOf,
    status,
    changed,
    tellViewersHere,

    /** As `changed`, and the schedule of a seminar that has ended gains or loses its recording. */
    async recordingChanged({eventId, id}) {
      changed({eventId, id});
      if ((await services.seminars.find(eventId, id))?.state === 'ended') {
        services.seminars.changed({eventId, id});
      }
    },

    /** Makes the stream's row if need be, and holds it until `trx` ends. */
    lock: (trx, seminar) => upsert(trx, seminar, {eventId: seminar.eventId}),

    /** Changes what only hosts see. */
    async set(seminar, values, changes) {
      await upsert(db, seminar, values, changes);
      cache.invalidate([seminar.id]);
    },
  };
}
