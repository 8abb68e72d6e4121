// Whether our server can be reached. Any answer proves that it can. A failed call only
// raises a doubt, which a probe settles, so one broken route does not look like an outage.
import {onForegroundChange} from '../platform/foreground';
import {probeServer, watchServer} from '../platform/network';
import {clock} from './clock';
import {createEmitter} from './emitter';

const events = createEmitter();
let online = true;
let watching = false;
let changes = 0;

function setOnline(value) {
  if (online !== value) {
    online = value;
    changes += 1;
    events.emit('change', online);
  }
}

export const connection = {
  isOnline: () => online,
  onChange: listener => events.on('change', listener),
  confirm: () => setOnline(true),

  /**
   * Call before asking, and call what it gives on an answer. One that was on its way while the
   * link went down may be the last to arrive, so it only raises a doubt.
   */
  awaitAnswer() {
    const before = changes;
    return () =>
      online || changes === before ? connection.confirm() : connection.doubt();
  },

  doubt() {
    if (watching) {
      probeServer();
    }
  },

  /** Watches the server at `origin` until the function that it gives is called. */
  watch(origin) {
    setOnline(true);
    watching = true;
    const stopProbing = watchServer(`${origin}/api/health`, {
      onAnswer({now}) {
        clock.set(now);
        connection.confirm();
      },
      onLost: () => setOnline(false),
    });
    const stopWaking = onForegroundChange(
      inFront => inFront && connection.doubt(),
    );
    return () => {
      watching = false;
      stopProbing();
      stopWaking();
    };
  },
};
