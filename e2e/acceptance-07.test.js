import assert from 'node:assert/strict';
import {SECOND} from '@exhibition/rules/time';
import {cardShow} from '../server/testing/cards.js';
import {openAs, pressButton} from './steps/chat.js';
import {total} from './steps/stats.js';
import {journey, see} from './support/index.js';

const STAY = 6 * SECOND;

journey(
  '7: two stays of 6 seconds within 10 minutes are 1 visit and 1 unique visitor',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    // Reduced motion opens the hall as a list, which spares drawing it in software.
    const open = (person, path) =>
      openAs(openPage, show, person, path, {reducedMotion: 'reduce'});
    const staff = await show.stand('Lumen', 'Lena', {
      description: 'Lamps for every room',
    });
    const visitor = await show.visitor('Ana Ferreira');
    const page = await open(visitor, `stands/${staff.exhibitorId}`);

    async function stay() {
      const reported = page.waitForResponse(
        reply => reply.url().endsWith('/analytics') && reply.ok(),
      );
      await see(page, 'Lamps for every room');
      // The time on the stand is the input here, so it passes for real.
      await page.waitForTimeout(STAY);
      await pressButton(page, 'Back');
      return (await reported).request().postDataJSON().events;
    }
    const first = await stay();
    await page.goto(`${server.origin}${show.path}/stands/${staff.exhibitorId}`);
    const second = await stay();
    assert.equal(new Set([...first, ...second].map(({id}) => id)).size, 2);

    const staffs = await open(staff, '');
    await pressButton(staffs, 'Menu');
    await pressButton(staffs, 'Stats');
    await total(staffs, '1 Visits').waitFor();
    await total(staffs, '1 Unique visitors').waitFor();
    assert.equal(await staffs.getByText('Ana Ferreira').count(), 0);
  },
);
