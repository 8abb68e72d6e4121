// Bakes a model's light and soft shadows into one grey picture, so that the page lights nothing.
import {Vector3} from 'three';
import {BRIGHTEST} from '../dimensions.js';
import {FINISHES} from './finishes.js';

export const LIGHT_MAP_SIDE = 256;

const SKY_RAYS = 14;
const SKY_REACH = 1.5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The hall's lamps, which are wide: each is tried from a few slightly different directions. */
const ROOF_LAMPS = [
  {towards: new Vector3(-0.4, 1, 0.75), power: 0.42},
  {towards: new Vector3(0.55, 1, 0.35), power: 0.24},
  {towards: new Vector3(0.1, 0.8, -0.8), power: 0.2},
];
const LAMP_RAYS = 2;
const LAMP_WIDTH = 0.16;

/** Gives each surface a `patch` of the picture, in rows, at the finest scale at which all fit. */
function pack(surfaces) {
  for (let perMetre = 24; ; perMetre *= 0.96) {
    for (const surface of surfaces) {
      const {glows} = FINISHES[surface.finish];
      const [width, height] = [surface.width, surface.height].map(metres =>
        glows ? 1 : Math.ceil(Math.min(metres * perMetre, 160)),
      );
      surface.patch = {width, height};
    }
    const patches = surfaces
      .map(surface => surface.patch)
      .sort((a, b) => b.height - a.height);
    let [x, y, nextRow] = [0, 0, patches[0].height];
    for (const patch of patches) {
      if (x + patch.width > LIGHT_MAP_SIDE) {
        [x, y, nextRow] = [0, nextRow, nextRow + patch.height];
      }
      Object.assign(patch, {x, y});
      x += patch.width;
    }
    if (nextRow <= LIGHT_MAP_SIDE) {
      return;
    }
  }
}

/** How far a ray gets before it meets one of the boxes, up to `reach`. */
function travel(solids, from, {x, y, z}, reach) {
  let nearest = reach;
  for (const {middle, half, cos, sin} of solids) {
    const dx = from.x - middle.x;
    const dz = from.z - middle.z;
    const perX = 1 / (x * cos + z * sin || 1e-9);
    const perY = 1 / (y || 1e-9);
    const perZ = 1 / (z * cos - x * sin || 1e-9);
    const midX = -(dx * cos + dz * sin) * perX;
    const midY = (middle.y - from.y) * perY;
    const midZ = -(dz * cos - dx * sin) * perZ;
    const spanX = half[0] * Math.abs(perX);
    const spanY = half[1] * Math.abs(perY);
    const spanZ = half[2] * Math.abs(perZ);
    const enter = Math.max(midX - spanX, midY - spanY, midZ - spanZ, 0);
    if (
      enter < nearest &&
      enter < Math.min(midX + spanX, midY + spanY, midZ + spanZ)
    ) {
      nearest = enter;
    }
  }
  return nearest;
}

/** How far a box reaches from its middle in a direction. */
const extent = ({half, cos, sin}, {x, y, z}) =>
  half[0] * Math.abs(x * cos + z * sin) +
  half[1] * Math.abs(y) +
  half[2] * Math.abs(z * cos - x * sin);

const ray = new Vector3();

function skyLight(solids, point, normal, spin) {
  const near = solids.filter(solid => {
    ray.subVectors(solid.middle, point);
    const distance = ray.length();
    return distance - extent(solid, ray.normalize()) < SKY_REACH;
  });
  const across = new Vector3(0.36, 0.48, 0.8).cross(normal).normalize();
  const along = across.clone().cross(normal);
  let open = 0;
  for (let n = 0; n < SKY_RAYS; n++) {
    const out = Math.sqrt((n + 0.5) / SKY_RAYS);
    const angle = n * GOLDEN_ANGLE + spin;
    ray
      .copy(normal)
      .multiplyScalar(Math.sqrt(1 - out * out))
      .addScaledVector(across, out * Math.cos(angle))
      .addScaledVector(along, out * Math.sin(angle));
    open += travel(near, point, ray, SKY_REACH) / SKY_REACH / SKY_RAYS;
  }
  return 0.06 + (0.5 + 0.06 * normal.y) * open ** 1.7;
}

function roofLight(solids, point, normal, spin) {
  let light = 0;
  for (const {towards, power} of ROOF_LAMPS) {
    for (let n = 0; n < LAMP_RAYS; n++) {
      const angle = spin + (n * 2 * Math.PI) / LAMP_RAYS;
      ray
        .set(Math.cos(angle), 0, Math.sin(angle))
        .multiplyScalar(LAMP_WIDTH)
        .add(towards)
        .normalize();
      const facing = ray.dot(normal);
      if (facing > 0 && travel(solids, point, ray, 9) === 9) {
        light += (power * facing) / LAMP_RAYS;
      }
    }
  }
  return light;
}

function spotLight(solids, point, normal, spots) {
  let light = 0;
  for (const {position, aim, power, edge} of spots) {
    const distance = ray.subVectors(position, point).length();
    const facing = ray.normalize().dot(normal);
    const inBeam = Math.min(1, (1.6 * (-ray.dot(aim) - edge)) / (1 - edge));
    if (
      facing > 0 &&
      inBeam > 0 &&
      travel(solids, point, ray, distance) === distance
    ) {
      light += (power * inBeam * facing) / (distance ** 2 + 0.2);
    }
  }
  return light;
}

/** The light on each texel of a surface. Neighbours aim their rays differently. */
function sample(surface, {solids, spots}) {
  const {width, height} = surface.patch;
  const others = solids.filter(solid => solid.owner !== surface.owner);
  return Float32Array.from({length: width * height}, (_, n) => {
    const [x, y] = [n % width, Math.floor(n / width)];
    const [point, normal] = surface.at((x + 0.5) / width, (y + 0.5) / height);
    point.addScaledVector(normal, 0.004);
    const ahead = others.filter(
      solid =>
        ray.subVectors(solid.middle, point).dot(normal) >
        -extent(solid, normal),
    );
    const spin = (((x % 3) * 3 + (y % 3)) * 4 * 2 * Math.PI) / 9;
    return (
      skyLight(ahead, point, normal, spin) +
      roofLight(ahead, point, normal, spin) +
      spotLight(ahead, point, normal, spots)
    );
  });
}

/** The mean of a 3 × 3 block, which holds each of the nine spins once. */
function smoothed(light, {width, height}, x, y) {
  let [sum, count] = [0, 0];
  for (let row = Math.max(0, y - 1); row < Math.min(height, y + 2); row++) {
    for (let at = Math.max(0, x - 1); at < Math.min(width, x + 2); at++) {
      sum += light[row * width + at];
      count += 1;
    }
  }
  return sum / count;
}

/** One byte a texel. Each of the model's surfaces gains its `patch` of them. */
export function bakeLightMap(model) {
  pack(model.surfaces);
  const texels = new Uint8ClampedArray(LIGHT_MAP_SIDE ** 2).fill(160);
  for (const surface of model.surfaces) {
    const {patch} = surface;
    const light = sample(surface, model);
    for (let y = 0; y < patch.height; y++) {
      for (let x = 0; x < patch.width; x++) {
        texels[(patch.y + y) * LIGHT_MAP_SIDE + patch.x + x] =
          (255 * smoothed(light, patch, x, y) ** (1 / 2.2)) / BRIGHTEST;
      }
    }
  }
  return texels;
}
