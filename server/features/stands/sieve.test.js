import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {finderOf, sieved} from './sieve.js';

test('a sieved text holds exactly the terms that the text does', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'b', 'ط', '照', '😀')});
  fc.assert(
    fc.property(text, text, text, (before, term, after) => {
      const holds = finderOf(term);
      assert.ok(holds(sieved(before + term + after)));
      assert.equal(
        holds(sieved(before + after)),
        (before + after).includes(term),
      );
    }),
    {seed: 3, numRuns: 500},
  );
});
