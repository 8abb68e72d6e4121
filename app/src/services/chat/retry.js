import {SECOND} from '@exhibition/rules/time';

const FIRST_PAUSE = SECOND / 4;
const LONGEST_PAUSE = 10 * SECOND;

const PASSING = ['offline', 'cancelled', 'rate_limited', 'invalid_token'];

/** False only for the server's verdict. A thrown error, such as a full device, has no code. */
export const isTemporary = failure =>
  !failure.error || PASSING.includes(failure.error);

/**
 * Runs `work` one at a time. A request during a run causes one more run, so none is missed.
 * A temporary failure is tried again after a growing pause, or as long as the server asks.
 */
export function createRunner(work) {
  let running;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  function retryAfter(failure) {
    const pause = Math.min(FIRST_PAUSE * 2 ** failures, LONGEST_PAUSE);
    failures += 1;
    if (isTemporary(failure) && !isStopped) {
      timer = setTimeout(
        run,
        Math.max(pause, (failure.retryAfter ?? 0) * SECOND),
      );
    }
  }

  async function drain() {
    do {
      isWanted = false;
      clearTimeout(timer);
      await work().then(() => (failures = 0), retryAfter);
    } while (isWanted && !isStopped);
    running = undefined;
  }

  function run() {
    isWanted = true;
    if (!running && !isStopped) {
      // Deferred, so that a request made by `work` itself finds this run under way.
      running = Promise.resolve().then(drain);
    }
    return running;
  }

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
