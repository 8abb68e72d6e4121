// A stand's sheet: its banner, logo, name and products on one tile, which its booth is papered with.
import {readableTextOn} from '@exhibition/rules/colours';
import {
  INK,
  contain,
  cover,
  fill,
  gradient,
  segments,
  write,
} from './canvas.js';

export const SHEET = {width: 1024, height: 640};

export const PARTS = {
  banner: [0, 0, 640, 320],
  logo: [672, 0, 320, 320],
  name: [0, 320, 896, 112],
  product1: [0, 432, 208, 208],
  product2: [224, 432, 208, 208],
  product3: [448, 432, 208, 208],
};

/** Logo, banner and three products. From afar the products are left out. */
export const picturesOf = (stand, isNear) => [
  {url: stand.logoUrl, size: isNear ? 'full' : 'thumb'},
  {url: stand.bannerUrl, size: 'thumb'},
  ...[0, 1, 2].map(n => ({
    url: isNear ? stand.productImages?.[n] : undefined,
    size: 'thumb',
  })),
];

/** Rings in the stand's colours, for a place that has no picture. */
function pattern(pen, {colorPrimary, colorSecondary}, box) {
  const [x, y, width, height] = box;
  pen.save();
  pen.beginPath();
  pen.rect(...box);
  pen.clip();
  fill(pen, colorPrimary, ...box);
  const sheen = gradient(
    pen,
    [x, y, x + width, y + height],
    ['#FFFFFF30', '#00000030'],
  );
  fill(pen, sheen, ...box);
  pen.fillStyle = colorSecondary;
  [0.75, 0.52, 0.3].forEach((radius, n) => {
    pen.globalAlpha = [0.18, 0.35, 1][n];
    pen.beginPath();
    pen.arc(x + width, y + height, radius * height, 0, 2 * Math.PI);
    pen.fill();
  });
  pen.restore();
}

function paintLogo(pen, stand, image) {
  const [x, y, side] = PARTS.logo;
  fill(pen, INK.white, x - 16, y, side + 48, side);
  if (image) {
    contain(pen, image, [x + 20, y + 20, side - 40, side - 40]);
  } else if (image === null) {
    const [initial = ''] = segments(stand.companyName.trim(), 'grapheme');
    const middle = [x + side / 2, y + side / 2];
    pen.fillStyle = stand.colorPrimary;
    pen.beginPath();
    pen.arc(...middle, side * 0.4, 0, 2 * Math.PI);
    pen.fill();
    write(pen, initial.toUpperCase(), [...middle, side * 0.6], {
      size: side * 0.45,
      colour: readableTextOn(stand.colorPrimary),
    });
  }
}

/** `images` match `picturesOf`: null where there is none, undefined where one is on its way. */
export function paintSheet(pen, stand, [logo, banner, ...products]) {
  const {companyName, colorPrimary} = stand;
  const colour = readableTextOn(colorPrimary);
  const scale = pen.canvas.width / SHEET.width;
  pen.scale(scale, scale);
  pen.imageSmoothingQuality = 'medium';
  fill(pen, colorPrimary, 0, 0, SHEET.width, SHEET.height);
  paintLogo(pen, stand, logo);

  if (banner) {
    cover(pen, banner, PARTS.banner);
  } else {
    pattern(pen, stand, PARTS.banner);
  }
  if (banner === null) {
    write(pen, companyName, [320, 130, 560], {size: 64, least: 24, colour});
  }

  const [x, y, width, height] = PARTS.name;
  write(pen, companyName, [x + width / 2, y + height / 2 + 3, width - 40], {
    size: 72,
    colour,
  });

  products.forEach((image, n) => {
    const box = PARTS[`product${n + 1}`];
    if (image) {
      cover(pen, image, box);
    } else {
      pattern(pen, stand, box);
    }
  });
}
