// A tall column with a lit logo on each side, between two counters.
import {
  counter,
  framed,
  plant,
  platform,
  rearGraphics,
  stool,
  wallWashers,
} from '../furniture.js';

const COLUMN = {side: 1.5, height: 4.2, z: -0.2};
const WALL = 2.7;
const BACK = -2.08;

function column(kit) {
  const {side, height} = COLUMN;
  kit.box('primary', [0, 0, 0], [side, height, side]);
  kit.box('white', [0, height, 0], [1.8, 1.8, 1.8], {top: 'secondary'});
  for (const turn of [0, 90, 180, 270]) {
    kit.at([0, 0, 0], turn, () => {
      kit.panel('litLogo', [0, height + 0.08, 0.9], [1.64, 1.64]);
      for (const x of [-0.7, 0.7]) {
        kit.panel('glow', [x, 0, side / 2], [0.05, height]);
      }
    });
  }
  [-90, 0, 90].forEach((turn, n) =>
    kit.at([0, 0, 0], turn, () =>
      framed(
        kit,
        `product${[2, 1, 3][n]}`,
        [0, 1.2, side / 2],
        [1.05, 1.05],
        'black',
      ),
    ),
  );
  kit.box('primary', [0, 3.1, 0.85], [5.2, 0.7, 0.24], {top: 'white'});
  kit.box('secondary', [0, 3.03, 0.85], [5.2, 0.07, 0.24]);
  kit.panel('name', [0, 3.15, 0.97], [4.8, 0.6]);
  for (const x of [-1.9, 1.9]) {
    kit.box('lamp', [x, 3.01, 0.85], [0.9, 0.02, 0.1]);
    kit.light([x, 2.95, 0.85], [x, 0, 1.2], {power: 0.6, spread: 45});
  }
}

export function tower(kit) {
  platform(kit, {floor: 'greyCarpet', edge: 'secondary'}, () => {
    kit.at([0, 0, COLUMN.z], 0, () => column(kit));

    kit.box('white', [0, 0, BACK - 0.07], [6, WALL, 0.14]);
    rearGraphics(kit, BACK - 0.14, WALL);
    kit.upTo(1, () => kit.panel('primary', [0, 0, BACK], [6, 0.9]));
    for (const side of [-1, 1]) {
      framed(kit, 'banner', [side * 1.85, 1.3, BACK], [2.1, 1.05], 'secondary');
      counter(kit, [side * 1.9, 0, 1.3], side * -14, {body: 'white'});
      stool(kit, [side * 2.05, 0, 0.4]);
      plant(kit, [side * 2.55, 0, -1.3], {length: 0.85});
    }
    wallWashers(kit, [-2.4, -1.3, 1.3, 2.4], {top: WALL, z: BACK});
  });
}
