import assert from 'node:assert/strict';
import {PASSWORD, createShow} from '../../server/testing/show.js';
import {press} from '../steps/console.js';
import {
  LUMEN_GREEN,
  atRest,
  boothCanvas,
  enterFloor,
  hallCanvas,
  seeColours,
  visitLumen,
  walkTo,
} from '../steps/floor.js';
import {field, openEditor, pick} from '../steps/stands.js';
import {
  assertAccessible,
  journey,
  see,
  seeNo,
  signIn,
} from '../support/index.js';

const STILL = {reducedMotion: 'reduce'};
const FAILED = 'The 3D hall could not be shown on this device.';

/** In the page: the software renderer passes for a graphics card. */
function claimGraphicsCard() {
  const {prototype} = WebGL2RenderingContext;
  const {getParameter} = prototype;
  prototype.getParameter = function (name) {
    const value = getParameter.call(this, name);
    return /SwiftShader/.test(value) ? 'Graphics card' : value;
  };
}

journey(
  'a device with a graphics card starts in 3D, unless motion is reduced or the list was chosen',
  async world => {
    const {page} = await visitLumen(world, {}, device =>
      device.addInitScript(claimGraphicsCard),
    );
    await atRest(hallCanvas(page));
    await see(page, 'Drag to look around.');

    await page.emulateMedia(STILL);
    await page.reload();
    await see(page, '2 stands');

    await page.emulateMedia({reducedMotion: 'no-preference'});
    await pick(page, 'List');
    await page.reload();
    await see(page, '2 stands');

    await page.getByRole('button', {name: /^Lumen/}).click();
    await see(page, 'Request meeting');
    assert.equal(page.frames().length, 1);
    await press(page, 'Show in hall');
    await seeColours(hallCanvas(page), [LUMEN_GREEN]);
  },
);

journey(
  'a stand whose model is broken is a flat card, and opens',
  async world => {
    const {page} = await visitLumen(world, STILL, device =>
      device.route('**/hall3d/island.glb', route =>
        route.fulfill({body: 'not a model'}),
      ),
    );
    await enterFloor(page);
    await walkTo(page, 'Lumen');
    await seeColours(hallCanvas(page), [LUMEN_GREEN]);

    await hallCanvas(page).tap();
    await see(page, 'Lamps for workshops.');
    await page
      .getByTitle('The stand of Lumen in 3D')
      .waitFor({state: 'detached'});
    await seeNo(page, FAILED);
  },
);

journey(
  'a lost context gives the list with a notice, and 3D can be tried again',
  async world => {
    const {page} = await visitLumen(world, STILL);
    await enterFloor(page);
    await hallCanvas(page).evaluate(canvas =>
      canvas
        .getContext('webgl2')
        .getExtension('WEBGL_lose_context')
        .loseContext(),
    );
    await see(page, FAILED);
    await see(page, '2 stands');
    await assertAccessible(page);

    await enterFloor(page);
    await seeNo(page, FAILED);
  },
);

journey('a browser without WebGL gets the list with a notice', async world => {
  const {page} = await visitLumen(world, {}, device =>
    device.addInitScript(() => {
      const {prototype} = HTMLCanvasElement;
      const {getContext} = prototype;
      prototype.getContext = function (kind, options) {
        return kind === '2d' ? getContext.call(this, kind, options) : null;
      };
    }),
  );
  await see(page, FAILED);
  await see(page, '2 stands');
});

journey(
  'the editor draws the booth and the six templates as they are edited',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const page = await openPage({viewport: 'desk', ...STILL});
    await signIn(page, staff.email, PASSWORD);
    await enterFloor(page);
    await openEditor(page);

    await field(page, 'Main colour').fill('#E011B5');
    await seeColours(boothCanvas(page, 'Lumen'), ['#E011B5']);
    const tiles = page.getByRole('radiogroup', {name: 'Booth'}).locator('img');
    await seeColours(tiles.nth(5), ['#E011B5']);
    const pictures = await tiles.evaluateAll(all => all.map(({src}) => src));
    assert.equal(new Set(pictures).size, 6);
    await assertAccessible(page);
  },
);
