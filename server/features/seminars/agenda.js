// The seminars that a person has saved.
import {localised} from '@exhibition/rules/languages';
import {lockRow} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {addToAgendas} from './rows.js';

/** Call before deleting `seminar`, so that the calendars that hold it can be told. */
export function cancelInAgendas(trx, seminar, updatedAt) {
  const {id, eventId, title, startsAt, endsAt} = seminar;
  const titles = Object.entries(seminar.translations).map(([tag, words]) => [
    tag,
    {title: words.title},
  ]);
  const remains = {
    id,
    title,
    translations: Object.fromEntries(titles),
    startsAt,
    endsAt,
    version: seminar.version + 1,
    updatedAt,
  };
  return trx
    .insertInto('agendaCancellations')
    .columns(['userId', 'seminarId', 'eventId', 'seminar'])
    .expression(eb =>
      eb
        .selectFrom('agendaItems')
        .select(['userId', 'seminarId'])
        .select(eb.val(eventId).as('eventId'))
        .select(eb.val(JSON.stringify(remains)).as('seminar'))
        .where('seminarId', '=', id),
    )
    .execute();
}

export function createAgenda({config, db, realtime}, schedule) {
  async function cancelledFor({eventId, userId}) {
    const rows = await db
      .selectFrom('agendaCancellations')
      .select('seminar')
      .where(eb => eb.and({userId, eventId}))
      .execute();
    return rows.map(row => JSON.parse(row.seminar));
  }

  return {
    async setSaved({eventId, userId}, seminarId, saved) {
      found(await schedule.find(eventId, seminarId));
      await db.transaction().execute(async trx => {
        // Whoever saves it as it is deleted is either refused or told.
        found(await lockRow(trx, 'seminars', seminarId));
        await (saved
          ? addToAgendas(trx, seminarId, [userId])
          : trx
              .deleteFrom('agendaItems')
              .where(eb => eb.and({userId, seminarId}))
              .execute());
      });
      realtime
        .toUser(eventId, userId)
        .emit('agenda:update', {seminarId, saved});
    },

    /** An entry keeps the seminar's id for life, and each change raises its sequence. */
    async calendarEntries(caller, language) {
      const {eventId, event} = caller;
      const entry = status => seminar => {
        const text = field => localised(seminar, field, language);
        const url = `${config.publicUrl}/events/${eventId}/seminars/${seminar.id}`;
        return {
          id: seminar.id,
          sequence: seminar.version,
          stamp: new Date(seminar.updatedAt),
          start: new Date(seminar.startsAt),
          end: new Date(seminar.endsAt),
          status,
          summary: text('title'),
          description: [text('speakerText'), text('description'), url]
            .filter(Boolean)
            .join('\n\n'),
          location: event.name,
          url,
        };
      };
      const cancelled = await cancelledFor(caller);
      const saved = await schedule.savedBy(caller);
      return [
        ...(await schedule.all(eventId))
          .filter(({id}) => saved.has(id))
          .map(entry('CONFIRMED')),
        ...cancelled.map(entry('CANCELLED')),
      ];
    },
  };
}
