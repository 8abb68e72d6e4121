import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {chooseLevels} from './detail.js';

const costs = fc.tuple(
  ...[
    [900, 2100],
    [200, 750],
    [10, 55],
  ].map(([min, max]) => fc.integer({min, max})),
);

test('the booths in view never pass the budget, and 500 are all drawn', () => {
  fc.assert(
    fc.property(
      fc.array(costs, {minLength: 1}),
      fc.nat(3000),
      fc.nat(100),
      (kinds, count, spacing) => {
        const sightings = Array.from({length: count}, (_, n) => ({
          distance: (n * spacing) / 100,
          costs: kinds[n % kinds.length],
        }));
        const levels = chooseLevels(sightings, 43_000);
        const spent = levels.reduce(
          (sum, level, n) => sum + sightings[n].costs[level],
          0,
        );
        assert.ok(spent <= 43_000);
        assert.ok(levels.length >= Math.min(count, 500));
        assert.deepEqual(levels, levels.toSorted());
        assert.equal(levels[0], count > 0 ? 0 : undefined);
      },
    ),
    {seed: 9},
  );
});
