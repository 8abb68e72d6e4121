// The board that a visitor in VR reads and presses: a stand's details, or the help at the start.
import {Mesh, MeshBasicMaterial, PlaneGeometry, Vector3} from 'three';
import {readableTextOn} from '@exhibition/rules/colours';
import {
  INK,
  contain,
  cover,
  createPen,
  fill,
  segments,
  setFont,
  textureOf,
  write,
} from '../canvas.js';

const [WIDTH, HEIGHT] = [1024, 768];
const METRES = 1.3;
const DISTANCE = 1.5;
const BELOW_EYES = 0.15;
const EDGE = 40;
const LINES = 6;
const PRODUCTS = 4;

/** Each is `[x, y, width, height]` on the panel. */
const BUTTONS = {
  save: [40, 664, 240, 72],
  open: [296, 664, 300, 72],
  more: [612, 664, 140, 72],
  close: [768, 664, 216, 72],
  exit: [40, 664, 400, 72],
};

/** Where a button is from the eye that opened the panel: metres to the right, up and ahead. */
export function buttonOffset(name) {
  const [x, y, width, height] = BUTTONS[name];
  const perPixel = METRES / WIDTH;
  return {
    right: (x + width / 2 - WIDTH / 2) * perPixel,
    up: (HEIGHT / 2 - y - height / 2) * perPixel - BELOW_EYES,
    ahead: DISTANCE,
  };
}

/** Breaks between words, or anywhere in a word that is longer than the line. */
function wrap(pen, text, width) {
  const fits = line => pen.measureText(line.trimEnd()).width <= width;
  return text.split(/\n+/).flatMap(passage => {
    const lines = [''];
    const pieces = segments(passage, 'word').flatMap(word =>
      fits(word) ? word : segments(word, 'grapheme'),
    );
    for (const piece of pieces) {
      if (fits(lines.at(-1) + piece) || /^\p{Po}$/u.test(piece)) {
        lines[lines.length - 1] += piece;
      } else {
        lines.push(piece);
      }
    }
    return lines;
  });
}

/** Writes one page of the text, and gives the number of pages. */
function paragraph(pen, text, {page, size, lines: most}) {
  setFont(pen, text, {size, weight: 400});
  const lines = wrap(pen, text, WIDTH - 2 * EDGE);
  Object.assign(pen, {
    fillStyle: INK.text,
    textAlign: 'start',
    textBaseline: 'middle',
  });
  const x = pen.direction === 'rtl' ? WIDTH - EDGE : EDGE;
  lines
    .slice(page * most, (page + 1) * most)
    .forEach((line, n) => pen.fillText(line, x, 168 + n * size * 1.36));
  return Math.ceil(lines.length / most);
}

const productsOn = ({details, page}) =>
  (details?.products ?? []).slice(page * PRODUCTS, (page + 1) * PRODUCTS);

const thumb = url => ({url, size: 'thumb'});

export function createPanel(pictures, view) {
  const pen = createPen(WIDTH, HEIGHT);
  const map = textureOf(pen, {anisotropy: 4});
  const mesh = new Mesh(
    new PlaneGeometry(METRES, (METRES * HEIGHT) / WIDTH),
    // Over everything, so that no booth can swallow it.
    new MeshBasicMaterial({map, transparent: true, depthTest: false}),
  );
  Object.assign(mesh, {visible: false, renderOrder: 4});
  let shown = {};
  let labels = {};
  let painted;

  const picturesOf = content =>
    [
      content.stand?.logoUrl,
      ...productsOn(content).map(each => each.imageUrl),
    ].map(thumb);

  function paintStand([logo, ...images]) {
    const {stand, details, page} = shown;
    const {texts} = view;
    fill(pen, stand.colorPrimary, 0, 0, WIDTH, 128);
    if (logo) {
      fill(pen, INK.white, EDGE, 16, 96, 96);
      contain(pen, logo, [EDGE + 4, 20, 88, 88]);
    }
    write(pen, stand.companyName, [WIDTH / 2, 66, 700], {
      size: 52,
      colour: readableTextOn(stand.colorPrimary),
    });
    const text = details ? (details.description ?? '') : texts.loading;
    const textPages = paragraph(pen, text, {page, size: 29, lines: LINES});
    productsOn(shown).forEach(({name}, n) => {
      const x = EDGE + n * 240;
      fill(pen, INK.tint, x, 400, 224, 180);
      if (images[n]) {
        cover(pen, images[n], [x, 400, 224, 180]);
      }
      write(pen, name, [x + 112, 602, 224], {
        size: 24,
        least: 19,
        colour: INK.text,
      });
    });
    write(pen, details?.notice ?? '', [WIDTH / 2, 640, 940], {
      size: 24,
      colour: '#C62828',
    });
    shown.pages = Math.max(
      textPages,
      Math.ceil((details?.products?.length ?? 0) / PRODUCTS),
    );
    return {
      ...(details && {save: details.saved ? texts.saved : texts.save}),
      open: texts.open,
      ...(shown.pages > 1 && {more: `${page + 1}/${shown.pages} ›`}),
      close: texts.close,
    };
  }

  function paintHelp() {
    const {label, help, exit, close} = view.texts;
    fill(pen, INK.navy, 0, 0, WIDTH, 128);
    write(pen, label, [WIDTH / 2, 66, 900], {size: 52, colour: INK.white});
    pen.translate(0, 30);
    paragraph(pen, help, {page: 0, size: 40, lines: 8});
    pen.translate(0, -30);
    return {exit, close};
  }

  function paint(images, pointedAt) {
    pen.reset();
    pen.roundRect(0, 0, WIDTH, HEIGHT, 32);
    pen.clip();
    fill(pen, INK.white, 0, 0, WIDTH, HEIGHT);
    labels = shown.stand ? paintStand(images) : paintHelp();
    for (const [name, label] of Object.entries(labels)) {
      const [x, y, width, height] = BUTTONS[name];
      const isMain = name === 'open';
      const [ground, colour] =
        name === pointedAt
          ? [INK.gold, INK.text]
          : isMain
            ? [INK.navy, INK.white]
            : [INK.tint, INK.text];
      pen.fillStyle = ground;
      pen.beginPath();
      pen.roundRect(x, y, width, height, height / 2);
      pen.fill();
      write(pen, label, [x + width / 2, y + height / 2 + 2, width - 32], {
        size: 30,
        colour,
      });
    }
    map.needsUpdate = true;
  }

  return {
    mesh,
    stand: () => shown.stand,
    details: () => shown.details,

    /** Opens at reading distance, on the level line from `eye` along `heading`. */
    open(stand, eye, heading) {
      shown = {stand, page: 0};
      painted = undefined;
      const ahead = new Vector3(heading.x, 0, heading.z).setLength(DISTANCE);
      mesh.position.copy(eye).add(ahead);
      mesh.lookAt(eye);
      mesh.position.y -= BELOW_EYES;
      mesh.updateMatrixWorld();
      mesh.visible = true;
    },

    close() {
      shown = {};
      mesh.visible = false;
    },

    fillIn(details) {
      shown.details = details;
      painted = undefined;
    },

    turnPage() {
      shown.page = (shown.page + 1) % shown.pages;
    },

    /** `{point, button?}` where the raycaster's ray meets the panel, if it does. */
    pick(raycaster) {
      const [hit] = mesh.visible ? raycaster.intersectObject(mesh) : [];
      const isUnder = ([x, y, width, height]) =>
        Math.abs(hit.uv.x * WIDTH - x - width / 2) < width / 2 + 8 &&
        Math.abs((1 - hit.uv.y) * HEIGHT - y - height / 2) < height / 2 + 16;
      return (
        hit && {
          point: hit.point,
          button: Object.keys(labels).find(name => isUnder(BUTTONS[name])),
        }
      );
    },

    /** Repaints if anything on it has changed, and gives the pictures that it needs. */
    update(pointedAt) {
      if (!mesh.visible) {
        return [];
      }
      const needed = picturesOf(shown);
      const images = needed.map(pictures.get);
      const state = [pointedAt, shown.page, images.map(Boolean)].join();
      if (state !== painted) {
        painted = state;
        paint(images, pointedAt);
      }
      return needed;
    },
  };
}
