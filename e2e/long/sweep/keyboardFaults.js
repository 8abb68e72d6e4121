/** Runs in the page: notes what can be pressed, and ticks it off as it takes the focus. */
function watchControls() {
  const scope =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const hasHand = element => getComputedStyle(element).cursor === 'pointer';
  const isControl = element =>
    element.matches('input, textarea, a[href], button, [data-tappable]') ||
    (hasHand(element) && !hasHand(element.parentElement));
  window.unreached = new Set(
    [...scope.querySelectorAll('*')].filter(
      element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest(
          '[aria-hidden=true], [aria-disabled=true], :disabled',
        ) &&
        isControl(element),
    ),
  );
  window.unreached.delete(document.activeElement);
  document.addEventListener('focusin', ({target}) =>
    window.unreached.delete(target),
  );
  return window.unreached.size;
}

const namesOfUnreached = () =>
  [...window.unreached]
    .filter(element => element.isConnected)
    .map(
      element => element.ariaLabel || element.textContent || element.outerHTML,
    );

// A date field has a stop for each of its parts, and scrolling areas have one too.
const STOPS_EACH = 4;

/** Lists each control that the Tab key does not reach. */
export async function keyboardFaults(page) {
  const controls = await page.evaluate(watchControls);
  let unreached = [];
  for (let round = 0; round < STOPS_EACH; round++) {
    for (let press = 0; press <= controls; press++) {
      await page.keyboard.press('Tab');
    }
    unreached = await page.evaluate(namesOfUnreached);
    if (unreached.length === 0) {
      break;
    }
  }
  return unreached.map(name => `not reached by keyboard: ${name.slice(0, 60)}`);
}
