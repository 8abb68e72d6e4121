import {startProxy} from '../../server/testing/proxy.js';

/** What the server's frames of each kind contain. They are neither masked nor compressed. */
export const ACKNOWLEDGEMENT = '[{"message":';
export const NEW_MESSAGE = '["message:new"';

// A WebSocket text frame whose length follows in two bytes, as every message's does.
const FRAME_START = Buffer.from([0x81, 126]);

/** `chunk` less one whole frame of `kind`, if it has one. A handshake may share the chunk. */
function withoutFrame(chunk, kind) {
  const found = chunk.indexOf(kind);
  const start = found < 0 ? -1 : chunk.lastIndexOf(FRAME_START, found);
  const end = start < 0 ? Infinity : start + 4 + chunk.readUInt16BE(start + 2);
  return (
    end <= chunk.length &&
    Buffer.concat([chunk.subarray(0, start), chunk.subarray(end)])
  );
}

/** A bad loopback connection to `server.origin`. `losses` counts what it swallowed. */
export async function startLink(server) {
  const doomed = new Set();

  function swallow(chunk) {
    let passed = chunk;
    for (const kind of doomed) {
      const rest = withoutFrame(passed, kind);
      if (rest) {
        passed = rest;
        doomed.delete(kind);
        link.losses += 1;
      }
    }
    return passed;
  }

  const proxy = await startProxy(() => server.origin, swallow);
  const link = {
    ...proxy,
    origin: `http://${proxy.address}`,
    losses: 0,
    loseNext: kind => doomed.add(kind),
    heal() {
      link.mend();
      doomed.clear();
    },
  };
  return link;
}
