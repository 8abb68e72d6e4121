// Everything in this folder runs before the first install, so it imports only Node.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'app');

/** Runs a program on this terminal. If it fails, this process ends with its code. */
export function run(program, args, options = {}) {
  const {status, error} = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export const node = (args, options) => run(process.execPath, args, options);

/** A tool's script, which needs no shell, unlike its link in `.bin` on Windows. */
export const tool = script => path.join(ROOT, 'node_modules', script);

export const VITE = tool('vite/bin/vite.js');

/**
 * npm passes a signal to the shell that runs the script. Debian's shell dies of it and
 * passes nothing on, so losing that parent counts as the signal.
 */
export function stopWithNpm() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) {
      clearInterval(watch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, 100).unref();
}
