/**
 * Engine.IO writes each packet as it is emitted, and a write costs more than all the checks
 * of a chat message. This holds a connection's packets until the current turn of the event
 * loop ends, then sends them in one write.
 */
export function coalesceWrites(engine) {
  const due = new Set();

  function flushAll() {
    const flushes = [...due];
    due.clear();
    flushes.forEach(flush => flush());
  }

  engine.prependListener('connection', connection => {
    const {flush} = connection;
    const tcp = connection.request.socket;
    const flushCorked = () => {
      tcp.cork();
      flush.call(connection);
      tcp.uncork();
    };
    connection.flush = () => {
      if (due.size === 0) {
        setImmediate(flushAll);
      }
      due.add(flushCorked);
    };
  });
}
