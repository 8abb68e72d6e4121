// Opens the phone form of the page from a file, and plays its host over a WebView's bridge.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium} from 'playwright-core';
import sharp from 'sharp';
import {findChromium} from '../../scripts/lib/chromium.js';
import {bundleModels, bundleScript} from '../bundle.js';
import {phoneHtml} from '../html.js';
import {encode} from '../protocol.js';
import {installMeter} from './meter.js';

const PATIENCE = 120_000;

const TEXTS = {
  label: '3D hall',
  help: 'Point at the floor and press the trigger to go there. Point at a stand to read about it.',
  loading: 'Loading',
  save: 'Save',
  saved: 'Saved',
  open: 'Open stand',
  close: 'Close',
  exit: 'Leave VR',
};

/** Stands that fill a hall row by row, in each template in turn. */
export const standsFor = (count, width, more = () => ({})) =>
  Array.from({length: count}, (_, n) => ({
    id: `stand-${n}`,
    companyName: `Company ${n}`,
    gridX: n % width,
    gridY: Math.floor(n / width),
    template: (n % 6) + 1,
    colorPrimary: '#2C3D5B',
    colorSecondary: '#F2B134',
    categoryName: `Category ${n % 17}`,
    ...more(n),
  }));

export const dataUrl = (type, bytes) =>
  `data:image/${type};base64,${bytes.toString('base64')}`;

/** The picture at `/anything/ff00ff` is all of that colour. */
async function plainPicture({url}) {
  const create = {
    width: 64,
    height: 64,
    channels: 3,
    background: `#${url.slice(-6)}`,
  };
  return dataUrl('png', await sharp({create}).png().toBuffer());
}

function installBridge() {
  window.heard = [];
  window.ReactNativeWebView = {
    postMessage(text) {
      window.heard.push(JSON.parse(text));
      window.toHost(text);
    },
  };
}

/** `entry` is the script to run in place of the page's own. */
export async function openStage({entry} = {}) {
  const [code, models, folder, browser] = await Promise.all([
    bundleScript(entry),
    bundleModels(),
    fs.mkdtemp(path.join(os.tmpdir(), 'hall-')),
    findChromium().then(executablePath =>
      chromium.launch({
        executablePath,
        args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
      }),
    ),
  ]);
  let opened = 0;

  /** `prepare(context)` runs before the page loads. `faults` collects its errors. */
  async function open({
    pictureOf = plainPicture,
    replacedModels,
    prepare,
    ...device
  } = {}) {
    const file = path.join(folder, `${(opened += 1)}.html`);
    await fs.writeFile(file, phoneHtml({...models, ...replacedModels}, code));
    const context = await browser.newContext({
      viewport: {width: 390, height: 844},
      ...device,
    });
    context.setDefaultTimeout(PATIENCE);
    await context.addInitScript(installBridge);
    await context.addInitScript(installMeter);
    await prepare?.(context);
    const page = await context.newPage();
    const faults = [];
    const taken = {};
    page.on('pageerror', fault => faults.push(fault.stack));
    page.on('console', entryInLog => {
      if (entryInLog.type() === 'error') {
        faults.push(entryInLog.text());
      }
    });

    // As Android's WebView does it.
    const send = (type, fields) =>
      page.evaluate(
        data => document.dispatchEvent(new MessageEvent('message', {data})),
        encode(type, fields),
      );
    await page.exposeFunction('toHost', async text => {
      const {type, ...picture} = JSON.parse(text);
      if (type === 'wantPicture') {
        const src = await pictureOf(picture);
        // A test may end while pictures are on their way.
        await send('picture', {...picture, src}).catch(() => {});
      }
    });
    await page.goto(pathToFileURL(file).href);

    const until = (check, value) =>
      page.waitForFunction(check, value, {polling: 30});
    const heard = type =>
      page.evaluate(
        wanted => window.heard.filter(each => each.type === wanted),
        type,
      );

    return {
      page,
      faults,
      send,
      heard,
      until,
      meter: () => page.evaluate(() => window.meter),
      atRest: () =>
        until(() => document.querySelector('canvas').ariaBusy === 'false'),
      close: () => context.close(),

      /** Waits for a message of this type that no earlier call has taken. */
      async next(type) {
        const index = taken[type] ?? 0;
        taken[type] = index + 1;
        const found = await until(
          ([wanted, n]) => window.heard.filter(each => each.type === wanted)[n],
          [type, index],
        );
        return found.jsonValue();
      },
    };
  }

  return {
    open,
    async close() {
      await browser.close();
      await fs.rm(folder, {recursive: true});
    },
  };
}

/** Greets an opened page as a host would, shows it a hall, and waits until all is drawn. */
export async function showHall(hall, fields, settings) {
  await hall.next('ready');
  await hall.send('settings', {
    language: 'en',
    reducedMotion: true,
    texts: TEXTS,
    ...settings,
  });
  await hall.send('showHall', {title: 'Trade fair', ...fields});
  await hall.next('drawn');
  await hall.atRest();
}
