const WHITE = '#ffffff';
const NIGHT = '#10142a';

/** The red, green and blue of `#rrggbb`, each 0-255. */
export const channels = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

function mix(from, to, share) {
  const target = channels(to);
  const digits = channels(from).map((value, index) =>
    Math.round(value + (target[index] - value) * share)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

/** Flat colours: shades of the stand's two, then materials that are the same for everyone. */
export const coloursOf = ({colorPrimary, colorSecondary}) => ({
  main: colorPrimary,
  mainLight: mix(colorPrimary, WHITE, 0.25),
  mainSoft: mix(colorPrimary, WHITE, 0.58),
  mainPale: mix(colorPrimary, WHITE, 0.82),
  mainDark: mix(colorPrimary, NIGHT, 0.3),
  mainDeep: mix(colorPrimary, NIGHT, 0.6),
  accent: colorSecondary,
  accentLight: mix(colorSecondary, WHITE, 0.45),
  accentPale: mix(colorSecondary, WHITE, 0.75),
  accentDark: mix(colorSecondary, '#4a2408', 0.28),
  white: WHITE,
  cream: '#fff5e4',
  grey: '#98a3b3',
  ink: '#252b38',
  woodLight: '#e0ac6e',
  woodDark: '#96602f',
  leaf: '#4a9f5c',
  leafLight: '#a5d68a',
  leafDark: '#2b7347',
  lamplight: '#fff1b8',
  water: '#54b4e8',
  red: '#e5483b',
});

const stops = colours =>
  colours
    .map((entry, index) => {
      const [colour, opacity = 1] = [entry].flat();
      return `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}" stop-opacity="${opacity}"/>`;
    })
    .join('');

const linear = (direction, colours) => id =>
  `<linearGradient id="${id}" ${direction}>${stops(colours)}</linearGradient>`;
const lit = (...colours) => linear('x2="1" y2="0.8"', colours);
const falling = (...colours) => linear('x2="0" y2="1"', colours);
const radial =
  (...colours) =>
  id =>
    `<radialGradient id="${id}">${stops(colours)}</radialGradient>`;

// Light comes from the top left. Gradients do the work of blur filters, which are slow.
const gradientsOf = colours => ({
  mainLit: lit(mix(colours.main, WHITE, 0.14), colours.main, colours.mainDark),
  accentLit: lit(
    mix(colours.accent, WHITE, 0.25),
    colours.accent,
    mix(colours.accent, colours.accentDark, 0.6),
  ),
  shell: lit(WHITE, '#f7f8fb', '#d3d9e3'),
  steel: lit('#f1f4f8', '#c3cbd7', '#8d98a9'),
  iron: lit('#4a5366', '#1d222e'),
  wood: lit('#e9bd84', '#c58a4c'),
  glass: lit('#eefaff', '#a9d6ec'),
  foliage: lit('#7cc46d', '#35894f'),
  daySky: falling('#9fd3f2', '#e2f3fa', colours.accentPale),
  eveningSky: falling(colours.accent, colours.accentLight, colours.cream),
  nightSky: falling(colours.mainDeep, colours.main, colours.mainSoft),
  beam: falling([colours.lamplight, 0.8], [colours.lamplight, 0]),
  glow: radial(['#fff6cf', 0.95], ['#ffe08a', 0.4], ['#ffe08a', 0]),
  shadow: radial([NIGHT, 0.34], [NIGHT, 0.2], [NIGHT, 0]),
});

/** What each `{name}` in a drawing stands for, and the gradient definitions that they need. */
export function paintsOf(stand) {
  const colours = coloursOf(stand);
  const gradients = Object.entries(gradientsOf(colours));
  const references = gradients.map(([id]) => [id, `url(#${id})`]);
  return {
    paints: {...colours, ...Object.fromEntries(references)},
    definitions: gradients.map(([id, define]) => define(id)).join(''),
  };
}
