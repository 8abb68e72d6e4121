import assert from 'node:assert/strict';
import {fileURLToPath} from 'node:url';
import {AxeBuilder} from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits until `text` can be seen. Screens lower in the stack stay in the page, hidden. */
export const see = (scope, text) =>
  scope.getByText(text).filter({visible: true}).first().waitFor();

/** Waits until `text` can no longer be seen. */
export const seeNo = (scope, text) =>
  scope
    .getByText(text)
    .filter({visible: true})
    .first()
    .waitFor({state: 'detached'});

/** Waits for fonts, for the pictures on their way and for transitions that have an end. */
const settle = page =>
  page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images]
        .filter(image => image.loading !== 'lazy')
        .map(image => image.decode()),
      ...document
        .getAnimations()
        .filter(({effect}) => effect.getTiming().iterations !== Infinity)
        .map(animation => animation.finished),
    ]),
  );

/** Fails with each breach of WCAG 2.2 AA that axe finds on the page as it is now. */
export async function assertAccessible(page) {
  await settle(page);
  const {violations} = await new AxeBuilder({page}).withTags(WCAG_AA).analyze();
  const breaches = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  assert.equal(breaches.length, 0, `${page.url()}\n${breaches.join('\n\n')}`);
}

/** Writes e2e/shots/<name>.png. `options` are Playwright's. */
export async function screenshot(page, name, options = {}) {
  await settle(page);
  await page.screenshot({
    path: fileURLToPath(new URL(`../shots/${name}.png`, import.meta.url)),
    ...options,
  });
}
