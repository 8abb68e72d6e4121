// Two walls in the exhibitor's colour and a beam on one post, open to two aisles.
import {
  counter,
  framed,
  plant,
  platform,
  rearGraphics,
  showcase,
  spotlight,
  stool,
  table,
  wallWashers,
} from '../furniture.js';

const HEIGHT = 3.7;
const BACK = -2.05;
const SIDE = -2.8;

export function corner(kit) {
  platform(kit, {floor: 'planks', edge: 'white'}, () => {
    kit.box('primary', [0, 0, BACK - 0.09], [6, HEIGHT, 0.18], {top: 'white'});
    kit.box('primary', [SIDE - 0.09, 0, 0.09], [0.18, HEIGHT, 4.28], {
      top: 'white',
    });
    rearGraphics(kit, BACK - 0.18, HEIGHT - 0.4);
    kit.at([SIDE - 0.18, 0, 0], -90, () => {
      kit.panel('litLogo', [0, 1.5, 0], [1.5, 1.5]);
      kit.upTo(1, () => {
        kit.panel('name', [0, 0.85, 0], [4, 0.5]);
        kit.panel('secondary', [0, 0.25, 0], [4.4, 0.2]);
      });
    });

    kit.box('primary', [0, 3, 2.05], [6.02, 0.72, 0.4], {top: 'white'});
    kit.box('white', [2.8, 3.3, -0.1], [0.4, 0.4, 3.9]);
    kit.box('secondary', [2.8, 0, 2.03], [0.3, 3, 0.3]);
    kit.panel('name', [0, 3.06, 2.25], [4.8, 0.6]);
    kit.panel('glow', [0, 2.97, 2.25], [6, 0.05]);

    framed(kit, 'litBanner', [-0.75, 1.05, BACK], [3.5, 1.75], 'white');
    kit.upTo(1, () => kit.panel('black', [2.15, 0, BACK], [1.6, HEIGHT]));
    for (let slat = 0; slat < 10; slat++) {
      kit.upTo(0, () =>
        kit.box(
          'oak',
          [1.42 + slat * 0.165, 0, BACK + 0.03],
          [0.11, HEIGHT, 0.05],
        ),
      );
    }
    framed(kit, 'litLogo', [2.15, 1.7, BACK + 0.05], [1.05, 1.05], 'white');
    wallWashers(kit, [-2, -0.75, 0.5, 2.1], {top: HEIGHT, z: BACK});

    [1.35, 0.25, -0.85].forEach((z, n) => {
      showcase(kit, [-2.2 + n * 0.12, 0, z], 40, {product: n + 1});
      spotlight(kit, {
        mount: [SIDE, HEIGHT - 0.1, z],
        from: [SIDE + 0.6, HEIGHT - 0.1, z],
        to: [SIDE, 2, z],
      });
    });
    kit.light([0.6, 2.9, 2], [0.6, 0, 0.6], {power: 0.5, spread: 60});

    counter(kit, [1.35, 0, 1.35], 0, {width: 2, body: 'white'});
    table(kit, [0.3, 0, -0.6], {height: 1.02, radius: 0.36});
    stool(kit, [-0.35, 0, -0.45]);
    stool(kit, [0.95, 0, -0.7]);
    plant(kit, [2.45, 0, -1.2]);
  });
}
