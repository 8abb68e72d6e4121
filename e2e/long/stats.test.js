import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {HOUR, toIso} from '@exhibition/rules/time';
import {cardShow} from '../../server/testing/cards.js';
import {PASSWORD} from '../../server/testing/show.js';
import {choose, goTo, press} from '../steps/console.js';
import {total} from '../steps/stats.js';
import {
  assertAccessible,
  journey,
  see,
  seeNo,
  signIn,
} from '../support/index.js';

journey(
  'an organiser reads, exports and prints the figures',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const [lumen, bolt] = [
      await show.stand('Lumen', 'Lena'),
      await show.stand('Bolt', 'Bo'),
    ];
    const lamp = await lumen.must('POST', `${lumen.stand}/products`, {
      name: 'Arc lamp',
    });
    const ana = await show.visitor('Ana Ferreira', {shareOnVisit: true});
    await ana.must('POST', '/analytics', {
      eventId: show.id,
      events: [25, 26, 50].map(hours => ({
        id: randomUUID(),
        type: 'stand_visit',
        exhibitorId: lumen.exhibitorId,
        at: toIso(server.now() - hours * HOUR),
      })),
    });
    await ana.visit(bolt);
    await ana.view({...lamp, exhibitorId: lumen.exhibitorId});

    const page = await openPage({
      viewport: 'desk',
      path: `/console${show.path}/reports`,
    });
    await signIn(page, show.organiser.email, PASSWORD);
    await goTo(page, 'Stats');
    await total(page, '4 Visits').waitFor();
    await total(page, '1 Unique visitors').waitFor();
    await see(page, 'Arc lamp');
    await see(page, 'Ana Ferreira');

    await total(page, '1 Product views').click();
    await page.getByRole('radio', {name: 'By hour'}).click();
    await press(page, 'Show table');
    await page
      .getByRole('table', {name: 'By hour'})
      .getByRole('row')
      .nth(23)
      .waitFor();
    await assertAccessible(page);

    const [file] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', {name: 'Export CSV'}).first().click(),
    ]);
    assert.equal(file.suggestedFilename(), 'stats-by-hour.csv');

    await choose(page, 'Figures for', 'Bolt');
    await total(page, '1 Visits').waitFor();
    await seeNo(page, 'Arc lamp');

    await page.emulateMedia({media: 'print'});
    await see(page, 'Figures as of');
    await page.getByRole('table', {name: 'Totals'}).getByText('Bolt').waitFor();
    await seeNo(page, 'Ana Ferreira');
  },
);
