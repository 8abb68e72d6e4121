// The shapes that models are drawn with. It collects surfaces to draw, boxes that cast shadows,
// and spotlights. A position is the middle of a shape's foot, and angles are in degrees.
import {MathUtils, Matrix4, Vector3} from 'three';
import {curved, flat, leaf, rounded} from './surfaces.js';

const {degToRad} = MathUtils;
const vector = values => new Vector3(...values);

// The least area, in square metres, that is drawn at each level of detail.
const LEAST_AREA = [0, 0.16, 1.3];
const LEAST_SHADOW = 0.05;

export function createKit() {
  const model = {surfaces: [], solids: [], spots: []};
  let frame = new Matrix4();
  let lastLevel;

  function add(finish, surface, owner) {
    const placed = frame;
    const area = surface.width * surface.height;
    model.surfaces.push({
      ...surface,
      finish,
      owner,
      lastLevel: lastLevel ?? LEAST_AREA.findLastIndex(least => area >= least),
      at(u, v) {
        const [point, normal] = surface.at(u, v);
        return [point.applyMatrix4(placed), normal.transformDirection(placed)];
      },
    });
  }

  function at(position, turn, draw) {
    const outer = frame;
    frame = new Matrix4()
      .makeRotationY(degToRad(turn))
      .setPosition(...position)
      .premultiply(outer);
    draw();
    frame = outer;
  }

  /** Draws shapes up to this level of detail and no further, whatever their size. */
  function upTo(level, draw) {
    const outer = lastLevel;
    lastLevel = level;
    draw();
    lastLevel = outer;
  }

  function castShadow(owner, [width, height, depth]) {
    if (Math.max(width, depth) >= LEAST_SHADOW) {
      const axis = new Vector3(1, 0, 0).transformDirection(frame);
      const middle = new Vector3(0, height / 2, 0).applyMatrix4(frame);
      const half = [width / 2, height / 2, depth / 2];
      model.solids.push({owner, middle, half, cos: axis.x, sin: axis.z});
    }
  }

  function box(finish, position, size, {top = finish} = {}) {
    const [width, height, depth] = size;
    const [x, z] = [width / 2, depth / 2];
    const owner = {};
    const face = (look, ...sides) =>
      add(look, flat(...sides.map(vector)), owner);
    at(position, 0, () => {
      face(finish, [-x, 0, z], [width, 0, 0], [0, height, 0]);
      face(finish, [x, 0, -z], [-width, 0, 0], [0, height, 0]);
      face(finish, [x, 0, z], [0, 0, -depth], [0, height, 0]);
      face(finish, [-x, 0, -z], [0, 0, depth], [0, height, 0]);
      face(top, [-x, height, z], [width, 0, 0], [0, 0, -depth]);
      // Nobody's eyes are low enough to see under furniture.
      if (frame.elements[13] > 1.2) {
        face(finish, [-x, 0, -z], [width, 0, 0], [0, 0, depth]);
      }
      castShadow(owner, size);
    });
  }

  /** A box with round corners and, given a `bevel`, a soft upper edge. */
  function soft(finish, position, size, {radius, bevel, top = finish}) {
    const [width, height, depth] = size;
    const edge = bevel ? [[0, height - bevel]] : [];
    const profile = [[0, 0], ...edge, [bevel ?? 0, height]];
    const [side, lid] = rounded({width, depth, radius, profile});
    const owner = {};
    at(position, 0, () => {
      add(finish, side, owner);
      add(top, lid, owner);
      castShadow(owner, [width - radius * 0.4, height, depth - radius * 0.4]);
    });
  }

  /** A shape turned on a lathe. `outline` lists `[radius, y]` from the foot. */
  function turned(finish, position, outline, {top = finish} = {}) {
    const radii = outline.map(([r]) => r);
    const radius = Math.max(...radii);
    const profile = outline.map(([r, y]) => [radius - r, y]);
    const across = 2 * radius;
    const [side, lid] = rounded({
      width: across,
      depth: across,
      radius,
      profile,
    });
    const owner = {};
    at(position, 0, () => {
      add(finish, side, owner);
      add(top, lid, owner);
      // Three rectangles make a hexagon, which is round enough for a soft shadow.
      const core = Math.min(...radii);
      for (const turn of [0, 60, 120]) {
        at([0, 0, 0], turn, () =>
          castShadow(owner, [core, outline.at(-1)[1], core * Math.sqrt(3)]),
        );
      }
    });
  }

  const drum = (finish, position, radius, height, options) =>
    turned(
      finish,
      position,
      [
        [radius, 0],
        [radius, height],
      ],
      options,
    );

  /** A sheet that faces +z, just clear of whatever is at `z`. */
  function panel(finish, [x, y, z], [width, height]) {
    const corner = [x - width / 2, y, z + 0.012];
    add(finish, flat(...[corner, [width, 0, 0], [0, height, 0]].map(vector)));
  }

  function band(finish, position, {from, to, ...shape}) {
    const angles = {from: degToRad(from), to: degToRad(to)};
    at(position, 0, () => add(finish, curved({...shape, ...angles})));
  }

  /** A three-sided bar between two points. */
  function rod(finish, from, to, thickness) {
    const along = vector(to).sub(vector(from));
    const out = new Vector3(0.3, 0.1, 1)
      .cross(along)
      .setLength(thickness * 0.6);
    const axis = along.clone().normalize();
    const edges = [0, 120, 240].map(turn =>
      out.clone().applyAxisAngle(axis, degToRad(turn)),
    );
    edges.forEach((edge, n) => {
      const across = edges[(n + 1) % 3].clone().sub(edge);
      add(finish, flat(vector(from).add(edge), across, along));
    });
  }

  function frond(finish, {lean, ...size}) {
    for (const isUnderside of [false, true]) {
      add(finish, leaf({...size, lean: degToRad(lean), isUnderside}));
    }
  }

  function light(from, to, {power = 1, spread = 38} = {}) {
    const [position, target] = [from, to].map(point =>
      vector(point).applyMatrix4(frame),
    );
    model.spots.push({
      position,
      aim: target.clone().sub(position).normalize(),
      power: power * position.distanceToSquared(target),
      edge: Math.cos(degToRad(spread)),
    });
  }

  const shapes = {box, soft, turned, drum, panel, band, rod, frond};
  return {model, at, upTo, light, ...shapes};
}
