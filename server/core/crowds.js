// Telling many sockets about frequent changes without holding up the server.
import {inBatches} from './database.js';

const GATHER_FOR = 500;

/**
 * `add(key, item)` calls `flush(key, items)` half a second later, once for all that were
 * added meanwhile. Two flushes of one key never overlap. `stretch()` may give a longer wait.
 */
export function gathering({jobs}, name, flush, stretch = () => 0) {
  const waiting = new Map();
  let isClosed = false;

  const wait = key =>
    setTimeout(
      () => isClosed || jobs.inBackground(name, () => run(key)),
      Math.max(GATHER_FOR, stretch()),
    ).unref();

  async function run(key) {
    const items = waiting.get(key);
    const next = new Set();
    waiting.set(key, next);
    try {
      await flush(key, [...items]);
    } finally {
      if (next.size > 0) {
        wait(key);
      } else {
        waiting.delete(key);
      }
    }
  }

  return {
    add(key, item) {
      if (!waiting.has(key)) {
        waiting.set(key, new Set());
        wait(key);
      }
      waiting.get(key).add(item);
    },
    close() {
      isClosed = true;
    },
  };
}

/** The ids of this node's sockets in `room`. */
export const socketsIn = (io, room) => [
  ...(io.sockets.adapter.rooms.get(room) ?? []),
];

/** Emits to this node's sockets in `room`, letting other work in between slices. */
export const emitInSlices = (io, room, name, payload) =>
  inBatches(socketsIn(io, room), ids => {
    io.local.to(ids).emit(name, payload);
  });

/** Puts `socket` in `rooms` for one purpose, its `slot`, in place of that slot's earlier rooms. */
export function occupy(socket, slot, rooms) {
  const slots = (socket.data.slots ??= {});
  const earlier = slots[slot] ?? [];
  slots[slot] = rooms;
  const needed = Object.values(slots).flat();
  earlier
    .filter(room => !needed.includes(room))
    .forEach(room => socket.leave(room));
  socket.join(rooms);
}
