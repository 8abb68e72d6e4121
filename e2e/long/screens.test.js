// Every screen of the client and the console. An area lists its own in screens/<area>.js, and
// SCREENS=chat,cards keeps to some areas. The pictures go to e2e/shots/screens/.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, before, test} from 'node:test';
import {launchServer} from '../../server/testing/server.js';
import {VIEWPORTS} from '../support/browser.js';
import {assertAccessible, browse, screenshot} from '../support/index.js';
import {DECLARED} from './sweep/declared.js';
import {keyboardFaults} from './sweep/keyboardFaults.js';
import {remountFaults} from './sweep/remountFaults.js';
import {textFaults} from './sweep/textFaults.js';
import {createVisitor, textsOf} from './sweep/visitor.js';
import {createWorld} from './sweep/world.js';

// The longest words, the other direction, and text without spaces.
const LANGUAGES = (process.env.SCREEN_LANGUAGES ?? 'de,ar,ja').split(',');
const WIDTHS = {narrow: {width: 320, height: 720}, desk: VIEWPORTS.desk};
const BROWSERS = 3;

const AREAS =
  process.env.SCREENS?.split(',') ??
  fs
    .readdirSync(new URL('screens', import.meta.url))
    .map(file => file.replace(/\.js$/, ''));

let world;
const visits = [];

before(async () => {
  world = await createWorld(await launchServer());
  for (const area of AREAS) {
    const {default: visitsOf} = await import(`./screens/${area}.js`);
    visits.push(...(await visitsOf(world)));
  }
});

after(() => world.server.close());

const nameOf = ({screen, as, state}) =>
  [screen.replace('/', '-'), typeof as === 'string' && as, state]
    .filter(Boolean)
    .join('-');

/** Fails with all that `inspect(visit, show)` finds on any screen in `language`. */
async function sweep(language, inspect) {
  // The language follows the account.
  const people = [world.visitor, world.staff, world.organiser];
  for (const person of new Set([...people, ...visits.map(({as}) => as)])) {
    await person?.must?.('PATCH', '/me', {locale: language});
  }
  const waiting = [...visits];
  const faults = [];
  await browse(`screens ${language}`, world.server.origin, ({openPage}) =>
    Promise.all(
      Array.from({length: BROWSERS}, async () => {
        const show = createVisitor({world, language, openPage});
        for (let visit = waiting.shift(); visit; visit = waiting.shift()) {
          const name = nameOf(visit);
          const found = await inspect(visit, show).catch(error => [
            error.message,
          ]);
          faults.push(...found.map(fault => `${name}: ${fault}`));
        }
      }),
    ),
  );
  assert.ok(faults.length === 0, `\n${faults.sort().join('\n')}`);
}

if (!process.env.SCREENS) {
  test('every declared screen has joined', () => {
    const joined = new Set(visits.map(({screen}) => screen));
    assert.deepEqual(joined, new Set(DECLARED.keys()));
  });
}

for (const language of LANGUAGES) {
  test(`no text is clipped, and resizing loses nothing, in ${language}`, () => {
    const {ownTexts} = textsOf(language);
    return sweep(language, async (visit, show) => {
      const {page, settle} = await show(visit, WIDTHS.desk);
      const faults = [];
      for (const width of ['desk', 'narrow']) {
        const lost = await remountFaults(page, async () => {
          await page.setViewportSize(WIDTHS[width]);
          await settle();
        });
        await screenshot(page, `screens/${language}-${width}-${nameOf(visit)}`);
        const found = await page.evaluate(textFaults, {
          ownTexts,
          wholeWords: true,
        });
        faults.push(...[...lost, ...found].map(fault => `${width}, ${fault}`));
      }
      return faults;
    });
  });
}

test('every screen passes axe, and works by keyboard and at 200% text', () => {
  const {ownTexts} = textsOf('en');
  return sweep('en', async (visit, show) => {
    const {page, settle} = await show(visit, WIDTHS.desk);
    const breaches = () =>
      assertAccessible(page).then(
        () => [],
        error => [error.message],
      );
    const faults = [...(await breaches()), ...(await keyboardFaults(page))];
    if (!DECLARED.get(visit.screen).isConsole) {
      await page.setViewportSize(VIEWPORTS.phone);
      await settle();
      faults.push(...(await breaches()));
    }
    // As the browser's own setting for the size of text does.
    const large = await page.addStyleTag({content: 'html {font-size: 200%}'});
    await settle();
    await screenshot(page, `screens/large-${nameOf(visit)}`);
    const found = await page.evaluate(textFaults, {ownTexts});
    await large.evaluate(style => style.remove());
    return [...faults, ...found.map(fault => `200%, ${fault}`)];
  });
});
