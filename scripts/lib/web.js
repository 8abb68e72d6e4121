import fs from 'node:fs';
import path from 'node:path';
import {isTest, sourcesIn} from './files.js';
import {APP, ROOT, VITE, node} from './run.js';

const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR || 'dist');

const changedAt = file =>
  fs.statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** Folders count among the sources, since deleting a file changes only its folder. */
export function isStale(root, webDir) {
  const builtAt = changedAt(path.join(webDir, 'index.html'));
  return ['app', 'rules', 'locales']
    .flatMap(folder => sourcesIn(path.join(root, folder)))
    .concat(path.join(root, 'package-lock.json'))
    .some(source => !isTest(source) && changedAt(source) > builtAt);
}

export function buildWeb() {
  console.log('Building the web client and the console.');
  node([VITE, 'build', '--logLevel', 'warn'], {
    cwd: APP,
    env: {...process.env, NODE_ENV: 'production', WEB_DIR},
  });
}

export function buildWebIfStale() {
  if (isStale(ROOT, WEB_DIR)) {
    buildWeb();
  }
}
