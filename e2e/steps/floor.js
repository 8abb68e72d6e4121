// The 3D hall and booths, for any journey. The page must be in English.
import sharp from 'sharp';
import {pick} from './stands.js';

// Without a graphics card, a busy machine takes its time over a frame.
const PATIENCE = {timeout: 90_000};

export const hallCanvas = page =>
  page.frameLocator('iframe[title="The hall in 3D"]').locator('canvas');

export const boothCanvas = (page, company) =>
  page
    .frameLocator(`iframe[title="The stand of ${company} in 3D"] >> nth=-1`)
    .locator('canvas');

/** Waits until nothing moves on `canvas` and its pictures are drawn. */
export const atRest = canvas =>
  canvas.locator('xpath=self::*[@aria-busy="false"]').waitFor(PATIENCE);

export async function enterFloor(page) {
  await pick(page, '3D');
  await page.getByRole('button', {name: 'Overview'}).waitFor(PATIENCE);
}

/** The angle of a colour on the colour wheel, which light and shade leave alone. Nothing for a grey. */
function hueOf([red, green, blue]) {
  const [x, y] = [2 * red - green - blue, Math.sqrt(3) * (green - blue)];
  return Math.hypot(x, y) > 60 ? (Math.atan2(y, x) * 180) / Math.PI : NaN;
}

/** How many pixels of `canvas` have the hue of each of `colours`. */
export async function pixelsOf(canvas, colours) {
  const pixels = await sharp(await canvas.screenshot(PATIENCE))
    .removeAlpha()
    .raw()
    .toBuffer();
  return colours.map(colour => {
    const hue = hueOf(Buffer.from(colour.slice(1), 'hex'));
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3) {
      const apart = Math.abs(hueOf(pixels.subarray(at, at + 3)) - hue);
      count += Math.min(apart, 360 - apart) < 10;
    }
    return count;
  });
}

/** Waits until `canvas` shows a patch of each of `colours`. */
export async function seeColours(canvas, colours) {
  const deadline = Date.now() + PATIENCE.timeout;
  let counts;
  do {
    await atRest(canvas);
    counts = await pixelsOf(canvas, colours);
    if (counts.every(count => count >= 40)) {
      return;
    }
  } while (Date.now() < deadline);
  throw new Error(`Pixels of ${colours.join(', ')}: ${counts.join(', ')}`);
}
