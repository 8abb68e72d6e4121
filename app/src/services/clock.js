// The server's clock. Badges and rules follow it, because a device's can be hours wrong.
import {SECOND, toMillis} from '@exhibition/rules/time';
import {createEmitter} from './emitter';

const events = createEmitter();
let offset = 0;

export const clock = {
  now: () => Date.now() + offset,

  /** Takes a reading from a reply. A difference under a second is only the reply's travel. */
  set(serverNow) {
    const measured = toMillis(serverNow) - Date.now();
    if (Math.abs(measured - offset) > SECOND) {
      offset = measured;
      events.emit('change');
    }
  },

  onChange: listener => events.on('change', listener),
};
