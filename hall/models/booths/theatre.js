// A stage and a large screen under a lighting truss, with two rows of seats.
import {
  chair,
  framed,
  platform,
  rearGraphics,
  spotlight,
  truss,
} from '../furniture.js';

const HEIGHT = 3.6;
const BACK = -2.08;
const STAGE = 0.32;
const RIG = {y: 4.1, z: -0.75};

function rigging(kit) {
  const {y, z} = RIG;
  for (const x of [-2.8, 2.8]) {
    kit.box('black', [x, 0, z], [0.38, 0.03, 0.5]);
    truss(
      kit,
      [x, 0, z],
      [x, y + 0.15, z],
      [
        [0, 0, 0.14],
        [-0.13, 0, -0.1],
        [0.13, 0, -0.1],
      ],
    );
  }
  truss(
    kit,
    [-2.95, y, z],
    [2.95, y, z],
    [
      [0, -0.14, 0],
      [0, 0.14, 0.13],
      [0, 0.14, -0.13],
    ],
  );
  kit.box('primary', [0, y + 0.18, z + 0.12], [5, 0.7, 0.08]);
  kit.panel('name', [0, y + 0.23, z + 0.16], [4.8, 0.6]);
  for (const x of [-2.1, -0.75, 0.75, 2.1]) {
    spotlight(kit, {
      mount: [x, y - 0.14, z],
      from: [x, y - 0.36, z],
      to: Math.abs(x) > 1 ? [x * 1.15, 2, BACK] : [x * 1.4, STAGE, -1.2],
      size: 0.18,
      power: 1.1,
      spread: 26,
    });
  }
}

export function theatre(kit) {
  platform(kit, {floor: 'darkCarpet', edge: 'black'}, () => {
    kit.box('primary', [0, 0, BACK - 0.07], [6, HEIGHT, 0.14]);
    rearGraphics(kit, BACK - 0.14, HEIGHT - 0.3);
    framed(kit, 'litBanner', [0, 1.25, BACK], [4, 2], 'black');
    for (const x of [-2.5, 2.5]) {
      kit.panel('glow', [x * 0.86, STAGE, BACK], [0.04, HEIGHT - STAGE]);
      kit.box('black', [x * 0.9, STAGE, -1.2], [0.36, 0.62, 0.32]);
    }
    framed(kit, 'litLogo', [-2.56, 2.55, BACK], [0.62, 0.62], 'black');
    framed(kit, 'product1', [-2.56, 1.7, BACK], [0.62, 0.62], 'black');
    framed(kit, 'product2', [2.56, 2.55, BACK], [0.62, 0.62], 'black');
    framed(kit, 'product3', [2.56, 1.7, BACK], [0.62, 0.62], 'black');
    rigging(kit);

    kit.upTo(1, () => {
      kit.soft('glow', [0, 0, -1.3], [4.9, 0.08, 1.5], {radius: 0.4});
      kit.soft('black', [0, 0.08, -1.28], [5, STAGE - 0.08, 1.6], {
        radius: 0.45,
        top: 'planks',
      });
    });
    kit.at([-1.45, STAGE, -0.95], 12, () => {
      kit.box('white', [0, 0, 0], [0.56, 1.05, 0.36]);
      kit.box('secondary', [0, 1.05, 0], [0.66, 0.05, 0.46]);
      kit.panel('litLogo', [0, 0.5, 0.18], [0.44, 0.44]);
      kit.rod('black', [0.2, 1.1, 0.1], [0.12, 1.42, -0.08], 0.018);
    });

    for (const z of [0.55, 1.6]) {
      for (const x of [-2.1, -1.45, -0.8, 0.8, 1.45, 2.1]) {
        chair(kit, [x, 0, z - Math.abs(x) * 0.08], 180 + x * 6, 'secondary');
      }
    }
    kit.light([0, RIG.y, RIG.z], [0, 0, 1], {power: 0.7, spread: 55});
  });
}
