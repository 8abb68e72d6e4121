// A gold pin over each highlighted stand, seen through whatever is in front of it.
import {PlaneGeometry} from 'three';
import {INK} from './canvas.js';
import {createInstances} from './instances.js';
import {glsl, shaded} from './shading.js';

const vertex = /* glsl */ `
  attribute vec3 place;
  varying vec2 at;
  void main() {
    at = position.xy;
    world = place;
    vec4 seen = viewMatrix * vec4(place, 1.0);
    // Never smaller on screen than a fingertip can find.
    float size = max(1.3, -seen.z * 0.07 / projectionMatrix[1][1]);
    seen.xy += (position.xy + vec2(0.0, 0.5)) * size;
    gl_Position = projectionMatrix * seen;
  }
`;

const fragment = /* glsl */ `
  varying vec2 at;
  void main() {
    float fromHead = length(at - vec2(0.0, 0.16));
    float tip = max((abs(at.x) * 1.75 - at.y - 0.48) / 2.0, at.y);
    float edge = min(fromHead - 0.32, tip);
    float pixel = fwidth(at.x);
    float gold = smoothstep(pixel, -pixel, max(edge + 0.04, 0.11 - fromHead));
    gl_FragColor = vec4(mix(${glsl(INK.text)}, ${glsl(INK.gold)}, gold), smoothstep(pixel, -pixel, edge));
  }
`;

export function createPins() {
  const pins = createInstances(
    new PlaneGeometry(),
    shaded({vertex, fragment, transparent: true, depthTest: false}),
    {layout: {place: 3}, capacity: 512},
  );
  pins.mesh.renderOrder = 3;
  return {
    mesh: pins.mesh,
    update(sightings) {
      pins.clear();
      for (const {x, z, box} of sightings.filter(({isPinned}) => isPinned)) {
        pins.add(x, box.max.y + 0.2, z);
      }
    },
  };
}
