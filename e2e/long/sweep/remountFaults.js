const STATEFUL = 'input, textarea, video, [aria-modal=true]';

/** Runs in the page. */
const namesOfLost = elements =>
  elements
    .filter(element => !element.isConnected)
    .map(
      element => `lost on resizing: ${element.ariaLabel ?? element.tagName}`,
    );

/** Lists each field, player and sheet that `resize()` removes or replaces, and so empties. */
export async function remountFaults(page, resize) {
  const before = await page.evaluateHandle(
    selector =>
      [...document.querySelectorAll(selector)].filter(element =>
        element.checkVisibility(),
      ),
    STATEFUL,
  );
  await resize();
  return before.evaluate(namesOfLost);
}
