import {Worker} from 'node:worker_threads';
import {createLink} from './link.js';

/** The API's handle on `packaging/thread.js`, which starts at the first call. */
export function createPackagingThread(handlers, onCrash) {
  let running;

  function start() {
    const worker = new Worker(
      new URL('./packaging/thread.js', import.meta.url),
    );
    const link = createLink(worker, handlers);
    worker.once('error', error => {
      running = undefined;
      onCrash(error);
    });
    worker.once('exit', () => link.abandon(new Error('packaging stopped')));
    return {worker, link};
  }

  return {
    call: (...call) => (running ??= start()).link.call(...call),
    stop: () => running?.worker.terminate(),
  };
}
