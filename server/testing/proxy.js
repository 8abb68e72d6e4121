import {once} from 'node:events';
import net from 'node:net';

/**
 * A loopback connection that can be cut. Each new wire goes to the address that `target()`
 * gives, and what comes back passes through `onReply`.
 */
export async function startProxy(target, onReply = chunk => chunk) {
  const wires = new Set();
  let isCut = false;

  const listener = net.createServer({noDelay: true}, near => {
    const {hostname: host, port} = new URL(target());
    const far = net.connect({host, port, noDelay: true});
    const end = () => {
      [near, far].forEach(wire => wire.destroy());
      wires.delete(end);
    };
    wires.add(end);
    [near, far].forEach(wire => wire.on('error', end).on('close', end));
    near.pipe(far);
    far.on('data', chunk => near.write(onReply(chunk)));
    if (isCut) {
      end();
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    address: `127.0.0.1:${listener.address().port}`,
    cut() {
      isCut = true;
      wires.forEach(end => end());
    },
    mend() {
      isCut = false;
    },
    async close() {
      proxy.cut();
      await once(listener.close(), 'close');
    },
  };
  return proxy;
}
