// Open on every side, under a ring that hangs from the roof.
import {ROOF} from '../../dimensions.js';
import {
  counter,
  framed,
  plant,
  platform,
  showcase,
  spotlight,
  stool,
  table,
} from '../furniture.js';

const RING = {radius: 2.2, foot: 3.75, height: 1};

function ring(kit) {
  const {radius, foot, height} = RING;
  const band = (finish, y, shape) => kit.band(finish, [0, foot + y, 0], shape);
  const whole = {from: 0, to: 360};
  band('primary', 0, {radius: radius - 0.04, height, ...whole});
  band('white', 0, {radius: radius - 0.06, height, isInside: true, ...whole});
  kit.upTo(1, () => {
    band('glow', -0.07, {radius: radius - 0.04, height: 0.07, ...whole});
    for (const angle of [0, 180]) {
      band('name', 0.24, {
        radius,
        height: 0.52,
        from: angle - 54,
        to: angle + 54,
      });
      band('litLogo', 0.12, {
        radius,
        height: 0.76,
        from: angle + 80,
        to: angle + 100,
      });
    }
  });
  for (const turn of [45, 135, 225, 315]) {
    kit.at([0, foot, 0], turn, () => {
      kit.upTo(0, () =>
        kit.rod('aluminium', [0, height, 2.15], [0, ROOF - foot, 2.15], 0.016),
      );
      spotlight(kit, {
        mount: [0, 0.1, 2.12],
        from: [0, -0.15, 1.95],
        to: [0, -foot, 0.9],
        power: 0.3,
        size: 0.13,
      });
    });
  }
}

export function island(kit) {
  platform(kit, {floor: 'tiles', edge: 'glow'}, () => {
    ring(kit);
    kit.upTo(1, () => kit.drum('secondaryCarpet', [0, 0, 0.1], 1.95, 0.02));

    kit.at([0, 0, -0.85], 0, () => {
      kit.soft('primary', [0, 0, 0], [3.6, 2.7, 0.5], {
        radius: 0.24,
        top: 'white',
      });
      for (const turn of [0, 180]) {
        kit.at([0, 0, 0], turn, () =>
          framed(kit, 'litBanner', [0, 1.08, 0.25], [2.9, 1.45], 'black'),
        );
      }
    });

    counter(kit, [0, 0.02, 1.2], 0, {width: 1.7, body: 'white'});
    showcase(kit, [-2.45, 0, 1.6], 15, {product: 1, height: 0.7});
    showcase(kit, [-2.45, 0, 0.1], 15, {product: 2, height: 1.15});
    showcase(kit, [2.45, 0, 1.6], -15, {product: 3, height: 0.7});
    table(kit, [2.35, 0, -0.3], {height: 1.02, radius: 0.34});
    stool(kit, [1.85, 0, 0.15], 'primary');
    stool(kit, [2.65, 0, 0.3], 'primary');
    plant(kit, [-2.4, 0, -1.65], {pot: 'primary', length: 1.35});
    plant(kit, [2.4, 0, -1.65], {pot: 'primary', length: 1.35});
  });
}
