// What all the page's materials share. Light is baked or computed from position, and colours stay
// in sRGB throughout, so a logo's colours reach the screen as they are.
import {Color, LinearSRGBColorSpace, ShaderMaterial} from 'three';

const HAZE = '#59647a';

export const colourOf = hex => new Color().setStyle(hex, LinearSRGBColorSpace);

export const glsl = hex =>
  `vec3(${[...colourOf(hex)].map(part => part.toFixed(3))})`;

/** GLSL constants from `{NAME: number}`. */
export const constants = values =>
  Object.entries(values)
    .map(([name, value]) => `const float ${name} = ${value.toFixed(3)};`)
    .join('\n');

const SHARED = /* glsl */ `
  varying vec3 world;

  float hash(vec2 cell) {
    vec3 mixed = fract(cell.xyx * 0.1031);
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.x + mixed.y) * mixed.z);
  }

  // Specks of a given size, which fade out before they are small enough to shimmer.
  float specks(vec2 at, float size, float pixel) {
    return (hash(floor(at / size)) - 0.5) * clamp(1.5 - pixel / size, 0.0, 1.0);
  }

  // 1 on a line of that width through zero, dimming as it gets thinner than a pixel.
  float line(float offset, float width, float pixel) {
    return clamp((width * 0.5 - abs(offset)) / pixel + 0.5, 0.0, min(1.0, width / pixel));
  }

  // The offset from the nearest multiple of the period.
  float repeat(float value, float period) {
    return (fract(value / period + 0.5) - 0.5) * period;
  }

  vec3 hazed(vec3 colour) {
    float far = distance(world, cameraPosition) / (170.0 + 9.0 * cameraPosition.y);
    return mix(colour, ${glsl(HAZE)}, min(far, 0.8));
  }
`;

const IN_PLACE = /* glsl */ `
  varying vec2 at;
  void main() {
    at = uv;
    world = position;
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

/** Without a `vertex` shader, positions are the world's and `at` is the texture coordinate. */
export const shaded = ({vertex = IN_PLACE, fragment, uniforms = {}, ...more}) =>
  new ShaderMaterial({
    vertexShader: `varying vec3 world;\n${vertex}`,
    fragmentShader: SHARED + fragment,
    uniforms: Object.fromEntries(
      Object.entries(uniforms).map(([name, value]) => [name, {value}]),
    ),
    ...more,
  });
