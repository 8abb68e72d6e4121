// The show's name over the entrance, and at each crossing the aisle's letter with the categories
// to its left and right.
import {Group, PlaneGeometry, Sphere, Vector3} from 'three';
import {positionLabel} from '@exhibition/rules/hall';
import {ROOF} from '../dimensions.js';
import {createAtlas} from './atlas.js';
import {INK, fill, write} from './canvas.js';
import {PITCH, WALKWAY} from './floorPlan.js';
import {createInstances} from './instances.js';
import {constants, glsl, shaded} from './shading.js';

const REACH = 75;
const CROSSING = {width: 4.4, y: 5.3};
// From the entrance it must show below the filters, which float over the top of the page.
const TITLE = {width: 7.6, y: 6.6};

// A board four times as wide as it is tall, which shows its face to whichever side the eye is on.
// Its upper edge is drawn up to the roof, where all but two wires are cut away.
const vertex = /* glsl */ `
  ${constants({ROOF})}
  attribute vec4 place; // x, y, z, width
  attribute vec4 tile;
  varying vec2 at;
  flat varying vec4 area;
  void main() {
    float height = place.w / 4.0;
    float foot = place.y - height / 2.0;
    float top = cameraPosition.y > ROOF ? foot + height : ROOF;
    float side = sign(cameraPosition.z - place.z);
    world = vec3(place.x + position.x * place.w * side, mix(foot, top, uv.y), place.z);
    at = vec2(uv.x, 1.0 - (world.y - foot) / height);
    area = tile;
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const fragment = /* glsl */ `
  uniform sampler2D map;
  varying vec2 at;
  flat varying vec4 area;
  void main() {
    vec3 face = texture2D(map, area.xy + (at * 0.98 + 0.01) * area.zw, -0.6).rgb;
    float wires = line(abs(at.x - 0.5) - 0.42, 0.003, fwidth(at.x));
    gl_FragColor = at.y < 0.0 ? vec4(${glsl('#c3c8d1')}, wires) : vec4(hazed(face), 1.0);
  }
`;

function paintCrossing(pen, [aisle, left, right]) {
  fill(pen, INK.white, 0, 0, 512, 128);
  fill(pen, INK.navy, 0, 0, 112, 128);
  write(pen, aisle, [56, 68, 96], {size: 88, colour: INK.gold});
  const lines = (
    left === right
      ? [[left, -1, 1]]
      : [
          [left, -1],
          [right, 1],
        ]
  ).filter(([text]) => text);
  lines.forEach(([text, ...ways], n) => {
    const y = 64 + (n - (lines.length - 1) / 2) * 58;
    write(pen, text, [312, y + 2, 310], {size: 38, colour: INK.text});
    for (const way of ways) {
      pen.fill(new Path2D(`M${312 + way * 186} ${y}l${-way * 20} -15v30z`));
    }
  });
}

function paintTitle(pen, title) {
  fill(pen, INK.navy, 0, 0, 1024, 256);
  fill(pen, INK.gold, 0, 226, 1024, 10);
  fill(pen, INK.gold, 0, 20, 1024, 3);
  write(pen, title, [512, 128, 940], {size: 112, least: 40, colour: INK.white});
}

function createBoards(renderer, tiles, paint) {
  const atlas = createAtlas(renderer, tiles);
  const boards = createInstances(
    new PlaneGeometry(),
    shaded({
      vertex,
      fragment,
      uniforms: {map: atlas.texture},
      transparent: true,
    }),
    {layout: {place: 4, tile: 4}, capacity: atlas.capacity},
  );
  return {
    mesh: boards.mesh,
    /** `signs` are `{x, y, z, width, text}`, nearest first. */
    show(signs) {
      const shown = signs.slice(0, atlas.capacity).reverse();
      boards.clear();
      atlas
        .hold(shown.map(({text}) => JSON.stringify(text)))
        .forEach((tile, n) => {
          const {x, y, z, width, text} = shown[n];
          if (!tile.content) {
            atlas.paint(tile, 'whole', pen => paint(pen, text));
          }
          boards.add(x, y, z, width, ...tile.area);
        });
    },
  };
}

function crossingsOf({plots, standAt, blocks, hasWalkway}) {
  const crossings = new Map();
  for (const {gridX, gridY} of plots.flatMap(({stand}) => stand ?? [])) {
    const walkway = Math.ceil(gridX / 2);
    const sides = [2 * walkway - 1, 2 * walkway].map(
      column => standAt({gridX: column, gridY})?.categoryName ?? '',
    );
    const isOuter = walkway === blocks[0] || walkway > blocks[1];
    if (sides.some(Boolean)) {
      const inwards = isOuter && !hasWalkway ? 3 * (gridX % 2 ? -1 : 1) : 0;
      const x = walkway * PITCH.x - WALKWAY / 2 + inwards;
      const z = -gridY * PITCH.z + 0.6;
      crossings.set(`${walkway} ${gridY}`, {
        ...CROSSING,
        x,
        z,
        aisle: positionLabel({gridX: 0, gridY}).replace(/\d+$/, ''),
        sides,
        sphere: new Sphere(new Vector3(x, CROSSING.y + 2, z), 4),
      });
    }
  }
  return [...crossings.values()];
}

export function createSigns(renderer) {
  const ways = createBoards(
    renderer,
    {width: 512, height: 128, columns: 2, rows: 8},
    paintCrossing,
  );
  const name = createBoards(
    renderer,
    {width: 1024, height: 256, columns: 1, rows: 1},
    paintTitle,
  );
  name.mesh.renderOrder = 2;
  ways.mesh.renderOrder = 1;
  let crossings = [];

  return {
    group: new Group().add(ways.mesh, name.mesh),
    /** A lone booth has no `title`, and no signs. */
    build(plan, title) {
      crossings = title === undefined ? [] : crossingsOf(plan);
      const {x, z} = plan.gate;
      name.show(title ? [{...TITLE, x, z: z + 0.8, text: title}] : []);
    },
    update(eye, frustum) {
      // From above it would hide the first row.
      name.mesh.material.visible = eye.y < ROOF;
      ways.show(
        crossings
          .filter(({sphere}) => frustum.intersectsSphere(sphere))
          .map(sign => ({
            ...sign,
            distance: eye.distanceTo(sign.sphere.center),
            text: [
              sign.aisle,
              ...(eye.z > sign.z ? sign.sides : [...sign.sides].reverse()),
            ],
          }))
          .filter(({distance}) => distance < REACH)
          .sort((a, b) => a.distance - b.distance),
      );
    },
  };
}
