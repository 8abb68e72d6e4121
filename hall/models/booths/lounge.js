// Sofas and a low table under an oak pergola, with a planted wall.
import {
  counter,
  framed,
  pendant,
  plant,
  platform,
  rearGraphics,
  sofa,
  wallWashers,
} from '../furniture.js';

const HEIGHT = 3.1;
const BACK = -2.08;

function pergola(kit) {
  for (const x of [-2.9, 2.9]) {
    kit.upTo(1, () => kit.box('oak', [x, 0, 2.1], [0.14, HEIGHT, 0.14]));
    kit.box('oak', [x, HEIGHT, 0], [0.14, 0.18, 4.4]);
  }
  for (let beam = 0; beam < 7; beam++) {
    kit.box('oak', [0, HEIGHT + 0.18, -1.8 + beam * 0.58], [6, 0.14, 0.08]);
  }
  kit.box('primary', [0, HEIGHT - 0.2, 2.19], [5, 0.68, 0.1]);
  kit.panel('name', [0, HEIGHT - 0.15, 2.24], [4.64, 0.58]);
  for (let slat = 0; slat < 8; slat++) {
    kit.upTo(slat % 2, () =>
      kit.box('oak', [-2.9, 0, -1.9 + slat * 0.26], [0.1, HEIGHT, 0.06]),
    );
  }
}

export function lounge(kit) {
  platform(kit, {floor: 'planks', edge: 'black'}, () => {
    pergola(kit);
    kit.box('primary', [0, 0, BACK - 0.07], [6, HEIGHT + 0.18, 0.14]);
    rearGraphics(kit, BACK - 0.14, HEIGHT);
    kit.box('moss', [2.05, 0, BACK + 0.04], [1.7, HEIGHT, 0.08]);
    framed(kit, 'litLogo', [2.05, 1.6, BACK + 0.08], [1, 1], 'oak');
    framed(kit, 'banner', [-0.85, 1.12, BACK], [3.2, 1.6], 'oak');
    wallWashers(kit, [-2, -0.85, 0.3, 2.05], {top: HEIGHT, z: BACK});

    kit.box('primary', [2.9, 0, -0.5], [0.08, 2.2, 2.9]);
    kit.at([2.86, 0, -0.5], -90, () =>
      [-0.92, 0, 0.92].forEach((x, n) =>
        framed(kit, `product${n + 1}`, [x, 1.2, 0], [0.72, 0.72], 'oak'),
      ),
    );
    kit.at([2.94, 0, -0.5], 90, () =>
      kit.panel('banner', [0, 0.7, 0], [2.6, 1.3]),
    );

    kit.soft('secondaryCarpet', [-0.8, 0, -0.1], [3.4, 0.015, 2.6], {
      radius: 0.3,
    });
    const armchair = {seats: 1, cloth: 'primaryCloth', cushion: 'linen'};
    sofa(kit, [-0.85, 0, -1.45], 0, {
      seats: 3,
      cloth: 'linen',
      cushion: 'secondary',
    });
    sofa(kit, [-2.15, 0, 0.3], 80, armchair);
    sofa(kit, [0.55, 0, 0.1], -75, armchair);
    kit.drum('black', [-0.8, 0, 0], 0.2, 0.36);
    kit.drum('white', [-0.8, 0.36, 0], 0.52, 0.04);
    kit.box('primary', [-0.9, 0.4, 0.1], [0.3, 0.03, 0.22]);
    pendant(kit, [-1.5, 2.4, 0.52], HEIGHT + 0.18);
    pendant(kit, [-0.1, 2.4, 0.52], HEIGHT + 0.18);

    counter(kit, [2, 0, 1.6], 0, {width: 1.3, body: 'oak'});
    plant(kit, [-2.45, 0, 1.7], {length: 1});
  });
}
