// The building: floor, walls, roof and girders, in one draw call each. Walls and roof face
// inwards only, so from above the hall is open.
import {BufferGeometry, Float32BufferAttribute, Group, Mesh} from 'three';
import {ROOF} from '../../dimensions.js';
import {AISLE, PITCH, WALKWAY} from '../floorPlan.js';
import {floorMaterial, layFloor} from './floor.js';
import {GIRDER, girderMaterial, roofMaterial} from './roof.js';
import {WALL_REPEAT, wallMaterial} from './walls.js';

/** Each quad is four corners, anticlockwise from the lower left, and its `[u, v, v]` extent. */
function geometryOf(quads) {
  const uvs = quads.flatMap(({extent: [u, low, high] = [0, 0, 0]}) => [
    0,
    low,
    u,
    low,
    u,
    high,
    0,
    high,
  ]);
  const corners = quads.flatMap(quad => quad.corners.flat());
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(corners, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(quads.flatMap((_, n) => [0, 1, 2, 0, 2, 3].map(i => 4 * n + i)));
}

const upright = ([x, z], [toX, toZ], low, high) => [
  [x, low, z],
  [toX, low, toZ],
  [toX, high, toZ],
  [x, high, z],
];

const lengthOf = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

function girder(from, to) {
  const length = lengthOf(from, to);
  const foot = ROOF - GIRDER.depth;
  const aside = side =>
    [from, to].map(([x, z]) => [
      x + (side * GIRDER.width * (to[1] - from[1])) / length / 2,
      z + (side * GIRDER.width * (to[0] - from[0])) / length / 2,
    ]);
  const sides = [-1, 1].map(side => upright(...aside(side), foot, ROOF));
  return [
    ...sides.map(corners => ({corners, extent: [length, 0, 0.999]})),
    {
      corners: [sides[0][0], sides[0][1], sides[1][1], sides[1][0]],
      extent: [length, 2, 2.999],
    },
  ];
}

/** The values `offset + n × period` between two limits. */
function every(period, offset, [from, to]) {
  const first = Math.ceil((from - offset) / period);
  const length = Math.floor((to - offset) / period) - first + 1;
  return Array.from({length}, (_, n) => offset + (first + n) * period);
}

function shapesOf({left, right, back, front}) {
  const outline = [
    [left, back],
    [right, back],
    [right, front],
    [left, front],
  ];
  const level = y => outline.map(([x, z]) => [x, y, z]);
  return {
    floor: [{corners: level(0).reverse()}],
    roof: [{corners: level(ROOF)}],
    walls: outline.map((from, n) => {
      const to = outline[(n + 1) % 4];
      const bays = Math.round((2 * lengthOf(from, to)) / WALL_REPEAT);
      return {corners: upright(from, to, 0, ROOF), extent: [bays / 2, 0, 1]};
    }),
    girders: [
      ...every(PITCH.z, AISLE / 2, [back, front]).flatMap(z =>
        girder([left, z], [right, z]),
      ),
      ...every(PITCH.x, -WALKWAY / 2, [left, right]).flatMap(x =>
        girder([x, back], [x, front]),
      ),
    ],
  };
}

export function createBuilding() {
  const materials = {
    floor: floorMaterial(),
    walls: wallMaterial(),
    roof: roofMaterial(),
    girders: girderMaterial(),
  };
  const group = new Group();
  for (const [name, material] of Object.entries(materials)) {
    group.add(Object.assign(new Mesh(undefined, material), {name}));
  }
  return {
    group,
    build(plan) {
      layFloor(materials.floor, plan);
      const shapes = shapesOf(plan.bounds);
      for (const mesh of group.children) {
        mesh.geometry.dispose();
        mesh.geometry = geometryOf(shapes[mesh.name]);
      }
    },
    update(eye) {
      group.getObjectByName('girders').visible = eye.y < ROOF;
    },
  };
}
