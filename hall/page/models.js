// Reads a model into one geometry for each level of detail, whatever its number of materials.
import {
  DataTexture,
  BufferAttribute,
  BufferGeometry,
  LinearFilter,
  PlaneGeometry,
} from 'three';
import {GLTFLoader} from 'three/addons/loaders/GLTFLoader.js';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {BRIGHTEST, LEVELS, REST_AREA} from '../dimensions.js';
import {GRAINS, PAINTS} from './boothMaterial.js';
import {PARTS, SHEET} from './sheet.js';

const FILES = new Map(
  Array.from(document.querySelectorAll('link[data-model]'), link => [
    link.dataset.model,
    link.href,
  ]),
);

/** As the build listed them. Importing the rules' list would bring their validator into the page. */
export const TEMPLATES = [...FILES.keys()].filter(name => name !== REST_AREA);

/** Sheet pixels left out at a picture's edge, where its neighbour would bleed in. */
const BLEED = 5;

function partOf(geometry, tint, {paint, grain, glows, picture}) {
  const {position, uv, uv1} = geometry.attributes;
  const [x, y, width, height] = PARTS[picture] ?? [];
  const onSheet = n => [
    (x + BLEED + uv1.getX(n) * (width - 2 * BLEED)) / SHEET.width,
    (y + BLEED + uv1.getY(n) * (height - 2 * BLEED)) / SHEET.height,
  ];
  const finish = [
    PAINTS.indexOf(paint),
    GRAINS.indexOf(grain),
    glows ? 1 : 0,
    picture ? 1 : 0,
  ];
  function attribute(size, valueOf) {
    const values = new Float32Array(position.count * size);
    for (let n = 0; n < position.count; n++) {
      values.set(valueOf(n), n * size);
    }
    return new BufferAttribute(values, size);
  }
  return new BufferGeometry()
    .setIndex(geometry.index)
    .setAttribute(
      'position',
      attribute(3, n => [position.getX(n), position.getY(n), position.getZ(n)]),
    )
    .setAttribute(
      'uv',
      attribute(2, n => [uv.getX(n), uv.getY(n)]),
    )
    .setAttribute('sheetUv', attribute(2, picture ? onSheet : () => [0, 0]))
    .setAttribute(
      'tint',
      attribute(3, () => tint),
    )
    .setAttribute(
      'finish',
      attribute(4, () => finish),
    );
}

/** The model's `{levels, lightMap}`. */
export async function loadModel(name) {
  const {scenes} = await new GLTFLoader().loadAsync(FILES.get(name));
  let lightMap;
  const levels = LEVELS.map(level => {
    const parts = [];
    scenes
      .find(scene => scene.name === level)
      .traverse(({geometry, material}) => {
        if (geometry) {
          const tint = [...material.color.clone().convertLinearToSRGB()];
          parts.push(partOf(geometry, tint, material.userData));
          lightMap = material.aoMap;
        }
      });
    return mergeGeometries(parts);
  });
  Object.assign(lightMap, {generateMipmaps: false, minFilter: LinearFilter});
  return {levels, lightMap};
}

const CARD = [
  {size: [5.2, 3], at: [0, 1.5, 0], paint: 'primary'},
  {size: [5.2, 0.2], at: [0, 0.1, 0.02], paint: 'secondary'},
  {size: [4.8, 0.6], at: [0, 2.5, 0.02], paint: 'primary', picture: 'name'},
  {size: [1.5, 1.5], at: [-1.6, 1.25, 0.02], picture: 'logo'},
  {
    size: [3, 1.5],
    at: [0.85, 1.25, 0.02],
    paint: 'secondary',
    picture: 'banner',
  },
];

/** The two-sided card that stands in for a model that failed. It needs no file. */
export function flatCard() {
  const parts = [0, Math.PI].flatMap(turn =>
    CARD.map(({size, at, ...finish}) => {
      const plane = new PlaneGeometry(...size).translate(...at).rotateY(turn);
      const topDown = new BufferAttribute(
        Float32Array.of(0, 0, 1, 0, 0, 1, 1, 1),
        2,
      );
      return partOf(plane.setAttribute('uv1', topDown), [1, 1, 1], finish);
    }),
  );
  const lightMap = new DataTexture(new Uint8Array(4).fill(235 / BRIGHTEST));
  lightMap.needsUpdate = true;
  const card = mergeGeometries(parts);
  return {levels: LEVELS.map(() => card), lightMap};
}
