import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {Refusal} from '@exhibition/rules/errors';
import {createQueue} from '@exhibition/rules/queue';
import {MINUTE} from '@exhibition/rules/time';

const HEAP_MB = 512;
const OVER_BUDGET = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

async function readInWorker(bytes, options) {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: {bytes, options},
    resourceLimits: {maxOldGenerationSizeMb: HEAP_MB},
  });
  try {
    const signal = AbortSignal.timeout(MINUTE);
    const [{result, refusal}] = await once(worker, 'message', {signal});
    if (refusal) {
      throw new Refusal(refusal.code, refusal.details);
    }
    return result;
  } catch (error) {
    throw OVER_BUDGET.includes(error.code)
      ? new Refusal('invalid_file', {cause: 'too_complex'})
      : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Gives a function that reads invitee files off the main thread, so that the server keeps
 * answering, and one at a time, so that the memory limit holds for all of them together.
 */
export function createFileReader() {
  const inTurn = createQueue();
  return (bytes, options) => inTurn(() => readInWorker(bytes, options));
}
