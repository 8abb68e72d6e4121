import {problemOf, streamProblem} from './problems.js';

/**
 * Calls between the API's thread and the packaging thread, in both directions. `call` runs one
 * of the other side's `handlers`. Calls start in the order made.
 */
export function createLink(port, handlers) {
  const waiting = new Map();
  let lastId = 0;

  async function answer({id, name, args}) {
    try {
      port.postMessage({id, result: await handlers[name](...args)});
    } catch (error) {
      port.postMessage({id, problem: problemOf(error), error});
    }
  }

  function settle({id, result, problem, error}) {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    return error
      ? reject(problem ? streamProblem(problem) : error)
      : resolve(result);
  }

  port.on('message', message => (message.name ? answer : settle)(message));

  return {
    call: (name, ...args) =>
      new Promise((resolve, reject) => {
        lastId += 1;
        waiting.set(lastId, {resolve, reject});
        port.postMessage({id: lastId, name, args});
      }),

    /** The other side is gone, so nothing will be answered. */
    abandon: error => [...waiting.keys()].forEach(id => settle({id, error})),
  };
}
