import assert from 'node:assert/strict';
import {test} from 'node:test';
import {launchServer} from '../../server/testing/server.js';
import {newDevice} from './browser.js';
import {screenshot} from './page.js';

/** Runs `steps({openPage})` against the server at `origin`, then closes the pages. */
export async function browse(name, origin, steps) {
  const devices = [];
  const faults = [];

  async function openPage({path = '/', ...options} = {}) {
    const device = await newDevice({baseURL: origin, ...options}, fault =>
      faults.push(fault),
    );
    devices.push(device);
    const page = await device.newPage();
    await page.goto(path);
    return page;
  }

  try {
    await steps({openPage});
  } catch (error) {
    const pages = devices.flatMap(device => device.pages());
    const title = name.replace(/\W+/g, '-').slice(0, 60);
    await Promise.allSettled(
      pages.map((page, index) => screenshot(page, `failed/${title}-${index}`)),
    );
    // A crashed page is the likely cause of whatever a step waited for in vain.
    faults.forEach(fault => console.error(`In the browser: ${fault}`));
    throw error;
  } finally {
    await Promise.all(devices.map(device => device.close()));
  }
  assert.deepEqual(faults, [], `In the browser:\n${faults.join('\n')}`);
}

/** A test with a new, empty server of its own. `settings` are its environment variables. */
export function journey(name, steps, settings = {}) {
  test(name, async () => {
    const server = await launchServer(settings);
    try {
      await browse(name, server.origin, ({openPage}) =>
        steps({server, openPage}),
      );
    } finally {
      await server.close();
    }
  });
}
