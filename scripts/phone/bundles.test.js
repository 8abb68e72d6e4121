// Release bundles, made with the commands that Xcode and Gradle run.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {LANGUAGES} from '@exhibition/rules/languages';
import {readJson} from '../lib/files.js';
import {APP, tool} from '../lib/run.js';
import {PLATFORMS, inApp, runTool, scratch, unlinkedOn} from './tools.js';

const HERMES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const NEVER_ON_A_PHONE = [
  /\/app\/src\/.*\/(standIns|console|vr)\//,
  /\/app\/web\//,
  /\/app\/src\/.*\.(web|test)\.jsx?$/,
  /\/app\/(src\/)?testing\//,
  /\/locales\/[^/]+\/(console|mail)\.json$/,
  /^\/server\//,
  /\/node_modules\/(react-native-web|react-dom|three)\//,
];

async function bundle(platform) {
  const output = path.join(scratch, `${platform}.js`);
  const entry = await inApp(process.execPath, [
    ...['-e', "require('expo/scripts/resolveAppEntry')"],
    ...[APP, platform, 'absolute'],
  ]);
  await runTool(
    'expo/bin/cli',
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entry.trim(), '--bundle-output', output],
    ...['--sourcemap-output', `${output}.map`, '--assets-dest', scratch],
  );
  const {sources} = readJson(`${output}.map`);
  return {output, files: sources.map(file => file.replaceAll('\\', '/'))};
}

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle`, async t => {
    const {output, files} = await bundle(platform);

    await t.test(
      'holds the app, the 3D page, the rules and every language',
      () => {
        const missing = [
          '/app/App.jsx',
          '/app/src/platform/paperIcons.jsx',
          '/hall/dist/page.json',
          '/rules/languages.js',
          ...LANGUAGES.map(language => `/locales/${language}/app.json`),
        ].filter(wanted => !files.includes(wanted));
        assert.deepEqual(missing, []);
      },
    );

    await t.test('holds no stand-in, console or web-only code', () => {
      const strays = files.filter(file =>
        NEVER_ON_A_PHONE.some(pattern => pattern.test(file)),
      );
      assert.deepEqual(strays, []);
    });

    await t.test('holds no library whose native half is not linked', () => {
      const strays = unlinkedOn(platform).filter(name =>
        files.some(file => file.includes(`/node_modules/${name}/`)),
      );
      assert.deepEqual(strays, []);
    });

    await t.test('compiles to Hermes bytecode', async () => {
      const bytecode = `${output}.hbc`;
      await inApp(tool(`hermes-compiler/hermesc/${HERMES}`), [
        // Optimising, as a release does, takes longer than CI has.
        ...['-emit-binary', process.env.CI ? '-O0' : '-O', '-w'],
        ...['-out', bytecode, output],
      ]);
      const {size} = fs.statSync(bytecode);
      assert.ok(size > 0);
      t.diagnostic(`${(size / 2 ** 20).toFixed(1)} MB of bytecode`);
    });
  });
}
