import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LOST_AFTER, createPeers} from './peers.js';

function watch(older = []) {
  const said = [];
  const peers = createPeers({
    onMet: () => said.push('met'),
    onGone: () => said.push('gone'),
    onLoss: () => said.push('loss'),
  });
  peers.startFrom(older);
  const claims = sent => peers.compare([{id: 'a', sent}]);
  const silence = sent =>
    Array.from({length: LOST_AFTER + 1}, () => claims(sent)).flatMap(
      ({gone}) => gone,
    );
  return {
    said,
    peers,
    claims,
    silence,
    hear: number => peers.hear('a', number),
  };
}

test('a skipped number is a loss', () => {
  const {said, hear} = watch();
  [1, 2, 4].forEach(hear);
  assert.deepEqual(said, ['met', 'loss', 'met']);
});

test('news that is only late is distrusted until it arrives, and is no loss', () => {
  const {said, hear, claims} = watch();
  hear(1);
  assert.equal(claims(3).isBehind, false);
  assert.equal(claims(3).isBehind, true);
  [2, 3].forEach(hear);
  assert.equal(claims(3).isBehind, false);
  assert.deepEqual(said, ['met']);
});

test('what a node sent before this one started is no loss', () => {
  const {said, hear} = watch([{id: 'a', sent: 40}]);
  hear(45);
  assert.deepEqual(said, ['met']);
});

test('what an older node sent while cut off is a loss', () => {
  const {said, hear, claims} = watch([{id: 'a', sent: 40}]);
  [41, 42].forEach(claims);
  hear(43);
  assert.deepEqual(said, ['loss', 'met']);
});

test('a node that dies is a loss, and one that says farewell is not', () => {
  const [dying, leaving] = [watch(), watch()];
  dying.hear(1);
  assert.deepEqual(dying.silence(1), ['a']);
  assert.deepEqual(dying.said, ['met', 'gone', 'loss']);

  leaving.hear(1);
  leaving.peers.hearFarewell('a');
  leaving.silence(1);
  assert.deepEqual(leaving.said, ['met', 'gone']);
});

test('the row of a node that died earlier is struck off quietly', () => {
  const {said, silence} = watch([{id: 'a', sent: 40}]);
  assert.deepEqual(silence(40), ['a']);
  assert.deepEqual(said, []);
});
