// Who has a seminar open. Each node counts its own sockets and tells the others.
import {interpretedBy, isHost} from '@exhibition/rules/seminars';
import {SECOND} from '@exhibition/rules/time';
import {emitInSlices, gathering, occupy, socketsIn} from '../../core/crowds.js';
import {inBatches} from '../../core/database.js';

const REPORT_EVERY = 10 * SECOND;
// A node that has missed this many reports is gone, and its viewers with it.
const BELIEVED_FOR = 3 * REPORT_EVERY;

export const audienceRoom = seminarId => `seminar:${seminarId}`;

const isViewer = (caller, seminar) =>
  !isHost(caller, seminar) && !interpretedBy(seminar, caller.userId);

export function createAudience(services, schedule) {
  const {db, clock, bus, jobs, realtime} = services;
  const ownNode = services.cluster.nodeId;
  /** By seminar: `{eventId, told, byNode}`, where `told` is the count that sockets last got. */
  const counts = new Map();

  /** This node's viewers, each once. Those who run the seminar are not among them. */
  function viewersHere(seminar) {
    const people = new Map(
      socketsIn(realtime.io, audienceRoom(seminar.id))
        .map(id => realtime.io.sockets.sockets.get(id).data.caller)
        .map(caller => [caller.userId, caller]),
    );
    return [...people.values()].filter(caller => isViewer(caller, seminar));
  }

  function viewerCount({id}) {
    return [...(counts.get(id)?.byNode.values() ?? [])]
      .filter(({at}) => at > clock.now() - BELIEVED_FOR)
      .reduce((sum, {count}) => sum + count, 0);
  }

  const telling = gathering(services, 'seminars.viewers', async seminarId => {
    const known = counts.get(seminarId);
    const count = viewerCount({id: seminarId});
    if (count === 0) {
      counts.delete(seminarId);
    }
    if (known && count !== known.told) {
      known.told = count;
      await emitInSlices(
        realtime.io,
        audienceRoom(seminarId),
        'seminar:viewers',
        {seminarId, count},
      );
    }
  });

  bus.subscribe('seminar:viewers', ({eventId, seminarId, node, count}) => {
    const known = counts.get(seminarId) ?? {eventId, byNode: new Map()};
    known.byNode.set(node, {count, at: clock.now()});
    counts.set(seminarId, known);
    telling.add(seminarId, node);
  });

  /** The seminar's id is the row's too, so that a person counts once however often they return. */
  const recordAttendance = (id, people) =>
    inBatches(people, slice =>
      db.transaction().execute(async trx => {
        const row = await trx
          .selectFrom('seminars')
          .select(['exhibitorId', 'id as subjectId'])
          .where('id', '=', id)
          .executeTakeFirst();
        for (const person of row ? slice : []) {
          await services.stats.record(trx, person, {
            type: 'seminar_join',
            id,
            ...row,
          });
        }
      }),
    );

  const attending = gathering(
    services,
    'seminars.attendance',
    recordAttendance,
  );

  const counting = gathering(
    services,
    'seminars.count',
    async (seminarId, [eventId]) => {
      const seminar = await schedule.find(eventId, seminarId);
      const count = seminar ? viewersHere(seminar).length : 0;
      bus.publish('seminar:viewers', {
        eventId,
        seminarId,
        node: ownNode,
        count,
      });
    },
  );

  jobs.every(
    'seminars.recount',
    REPORT_EVERY,
    () => counts.forEach(({eventId}, id) => counting.add(id, eventId)),
    {onEveryNode: true},
  );

  // Those who were waiting when it started attend it too.
  bus.subscribe('seminar:changed', ({eventId, seminarId}) =>
    jobs.inBackground('seminars.waiting', async () => {
      const seminar = await schedule.find(eventId, seminarId);
      if (seminar?.state === 'live') {
        await recordAttendance(seminarId, viewersHere(seminar));
      }
    }),
  );

  function moveTo(socket, seminarId) {
    const {data} = socket;
    for (const id of [data.seminarId, seminarId].filter(Boolean)) {
      counting.add(id, data.caller.eventId);
    }
    data.seminarId = seminarId;
    occupy(socket, 'seminar', seminarId ? [audienceRoom(seminarId)] : []);
  }

  realtime.onConnect(socket => socket.on('disconnect', () => moveTo(socket)));

  return {
    viewerCount,
    unwatch: socket => moveTo(socket),

    /** A socket follows one seminar at a time. */
    watch(socket, seminar) {
      const {caller} = socket.data;
      moveTo(socket, seminar.id);
      if (seminar.state === 'live' && isViewer(caller, seminar)) {
        attending.add(seminar.id, caller);
      }
      return {count: viewerCount(seminar)};
    },

    close: () => [telling, attending, counting].forEach(one => one.close()),
  };
}
