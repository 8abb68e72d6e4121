export const isHexColour = text => /^#[\da-f]{6}$/i.test(text);

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(colour.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(first, second) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** White or black. On any colour, the better of the two has a contrast above 4.5. */
export const readableTextOn = ground =>
  contrast(ground, WHITE) >= contrast(ground, BLACK) ? WHITE : BLACK;
