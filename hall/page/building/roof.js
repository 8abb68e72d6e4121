// A ribbed roof with skylights, and the lattice girders that carry the lamps.
import {DoubleSide} from 'three';
import {PITCH} from '../floorPlan.js';
import {constants, glsl, shaded} from '../shading.js';

export const GIRDER = {depth: 1.3, width: 0.55};

export const roofMaterial = () =>
  shaded({
    fragment: /* glsl */ `
      ${constants({PITCH_X: PITCH.x, PITCH_Z: PITCH.z})}
      void main() {
        vec2 pixel = fwidth(world.xz);
        vec2 bay = vec2(repeat(world.x + 2.0, PITCH_X / 2.0), repeat(world.z + 2.25, PITCH_Z));
        float ribs = sin(world.x * 12.0) * clamp(1.0 - pixel.x * 5.0, 0.0, 1.0);
        vec3 colour = ${glsl('#39414f')} * (1.0 + 0.09 * ribs + 0.6 * exp(-abs(bay.x) * 0.8));
        float glass = line(bay.x, 1.7, pixel.x) * line(bay.y, 7.6, pixel.y);
        float bars = max(line(repeat(bay.y, 1.27), 0.09, pixel.y), line(bay.x, 0.07, pixel.x));
        colour = mix(colour, ${glsl('#d9e8f8')}, glass * (1.0 - 0.8 * bars));
        gl_FragColor = vec4(hazed(colour), 1.0);
      }
    `,
  });

/** `at.x` runs along a girder in metres. `at.y` is 0 to 1 up a side, and 2 to 3 across its foot. */
export const girderMaterial = () =>
  shaded({
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    fragment: /* glsl */ `
      varying vec2 at;
      void main() {
        vec2 pixel = fwidth(at);
        float across = fract(at.y);
        float chords = line(abs(across - 0.5) - 0.45, 0.09, pixel.y);
        float zigzag = abs(repeat(at.x, 2.0));
        float braces = line(across - zigzag, 0.075, pixel.x + pixel.y);
        float lamp = step(1.5, at.y) * line(repeat(at.x, 4.125), 1.7, pixel.x);
        vec3 steel = ${glsl('#b7bec9')} * (1.0 - 0.35 * across);
        gl_FragColor = vec4(
          mix(hazed(steel), vec3(1.0, 0.98, 0.92), lamp),
          max(max(chords, braces), lamp)
        );
      }
    `,
  });
