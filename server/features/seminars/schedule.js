// Reading the schedule, and telling everyone of its changes.
import {interpretedBy, isHost, stateOf} from '@exhibition/rules/seminars';
import {isId} from '../../core/access.js';
import {emitInSlices} from '../../core/crowds.js';
import {rooms} from '../../core/realtime.js';
import {found} from '../../core/replies.js';
import {seminarsBy} from './rows.js';

export function createSchedule(services) {
  const {db, clock, caches, bus, jobs, realtime} = services;

  const schedules = caches.create('schedules', async eventId => {
    const seminars = await seminarsBy(db, 'eventId', eventId);
    return new Map(seminars.map(seminar => [seminar.id, seminar]));
  });

  const withState = seminar => ({
    ...seminar,
    state: stateOf(seminar, clock.now()),
  });

  async function find(eventId, id) {
    const seminar = isId(eventId) && (await schedules.get(eventId)).get(id);
    return seminar ? withState(seminar) : undefined;
  }

  const all = async eventId =>
    [...(await schedules.get(eventId)).values()].map(withState);

  /** As every invitee may see them: a stand is named only once it is published. */
  async function published(seminars) {
    const recordings = await services.streams.recordingUrls(seminars);
    return Promise.all(
      seminars.map(async ({people: _people, ...seminar}) => {
        const {id, eventId, exhibitorId} = seminar;
        const stand =
          exhibitorId &&
          (await services.stands.publishedStand(eventId, exhibitorId));
        return {
          ...seminar,
          roomName: `seminar-${id}`,
          exhibitorId: stand?.id ?? null,
          standName: stand?.companyName ?? null,
          recordingUrl: recordings.get(id) ?? null,
        };
      }),
    );
  }

  async function savedBy({userId}) {
    const rows = await db
      .selectFrom('agendaItems')
      .select('seminarId')
      .where('userId', '=', userId)
      .execute();
    return new Set(rows.map(({seminarId}) => seminarId));
  }

  async function seenBy(caller, seminars) {
    const saved = await savedBy(caller);
    return (await published(seminars)).map((seminar, index) => ({
      ...seminar,
      saved: saved.has(seminar.id),
      isHost: isHost(caller, seminar),
      interprets: interpretedBy(seminar, caller.userId),
      ...(caller.role === 'organiser' && {
        exhibitorId: seminars[index].exhibitorId,
        people: seminars[index].people,
      }),
    }));
  }

  // It carries the whole seminar, or every open app would ask for the schedule at once.
  async function tellSockets({eventId, seminarId}) {
    const seminar = await find(eventId, seminarId);
    const news = seminar
      ? (await published([seminar]))[0]
      : {id: seminarId, eventId, deleted: true};
    await emitInSlices(
      realtime.io,
      rooms.event(eventId),
      'seminar:state',
      news,
    );
  }

  bus.subscribe('seminar:changed', change =>
    jobs.inBackground('seminars.tell', () => tellSockets(change)),
  );

  return {
    find,
    all,
    savedBy,
    list: async caller => seenBy(caller, await all(caller.eventId)),

    one: async (caller, id) =>
      (await seenBy(caller, [found(await find(caller.eventId, id))]))[0],

    /** Call after committing any change to a seminar, or to its recording. */
    changed({eventId, id}) {
      schedules.invalidate([eventId]);
      bus.publish('seminar:changed', {eventId, seminarId: id});
    },
  };
}
