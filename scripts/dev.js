import {spawn} from 'node:child_process';
import {installIfMissing} from './lib/install.js';
import {APP, ROOT, VITE, stopWithNpm} from './lib/run.js';
import {buildHallIfStale} from './lib/web.js';

stopWithNpm();
installIfMissing();
buildHallIfStale();

const children = [
  {
    cwd: ROOT,
    args: ['--watch', '--watch-preserve-output', 'server/cli.js', 'serve'],
  },
  {cwd: APP, args: [VITE, '--clearScreen', 'false']},
].map(({cwd, args}) => spawn(process.execPath, args, {cwd, stdio: 'inherit'}));

const stopBoth = () => children.forEach(child => child.kill());
children.forEach(child => child.on('exit', stopBoth));
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
