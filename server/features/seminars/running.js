// Starting and stopping: by a host, or by the clock.
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {
  OVERRUN,
  cutOffAt,
  isHost,
  startProblem,
  stateOf,
} from '@exhibition/rules/seminars';
import {SECOND, toIso} from '@exhibition/rules/time';
import {lockSeminar} from './planning.js';

export function requireHost(caller, seminar) {
  if (!isHost(caller, seminar)) {
    throw new Refusal('forbidden');
  }
}

export function createRunning({db, clock, jobs}, schedule) {
  const stamp = (trx, seminar, times) =>
    trx
      .updateTable('seminars')
      .set({...times, version: seminar.version + 1, updatedAt: clock.iso()})
      .where('id', '=', seminar.id)
      .where('version', '=', seminar.version)
      .execute();

  /** `decide(seminar)` gives the times to set, or nothing if that was done before. */
  async function asHost(caller, id, decide) {
    const isChanged = await db.transaction().execute(async trx => {
      const seminar = await lockSeminar(trx, caller, id);
      requireHost(caller, seminar);
      const times = decide(seminar);
      return times && stamp(trx, seminar, times);
    });
    if (isChanged) {
      schedule.changed({eventId: caller.eventId, id});
    }
    return schedule.one(caller, id);
  }

  // The state needs no help to end on time. This tells streams and open apps that it has.
  jobs.every('seminars.cutOff', 5 * SECOND, async () => {
    const overdue = await db
      .selectFrom('seminars')
      .select(['id', 'eventId', 'endsAt', 'version'])
      .where('stoppedAt', 'is', null)
      .where('endsAt', '<=', clock.iso(-OVERRUN))
      .execute();
    for (const seminar of overdue) {
      await stamp(db, seminar, {stoppedAt: toIso(cutOffAt(seminar))});
      schedule.changed(seminar);
    }
  });

  return {
    start: (caller, id) =>
      asHost(caller, id, seminar => {
        const problem = startProblem(seminar, clock.now());
        if (problem) {
          throw invalidField('state', problem.code);
        }
        return seminar.startedAt ? undefined : {startedAt: clock.iso()};
      }),

    stop: (caller, id) =>
      asHost(caller, id, seminar => {
        const state = stateOf(seminar, clock.now());
        if (state === 'scheduled') {
          throw invalidField('state', 'seminar_not_live');
        }
        return state === 'live' ? {stoppedAt: clock.iso()} : undefined;
      }),
  };
}
