import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {splitLinks} from './messageLinks.js';

const urlsIn = text => splitLinks(text).flatMap(({url}) => url ?? []);

test('a link leaves out the sentence around it', () => {
  for (const [text, url] of [
    ['See https://example.com/a?b=1#c.', 'https://example.com/a?b=1#c'],
    ['(at www.example.com)', 'https://www.example.com'],
    ['(https://example.com/Lamp_(oil))', 'https://example.com/Lamp_(oil)'],
    [
      '詳細はhttps://example.com/specをご覧ください',
      'https://example.com/spec',
    ],
    ['https://example.com/Müller, danke', 'https://example.com/Müller'],
    ['HTTPS://example.com', 'https://example.com'],
  ]) {
    assert.deepEqual(urlsIn(text), [url]);
  }
});

test('only plain https addresses become links', () => {
  for (const text of [
    'http://example.com',
    'http://www.example.com',
    'exhibition://sign-in',
    'https://example.com@example.org',
    'https://\u0435xample.com',
    'ana@www.example.com',
    'price.pdf',
  ]) {
    assert.deepEqual(urlsIn(text), [], text);
  }
});

test('the parts spell the message, and a link leads where it says', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'https://',
      'www.',
      'example.com',
      '/',
      ' ',
      ')',
      '.',
      '@',
      '\n',
    ),
    fc.string({unit: 'grapheme', maxLength: 3}),
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 20, size: 'max'}), pieces => {
      const message = pieces.join('');
      const parts = splitLinks(message);
      assert.equal(parts.map(({text}) => text).join(''), message);
      for (const {text, url} of parts.filter(part => part.url)) {
        assert.ok(
          [text, `https://${text}`].includes(url) && url.startsWith('https://'),
        );
      }
    }),
    {seed: 4, numRuns: 2000},
  );
});
