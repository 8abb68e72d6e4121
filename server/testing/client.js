import {io} from 'socket.io-client';

/** Calls the API as one person. `call` gives any reply; `must` gives a success's body or throws. */
export function apiClient(origin, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const hasJson =
      bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      bytes,
      body: hasJson ? JSON.parse(bytes) : {},
    };
  }

  async function must(method, path, body) {
    const reply = await call(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} gave ${reply.status} ${reply.bytes}`);
    }
    return reply.body;
  }

  /** The body of a refusal; a success throws. */
  async function refusal(method, path, body) {
    const reply = await call(method, path, body);
    if (reply.status < 400) {
      throw new Error(`${method} ${path} was not refused`);
    }
    return reply.body;
  }

  return {token, call, must, refusal};
}

/**
 * A connected socket. `received` lists every `[name, payload]`, `next(name, matches)` waits
 * for one that has not been taken yet, and `closed` settles on disconnection.
 */
export async function openSocket(origin, token, eventId) {
  const socket = io(origin, {
    auth: {token, eventId},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const received = [];
  const taken = new Set();
  socket.onAny((name, payload) => received.push([name, payload]));

  async function next(name, matches = () => true) {
    for (;;) {
      const entry = received.find(
        item => item[0] === name && !taken.has(item) && matches(item[1]),
      );
      if (entry) {
        taken.add(entry);
        return entry[1];
      }
      await new Promise(resolve => socket.once(name, resolve));
    }
  }

  const closed = new Promise(resolve => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return {
    received,
    next,
    closed,
    request: (name, payload) => socket.emitWithAck(name, payload),
    close: () => socket.close(),
  };
}
