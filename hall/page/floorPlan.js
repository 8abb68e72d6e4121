// Where things stand, in metres. Rows run away from the entrance towards -z, each behind its own
// aisle. Columns come in blocks of two, with a walkway between blocks.
import {Box3, MathUtils, Vector3} from 'three';
import {BOOTH} from '../dimensions.js';

const GAP = 0.5;
export const WALKWAY = 4;
export const AISLE = 6.5;
export const BLOCK = 2 * BOOTH.width + GAP;
export const PITCH = {x: BLOCK + WALKWAY, z: BOOTH.depth + AISLE};

const FOYER = 22;
const MARGIN = 7;
const ELBOW_ROOM = 0.4;
const BOOTH_HEIGHTS = [3.3, 3.8, 4.8, 4.6, 3.6, 4.9];
const REST_HEIGHT = 1.2;

export const cellCentre = ({gridX, gridY}) => ({
  x:
    Math.floor(gridX / 2) * PITCH.x +
    (gridX % 2) * (BOOTH.width + GAP) +
    BOOTH.width / 2,
  z: -gridY * PITCH.z - BOOTH.depth / 2,
});

/** A booth's ground, or a rest area's when it has no `stand`. */
function plotAt({x, z}, stand) {
  const height = stand ? BOOTH_HEIGHTS[stand.template - 1] : REST_HEIGHT;
  const box = new Box3().setFromCenterAndSize(
    new Vector3(x, height / 2, z),
    new Vector3(BOOTH.width, height, BOOTH.depth),
  );
  return {x, z, stand, box};
}

const extentOf = values => [Math.min(...values), Math.max(...values)];

/** The hall is built around the stands that there are, however large the organiser's grid is. */
export function planFloor(stands, {isFurnished = true} = {}) {
  const cells = stands.length > 0 ? stands : [{gridX: 0, gridY: 0}];
  const blocks = extentOf(cells.map(({gridX}) => Math.floor(gridX / 2)));
  const rows = extentOf(cells.map(({gridY}) => gridY));
  const front = -rows[0] * PITCH.z;
  const bounds = {
    left: blocks[0] * PITCH.x - MARGIN,
    right: blocks[1] * PITCH.x + BLOCK + MARGIN,
    back: -rows[1] * PITCH.z - BOOTH.depth - MARGIN,
    front: front + FOYER,
  };
  const hasWalkway = blocks[1] > blocks[0];
  const doorX = hasWalkway
    ? Math.ceil((blocks[0] + blocks[1]) / 2) * PITCH.x - WALKWAY / 2
    : blocks[0] * PITCH.x + BLOCK / 2;

  const byCell = new Map();
  const keyOf = ({gridX, gridY}) => `${gridX} ${gridY}`;
  for (const stand of stands) {
    byCell.set(keyOf(stand), plotAt(cellCentre(stand), stand));
  }
  const foyer = [];
  if (isFurnished) {
    for (const {gridX, gridY} of stands) {
      const neighbour = {gridX: gridX + (gridX % 2 ? -1 : 1), gridY};
      if (!byCell.has(keyOf(neighbour))) {
        byCell.set(keyOf(neighbour), plotAt(cellCentre(neighbour)));
      }
    }
    foyer.push(...[-8, 8].map(x => plotAt({x: doorX + x, z: front + 15})));
  }
  const plots = [...byCell.values(), ...foyer];

  const isFree = (x, z, among = plots) =>
    x > bounds.left + 1 &&
    x < bounds.right - 1 &&
    z > bounds.back + 1 &&
    z < bounds.front - 1 &&
    among.every(
      plot =>
        Math.abs(x - plot.x) >= BOOTH.width / 2 + ELBOW_ROOM ||
        Math.abs(z - plot.z) >= BOOTH.depth / 2 + ELBOW_ROOM,
    );

  return {
    bounds,
    blocks,
    rows,
    plots,
    hasWalkway,
    /** Where the main walkway meets the front of the first row. */
    gate: {x: doorX, z: front},
    entrance: {x: doorX, z: front + 13},
    isFree,
    standAt: cell => byCell.get(keyOf(cell))?.stand,
    plotOf: id => plots.find(plot => plot.stand?.id === id),

    /** How far a straight walk gets before a booth or a wall is in the way. */
    walk(from, to) {
      const metres = Math.hypot(to.x - from.x, to.z - from.z);
      const strides = Math.ceil(metres / 0.1);
      const near = plots.filter(
        ({x, z}) => Math.hypot(x - from.x, z - from.z) < metres + BOOTH.width,
      );
      let reached = {x: from.x, z: from.z};
      for (let stride = 1; stride <= strides; stride++) {
        const x = MathUtils.lerp(from.x, to.x, stride / strides);
        const z = MathUtils.lerp(from.z, to.z, stride / strides);
        if (!isFree(x, z, near)) {
          break;
        }
        reached = {x, z};
      }
      return reached;
    },

    /** The spot itself if one can stand there, else one in the aisle in front of it. */
    nearestFree(spot) {
      const x = MathUtils.clamp(spot.x, bounds.left + 2, bounds.right - 2);
      let z = MathUtils.clamp(spot.z, bounds.back + 2, bounds.front - 2);
      while (!isFree(x, z)) {
        z += 0.5;
      }
      return {x, z};
    },

    /** What a ray meets first: `{stand?, point}`, or nothing if it misses booths and floor. */
    pick(ray) {
      const {origin, direction} = ray;
      let first =
        direction.y < 0
          ? {point: ray.at(-origin.y / direction.y, new Vector3())}
          : undefined;
      for (const {box, stand} of plots) {
        const point = ray.intersectBox(box, new Vector3());
        if (
          point &&
          !(first?.point.distanceTo(origin) < point.distanceTo(origin))
        ) {
          first = {stand, point};
        }
      }
      return first;
    },
  };
}
