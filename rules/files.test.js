import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {UPLOADS, fileKey, filePath, fileUrl, uploadRefusal} from './files.js';
import {MB} from './limits.js';

const refusal = (purpose, picked) =>
  uploadRefusal(purpose, {size: 1, ...picked})?.toJSON();

test('each purpose takes files up to its limit, and not a byte more', () => {
  assert.deepEqual(refusal('logo', {type: 'image/png', size: 3 * MB}), {
    error: 'file_too_large',
    max: 2 * MB,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.entries(UPLOADS)),
      fc.integer({min: -3, max: 3}),
      ([purpose, {bytes, types}], over) =>
        Boolean(
          refusal(purpose, {name: `a.${types[0]}`, size: bytes + over}),
        ) ===
        over > 0,
    ),
    {seed: 3},
  );
});

test('a type is known by any of its usual names', () => {
  for (const picked of [
    {type: 'image/jpg'},
    {type: 'image/jpeg'},
    {type: '', name: 'A.JPEG'},
    {type: 'application/octet-stream', name: 'a.png'},
  ]) {
    assert.equal(refusal('photo', picked), undefined);
  }
  assert.deepEqual(refusal('photo', {type: 'image/heic', name: 'a.jpg'}), {
    error: 'unsupported_type',
    found: 'heic',
    allowed: ['jpg', 'png'],
  });
  assert.equal(refusal('logo', {type: 'application/pdf'}).found, 'pdf');
  assert.equal(refusal('document', {}).error, 'unsupported_type');
});

test('an empty file and a huge picture are refused before they are sent', () => {
  const type = 'image/png';
  assert.equal(refusal('logo', {type, size: 0}).cause, 'empty');
  assert.equal(
    refusal('logo', {type, width: 9000, height: 9000}).cause,
    'too_many_pixels',
  );
  assert.equal(
    refusal('logo', {type, width: 30_000, height: 1}).cause,
    'side_too_long',
  );
});

test('a file has one stored address, and a token is added only to read it', () => {
  const url = fileUrl('0123456789abcdef');
  assert.equal(fileKey(url), '0123456789abcdef');
  assert.equal(fileKey(`${url}/../secret`), undefined);
  assert.equal(
    filePath(url, {readToken: 'a.b', thumb: true}),
    '/api/t/a.b/files/0123456789abcdef?size=thumb',
  );
});
