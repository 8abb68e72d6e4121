// The sample show's pictures. Each .svg file here is a template whose `{name}` paints come from
// paints.js and whose `#name` shapes come from parts.svg. A product is drawn on a 200 x 200 grid
// and stands on y = 170; a scene is 400 x 200, with the same ground line and a free middle.
import {readFileSync} from 'node:fs';
import {paintsOf} from './paints.js';

const drawing = name =>
  readFileSync(new URL(`${name}.svg`, import.meta.url), 'utf8').replace(
    /<\/?svg[^>]*>/g,
    '',
  );

function picture(stand, {width, height, scale}, shapes) {
  const {paints, definitions} = paintsOf(stand);
  const template = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>${definitions}${drawing('parts')}</defs>
    <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
  return template.replace(/\{(\w+)\}/g, (_, name) => paints[name]);
}

export const logoSvg = stand =>
  picture(
    stand,
    {width: 512, height: 512, scale: 5.12},
    drawing(`logos/${stand.key}`),
  );

/** The stand's first product in its scene, inside the middle square so that a crop keeps it. */
export const bannerSvg = stand =>
  picture(
    stand,
    {width: 1600, height: 800, scale: 4},
    `${drawing(`scenes/${stand.scene}`)}
    <g transform="translate(105 10) scale(0.95)">${drawing(`products/${stand.products[0].drawing}`)}</g>`,
  );

// Neighbouring products take turns with these. Lamps need dusk behind them to be seen to shine.
const DAY_BACKDROPS = ['disc', 'arch', 'window'];

export function productSvg(stand, product) {
  const position = stand.products.findIndex(({name}) => name === product.name);
  const backdrop =
    stand.category === 'lighting'
      ? 'dusk'
      : DAY_BACKDROPS[position % DAY_BACKDROPS.length];
  return picture(
    stand,
    {width: 800, height: 800, scale: 4},
    drawing(`backdrops/${backdrop}`) + drawing(`products/${product.drawing}`),
  );
}
