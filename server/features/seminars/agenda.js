// The seminars that a person has saved.
import {localised} from '@exhibition/rules/languages';
import {found} from '../../core/replies.js';
import {addToAgendas} from './rows.js';

export function createAgenda({config, db, realtime}, schedule) {
  return {
    async setSaved({eventId, userId}, seminarId, saved) {
      found(await schedule.find(eventId, seminarId));
      await (saved
        ? addToAgendas(db, seminarId, [userId])
        : db
            .deleteFrom('agendaItems')
            .where(eb => eb.and({userId, seminarId}))
            .execute());
      realtime
        .toUser(eventId, userId)
        .emit('agenda:update', {seminarId, saved});
    },

    /** An entry keeps the seminar's id for life, and each change raises its sequence. */
    async calendarEntries(caller, language) {
      const {eventId, event} = caller;
      const saved = await schedule.savedBy(caller);
      return (await schedule.all(eventId))
        .filter(({id}) => saved.has(id))
        .map(seminar => {
          const text = field => localised(seminar, field, language);
          const url = `${config.publicUrl}/events/${eventId}/seminars/${seminar.id}`;
          return {
            id: seminar.id,
            sequence: seminar.version,
            stamp: new Date(seminar.updatedAt),
            start: new Date(seminar.startsAt),
            end: new Date(seminar.endsAt),
            status: 'CONFIRMED',
            summary: text('title'),
            description: [text('speakerText'), text('description'), url]
              .filter(Boolean)
              .join('\n\n'),
            location: event.name,
            url,
          };
        });
    },
  };
}
