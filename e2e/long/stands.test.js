import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {buildApp} from '../../server/app.js';
import {readConfig} from '../../server/config.js';
import {PASSWORD, createShow} from '../../server/testing/show.js';
import {PDF, uploadSample} from '../../server/testing/uploads.js';
import {
  assertAccessible,
  journey,
  see,
  seeNo,
  signIn,
} from '../support/index.js';

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).first().click();

async function openHall(server, {products = 1} = {}) {
  const show = await createShow(server);
  const lighting = await show.organiser.must(
    'POST',
    `${show.path}/categories`,
    {name: 'Lighting'},
  );
  const lumen = await show.openStand('Lümen');
  const upload = purpose => uploadSample(lumen, show.id, purpose);
  await lumen.must('PUT', `${lumen.stand}/draft`, {
    category: lighting.id,
    colorPrimary: '#FFE08A',
    description: 'Lamps for workshops.',
    logoUrl: await upload('logo'),
    bannerUrl: await upload('banner'),
  });
  await lumen.must('POST', `${lumen.stand}/publish`, {});
  await lumen.must('POST', `${lumen.stand}/documents`, {
    title: 'Price list',
    fileUrl: await upload('document'),
  });
  const lamps = [];
  for (let number = 1; number <= products; number++) {
    lamps.push(
      await lumen.must('POST', `${lumen.stand}/products`, {
        name: `Lamp ${number}`,
        description: 'With a tungsten filament.',
        imageUrl: await upload('product'),
        isNew: number === 1,
      }),
    );
  }
  await show.openStand('Oak Works');
  const standPath = `/events/${show.id}/stands/${lumen.exhibitorId}`;
  return {show, lumen, lamps, standPath, visitor: await show.join('visitor')};
}

async function enter(openPage, {email}, options) {
  const page = await openPage(options);
  await signIn(page, email, PASSWORD);
  return page;
}

/** Waits until the page shows the picture that is stored at `url`. */
async function seePicture(page, url) {
  const picture = page
    .locator(`img[src*="${url.split('/').at(-1)}"]`)
    .filter({visible: true})
    .first();
  await picture.scrollIntoViewIfNeeded();
  await picture.evaluate(image => image.decode());
}

for (const viewport of ['phone', 'desk']) {
  journey(
    `a visitor searches, filters and saves at ${viewport} width`,
    async ({server, openPage}) => {
      const {visitor} = await openHall(server);
      const page = await enter(openPage, visitor, {viewport});
      await see(page, '2 stands');
      await assertAccessible(page);

      await page.getByRole('radio', {name: 'Lighting'}).click();
      await seeNo(page, 'Oak Works');
      await page.getByRole('searchbox').fill('oak');
      await see(page, 'Nothing matches');
      await press(page, 'Remove Lighting');
      await see(page, 'Oak Works');

      await page.getByRole('searchbox').fill('tungsten');
      await seeNo(page, 'New products');
      const lamp = page.getByRole('button', {name: /Lamp 1/});
      await lamp.waitFor();
      await assertAccessible(page);
      await lamp.click();
      await press(page, 'Add to favourites');
      await assertAccessible(page);

      await page.getByRole('button', {name: /^Lümen/}).click();
      await press(page, 'Save stand');
      await assertAccessible(page);
      await press(page, 'Back');
      await press(page, 'Back');
      await press(page, 'Menu');
      await press(page, 'Saved');
      await see(page, 'Stands (1)');
      await see(page, 'Products (1)');
      await assertAccessible(page);
    },
  );
}

journey(
  'a copied link survives sign-in, and explains a stand that is gone',
  async ({server, openPage}) => {
    const {show, lumen, standPath, visitor} = await openHall(server);
    const first = await enter(openPage, visitor, {
      path: standPath,
      viewport: 'desk',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await press(first, 'Share');
    await see(first, 'Link copied');
    const link = await first.evaluate(() => navigator.clipboard.readText());

    const second = await enter(openPage, await show.join('visitor'), {
      path: link,
    });
    await second.getByRole('heading', {name: 'Lümen', level: 1}).waitFor();
    const downloading = second.waitForEvent('download');
    await second.getByRole('button', {name: /Price list/}).click();
    assert.deepEqual(await fs.readFile(await (await downloading).path()), PDF);

    await lumen.must('POST', `${lumen.stand}/unpublish`, {});
    await see(second, 'This stand is not in the hall');
    await assertAccessible(second);
    await press(second, 'Go to the hall');
    await see(second, '1 stand');
  },
);

journey('a publish reaches an open hall', async ({server, openPage}) => {
  const {show, lumen, visitor} = await openHall(server);
  const page = await enter(openPage, visitor, {viewport: 'desk'});
  await see(page, '2 stands');
  await show.openStand('Newcomer');
  await see(page, 'Newcomer');
  await lumen.must('PUT', `${lumen.stand}/draft`, {
    description: 'Now with lanterns.',
  });
  await lumen.must('POST', `${lumen.stand}/publish`, {});
  await see(page, 'Now with lanterns.');
});

journey(
  'offline, the hall and an opened stand show with their pictures',
  async ({server, openPage}) => {
    const {lumen, lamps, visitor} = await openHall(server, {products: 8});
    const {bannerUrl, logoUrl} = await lumen.must('GET', lumen.stand);
    const folded = lamps.at(-1);
    const page = await enter(openPage, visitor);
    const kept = page.waitForEvent('requestfinished', request =>
      request.url().includes(folded.imageUrl.split('/').at(-1)),
    );
    await page.getByRole('button', {name: /Lamp 1/}).click();
    await page.getByRole('button', {name: /^Lümen/}).click();
    await kept;
    await seePicture(page, bannerUrl);
    await press(page, 'Back');
    await press(page, 'Back');

    await page.context().setOffline(true);
    await see(page, /^Offline/);
    await seePicture(page, logoUrl);
    await page.getByRole('searchbox').fill('lumen');
    await seeNo(page, 'New products');
    await page.getByRole('button', {name: /^Lümen/}).click();
    await seePicture(page, bannerUrl);
    await press(page, 'Show all 8');
    await press(page, folded.name);
    await page.getByRole('heading', {name: folded.name}).waitFor();
    await seePicture(page, folded.imageUrl);
    await assertAccessible(page);
  },
);

journey(
  'a real stay that could not be sent is counted after a reload',
  async ({server, openPage}) => {
    const {lumen, lamps, standPath, visitor} = await openHall(server);
    const page = await enter(openPage, visitor, {
      path: `${standPath}/products/${lamps[0].id}`,
    });
    await see(page, 'Ask the exhibitor');
    await page.route('**/api/analytics', route => route.abort());
    const lost = page.waitForRequest(request =>
      request.postData()?.includes('stand_visit'),
    );
    await page.getByRole('button', {name: /^Lümen/}).click();
    await lost;

    await page.goto('about:blank');
    await page.unroute('**/api/analytics');
    const taken = page.waitForResponse(
      reply => reply.url().endsWith('/analytics') && reply.ok(),
    );
    await page.goto('/');
    await taken;

    const app = await buildApp(readConfig(server.env));
    const rows = await app.services.db
      .selectFrom('analyticsEvents')
      .select(['type', 'userId'])
      .where('exhibitorId', '=', lumen.exhibitorId)
      .where('counted', '=', 1)
      .orderBy('at')
      .execute()
      .finally(() => app.close());
    assert.deepEqual(rows, [
      {type: 'product_view', userId: visitor.id},
      {type: 'stand_visit', userId: visitor.id},
    ]);
  },
);
