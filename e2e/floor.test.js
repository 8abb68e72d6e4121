import assert from 'node:assert/strict';
import {press} from './steps/console.js';
import {
  LIGHT_WORK,
  LUMEN_GREEN,
  boothCanvas,
  enterFloor,
  hallCanvas,
  seeColours,
  visitLumen,
  walkTo,
} from './steps/floor.js';
import {assertAccessible, journey, see} from './support/index.js';

journey(
  'with reduced motion a visitor gets the list, chooses 3D, taps a stand and comes back to the same place',
  async world => {
    const {page, lumen} = await visitLumen(world, LIGHT_WORK);
    await see(page, '2 stands');
    assert.equal(page.frames().length, 1);

    await enterFloor(page);
    await walkTo(page, 'Lumen');
    await assertAccessible(page);
    const hall = hallCanvas(page);

    await hall.tap();
    await page.waitForURL(`**/stands/${lumen.exhibitorId}`);
    await seeColours(boothCanvas(page, 'Lumen'), [LUMEN_GREEN]);

    await press(page, 'Back');
    await seeColours(hall, [LUMEN_GREEN]);
    await hall.tap();
    await page.waitForURL(`**/stands/${lumen.exhibitorId}`);
  },
);
