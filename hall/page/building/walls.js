// Two bays of the hall's wall, painted once and repeated: one with an exit, one with flags.
import {RepeatWrapping} from 'three';
import {ROOF} from '../../dimensions.js';
import {INK, createPen, fill, gradient, textureOf} from '../canvas.js';
import {shaded} from '../shading.js';

export const WALL_REPEAT = 20;
const BAY = WALL_REPEAT / 2;

function bay(pen) {
  fill(
    pen,
    gradient(
      pen,
      [0, 0, 0, ROOF],
      ['#c4c7cd', '#d9dade', '#b4b9c3', '#6a7282'],
    ),
    0,
    0,
    BAY,
    ROOF,
  );
  for (let x = 0; x < BAY; x += 1.25) {
    fill(pen, '#00000018', x, 0, 0.025, ROOF);
  }
  for (let x = 0; x < BAY; x += 0.2) {
    fill(pen, x % 0.6 < 0.3 ? '#b38d60' : '#bd9869', x, 0, 0.2, 3.2);
    fill(pen, '#00000040', x, 0, 0.035, 3.2);
  }
  fill(
    pen,
    gradient(pen, [0, 0, 0, 3.2], ['#00000050', '#00000010', '#ffe9c040']),
    0,
    0,
    BAY,
    3.2,
  );
  fill(pen, '#fff6e0', 0, 3.14, BAY, 0.06);
  fill(pen, INK.navy, 0, 3.2, BAY, 0.45);
  fill(pen, '#30343c', 0, 0, BAY, 0.16);

  fill(pen, '#3c4350', 1.1, 7, 7.8, 1.7);
  const sky = gradient(pen, [0, 7, 0, 8.7], ['#f2f7fc', '#b5d2f0']);
  for (let pane = 0; pane < 6; pane++) {
    fill(pen, sky, 1.19 + pane * 1.285, 7.09, 1.195, 1.52);
  }

  const shade = ['#00000000', '#00000055', '#00000000'];
  for (const x of [0, BAY]) {
    fill(
      pen,
      gradient(pen, [x - 0.9, 0, x + 0.9, 0], shade),
      x - 0.9,
      0,
      1.8,
      ROOF,
    );
    fill(
      pen,
      gradient(pen, [0, 0, 0, ROOF], ['#d5d7db', '#e4e5e8', '#7d8594']),
      x - 0.4,
      0,
      0.8,
      ROOF,
    );
  }
}

function exit(pen) {
  fill(pen, '#30343c', 3.5, 0, 3, 2.6);
  for (const x of [3.62, 5.03]) {
    fill(
      pen,
      gradient(pen, [0, 0, 0, 2.5], ['#9fb4c8', '#e6f0fa']),
      x,
      0.25,
      1.35,
      2.23,
    );
    fill(pen, '#555b66', x + 0.1, 1, 1.15, 0.06);
  }
  fill(pen, '#1d9a55', 4.6, 2.68, 0.8, 0.34);
  pen.fillStyle = INK.white;
  pen.fill(new Path2D('M4.86 2.9h0.09v0.08h0.1v-0.08h0.09L5 2.73z'));
}

function flags(pen) {
  [INK.navy, '#a5283a', INK.navy].forEach((colour, n) => {
    const x = 2.2 + n * 2.1;
    fill(pen, '#00000028', x + 0.08, 3.92, 1.4, 2.7);
    fill(pen, colour, x, 4, 1.4, 2.7);
    fill(pen, '#555b66', x - 0.08, 6.68, 1.56, 0.06);
    Object.assign(pen, {strokeStyle: '#dcb45c', lineWidth: 0.05});
    pen.beginPath();
    for (const radius of [0.45, 0.2]) {
      pen.moveTo(x + 0.7 + radius, 5.6);
      pen.ellipse(x + 0.7, 5.6, radius, 0.45, 0, 0, 2 * Math.PI);
    }
    pen.moveTo(x + 0.25, 5.6);
    pen.lineTo(x + 1.15, 5.6);
    pen.stroke();
    fill(pen, '#dcb45c', x, 4.2, 1.4, 0.08);
  });
}

export function wallMaterial() {
  const pen = createPen(1024, 512);
  const {width, height} = pen.canvas;
  for (const [n, feature] of [exit, flags].entries()) {
    pen.setTransform(
      width / WALL_REPEAT,
      0,
      0,
      -height / ROOF,
      (n * width) / 2,
      height,
    );
    bay(pen);
    feature(pen);
  }
  return shaded({
    uniforms: {map: textureOf(pen, {wrapS: RepeatWrapping})},
    fragment: /* glsl */ `
      uniform sampler2D map;
      varying vec2 at;
      void main() {
        gl_FragColor = vec4(hazed(texture2D(map, at, -0.5).rgb), 1.0);
      }
    `,
  });
}
