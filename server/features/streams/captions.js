import {countCharacters} from '@exhibition/rules/text';
import {SECOND} from '@exhibition/rules/time';
import {inBatches} from '../../core/database.js';

const SHORTEST_SHOWING = 3 * SECOND;
const READING_TIME = 70;

/** A seminar's captions by language, whether typed live or read from a file. */
export function createCaptions({db, caches}, {timelines, records}) {
  const byLanguage = caches.create(
    'streams.captions',
    key => {
      const [seminarId, language] = key.split(' ');
      return db
        .selectFrom('streamCaptions')
        .select(['startMs', 'endMs', 'text'])
        .where('seminarId', '=', seminarId)
        .where('language', '=', language)
        .orderBy('startMs')
        .execute();
    },
    {max: 200},
  );

  const of = (seminarId, language) =>
    byLanguage.get(`${seminarId} ${language}`);

  const insert = (into, {id}, language, cues) =>
    into
      .insertInto('streamCaptions')
      .values(cues.map(cue => ({...cue, seminarId: id, language})))
      .execute();

  return {
    of,

    /** Shows `text` from the next segment on, for as long as it takes to read. */
    async addLive(seminar, language, text) {
      const {ends} = await timelines.get(seminar.id);
      const cues = await of(seminar.id, language);
      const taken = new Set(cues.map(cue => cue.startMs));
      let startMs = Math.ceil(ends * SECOND);
      // Lines typed during one segment keep their order.
      while (taken.has(startMs)) {
        startMs += 1;
      }
      const showing = countCharacters(text) * READING_TIME;
      const endMs = startMs + Math.max(showing, SHORTEST_SHOWING);
      await insert(db, seminar, language, [{startMs, endMs, text}]);
      byLanguage.invalidate([`${seminar.id} ${language}`]);
      if (cues.length === 0) {
        records.changed(seminar);
      }
    },

    async replace(seminar, language, cues) {
      await db.transaction().execute(async trx => {
        await records.lock(trx, seminar);
        await trx
          .deleteFrom('streamCaptions')
          .where('seminarId', '=', seminar.id)
          .where('language', '=', language)
          .execute();
        await inBatches(cues, batch => insert(trx, seminar, language, batch));
      });
      byLanguage.invalidate([`${seminar.id} ${language}`]);
      records.changed(seminar);
    },
  };
}
