import {once} from 'node:events';
import net from 'node:net';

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

/** A bad loopback connection to the server at `target`. `losses` counts what it swallowed. */
export async function startLink(target) {
  const {hostname, port} = new URL(target);
  const wires = new Set();
  const doomed = new Set();
  let isCut = false;

  const proxy = net.createServer(near => {
    const far = net.connect(port, hostname);
    const end = () => {
      [near, far].forEach(wire => wire.destroy());
      wires.delete(end);
    };
    wires.add(end);
    [near, far].forEach(wire => wire.on('error', end).on('close', end));
    near.pipe(far);
    far.on('data', chunk => {
      let passed = chunk;
      for (const kind of doomed) {
        const rest = withoutFrame(passed, kind);
        if (rest) {
          passed = rest;
          doomed.delete(kind);
          link.losses += 1;
        }
      }
      near.write(passed);
    });
    if (isCut) {
      end();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    losses: 0,
    loseNext: kind => doomed.add(kind),
    cut() {
      isCut = true;
      wires.forEach(end => end());
    },
    mend() {
      isCut = false;
    },
    heal() {
      link.mend();
      doomed.clear();
    },
    async close() {
      link.cut();
      await once(proxy.close(), 'close');
    },
  };
  return link;
}
