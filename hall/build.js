// node hall/build.js: writes the page for the web into WEB_DIR, and for phones into hall/dist.
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {bundleModels, bundleScript, here, writeWhole} from './bundle.js';
import {phoneHtml, webHtml} from './html.js';
import {PAGE_PATH} from './protocol.js';

const webDir = path.resolve(here('..'), process.env.WEB_DIR || 'dist');
const [code, models] = await Promise.all([bundleScript(), bundleModels()]);

const files = [
  ...Object.entries(models).map(([name, bytes]) => [`${name}.glb`, bytes]),
  ['hall.js', code],
  ['index.html', webHtml(models)],
];
for (const [name, contents] of files) {
  const file = path.join(webDir, path.dirname(PAGE_PATH), name);
  await writeWhole(file, contents);
  await writeWhole(`${file}.gz`, gzipSync(contents));
}
await writeWhole(
  here('dist/page.json'),
  JSON.stringify({html: phoneHtml(models, code)}),
);
