import fs from 'node:fs';
import path from 'node:path';
import {isTest, sourcesIn} from './files.js';
import {APP, ROOT, VITE, node} from './run.js';

const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR || 'dist');

const changedAt = file =>
  fs.statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** Folders count among the sources, since deleting a file changes only its folder. */
const isOlderThan = (root, folders, built) => {
  const builtAt = changedAt(built);
  return folders
    .flatMap(folder => sourcesIn(path.join(root, folder)))
    .concat(path.join(root, 'package-lock.json'))
    .some(source => !isTest(source) && changedAt(source) > builtAt);
};

export const isStale = (root, webDir) =>
  isOlderThan(
    root,
    ['app', 'hall', 'rules', 'locales'],
    path.join(webDir, 'index.html'),
  );

function buildHall() {
  console.log('Building the 3D hall.');
  node(['hall/build.js'], {env: {...process.env, WEB_DIR}});
}

/** For the tools that bundle the app themselves: Vite's development server and Metro. */
export function buildHallIfStale() {
  const pages = [
    path.join(WEB_DIR, 'hall3d/index.html'),
    path.join(ROOT, 'hall/dist/page.json'),
  ];
  if (pages.some(page => isOlderThan(ROOT, ['hall', 'rules'], page))) {
    buildHall();
  }
}

export function buildWeb() {
  // First, since the client's page dates the whole build.
  buildHall();
  console.log('Building the web client, the console and the VR client.');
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
