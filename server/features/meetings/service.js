import {attends, sideOf, stateOf} from '@exhibition/rules/meetings';
import {found} from '../../core/replies.js';
import {createBooking} from './booking.js';
import {calendarEntry, calendarFile} from './calendar.js';
import {createChanges} from './changes.js';
import {createDiary, slotsFor} from './diary.js';
import {meetingsPrivacy} from './privacy.js';
import {findMeetings, knownTo, meetingOf} from './rows.js';
import {createUpkeep} from './upkeep.js';

export function createMeetings(services) {
  const {config, db, clock} = services;
  const changes = createChanges(services);

  const list = caller => findMeetings(db, knownTo(caller));

  const languageOf = async ({event, userId}) =>
    (await services.events.readerOf(event, userId)).language;

  function entriesOf({event, userId}, language, meetings) {
    const context = {userId, event, language, publicUrl: config.publicUrl};
    return meetings.map(meeting => calendarEntry(meeting, context));
  }

  return {
    ...createBooking(services, changes),
    ...createDiary(services),
    ...createUpkeep(services, changes),
    ...meetingsPrivacy(services),
    list,
    one: (caller, id) => meetingOf(db, caller, id),

    /** Free slots to offer instead. `zone` is the caller's, and counts if they are the visitor. */
    async slotsInstead(caller, id, zone) {
      const meeting = await meetingOf(db, caller, id);
      return slotsFor(db, caller.event, meeting, {
        zone: sideOf(meeting, caller.userId) === 'visitor' ? zone : undefined,
        now: clock.now(),
      });
    },

    async calendarOf(caller, id) {
      const meeting = await meetingOf(db, caller, id);
      found(meeting.startsAt);
      return calendarFile(
        entriesOf(caller, await languageOf(caller), [meeting]),
      );
    },

    /** Cancelled meetings stay in it, so that importing it again removes them. */
    async agenda(caller) {
      const booked = (await list(caller)).filter(
        meeting => meeting.startsAt && attends(meeting, caller.userId),
      );
      const language = await languageOf(caller);
      return calendarFile([
        ...entriesOf(caller, language, booked),
        ...(await services.seminars.calendarEntries(caller, language)),
      ]);
    },

    /** A stand's meetings, with all visitors or with `userIds`, by the id of their visitor. */
    async ofLeads(exhibitorId, userIds) {
      const byVisitor = new Map();
      const meetings = await findMeetings(db, query =>
        query
          .where('meetings.exhibitorId', '=', exhibitorId)
          .$if(Boolean(userIds), some =>
            some.where('requesterId', 'in', ['', ...userIds]),
          ),
      );
      for (const meeting of meetings) {
        const {id, requesterId, chosenSlot, topic} = meeting;
        const isExpired = stateOf(meeting, clock.now()) === 'expired';
        byVisitor.set(requesterId, [
          ...(byVisitor.get(requesterId) ?? []),
          {
            id,
            status: isExpired ? 'expired' : meeting.status,
            chosenSlot,
            topic,
          },
        ]);
      }
      return byVisitor;
    },
  };
}
