// Opens screens as the people of a world, in one language.
import assert from 'node:assert/strict';
import i18next from 'i18next';
import {interpolated} from '@exhibition/rules/formats';
import {readJson} from '../../../scripts/lib/files.js';
import {PASSWORD} from '../../../server/testing/show.js';
import {DECLARED, addressOf} from './declared.js';

const PATIENCE = 30_000;

const leavesOf = group =>
  typeof group === 'string' ? [group] : Object.values(group).flatMap(leavesOf);

export function textsOf(language) {
  const read = name =>
    readJson(
      new URL(`../../../locales/${language}/${name}.json`, import.meta.url),
    );
  const texts = {app: read('app'), console: read('console')};
  const i18n = i18next.createInstance().use({
    type: 'formatter',
    format: value => interpolated(value, {language}),
  });
  i18n.init({
    lng: language,
    resources: {[language]: texts},
    defaultNS: 'app',
    initAsync: false,
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return {t: i18n.t, ownTexts: leavesOf(texts)};
}

/** Runs in the page: true once nothing is loading and the words have stood for a few frames. */
async function isStill({language, loading}) {
  const frame = () => new Promise(requestAnimationFrame);
  const before = document.body.innerText;
  for (let count = 0; count < 6; count++) {
    await frame();
  }
  const isLoading = [...document.querySelectorAll('[aria-label]')].some(
    element => element.ariaLabel === loading && element.checkVisibility(),
  );
  return (
    document.documentElement.lang === language &&
    before.trim() !== '' &&
    before === document.body.innerText &&
    !isLoading
  );
}

function follow(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

/** Gives the function that waits until `page` has no call under way and stands still. */
function watchCalls(page, wording) {
  const calls = new Set();
  page.on('request', request => {
    if (['xhr', 'script'].includes(request.resourceType())) {
      calls.add(request);
    }
  });
  page.on('requestfinished', request => calls.delete(request));
  page.on('requestfailed', request => calls.delete(request));
  return {
    forget: () => calls.clear(),
    async settle() {
      const start = Date.now();
      while (!(await page.evaluate(isStill, wording)) || calls.size > 0) {
        assert.ok(
          Date.now() - start < PATIENCE,
          `never at rest ${[...calls].map(call => call.url())}`,
        );
      }
    },
  };
}

/** One browser's worth of people. `show(visit)` gives `{page, settle}` on that screen. */
export function createVisitor({world, language, openPage}) {
  const {t} = textsOf(language);
  const tabs = new Map();
  let last;

  async function tabOf(person) {
    if (!tabs.has(person)) {
      const page = await openPage({
        path: '/api/health',
        viewport: 'desk',
        zone: 'America/Argentina/Buenos_Aires',
        language,
        camera: 'allowed',
        reducedMotion: 'reduce',
      });
      if (person) {
        const {email, password = PASSWORD} = person;
        await page.request.post('/api/auth/login', {
          data: {email, password, useCookie: true},
        });
      }
      tabs.set(person, {
        page,
        ...watchCalls(page, {language, loading: t('common.loading')}),
      });
    }
    return tabs.get(person);
  }

  return async function show(visit, viewport) {
    const {isConsole} = DECLARED.get(visit.screen);
    const {as = isConsole ? 'organiser' : 'visitor', open} = visit;
    // A camera or a 3D hall would go on drawing behind the other screens.
    if (await last?.page.locator('video, iframe').count()) {
      await last.page.goto('about:blank');
      last.running = false;
    }
    const tab = await tabOf(world[as] ?? as);
    const {page, settle, forget} = tab;
    last = tab;
    const address = addressOf(visit, world.show.id);
    await page.setViewportSize(viewport);
    // Loading takes most of the time, so a page that nothing was opened on is used again.
    const client = isConsole ? 'console' : !visit.outsideEvent && 'app';
    if (client && client === tab.running && !open) {
      await page.evaluate(follow, address);
    } else {
      await page.goto('about:blank');
      forget();
      await page.goto(address);
    }
    tab.running = !open && client;
    await settle();
    const pathOf = url => new URL(url, page.url()).pathname.replace(/\/$/, '');
    assert.equal(pathOf(page.url()), pathOf(address));
    await open?.(page, t);
    await settle();
    for (const key of ['common.screenFailed', 'errors.not_found']) {
      assert.equal(await page.getByText(t(key)).count(), 0, t(key));
    }
    return {page, settle};
  };
}
