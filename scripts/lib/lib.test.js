import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {findChromium} from './chromium.js';
import {readJson} from './files.js';
import {isInstalled} from './install.js';
import {ROOT} from './run.js';
import {isStale} from './web.js';

function folderWith(t, files) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'exhibition-'));
  t.after(() => fs.rmSync(root, {recursive: true}));
  for (const [file, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(root, file)), {recursive: true});
    fs.writeFileSync(path.join(root, file), JSON.stringify(content));
  }
  return root;
}

test('an install is due when a locked package is absent or of another version', t => {
  const check = installed =>
    isInstalled(
      folderWith(t, {
        'package-lock.json': {
          packages: {
            '': {version: '0.1.0'},
            'node_modules/needed': {version: '2.0.0'},
            'node_modules/other-system': {version: '1.0.0', optional: true},
          },
        },
        ...(installed && {
          'node_modules/.package-lock.json': {packages: installed},
        }),
      }),
    );
  assert.equal(check(undefined), false);
  assert.equal(check({}), false);
  assert.equal(check({'node_modules/needed': {version: '1.0.0'}}), false);
  assert.equal(check({'node_modules/needed': {version: '2.0.0'}}), true);
});

test('a build is due when there is none, or a source of the web parts is newer', t => {
  const sources = [
    'app/src/App.jsx',
    'hall/protocol.js',
    'rules/text.js',
    'locales/en/app.json',
    'package-lock.json',
  ];
  const others = [
    'app/src/App.test.jsx',
    'app/ios/Podfile',
    'hall/dist/page.json',
    'server/app.js',
  ];
  const root = folderWith(
    t,
    Object.fromEntries(
      [...sources, ...others, 'dist/index.html'].map(file => [file, '']),
    ),
  );
  const dist = path.join(root, 'dist');
  const date = (file, year) =>
    fs.utimesSync(path.join(root, file), new Date(year), new Date(year));
  date('dist/index.html', '2100');
  assert.equal(isStale(root, path.join(root, 'elsewhere')), true);

  for (const file of [...sources, ...others]) {
    date(file, '2101');
    assert.equal(isStale(root, dist), sources.includes(file), file);
    date(file, '2099');
  }
});

test('the setting names the browser, and else the PATH does', async t => {
  const PATH = folderWith(t, {chromium: ''});
  assert.equal(await findChromium({PATH}), path.join(PATH, 'chromium'));
  assert.equal(await findChromium({PATH, CHROMIUM_PATH: 'mine'}), 'mine');
});

test('the lock names no registry, and every dependency has an exact version', () => {
  const {packages} = readJson(path.join(ROOT, 'package-lock.json'));
  const withHost = Object.keys(packages).filter(place =>
    packages[place].resolved?.includes('://'),
  );
  assert.deepEqual(withHost, []);
  const ranges = [packages[''], packages.app]
    .flatMap(own =>
      Object.entries({...own.dependencies, ...own.devDependencies}),
    )
    .filter(([, version]) => !/^\d+\.\d+\.\d+$/.test(version));
  assert.deepEqual(ranges, []);
});
