// A surface is `{width, height, at, mesh}`. `at(u, v)` gives the point and the normal for u and v
// from 0 to 1, and `mesh(level)` gives the triangles as (u, v) corners. Since every level of
// detail samples the same (u, v), all levels share one light map.
import {MathUtils, Vector3} from 'three';

const QUARTER = Math.PI / 2;
const steps = count => Array.from({length: count + 1}, (_, n) => n / count);

function grid(us, vs) {
  const corners = vs.flatMap(v => us.map(u => [u, v]));
  const triangles = [];
  for (let row = 0; row < vs.length - 1; row++) {
    for (let column = 0; column < us.length - 1; column++) {
      const first = row * us.length + column;
      const above = first + us.length;
      triangles.push([first, first + 1, above], [first + 1, above + 1, above]);
    }
  }
  return {corners, triangles};
}

const fan = corners => ({
  corners,
  triangles: corners.slice(2).map((_, n) => [0, n + 1, n + 2]),
});

/** The parallelogram from `corner`, seen from the side where `across` runs right and `up` up. */
export function flat(corner, across, up) {
  const normal = across.clone().cross(up).normalize();
  return {
    width: across.length(),
    height: up.length(),
    at: (u, v) => [
      corner.clone().addScaledVector(across, u).addScaledVector(up, v),
      normal.clone(),
    ],
    mesh: () => grid([0, 1], [0, 1]),
  };
}

/** Part of an upright cylinder. Angle 0 faces +z. */
export function curved({radius, height, from, to, isInside}) {
  return {
    width: radius * (to - from),
    height,
    at(u, v) {
      const angle = MathUtils.lerp(from, to, u);
      const out = new Vector3(Math.sin(angle), 0, Math.cos(angle));
      return [
        out
          .clone()
          .multiplyScalar(radius)
          .setY(v * height),
        isInside ? out.negate() : out,
      ];
    },
    mesh: level =>
      grid(steps(Math.ceil((to - from) / [0.16, 0.4, 1.1][level])), [0, 1]),
  };
}

/** A function from 0..1 to `[piece, 0..1 along it]`, and where each of the pieces starts. */
function pieces(lengths) {
  const total = lengths.reduce((sum, length) => sum + length);
  const starts = [0];
  lengths.forEach(length => starts.push(starts.at(-1) + length / total));
  function locate(t) {
    const piece = lengths.findLastIndex(
      (length, n) => length > 0 && starts[n] <= t + 1e-9,
    );
    return [piece, ((t - starts[piece]) * total) / lengths[piece]];
  }
  return {total, starts, locate};
}

const CORNERS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];

/**
 * The side and the top of a shape whose plan is a rounded rectangle, or a circle when the radius
 * is half of both sides. `profile` lists `[inset, y]` from the foot.
 */
export function rounded({width, depth, radius, profile}) {
  const [x, z] = [width / 2 - radius, depth / 2 - radius];
  const around = pieces([z, x, z, x].flatMap(s => [radius * QUARTER, 2 * s]));
  const rises = profile
    .slice(1)
    .map(([inset, y], n) => [inset - profile[n][0], y - profile[n][1]]);
  const upwards = pieces(rises.map(rise => Math.hypot(...rise)));

  function at(u, v) {
    const [piece, along] = around.locate(u);
    const corner = Math.floor(piece / 2);
    const [turned, slid] = piece % 2 ? [1, along] : [along, 0];
    const [sideX, sideZ] = CORNERS[corner].map((sign, axis) =>
      MathUtils.lerp(sign, CORNERS[(corner + 1) % 4][axis], slid),
    );
    const angle = (corner + turned) * QUARTER;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    const [ring, risen] = upwards.locate(v);
    const [inwards, up] = rises[ring];
    const reach = radius - profile[ring][0] - inwards * risen;
    return [
      new Vector3(
        sideX * x + sin * reach,
        profile[ring][1] + up * risen,
        sideZ * z + cos * reach,
      ),
      new Vector3(sin * up, inwards, cos * up).normalize(),
    ];
  }

  function outline(level) {
    const finest = radius > 0.6 ? 7 : radius > 0.25 ? 4 : radius > 0.1 ? 3 : 2;
    const count = [finest, Math.floor(finest / 2), radius > 0.6 ? 2 : 1][level];
    const us = [0, 2, 4, 6].flatMap(piece =>
      steps(count).map(t =>
        MathUtils.lerp(around.starts[piece], around.starts[piece + 1], t),
      ),
    );
    return [...us, 1].filter((u, n, all) => n === 0 || u - all[n - 1] > 1e-6);
  }

  const side = {
    width: around.total,
    height: upwards.total,
    at,
    mesh: level => grid(outline(level), upwards.starts),
  };
  const [topInset, topY] = profile.at(-1);
  const [topWidth, topDepth] = [width, depth].map(s => s - 2 * topInset);
  const top = {
    ...flat(
      new Vector3(-topWidth / 2, topY, topDepth / 2),
      new Vector3(topWidth, 0, 0),
      new Vector3(0, 0, -topDepth),
    ),
    mesh: level =>
      fan(
        outline(level)
          .slice(1)
          .map(u => at(u, 1)[0])
          .map(point => [0.5 + point.x / topWidth, 0.5 - point.z / topDepth]),
      ),
  };
  return [side, top];
}

/** One side of a pointed leaf that arches from the origin towards +z. */
export function leaf({length, width, lean, isUnderside}) {
  return {
    width,
    height: length,
    at(u, v) {
      const angle = lean * (0.45 + 0.55 * v);
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      const normal = new Vector3(0, sin, -cos);
      return [
        new Vector3((u - 0.5) * width, v * length * cos, v * length * sin),
        isUnderside ? normal.negate() : normal,
      ];
    },
    mesh: () => ({
      corners: [
        [0.5, 0],
        [0, 0.62],
        [1, 0.62],
        [0.5, 1],
      ],
      triangles: [
        [0, 1, 2],
        [1, 2, 3],
      ],
    }),
  };
}
