import {EventEmitter} from 'node:events';

/**
 * Tells every node of the server that something changed. Messages are plain JSON and
 * are published after the commit that they report.
 */
export function createBus() {
  const topics = new EventEmitter();
  return {
    publish: (topic, message) => topics.emit(topic, message),
    subscribe: (topic, listener) => topics.on(topic, listener),
  };
}
