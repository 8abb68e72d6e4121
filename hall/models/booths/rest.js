// The organiser's café tables and planted benches, for a cell that has no stand.
import {chair, foliage, plant, platform, table} from '../furniture.js';

export function rest(kit) {
  platform(kit, {floor: 'planks', edge: 'graphite'}, () => {
    kit.box('white', [0, 0, -1.75], [4.2, 0.7, 0.7], {top: 'moss'});
    for (const x of [-1.6, -0.8, 0, 0.8, 1.6]) {
      foliage(kit, [x, 0.68, -1.75], {
        length: 1.1 - Math.abs(x) * 0.2,
        leaves: 15,
      });
    }
    kit.box('white', [0, 0, -1.15], [4.2, 0.44, 0.5], {top: 'oak'});
    for (const x of [-1.5, 1.5]) {
      table(kit, [x, 0, 0.8], {height: 0.72, radius: 0.42});
      chair(kit, [x - 0.72, 0, 0.85], 92, 'graphite');
      chair(kit, [x + 0.72, 0, 0.7], -84, 'graphite');
      plant(kit, [x * 1.7, 0, -1.7], {pot: 'graphite', length: 1.4});
    }
  });
}
