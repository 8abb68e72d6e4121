// The shell scheme: white panels in an aluminium frame, under a name board.
import {
  chair,
  counter,
  framed,
  leafletRack,
  plant,
  platform,
  rearGraphics,
  spotlight,
  table,
} from '../furniture.js';

const HEIGHT = 3;
const BACK = -2.16;

function sideWall(kit) {
  kit.box('white', [0, 0, -0.04], [4.4, HEIGHT, 0.06]);
  for (const x of [-1.1, 0, 1.1, 2.18]) {
    kit.box('aluminium', [x, 0, -0.04], [0.05, HEIGHT, 0.09]);
  }
  kit.box('aluminium', [-2.18, 0, -0.04], [0.05, HEIGHT, 0.09]);
  kit.upTo(1, () => {
    kit.panel('primary', [0, HEIGHT - 0.62, 0], [4.4, 0.62]);
    kit.panel('name', [0, HEIGHT - 0.55, 0.012], [3.84, 0.48]);
    kit.panel('banner', [0, 0.85, 0], [2.6, 1.3]);
  });
}

export function shell(kit) {
  platform(kit, {floor: 'primaryCarpet', edge: 'aluminium'}, () => {
    kit.box('white', [0, 0, BACK - 0.03], [5.9, HEIGHT, 0.06]);
    for (const x of [-2, -1, 0, 1, 2]) {
      kit.box('aluminium', [x, 0, BACK - 0.03], [0.05, HEIGHT, 0.08]);
    }
    kit.at([2.98, 0, 0], 90, () => sideWall(kit));
    kit.at([-2.98, 0, 0], -90, () => sideWall(kit));
    rearGraphics(kit, BACK - 0.06, HEIGHT);

    kit.box('primary', [0, 2.5, 2.19], [6, 0.72, 0.1]);
    kit.box('secondary', [0, 2.44, 2.19], [6, 0.06, 0.1]);
    kit.panel('name', [0.35, 2.56, 2.24], [4.8, 0.6]);
    kit.panel('litLogo', [-2.5, 2.58, 2.24], [0.56, 0.56]);

    framed(kit, 'banner', [-0.95, 0.8, BACK], [3.5, 1.75], 'aluminium');
    framed(kit, 'product1', [1.45, 1.5, BACK], [0.8, 0.8], 'primary');
    framed(kit, 'product2', [2.4, 1.5, BACK], [0.8, 0.8], 'primary');
    kit.box('white', [1.9, 0, BACK + 0.25], [1.8, 0.85, 0.45], {top: 'oak'});
    kit.panel('secondary', [1.9, 0.1, BACK + 0.475], [1.7, 0.65]);
    kit.at([2.9, 0, 0], -90, () =>
      framed(kit, 'product3', [-0.55, 1.3, 0], [0.95, 0.95], 'primary'),
    );
    kit.at([-2.9, 0, 0], 90, () =>
      framed(kit, 'logo', [0, 1.2, 0], [1.1, 1.1], 'primary'),
    );

    kit.box('aluminium', [0, HEIGHT - 0.05, -0.9], [5.9, 0.05, 0.045]);
    for (const x of [-2, -0.7, 0.7, 2]) {
      spotlight(kit, {
        mount: [x, HEIGHT, -0.9],
        from: [x, HEIGHT - 0.17, -0.9],
        to: [x, 1.6, BACK],
        power: 0.75,
        spread: 32,
      });
    }
    kit.light([0, 2.9, 1.8], [0, 0, 0], {power: 0.6, spread: 70});

    counter(kit, [1.75, 0, 1.45], 0, {width: 1.5});
    table(kit, [-1.3, 0, 0.2], {height: 0.72, radius: 0.45});
    chair(kit, [-2.05, 0, 0.3], 95, 'secondary');
    chair(kit, [-0.55, 0, 0.35], -100, 'secondary');
    chair(kit, [-1.3, 0, -0.55], 0, 'secondary');
    leafletRack(kit, [-2.5, 0, 1.8], 20);
    plant(kit, [2.45, 0, -0.9], {pot: 'graphite', length: 0.95});
  });
}
