import {EventEmitter} from 'node:events';

/**
 * Tells every node of the server that something changed: this one at once, the others a
 * moment later. Messages are plain JSON and are published after the commit that they report.
 */
export function createBus() {
  const topics = new EventEmitter().setMaxListeners(0);
  let forward;
  return {
    publish(topic, message) {
      forward?.([topic, message]);
      topics.emit(topic, message);
    },
    /** For what each node works out for itself. */
    publishHere: (topic, message) => topics.emit(topic, message),
    subscribe: (topic, listener) => topics.on(topic, listener),
    forwardTo: send => (forward = send),
  };
}
