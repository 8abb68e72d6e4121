// The page as a phone has it: one file, opened from file://, with a host behind a bridge.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {
  installHeadset,
  pressButton,
  selectAt,
  snapTurn,
  teleport,
} from './testing/headset.js';
import {openStage, showHall, standsFor} from './testing/stage.js';

// A phone's shape with a quarter of the pixels, since a test machine shades each one in software.
const viewport = {width: 195, height: 422};
const MIDDLE = [viewport.width / 2, viewport.height / 2];

const stage = await openStage();
after(() => stage.close());

async function open(t, options) {
  const hall = await stage.open({viewport, ...options});
  t.after(async () => {
    await hall.close();
    assert.deepEqual(hall.faults, []);
  });
  return hall;
}

const HUES = {
  magenta: (r, g, b) => Math.min(r, b) > g + 90,
  green: (r, g, b) => g > Math.max(r, b) + 110,
  cyan: (r, g, b) => Math.min(g, b) > r + 130,
};

/** The hues that a picture has a patch of. */
async function huesIn(picture) {
  const bytes = await sharp(picture).removeAlpha().raw().toBuffer();
  return Object.keys(HUES).filter(hue => {
    let pixels = 0;
    for (let n = 0; n < bytes.length; n += 3) {
      pixels += HUES[hue](bytes[n], bytes[n + 1], bytes[n + 2]);
    }
    return pixels > 15;
  });
}

async function huesOn(hall) {
  await hall.atRest();
  return huesIn(await hall.page.screenshot());
}

async function placeAfter(hall, action) {
  await action();
  await hall.atRest();
  return (await hall.heard('place')).at(-1).place;
}

const LOOK = {
  colorPrimary: '#FF00FF',
  logoUrl: '/logo/00ff00',
  productImages: ['/product/00ffff'],
};

test('a visitor looks, zooms, walks, finds a stand and taps it', async t => {
  const hall = await open(t, {hasTouch: true});
  const {page} = hall;
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  const companyName = '<img src=x onerror="window.ran=1"> شركة 会社';
  const stands = standsFor(4, 4, n => (n === 3 ? {...LOOK, companyName} : {}));
  await showHall(hall, {stands});
  const {place: start} = await hall.next('place');

  const walked = await placeAfter(hall, () =>
    page.touchscreen.tap(MIDDLE[0], 300),
  );
  assert.ok(walked.z < start.z - 2);

  const stepped = await placeAfter(hall, async () => {
    const {frames} = await hall.meter();
    await page.locator('canvas').focus();
    await page.keyboard.down('ArrowDown');
    await hall.until(before => window.meter.frames > before + 1, frames);
    await page.keyboard.up('ArrowDown');
  });
  assert.ok(stepped.z > walked.z);

  const touch = await page.context().newCDPSession(page);
  async function slide(from, to) {
    for (const [type, xs] of [
      ['touchStart', from],
      ['touchMove', to],
      ['touchEnd', []],
    ]) {
      const touchPoints = xs.map((x, id) => ({x, y: 300, id}));
      await touch.send('Input.dispatchTouchEvent', {type, touchPoints});
    }
  }
  assert.ok((await placeAfter(hall, () => slide([50], [150]))).yaw > 0.3);
  const pinched = await placeAfter(hall, () => slide([70, 130], [40, 160]));
  assert.ok(Math.abs(pinched.zoom - 2) < 0.01);
  assert.deepEqual(await hall.heard('tapStand'), []);

  await hall.send('goTo', {id: 'stand-3'});
  assert.deepEqual(await huesOn(hall), ['magenta', 'green', 'cyan']);
  await page.touchscreen.tap(...MIDDLE);
  assert.equal((await hall.next('tapStand')).id, 'stand-3');

  await hall.send('highlight', {ids: ['stand-0']});
  assert.deepEqual(await huesOn(hall), []);

  assert.equal(
    await page.evaluate(() => window.ran ?? document.body.innerText),
    '',
  );
  assert.deepEqual(
    requests.filter(url => !/^(data|blob):/.test(url)),
    [],
  );
});

test('a kept place is restored, a broken model is a flat card, and a lost context is reported', async t => {
  const hall = await open(t, {replacedModels: {corner: Buffer.from('broken')}});
  const place = {
    x: 9.5,
    z: 6,
    yaw: 0,
    pitch: 0,
    zoom: 1,
    distance: 60,
    overview: false,
  };
  await showHall(hall, {stands: standsFor(2, 2, n => (n ? LOOK : {})), place});

  assert.deepEqual((await hall.next('place')).place, place);
  assert.deepEqual(await hall.heard('loadError'), [
    {type: 'loadError', template: 2, ids: ['stand-1']},
  ]);
  assert.deepEqual(await huesOn(hall), ['magenta', 'green']);
  await hall.page.mouse.click(...MIDDLE);
  assert.equal((await hall.next('tapStand')).id, 'stand-1');

  await hall.page.evaluate(() =>
    document
      .querySelector('canvas')
      .getContext('webgl2')
      .getExtension('WEBGL_lose_context')
      .loseContext(),
  );
  assert.equal((await hall.next('unavailable')).reason, 'contextLost');
});

test('without WebGL the page says so', async t => {
  const hall = await stage.open({
    prepare: context =>
      context.addInitScript(
        () => (HTMLCanvasElement.prototype.getContext = () => null),
      ),
  });
  t.after(hall.close);
  assert.equal((await hall.next('unavailable')).reason, 'noWebgl');
});

test('a lone booth follows each edit, and gives the template pictures', async t => {
  const hall = await open(t, {viewport: {width: 320, height: 240}});
  const [stand] = standsFor(1, 1);
  await hall.next('ready');
  await hall.send('showBooth', {stand});
  assert.deepEqual(await huesOn(hall), []);
  await hall.send('showBooth', {stand: {...stand, ...LOOK, template: 3}});
  assert.deepEqual(await huesOn(hall), ['magenta', 'green', 'cyan']);

  await hall.send('drawTemplates', {
    stand: {...stand, bannerUrl: '/banner/00ff00'},
    width: 160,
    height: 120,
  });
  const {pictures} = await hall.next('templatePictures');
  assert.equal(new Set(pictures).size, 6);
  for (const picture of pictures) {
    assert.deepEqual(
      await huesIn(Buffer.from(picture.split(',')[1], 'base64')),
      ['green'],
    );
  }
  assert.deepEqual(await huesOn(hall), ['magenta', 'green', 'cyan']);
});

test('500 stands keep to the budget, and nothing is drawn while nothing moves', async t => {
  const hall = await open(t);
  // Pictures on every stand would only make this slow: the textures' size does not depend on them.
  const stands = standsFor(500, 23, n =>
    n % 23 === 11 ? {logoUrl: `/${n}/00ff00`} : {},
  );
  await showHall(hall, {stands});
  const asked = (await hall.heard('wantPicture')).map(({url}) => url);
  assert.equal(asked[0], '/11/00ff00');
  assert.ok(!asked.includes('/494/00ff00'));

  await hall.send('highlight', {ids: stands.map(({id}) => id)});
  await placeAfter(hall, () => hall.send('overview', {on: true}));
  await hall.page.setViewportSize({width: 320, height: 200});
  await hall.page.mouse.move(100, 100);
  await hall.page.mouse.wheel(0, 2000);
  await hall.until(() => window.heard.at(-1).place?.distance > 300);
  await hall.atRest();

  const {calls, triangles, textureBytes, frames} = await hall.meter();
  assert.ok(calls <= 40, `${calls} draw calls`);
  assert.ok(
    triangles > 20_000 && triangles <= 50_000,
    `${triangles} triangles`,
  );
  assert.ok(
    textureBytes > 1e6 && textureBytes <= 64e6,
    `${textureBytes} bytes of textures`,
  );

  await hall.page.evaluate(async () => {
    for (let n = 0; n < 10; n++) {
      await new Promise(requestAnimationFrame);
    }
  });
  assert.equal((await hall.meter()).frames, frames);
});

test('a headset teleports, turns, reads a stand, saves it and leaves onto it', async t => {
  const hall = await open(t, {
    viewport: {width: 200, height: 160},
    prepare: installHeadset,
  });
  const {page} = hall;
  await showHall(hall, {stands: standsFor(4, 4)});
  const {place: start} = await hall.next('place');
  await hall.send('enterVr');
  assert.deepEqual(await hall.next('vr'), {type: 'vr', active: true});

  await pressButton(page, 'close');
  await teleport(page, {ahead: 7});
  await snapTurn(page, 1);
  await selectAt(page, {ahead: 1});
  const id = 'stand-2';
  assert.equal((await hall.next('panelOpened')).id, id);

  const products = [{name: 'Lamp', imageUrl: '/product/00ffff'}];
  await hall.send('standDetails', {
    id,
    description: 'We make lamps.',
    products,
    saved: false,
  });
  assert.equal((await hall.next('wantPicture')).url, '/product/00ffff');
  await pressButton(page, 'save');
  assert.deepEqual(await hall.next('saveStand'), {
    type: 'saveStand',
    id,
    saved: true,
  });
  assert.deepEqual(await huesIn(await page.screenshot()), ['cyan']);

  await pressButton(page, 'open');
  assert.equal((await hall.next('tapStand')).id, id);
  const ending = await page.evaluate(() => window.heard.slice(-4));
  assert.deepEqual(
    ending.map(({type}) => type),
    ['panelClosed', 'place', 'vr', 'tapStand'],
  );
  const {z, yaw} = ending[1].place;
  assert.ok(Math.abs(start.z - z - 7) < 0.3, `ended at ${z}`);
  assert.ok(Math.abs(yaw + Math.PI / 6) < 0.01, `facing ${yaw}`);
});
