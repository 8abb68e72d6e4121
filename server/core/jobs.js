import {SECOND} from '@exhibition/rules/time';

/** Timed and background work. Nothing timed runs before `start`; tests call `runDue`. */
export function createJobs({db, clock, log}) {
  const jobs = [];
  const running = new Set();
  let timer;

  // The row is the lock: of several nodes, only one moves `dueAt` on.
  async function claim({name, period}) {
    const dueAt = clock.iso(period);
    const claimed = await db
      .insertInto('jobs')
      .values({name, dueAt})
      .onConflict(conflict =>
        conflict
          .column('name')
          .doUpdateSet({dueAt})
          .where('jobs.dueAt', '<=', clock.iso()),
      )
      .returning('name')
      .executeTakeFirst();
    return Boolean(claimed);
  }

  /** Starts work that no reply waits for. Its failure is logged, and a stop waits for it. */
  function inBackground(name, work) {
    const run = new Promise(setImmediate)
      .then(work)
      .catch(err => log.error({err, job: name}, 'job failed'))
      .finally(() => running.delete(run));
    running.add(run);
  }

  function startDue() {
    for (const job of jobs.filter(({nextLook}) => nextLook <= clock.now())) {
      job.nextLook = Infinity;
      inBackground(job.name, async () => {
        try {
          if (job.onEveryNode || (await claim(job))) {
            await job.work();
          }
        } finally {
          job.nextLook = clock.now() + job.period;
        }
      });
    }
  }

  async function settled() {
    while (running.size > 0) {
      await Promise.all(running);
    }
  }

  return {
    inBackground,

    /** Runs `work` once per `period` across all nodes, or on each with `onEveryNode`. */
    every(name, period, work, {onEveryNode = false} = {}) {
      jobs.push({name, period, work, onEveryNode, nextLook: 0});
    },

    async runDue() {
      await settled();
      startDue();
      await settled();
    },

    start() {
      timer = setInterval(startDue, SECOND);
    },

    async stop() {
      clearInterval(timer);
      await settled();
    },
  };
}
