// The product as an operator gets it: installed somewhere else, with no checkout.
import assert from 'node:assert/strict';
import {exec, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {readJson} from '../../scripts/lib/files.js';
import {ROOT} from '../../scripts/lib/run.js';
import {showName, stands} from '../../server/features/sample/content/index.js';
import {apiClient} from '../../server/testing/client.js';
import {freePort} from '../../server/testing/scratch.js';
import {sampleSignIns} from '../../server/testing/server.js';
import {PASSWORD, firstSignIn} from '../../server/testing/show.js';
import {browse, see, signIn} from '../support/index.js';

// This run's own settings must not reach the installation: it has to work on its defaults.
const {WEB_DIR, DATA_DIR, DATABASE_URL, ...env} = process.env;

const shell = async (command, cwd) =>
  (await promisify(exec)(command, {cwd, env})).stdout;

function emptyFolder(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'exhibition-'));
  t.after(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}

async function greetingOf(server) {
  let output = '';
  for await (const chunk of server.stdout.iterator({destroyOnReturn: false})) {
    output += chunk;
    if (output.includes('exhibition admin ')) {
      server.stdout.resume();
      return output;
    }
  }
  throw new Error(`the server ended after printing: ${output}`);
}

async function visitSampleShow(name, greeting) {
  const [origin] = greeting.match(/(?<=running at )\S+/);
  const server = {origin, anonymous: apiClient(origin)};
  const {organiser, exhibitor, visitor} = sampleSignIns(greeting);
  const [guest] = await Promise.all(
    [visitor, exhibitor, organiser].map(({email, password}) =>
      firstSignIn(server, email, password),
    ),
  );
  const [event] = (await guest.must('GET', '/events')).items;
  const hall = await guest.must('GET', `/events/${event.id}/exhibitors`);
  assert.equal(hall.items.length, stands.length);

  await browse(name, origin, async ({openPage}) => {
    const phone = await openPage();
    await signIn(phone, visitor.email, PASSWORD);
    await see(phone, showName);

    const desk = await openPage({path: '/console', viewport: 'desk'});
    await signIn(desk, organiser.email, PASSWORD);
    await see(desk, showName);
  });
}

async function installAndServe(t, source) {
  const home = emptyFolder(t);
  const {name, bin, allowScripts} = readJson(path.join(ROOT, 'package.json'));
  fs.writeFileSync(
    path.join(home, 'package.json'),
    JSON.stringify({private: true, allowScripts}),
  );
  await shell(`npm install --no-audit --no-fund "${source}"`, home);
  assert.match(await shell('npx --no -- exhibition --help', home), /serve/);

  const server = spawn(
    process.execPath,
    [path.join(home, 'node_modules', name, bin.exhibition), 'serve'],
    {
      cwd: home,
      env: {...env, PORT: String(await freePort()), LOG_LEVEL: 'error'},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  try {
    await visitSampleShow(t.name, await greetingOf(server));
  } finally {
    server.kill();
    await exited;
  }
}

test('the packed tarball serves the sample show', async t => {
  const folder = emptyFolder(t);
  await shell(`npm pack --silent --pack-destination "${folder}"`, ROOT);
  await installAndServe(t, path.join(folder, fs.readdirSync(folder)[0]));
});

test('the last commit, installed by its git URL, serves the sample show', t =>
  installAndServe(t, `git+${pathToFileURL(ROOT)}`));
