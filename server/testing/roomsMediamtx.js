import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {freePort} from './scratch.js';
import {until} from './until.js';

const SHIPPED = fileURLToPath(
  new URL('../../deploy/mediamtx.yml', import.meta.url),
);

/** MediaMTX on the shipped configuration, with a password and free ports on loopback. */
export async function startMediamtx(binary, password = randomUUID()) {
  const [http, udp] = [await freePort(), await freePort()];
  const origin = `http://127.0.0.1:${http}`;
  const env = {
    ...(password && {MTX_AUTHINTERNALUSERS_0_PASS: password}),
    MTX_WEBRTCADDRESS: `127.0.0.1:${http}`,
    MTX_WEBRTCLOCALUDPADDRESS: `127.0.0.1:${udp}`,
    MTX_LOGLEVEL: 'error',
  };
  let child;
  let exited;
  const killWithParent = () => child.kill('SIGKILL');

  const mediamtx = {
    origin,
    url: `http://exhibition:${password}@127.0.0.1:${http}`,

    async start() {
      child = spawn(binary, [SHIPPED], {env, stdio: ['ignore', 2, 2]});
      await once(child, 'spawn');
      exited = once(child, 'exit');
      process.once('exit', killWithParent);
      mediamtx.pid = child.pid;
      await until(() => {
        if (child.exitCode !== null) {
          throw new Error('MediaMTX did not start');
        }
        return fetch(origin).catch(() => false);
      });
    },

    async close() {
      process.off('exit', killWithParent);
      child.kill('SIGKILL');
      await exited;
    },
  };
  await mediamtx.start();
  return mediamtx;
}
