import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createQueue} from './queue.js';

test('work runs in order, and a failure reaches only its own caller', async () => {
  const inTurn = createQueue();
  const steps = [];
  const failing = inTurn(async () => {
    await nextTurn();
    steps.push('first');
    throw new Error('refused');
  });
  const following = inTurn(() => steps.push('second'));

  await assert.rejects(failing, /refused/);
  assert.equal(await following, 2);
  assert.deepEqual(steps, ['first', 'second']);
});
