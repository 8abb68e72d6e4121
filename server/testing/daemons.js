// Throwaway Redis and PostgreSQL servers on loopback, which a test may stop and start again.
import {execFileSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {freePort} from './scratch.js';

const output = (command, args, options) =>
  execFileSync(command, args, {encoding: 'utf8', ...options}).trim();

/** A folder, and the options that run a process in it: as `user`, if this is root. */
export function homeOf(user) {
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), `exhibition-${user}-`));
  const home = {cwd, env: {PATH: process.env.PATH, HOME: cwd}};
  if (process.getuid() !== 0) {
    return home;
  }
  const [uid, gid] = ['-u', '-g'].map(flag =>
    Number(output('id', [flag, user])),
  );
  fs.chownSync(cwd, uid, gid);
  return {...home, uid, gid};
}

/** Runs until it prints `ready`. `stop` ends it abruptly, with `signal`. */
async function startDaemon(command, args, home, {ready, signal}) {
  let child;
  let exited;
  const kill = () => child.kill(signal);

  const daemon = {
    async start() {
      child = spawn(command, args, home);
      exited = once(child, 'exit');
      daemon.pid = child.pid;
      let printed = '';
      await new Promise((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
          stream.on('data', chunk => {
            printed = printed.slice(-1000) + chunk;
            return printed.includes(ready) && resolve();
          });
        }
        exited.then(() => reject(new Error(`${command}: ${printed}`)), reject);
      });
    },
    async stop() {
      kill();
      await exited;
    },
    async close() {
      process.off('exit', kill);
      await daemon.stop();
      fs.rmSync(home.cwd, {recursive: true, force: true});
    },
  };
  process.once('exit', kill);
  await daemon.start();
  return daemon;
}

/** It saves nothing, so a restart empties it. */
export async function startRedis() {
  const port = await freePort();
  const redis = await startDaemon(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    homeOf('nobody'),
    {ready: 'Ready to accept connections', signal: 'SIGKILL'},
  );
  return Object.assign(redis, {url: `redis://127.0.0.1:${port}`});
}

/** With PostgreSQL's own settings, so commits are synced. A stop is followed by crash recovery. */
export async function startPostgres() {
  const bin = output('pg_config', ['--bindir']);
  const [home, port, password] = [
    homeOf('postgres'),
    await freePort(),
    randomUUID(),
  ];
  fs.writeFileSync(path.join(home.cwd, 'password'), password, {mode: 0o644});
  output(
    `${bin}/initdb`,
    '-D data -U postgres -A scram-sha-256 --pwfile=password -E UTF8 --no-locale --no-sync'.split(
      ' ',
    ),
    home,
  );
  const postgres = await startDaemon(
    `${bin}/postgres`,
    ['-D', 'data', '-p', port, '-h', '127.0.0.1', '-k', ''],
    home,
    {ready: 'ready to accept connections', signal: 'SIGQUIT'},
  );
  return Object.assign(postgres, {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
  });
}
