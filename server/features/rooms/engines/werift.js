// The built-in engine. Packets are forwarded in a child process, so that they never hold up a request.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {Refusal} from '@exhibition/rules/errors';
import {SECOND} from '@exhibition/rules/time';

const PROGRAM = new URL('./weriftProcess.js', import.meta.url);
// What one core forwards: see the benchmark.
const CAPACITY = 300;
// A process that is silent for this long is stuck, and is replaced.
const ANSWER_TIME = 30 * SECOND;

export function createWerift({config, log}, onLost) {
  const {mediaHost, mediaPublicIp, mediaPorts} = config;
  const waiting = new Map();
  let child;
  let isStopped = false;
  let lastId = 0;

  function start() {
    const settings = {mediaHost, mediaPublicIp, mediaPorts};
    const started = fork(PROGRAM, [JSON.stringify(settings)], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    started.on('message', ({id, ...reply}) => waiting.get(id)?.(reply));
    started.on('error', err => log.warn({err}, 'media process unreachable'));
    started.once('close', (code, signal) => {
      child = undefined;
      waiting.forEach(settle => settle({failure: 'the media process ended'}));
      if (!isStopped) {
        log.warn({code, signal}, 'media process ended');
        onLost();
      }
    });
    log.info({mediaPid: started.pid}, 'media process started');
    return started;
  }

  function wake() {
    if (!isStopped) {
      child ??= start();
    }
  }

  async function ask(action, ...args) {
    wake();
    const id = ++lastId;
    const asked = child;
    asked.send({id, action, args});
    const watchdog = setTimeout(() => asked.kill('SIGKILL'), ANSWER_TIME);
    const {result, refusal, failure} = await new Promise(resolve =>
      waiting.set(id, resolve),
    );
    clearTimeout(watchdog);
    waiting.delete(id);
    if (refusal) {
      const {error, ...details} = refusal;
      throw new Refusal(error, details);
    }
    if (failure) {
      throw new Error(failure);
    }
    return result;
  }

  return {
    // Each connection takes a port.
    capacity: Math.min(CAPACITY, mediaPorts[1] - mediaPorts[0]),
    tileBudget: 100,
    wake,
    publish: (streamId, offer) => ask('publish', streamId, offer),
    watch: (streamId, offer) => ask('watch', streamId, offer),
    close: async handle => child && ask('close', handle),

    async stop() {
      isStopped = true;
      if (child?.kill('SIGKILL')) {
        await once(child, 'close');
      }
    },
  };
}
