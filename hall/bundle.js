// Builds the page's script and models.
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {build} from 'vite';
import {TEMPLATES} from '@exhibition/rules/stands';
import {REST_AREA} from './dimensions.js';

const MODELS = [...TEMPLATES, REST_AREA];

export const here = file => path.join(import.meta.dirname, file);

/** Another build may be reading the file, so it appears whole or not at all. */
export async function writeWhole(file, contents) {
  await fs.mkdir(path.dirname(file), {recursive: true});
  await fs.writeFile(`${file}.${process.pid}`, contents);
  await fs.rename(`${file}.${process.pid}`, file);
}

/** One plain script, since a page opened from a file cannot load modules. */
export async function bundleScript(entry = here('page/main.js')) {
  const {output} = await build({
    configFile: false,
    root: here('.'),
    logLevel: 'warn',
    build: {
      write: false,
      modulePreload: false,
      chunkSizeWarningLimit: 800,
      rolldownOptions: {
        input: entry,
        output: {format: 'iife'},
        checks: {bundlerTimings: false},
      },
    },
  });
  return output[0].code;
}

async function fingerprintOfModels() {
  const names = await fs.readdir(here('models'), {recursive: true});
  const hash = createHash('sha256');
  for (const name of [...names.sort(), '../dimensions.js', '../package.json']) {
    if (/\.js(on)?$/.test(name)) {
      hash.update(await fs.readFile(here(`models/${name}`)));
    }
  }
  return hash.digest('hex');
}

/** `{name: bytes}`. Baking their light takes seconds, so they are kept until their source changes. */
export async function bundleModels() {
  const stamp = here('dist/models/fingerprint');
  const fingerprint = await fingerprintOfModels();
  const fileOf = name => here(`dist/models/${name}.glb`);
  if ((await fs.readFile(stamp, 'utf8').catch(() => '')) !== fingerprint) {
    const {buildModel} = await import('./models/index.js');
    for (const name of MODELS) {
      await writeWhole(fileOf(name), await buildModel(name));
    }
    await writeWhole(stamp, fingerprint);
  }
  return Object.fromEntries(
    await Promise.all(
      MODELS.map(async name => [name, await fs.readFile(fileOf(name))]),
    ),
  );
}
