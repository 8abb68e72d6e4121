import {test} from 'node:test';
import {weatherStorm} from '../faults/storm.js';

for (const seed of [2, 3, 4, 5, 6, 7]) {
  test(`no message is lost, doubled or reordered in storm ${seed}`, t =>
    weatherStorm(t, {seed, steps: 800, kills: 6}));
}
