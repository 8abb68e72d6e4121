// The socket of the open event. Listeners outlive it, so a feature subscribes once.
import {io} from 'socket.io-client';
import {SECOND} from '@exhibition/rules/time';
import {connection} from './connection';
import {createEmitter} from './emitter';
import {OFFLINE, shutsOut} from './failures';
import {session} from './session';

const ANSWER_TIME = 15 * SECOND;
const LONGEST_PAUSE = 10 * SECOND;

const events = createEmitter();
let dial = io;
let line;

/** For the stand-in: replaces Socket.IO's `io`. */
export function dialWith(replacement) {
  dial = replacement;
}

function connect(eventId) {
  let token;
  let refusals = 0;
  let timer;
  let closed = false;

  const client = dial(session.state().server, {
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
    reconnectionDelayMax: LONGEST_PAUSE,
    // Asked at every attempt. Without a token the handshake is refused, which tries again.
    async auth(send) {
      token = await session.accessToken().catch(() => undefined);
      send({token, eventId});
    },
  });

  // Socket.IO comes back by itself from a lost link, but not once the server has said no.
  function redial() {
    const pause = Math.min(refusals ** 2 * SECOND, LONGEST_PAUSE);
    refusals += 1;
    clearTimeout(timer);
    if (!closed) {
      timer = setTimeout(() => client.connect(), pause * Math.random());
    }
  }

  client.onAny(events.emit);
  client.on('connect', () => {
    refusals = 0;
    connection.confirm();
    events.emit('connect');
  });
  client.on('disconnect', reason => {
    events.emit('disconnect');
    if (reason === 'io server disconnect') {
      redial();
    } else if (!closed) {
      connection.doubt();
    }
  });
  client.on('connect_error', async ({data: refusal}) => {
    if (!refusal) {
      return;
    }
    if (shutsOut(refusal) || refusal.error === 'not_found') {
      events.emit('refused', {eventId, refusal});
      return;
    }
    if (refusal.error === 'invalid_token') {
      await session.renew(token).catch(() => {});
    }
    redial();
  });

  // The network is back, so the rest of a long pause need not be waited out.
  const stopWaking = connection.onChange(online => {
    if (online && !client.connected) {
      client.disconnect().connect();
    }
  });

  return {
    client,
    close() {
      closed = true;
      clearTimeout(timer);
      stopWaking();
      client.disconnect();
    },
  };
}

export const socket = {
  open(eventId) {
    socket.close();
    line = connect(eventId);
  },

  close() {
    line?.close();
    line = undefined;
  },

  isConnected: () => Boolean(line?.client.connected),

  /** Any event from the server, or `connect`, `disconnect` and `refused`. Gives the way to stop. */
  on: events.on,

  /**
   * Gives the server's acknowledgement, or rejects with its `{error}`. Nothing is buffered:
   * `offline` means that it may or may not have arrived, and the caller decides what to do.
   */
  async request(name, payload) {
    if (!socket.isConnected()) {
      throw OFFLINE;
    }
    const answer = await line.client
      .timeout(ANSWER_TIME)
      .emitWithAck(name, payload)
      .catch(() => OFFLINE);
    if (answer.error) {
      throw answer.error === 'server_error' ? OFFLINE : answer;
    }
    return answer;
  },
};
