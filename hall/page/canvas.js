// Drawing on canvases, which is the only place where anyone's text goes.
import {CanvasTexture} from 'three';

export const INK = {
  navy: '#2C3D5B',
  text: '#1E2B4F',
  quiet: '#5A6478',
  tint: '#E7F0FF',
  white: '#FFFFFF',
  gold: '#FFD700',
};

const FAMILY = '"Noto Sans", system-ui, Roboto, Arial, sans-serif';
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

export function createPen(width, height) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  // Keeps the pixels in main memory, from where they are uploaded.
  return canvas.getContext('2d', {willReadFrequently: true});
}

/** Colours pass through the page unconverted, so textures declare no colour space. */
export const textureOf = (pen, options) =>
  Object.assign(new CanvasTexture(pen.canvas), options);

export function fill(pen, colour, ...box) {
  pen.fillStyle = colour;
  pen.fillRect(...box);
}

export function gradient(pen, line, colours) {
  const paint = pen.createLinearGradient(...line);
  colours.forEach((colour, n) =>
    paint.addColorStop(n / (colours.length - 1), colour),
  );
  return paint;
}

export const segments = (text, granularity) =>
  Array.from(
    new Intl.Segmenter(undefined, {granularity}).segment(text),
    ({segment}) => segment,
  );

export function setFont(pen, text, {size, weight = 700}) {
  pen.font = `${weight} ${size}px ${FAMILY}`;
  pen.direction = STARTS_RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr';
}

/** One line, centred on `y`. It shrinks to `least` to fit `width`, and is cut short after that. */
export function write(pen, text, [x, y, width], style) {
  const {size, least = size * 0.5, colour, align = 'center'} = style;
  const widthOf = line => pen.measureText(line).width;
  setFont(pen, text, style);
  const fitting = Math.floor((size * width) / widthOf(text));
  setFont(pen, text, {
    ...style,
    size: Math.max(least, Math.min(size, fitting)),
  });
  let line = text;
  if (widthOf(line) > width) {
    const letters = segments(text, 'grapheme');
    while (letters.length > 0 && widthOf(line) > width) {
      letters.pop();
      line = `${letters.join('')}…`;
    }
  }
  Object.assign(pen, {
    fillStyle: colour,
    textAlign: align,
    textBaseline: 'middle',
  });
  pen.fillText(line, x, y);
}

/** Fills the box with the middle of the picture. */
export function cover(pen, image, [x, y, width, height]) {
  const scale = Math.min(image.width / width, image.height / height);
  const [across, down] = [width * scale, height * scale];
  const [left, top] = [(image.width - across) / 2, (image.height - down) / 2];
  pen.drawImage(image, left, top, across, down, x, y, width, height);
}

/** Shows the whole picture in the middle of the box. */
export function contain(pen, image, [x, y, width, height]) {
  const scale = Math.min(width / image.width, height / image.height);
  const [across, down] = [image.width * scale, image.height * scale];
  const [left, top] = [x + (width - across) / 2, y + (height - down) / 2];
  pen.drawImage(image, left, top, across, down);
}
