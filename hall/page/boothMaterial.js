// One material draws a whole booth, and any number of them: each vertex carries its finish, and
// each instance its place, colours and sheet.
import {BRIGHTEST} from '../dimensions.js';
import {constants, shaded} from './shading.js';

export const PAINTS = [undefined, 'primary', 'secondary'];
export const GRAINS = [undefined, 'carpet', 'planks', 'tiles', 'moss'];

const VARYINGS = /* glsl */ `
  centroid varying vec4 uvs;
  flat varying vec4 paint;
  flat varying vec4 look;
`;

const vertex = /* glsl */ `
  ${VARYINGS}
  attribute vec3 tint;
  attribute vec2 sheetUv;
  attribute vec4 finish; // paint, grain, glows, is a picture
  attribute vec4 place; // x, z, is dimmed, sheet: 0 none, 1 small, 2 large
  attribute vec3 primary;
  attribute vec3 secondary;
  attribute vec4 tile;

  void main() {
    world = position + vec3(place.x, 0.0, place.y);
    uvs = vec4(uv, tile.xy + sheetUv * tile.zw);
    vec3 own = finish.x > 1.5 ? secondary : finish.x > 0.5 ? primary : vec3(1.0);
    paint = vec4(tint * own, place.z);
    look = vec4(finish.xyz, finish.w * place.w);
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const fragment = /* glsl */ `
  ${VARYINGS}
  ${constants({BRIGHTEST})}
  uniform sampler2D lightMap, largeSheets, smallSheets;

  float grain(float kind, float pixel) {
    vec2 at = world.xz + world.y * vec2(0.37, 1.0);
    if (kind < 1.5) return 0.11 * specks(at, 0.012, pixel);
    if (kind < 2.5) {
      float row = floor(at.y / 0.18);
      float along = at.x / 1.4 + hash(vec2(row, 7.0));
      return 0.16 * specks(vec2(floor(along), row), 1.0, pixel * 5.0)
        + 0.07 * specks(vec2(at.x * 0.02 + row, at.y), 0.008, pixel)
        - 0.25 * line(repeat(at.y, 0.18), 0.006, pixel);
    }
    if (kind < 3.5) {
      return -0.22 * max(line(repeat(at.x, 0.75), 0.008, pixel), line(repeat(at.y, 0.75), 0.008, pixel));
    }
    vec2 turned = mat2(0.8, 0.6, -0.6, 0.8) * at;
    return 0.45 * specks(turned, 0.025, pixel) + 0.35 * specks(at + 0.3 * turned.yx, 0.07, pixel);
  }

  void main() {
    float pixel = length(fwidth(world)) * 0.6;
    vec3 colour = paint.rgb;
    if (look.w > 1.5) colour = texture2D(largeSheets, uvs.zw, -0.6).rgb;
    else if (look.w > 0.5) colour = texture2D(smallSheets, uvs.zw, -0.6).rgb;
    else if (look.y > 0.5) colour *= 1.0 + grain(look.y, pixel);

    if (look.z < 0.5) {
      float light = textureLod(lightMap, uvs.xy, 0.0).r * BRIGHTEST;
      // Pictures are spared most of a lamp's glare, which would wash them out.
      light = min(light, mix(0.9, light, look.w > 0.5 ? 0.2 : 0.7));
      // Shade is cool and lamps are warm. Their glare shows on dark paint too.
      colour *= light * mix(vec3(0.93, 0.97, 1.06), vec3(1.07, 1.05, 1.01), smoothstep(0.5, 1.0, light));
      colour += vec3(0.8, 0.72, 0.58) * (1.0 - min(colour, 1.0)) * pow(max(light - 0.85, 0.0), 1.5);
    } else if (look.x > 1.5 && look.w < 0.5) {
      colour = mix(colour, vec3(1.0), 0.3);
    }
    colour = mix(colour, vec3(dot(colour, vec3(0.13, 0.24, 0.06))) + vec3(0.06, 0.08, 0.12), 0.88 * paint.a);
    gl_FragColor = vec4(hazed(colour), 1.0);
  }
`;

export const boothMaterial = (lightMap, [largeSheets, smallSheets]) =>
  shaded({vertex, fragment, uniforms: {lightMap, largeSheets, smallSheets}});
