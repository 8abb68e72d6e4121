import {Server} from 'socket.io';
import {isLive} from '@exhibition/rules/events';
import {MB} from '@exhibition/rules/limits';
import {policyOf} from './access.js';
import {coalesceWrites} from './coalesce.js';
import {inBatches} from './database.js';
import {dismissOutsiders} from './dismissals.js';
import {rooms} from './socketRooms.js';
import {asRefusal, validated} from './routes.js';

// Far above an outbox or a burst of typing; past it a client is not waiting for answers.
const MAX_UNANSWERED = 2000;

export {rooms};

/**
 * Declares an event that clients send. `access` and `live` are as for routes, and `payload`
 * is its input schema. The handler gets `{caller, payload, socket}` and its result is the
 * acknowledgement. One socket's handlers start in the order sent; a check that must keep
 * that order goes in `prepare`, whose result the handler gets as `prepared`.
 * `whenNotLive({caller, input})` may answer in place of the refusal `event_not_live`.
 * `hasOwnLimit` leaves it out of the general rate limit.
 */
export const socketEvent = (name, options, handler) => ({
  name,
  ...options,
  handler,
});

const HANDSHAKE = {access: 'invitee'};

export function createRealtime(services) {
  const {sessions, access, limits, cluster, bus, jobs, clock, log} = services;
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MB,
    adapter: cluster.adapter,
  });
  const declared = new Map();
  const connectListeners = [];

  /** Closes this node's sockets in `names`. They reconnect and learn their new state. */
  function dismiss(names) {
    io.local.to(names).emit('access:changed');
    io.local.in(names).disconnectSockets(true);
  }

  dismissOutsiders(services, io, dismiss);

  io.use(async (socket, next) => {
    try {
      const {token, eventId} = socket.handshake.auth;
      const identity = await sessions.byAccessToken(token);
      socket.data.caller = await access.authorise(HANDSHAKE, identity, {
        eventId,
      });
      next();
    } catch (error) {
      const refusal = asRefusal(error, log);
      next(Object.assign(new Error(refusal.code), {data: refusal.toJSON()}));
    }
  });

  async function admit(socket, declaration, input) {
    const {caller: connected} = socket.data;
    if (!declaration.hasOwnLimit) {
      await limits.requests.spend(connected.userId);
    }
    const target = {
      eventId: connected.eventId,
      exhibitorId: input?.exhibitorId,
    };
    const caller = await access.authorise(
      {access: declaration.access},
      connected,
      target,
    );
    if (declaration.live && !isLive(caller.event, clock.now())) {
      const answer = await declaration.whenNotLive?.({caller, input});
      return {answer: answer ?? {error: 'event_not_live'}};
    }
    const payload =
      declaration.payload && validated(declaration.payload, input);
    const request = {caller, payload, socket};
    request.prepared = await declaration.prepare?.(request);
    return request;
  }

  async function receive(socket, name, args) {
    const {data} = socket;
    const acknowledge =
      typeof args.at(-1) === 'function' ? args.pop() : () => {};
    const declaration = declared.get(name);
    if (!declaration || data.unanswered >= MAX_UNANSWERED) {
      return acknowledge(
        declaration
          ? {error: 'rate_limited', retryAfter: 1}
          : {error: 'not_found'},
      );
    }
    const admitted = data.turn.then(() => admit(socket, declaration, args[0]));
    const handled = admitted.then(
      request => request.answer ?? declaration.handler(request),
    );
    data.turn = admitted.catch(() => {});
    data.unanswered += 1;
    try {
      acknowledge((await handled) ?? {});
    } catch (error) {
      acknowledge(asRefusal(error, log).toJSON());
    } finally {
      data.unanswered -= 1;
    }
  }

  // A change that landed between the handshake and joining the rooms would be missed.
  async function confirm(socket) {
    const {sessionId, eventId, role, exhibitorId} = socket.data.caller;
    const now = await sessions
      .identity(sessionId)
      .then(identity => access.enter(identity, eventId))
      .catch(() => undefined);
    if (now?.role !== role || now.exhibitorId !== exhibitorId) {
      dismiss([socket.id]);
    }
  }

  // A client whose transport closes comes back by itself, and reads what it has missed.
  bus.subscribe('bus:catchUp', () =>
    jobs.inBackground('sockets.catchUp', () =>
      inBatches([...io.sockets.sockets.values()], sockets =>
        sockets.forEach(socket => socket.conn.close()),
      ),
    ),
  );

  io.on('connection', socket => {
    const {sessionId, eventId, userId, role, exhibitorId} = socket.data.caller;
    socket.join([
      rooms.event(eventId),
      rooms.role(eventId, role),
      rooms.user(eventId, userId),
      rooms.session(sessionId),
      ...(exhibitorId ? [rooms.staff(exhibitorId)] : []),
    ]);
    Object.assign(socket.data, {turn: confirm(socket), unanswered: 0});
    socket.onAny((name, ...args) => receive(socket, name, args));
    connectListeners.forEach(listener => listener(socket));
  });

  return {
    io,
    /** Each gives a Socket.IO target to `emit` on. An empty list of rooms reaches nobody. */
    to: names => (names.length > 0 ? io.to(names) : {emit() {}}),
    toUser: (eventId, userId) => io.to(rooms.user(eventId, userId)),
    toStaff: exhibitorId => io.to(rooms.staff(exhibitorId)),

    /** `listener` gets each new socket, whose `data.caller` says who it is. */
    onConnect: listener => connectListeners.push(listener),

    serve(httpServer, declarations) {
      for (const declaration of declarations) {
        if (!policyOf(declaration).inEvent) {
          throw new Error(`${declaration.name} needs a policy of the event`);
        }
        declared.set(declaration.name, declaration);
      }
      io.attach(httpServer);
      coalesceWrites(io.engine);
    },

    // Closing the transports, unlike disconnecting, makes clients come back by themselves.
    close: () => io.engine.close(),
  };
}
