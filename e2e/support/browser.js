import {after} from 'node:test';
import {chromium} from 'playwright-core';
import {findChromium} from '../../scripts/lib/chromium.js';

export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  desk: {width: 1280, height: 800},
};

// A test machine has no camera or graphics card, and calls stay on loopback.
const FLAGS = [
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Only WebGL goes through the software renderer; whole pages would crawl.
  '--disable-gpu-compositing',
];

// How the browser answers a page that asks for the camera. By default it has none to give.
const CAMERA_FLAGS = {
  none: [],
  allowed: ['--use-fake-ui-for-media-stream'],
  denied: ['--use-fake-ui-for-media-stream=deny'],
};

// A `strict` browser, as on an iPhone, wants a press for each player that makes a sound.
const AUTOPLAY_FLAGS = {
  usual: [],
  strict: ['--autoplay-policy=user-gesture-required'],
};

const browsers = {};

// Each test file is a process of its own, so this makes one browser a file and set of flags.
const sharedBrowser = flags =>
  (browsers[flags.join()] ??= findChromium().then(executablePath =>
    chromium.launch({
      executablePath,
      args: [...FLAGS, ...flags],
    }),
  ));

after(() =>
  Promise.all(
    Object.values(browsers).map(async browser => (await browser).close()),
  ),
);

function reportViolations() {
  document.addEventListener('securitypolicyviolation', event =>
    window.reportFault(
      `${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
    ),
  );
}

/**
 * One person's browser, with storage and cookies of its own. `onFault` hears of each uncaught
 * error and each breach of the content security policy, in any of its tabs.
 */
export async function newDevice(
  {
    viewport = 'phone',
    language = 'en-GB',
    zone = 'Europe/Berlin',
    camera = 'none',
    autoplay = 'usual',
    ...options
  },
  onFault,
) {
  const browser = await sharedBrowser([
    ...CAMERA_FLAGS[camera],
    ...AUTOPLAY_FLAGS[autoplay],
  ]);
  const context = await browser.newContext({
    viewport: VIEWPORTS[viewport] ?? viewport,
    hasTouch: viewport === 'phone',
    locale: language,
    timezoneId: zone,
    ...options,
  });
  context.on('weberror', fault =>
    onFault(fault.error().stack || fault.error().message),
  );
  await context.exposeFunction('reportFault', onFault);
  await context.addInitScript(reportViolations);
  return context;
}
