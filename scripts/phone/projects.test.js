// What can be known about the native projects without Apple's or Google's tools.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {LANGUAGES} from '@exhibition/rules/languages';
import configPlugins from 'expo/config-plugins.js';
import {readJson} from '../lib/files.js';
import {APP, tool} from '../lib/run.js';
import {PLATFORMS, runTool, scratch, unlinkedOn} from './tools.js';

const {AndroidConfig, IOSConfig} = configPlugins;
const ANDROID_MAIN = 'android/app/src/main';
const {dependencies, version} = readJson(path.join(APP, 'package.json'));

const read = file => fs.readFileSync(path.join(APP, file), 'utf8');
const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, value]) => value);
const infoList = key =>
  captured(
    read('ios/Exhibition/Info.plist').match(
      new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's'),
    )[1],
    /<string>(.*?)<\/string>/g,
  );

async function autolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runTool('expo/bin/autolinking', ...args));
}

const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && fs.existsSync(tool(`${name}/android`)),
);

for (const platform of PLATFORMS) {
  test(`autolinking finds the native libraries meant for ${platform}`, async () => {
    const config = await autolinking('react-native-config', platform);
    const {modules} = await autolinking('resolve', platform);
    assert.equal(config.project[platform].sourceDir, path.join(APP, platform));
    const linked = [
      ...Object.keys(config.dependencies),
      ...modules.map(({packageName}) => packageName),
    ];
    assert.deepEqual(
      nativeLibraries.filter(name => !linked.includes(name)),
      unlinkedOn(platform),
    );
  });

  test(`codegen accepts every library's specs for ${platform}`, async () => {
    const output = path.join(scratch, platform);
    await runTool(
      'react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', APP, '--targetPlatform', platform, '--outputPath', output],
    );
    const generated = fs.readdirSync(output, {recursive: true}).join('\n');
    const missing = nativeLibraries
      .map(name => readJson(tool(`${name}/package.json`)).codegenConfig?.name)
      .filter(spec => spec && !generated.includes(spec));
    assert.deepEqual(missing, []);
  });
}

test('both projects declare the shipped languages and this version', () => {
  assert.deepEqual(infoList('CFBundleLocalizations'), LANGUAGES);
  assert.deepEqual(
    captured(read(`${ANDROID_MAIN}/res/xml/locale_config.xml`), /name="(.*)"/g),
    LANGUAGES,
  );
  const versions = captured(
    read('ios/Exhibition.xcodeproj/project.pbxproj') +
      read('android/app/build.gradle'),
    /(?:MARKETING_VERSION = |versionName ")([\d.]+)/g,
  );
  assert.deepEqual(versions, [version, version, version]);
});

test('iOS explains each permission in each language', () => {
  const reasons = file => captured(read(file), /(NS\w+UsageDescription)/g);
  for (const language of LANGUAGES) {
    assert.deepEqual(
      reasons(`ios/Exhibition/Supporting/${language}.lproj/InfoPlist.strings`),
      reasons('ios/Exhibition/Info.plist'),
    );
  }
});

test('iOS copies and registers every bundled font', () => {
  const fonts = fs
    .readdirSync(path.join(APP, 'src/assets/fonts'))
    .filter(file => file.endsWith('.ttf'));
  assert.deepEqual(infoList('UIAppFonts').sort(), fonts.sort());
  const copied = IOSConfig.XcodeUtils.getPbxproj(APP)
    .pbxResourcesBuildPhaseObj()
    .files.map(({comment}) => comment);
  assert.deepEqual(
    fonts.filter(font => !copied.includes(`${font} in Resources`)),
    [],
  );
});

test('Android asks only for the network, camera, microphone, notifications and what calls need', async () => {
  const {manifest} = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(APP, ANDROID_MAIN, 'AndroidManifest.xml'),
  );
  const asked = manifest['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].split('.').at(-1));
  assert.deepEqual(asked, [
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'POST_NOTIFICATIONS',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'ACCESS_NETWORK_STATE',
    'CHANGE_NETWORK_STATE',
    'MODIFY_AUDIO_SETTINGS',
    'WAKE_LOCK',
    'VIBRATE',
  ]);
});

test('the paths that Gradle names into node_modules exist', () => {
  const paths = captured(read('android/build.gradle'), /'(\.\.\/[^']+)'/g);
  assert.notDeepEqual(paths, []);
  for (const relative of paths) {
    assert.ok(fs.existsSync(path.join(APP, 'android', relative)), relative);
  }
});
