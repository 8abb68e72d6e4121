// The scanning browser's camera is Chromium's own fake one, which plays a picture of the other's screen.
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {chromium} from 'playwright-core';
import sharp from 'sharp';
import {findChromium} from '../scripts/lib/chromium.js';
import {cardShow} from '../server/testing/cards.js';
import {PASSWORD} from '../server/testing/show.js';
import {button, showSection} from './steps/cards.js';
import {openAs} from './steps/chat.js';
import {VIEWPORTS} from './support/browser.js';
import {journey, screenshot, see, signIn} from './support/index.js';

/** A screen as a hand-held camera sees it: small, askew and a little out of focus. */
async function film(screen, file) {
  const askew = await sharp(screen).rotate(8, {background: '#444'}).toBuffer();
  const frame = sharp(askew).resize(1280, 720, {
    fit: 'contain',
    background: '#444',
  });
  await fs.writeFile(file, await frame.blur(0.6).jpeg().toBuffer());
}

journey(
  "6: when A scans B's QR code, both Contacts lists show each other's card",
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const ana = await show.visitor('Ana Ferreira', {company: 'Casa Clara'});
    const ben = await show.visitor('Ben Okafor', {company: 'Northlight'});

    const bens = await openAs(openPage, show, ben, 'networking');
    await bens.getByRole('img', {name: 'QR code of your card'}).waitFor();
    const video = path.join(server.env.DATA_DIR, 'camera.mjpeg');
    await film(await bens.screenshot(), video);
    await showSection(bens, 'Contacts');
    await see(bens, 'No contacts yet');

    const browser = await chromium.launch({
      executablePath: await findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ],
    });
    try {
      const anas = await browser.newPage({
        viewport: VIEWPORTS.phone,
        locale: 'en-GB',
        permissions: ['camera'],
      });
      const faults = [];
      anas.on('pageerror', fault => faults.push(fault.message));
      await anas.goto(`${server.origin}${show.path}/networking`);
      await signIn(anas, ana.email, PASSWORD);
      await showSection(anas, 'Scan/Swap');
      const [stream] = await Promise.all([
        anas.waitForFunction(() => document.querySelector('video')?.srcObject),
        see(bens, 'Ana Ferreira scanned your code'),
        button(anas, 'Scan a QR code').click(),
      ]);

      await see(anas, 'Private note');
      await button(bens, /Ana Ferreira.*Casa Clara/).waitFor();
      await screenshot(bens, 'cards-scanned');
      await anas.waitForFunction(camera => !camera.active, stream);
      await button(anas, 'Back').click();
      await showSection(anas, 'Contacts');
      await button(anas, /Ben Okafor.*Northlight/).waitFor();
      assert.deepEqual(faults, []);
    } finally {
      await browser.close();
    }
  },
);
