const fontFamily = '"Noto Sans", system-ui, sans-serif';

/** The browser picks the file for each script: see web/fonts/fonts.css. */
export const fontFor = (script, weight) => ({
  fontFamily,
  fontWeight: String(weight),
});

/** In rem, so that text follows the size that is set in the browser, up to `mostScale` times. */
export const textLength = (points, mostScale) =>
  `min(${points / 16}rem, ${points * mostScale}px)`;
