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
];

let launching;

// Each test file is a process of its own, so this makes one browser a file.
function sharedBrowser() {
  launching ??= findChromium().then(executablePath =>
    chromium.launch({executablePath, args: FLAGS}),
  );
  return launching;
}

after(async () => (await launching)?.close());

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
  {viewport = 'phone', language = 'en-GB', zone = 'Europe/Berlin', ...options},
  onFault,
) {
  const browser = await sharedBrowser();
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
