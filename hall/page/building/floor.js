// Carpeted aisles, a runner up the main walkway, and stone in the foyer, all worked out from the
// position so that a hall of any size is two triangles.
import {Vector2, Vector4} from 'three';
import {BOOTH} from '../../dimensions.js';
import {AISLE, BLOCK, PITCH, WALKWAY} from '../floorPlan.js';
import {constants, glsl, shaded} from '../shading.js';

const fragment = /* glsl */ `
  ${constants({AISLE, BLOCK, WALKWAY, DEPTH: BOOTH.depth, PITCH_X: PITCH.x, PITCH_Z: PITCH.z})}
  uniform vec4 walls; // left, back, right, front
  uniform vec4 standing; // the same for the area that holds stands
  uniform vec2 gate;
  uniform float runnerEnd;

  float outside(vec2 offset, vec2 halfSize) {
    vec2 beyond = abs(offset) - halfSize;
    return length(max(beyond, 0.0)) + min(max(beyond.x, beyond.y), 0.0);
  }

  void main() {
    vec2 at = world.xz;
    float pixel = length(fwidth(at)) * 0.6;
    float fromStands = outside(at - (standing.xy + standing.zw) / 2.0, (standing.zw - standing.xy) / 2.0);
    vec2 inBlock = vec2(repeat(at.x - BLOCK / 2.0, PITCH_X), repeat(at.y + DEPTH / 2.0, PITCH_Z));
    float fromBlock = max(fromStands, outside(inBlock, vec2(BLOCK, DEPTH) / 2.0));
    float fromRunner = max(abs(at.x - gate.x) - WALKWAY / 2.0 + 0.55, runnerEnd - at.y);
    float intoFoyer = at.y - gate.y - AISLE;
    float pile = 1.0 + 0.15 * specks(at, 0.011, pixel) + 0.05 * specks(at.yx + at * 0.4, 0.035, pixel);

    vec3 colour;
    if (intoFoyer > 0.0) {
      float joints = max(line(repeat(at.x, 1.2), 0.012, pixel), line(repeat(intoFoyer, 1.2), 0.012, pixel));
      float stone = specks(vec2(at.x, intoFoyer), 1.2, pixel * 4.0) + specks(at, 0.014, pixel);
      colour = ${glsl('#c5c4c2')} * (1.0 + 0.06 * stone - 0.3 * joints);
    } else {
      // Carpet tiles are laid with their pile turned alternately.
      vec2 tile = floor(at);
      float turned = (mod(tile.x + tile.y, 2.0) - 0.5) * clamp(1.0 - pixel * 4.0, 0.0, 1.0);
      colour = ${glsl('#36507f')} * (1.0 + 0.055 * turned);
      colour = mix(colour, ${glsl('#8a909c')}, clamp((0.55 - fromBlock) / pixel + 0.5, 0.0, 1.0));
      colour = mix(colour, ${glsl('#d5d8de')}, line(fromBlock - 0.55, 0.05, pixel)) * pile;
    }

    float across = max(fwidth(at.x), fwidth(fromRunner));
    vec3 runner = mix(${glsl('#a5283a')}, ${glsl('#dcb45c')}, line(fromRunner + 0.16, 0.05, across));
    colour = mix(colour, runner * pile, clamp(0.5 - fromRunner / across, 0.0, 1.0));

    vec2 toWall = min(at - walls.xy, walls.zw - at);
    float pools = cos(inBlock.y * 6.283 / PITCH_Z) * -0.05 + cos(at.x * 1.523) * cos(at.y * 1.142) * 0.045;
    float light = (1.0 + pools)
      * (1.0 - 0.4 * exp(-abs(fromBlock) * 5.0) - 0.12 * exp(-abs(fromBlock) * 0.8))
      * (1.0 - 0.35 * exp(-min(toWall.x, toWall.y) * 0.7));
    gl_FragColor = vec4(hazed(colour * light), 1.0);
  }
`;

export const floorMaterial = () =>
  shaded({
    fragment,
    uniforms: {
      walls: new Vector4(),
      standing: new Vector4(),
      gate: new Vector2(),
      runnerEnd: 0,
    },
  });

export function layFloor({uniforms}, {bounds, blocks, rows, gate, hasWalkway}) {
  uniforms.walls.value.set(
    bounds.left,
    bounds.back,
    bounds.right,
    bounds.front,
  );
  uniforms.standing.value.set(
    blocks[0] * PITCH.x,
    -rows[1] * PITCH.z - BOOTH.depth,
    blocks[1] * PITCH.x + BLOCK,
    gate.z,
  );
  uniforms.gate.value.set(gate.x, gate.z);
  uniforms.runnerEnd.value = hasWalkway ? bounds.back : gate.z + AISLE;
}
