// node scripts/test.js [suite [part of a file's path…]]
import os from 'node:os';
import path from 'node:path';
import {installChromiumIfMissing} from './lib/chromium.js';
import {isTest, sourcesIn} from './lib/files.js';
import {installIfMissing} from './lib/install.js';
import {APP, ROOT, node, run, tool} from './lib/run.js';
import {buildWebIfStale} from './lib/web.js';

const CORES = os.availableParallelism();
const MINUTE = 60_000;
const [chosen, ...filters] = process.argv.slice(2);

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** `minutes` only ends a file that hangs. `except` names a folder that is a suite of its own. */
function nodeTests(folder, {except, atOnce = CORES, minutes = 5} = {}) {
  const files = sourcesIn(path.join(ROOT, folder))
    .filter(isTest)
    .map(file => path.relative(ROOT, file).replaceAll(path.sep, '/'))
    .filter(file => !except || !file.startsWith(`${except}/`))
    .filter(
      file => filters.length === 0 || filters.some(part => file.includes(part)),
    );
  if (files.length === 0) {
    fail(`No test file in ${folder} matches "${filters.join(' ')}".`);
  }
  node([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${atOnce}`,
    `--test-timeout=${minutes * MINUTE}`,
    ...files,
  ]);
}

async function browserTests(folder, options) {
  await installChromiumIfMissing();
  buildWebIfStale();
  nodeTests(folder, options);
}

const EVERY_TIME = {
  lint() {
    node([tool('eslint/bin/eslint.js'), '--max-warnings=0', '.']);
    node([tool('prettier/bin/prettier.cjs'), '--check', '.']);
  },
  rules: () => nodeTests('rules'),
  locales: () => nodeTests('locales'),
  scripts: () => nodeTests('scripts', {except: 'scripts/phone'}),
  hall: () => nodeTests('hall'),
  server: () => nodeTests('server', {except: 'server/cluster'}),
  app: () =>
    node([tool('jest/bin/jest.js'), `--maxWorkers=${CORES}`, ...filters], {
      cwd: APP,
    }),
  journeys: () => browserTests('e2e', {except: 'e2e/long'}),
};

const SUITES = {
  ...EVERY_TIME,
  cluster: () => nodeTests('server/cluster'),
  phone: () => nodeTests('scripts/phone', {atOnce: 1, minutes: 10}),
  async long() {
    await browserTests('e2e/long', {atOnce: 1, minutes: 30});
    // In full, what CI has time for only in part.
    if (filters.length === 0) {
      const self = process.argv[1];
      run('.ci/with-postgres', [process.execPath, self, 'server']);
      node([self, 'phone'], {env: {...process.env, CI: ''}});
    }
  },
};

if (chosen && !Object.hasOwn(SUITES, chosen)) {
  fail(`"${chosen}" is not one of: ${Object.keys(SUITES).join(', ')}.`);
}

installIfMissing();
for (const name of chosen ? [chosen] : Object.keys(EVERY_TIME)) {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  await SUITES[name]();
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`== ${name} passed in ${seconds} s`);
}
