// Draws a frame only when asked. A headset brings its own clock, which then takes over.

/** A slow frame moves things no further than this many seconds would. */
const LONGEST_STEP = 0.25;

/** `draw(seconds)` gives true if it needs another frame. */
export function createFrames(renderer, draw) {
  let isRequested = false;
  let drawnAt;

  function run(now) {
    isRequested = false;
    if (renderer.xr.isPresenting || renderer.getContext().isContextLost()) {
      return;
    }
    const seconds = Math.min(
      (now - (drawnAt ?? now - 16)) / 1000,
      LONGEST_STEP,
    );
    drawnAt = draw(seconds) ? now : undefined;
    if (drawnAt) {
      request();
    }
  }

  function request() {
    renderer.domElement.setAttribute('aria-busy', 'true');
    if (!isRequested) {
      isRequested = true;
      requestAnimationFrame(run);
    }
  }
  return request;
}
