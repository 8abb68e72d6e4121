import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {gathering} from './crowds.js';

test('changes are gathered by key, and wait for a flush that is still running', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const flushed = [];
  const endings = [];
  const changes = gathering(
    {jobs: {inBackground: (_, work) => work()}},
    'test',
    (key, items) => {
      flushed.push([key, ...items].join(''));
      return new Promise(resolve => endings.push(resolve));
    },
  );

  [1, 2, 1].forEach(item => changes.add('a', item));
  changes.add('b', 3);
  t.mock.timers.tick(500);
  changes.add('a', 4);
  t.mock.timers.tick(5000);
  assert.deepEqual(flushed, ['a12', 'b3']);

  endings.forEach(end => end());
  await nextTurn();
  t.mock.timers.tick(500);
  assert.deepEqual(flushed, ['a12', 'b3', 'a4']);
});
