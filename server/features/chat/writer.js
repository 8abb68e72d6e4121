import {once} from 'node:events';
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import {Worker} from 'node:worker_threads';

const MAX_BATCH = 500;

/**
 * Stores messages in the order given. While one batch is being committed the next one
 * gathers, so a quiet show pays no delay and a busy one pays few disk syncs.
 */
export function createWriter({config: {databaseUrl, dataDir}, log, writeGate}) {
  const waiting = [];
  let inFlight;
  let thread;
  let openGate;

  function sendNext() {
    inFlight = waiting.length > 0 ? waiting.splice(0, MAX_BATCH) : undefined;
    if (inFlight) {
      openGate = writeGate.hold();
      start().postMessage(inFlight.map(({draft}) => draft));
    }
  }

  async function settle({outcomes, failure}) {
    const batch = inFlight ?? [];
    if (failure) {
      log.error({err: new Error(failure)}, 'messages not stored');
    }
    // Writes that were waiting take their turn, and the thread is then busy again while
    // this one answers the senders.
    inFlight = [];
    openGate?.();
    await nextTurn();
    sendNext();
    // A sender who hears `server_error` sends again, and the client id makes that safe.
    batch.forEach(({resolve}, index) =>
      resolve(outcomes?.[index] ?? {error: 'server_error'}),
    );
  }

  function start() {
    thread ??= new Worker(new URL('./writerThread.js', import.meta.url), {
      workerData: {databaseUrl, dataDir},
    })
      .on('message', settle)
      .on('error', error => {
        thread = undefined;
        settle({failure: error.message});
      });
    return thread;
  }

  return {
    start,

    /** Gives the draft's outcome from `storeMessages`, once it is committed. */
    write: draft =>
      new Promise(resolve => {
        waiting.push({draft, resolve});
        if (!inFlight) {
          inFlight = [];
          setImmediate(sendNext);
        }
      }),

    async close() {
      while (inFlight) {
        await sleep(10);
      }
      if (thread) {
        thread.postMessage(null);
        await once(thread, 'exit');
      }
    },
  };
}
