// A pose is `{x, y, z, yaw, pitch, zoom}`. Yaw 0 looks away from the entrance.
import {MathUtils} from 'three';

const {clamp, degToRad, radToDeg} = MathUtils;

/** Wide enough, even on an upright phone, to take in a booth from across its aisle. */
const WIDTH_WANTED = degToRad(62);

/** The tangents of half the view's width and height, before zoom. */
export function halfView(aspect) {
  const up = clamp(Math.tan(WIDTH_WANTED / 2) / aspect, 0.56, 0.95);
  return {across: up * aspect, up};
}

export function aim(camera, {x, y, z, yaw, pitch, zoom}) {
  camera.position.set(x, y, z);
  camera.rotation.set(pitch, yaw, 0, 'YXZ');
  camera.fov = radToDeg(2 * Math.atan(halfView(camera.aspect).up));
  camera.zoom = zoom;
  // From higher up nothing is close, and depth precision is better spent far away.
  camera.near = Math.max(0.2, (y - 8) / 2);
  camera.far = 700;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}

/** The pose that looks at `target` from a distance. */
export function orbit(target, {yaw, pitch, distance, zoom}) {
  const back = distance * Math.cos(pitch);
  return {
    x: target.x + Math.sin(yaw) * back,
    y: (target.y ?? 0) - distance * Math.sin(pitch),
    z: target.z + Math.cos(yaw) * back,
    yaw,
    pitch,
    zoom,
  };
}

/** The same direction as `yaw`, less than half a turn from `near`. */
export const unwound = (yaw, near) =>
  near + MathUtils.euclideanModulo(yaw - near + Math.PI, 2 * Math.PI) - Math.PI;
