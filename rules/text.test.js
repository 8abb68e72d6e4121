import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {matchLanguage} from './languages.js';
import {
  countCharacters,
  foldForSearch,
  isEmail,
  nameKey,
  normaliseEmail,
  searchTerms,
  tidyLine,
  tidyText,
} from './text.js';

const SEEDED = {seed: 11, numRuns: 300};
const anyCodeUnits = fc
  .array(fc.integer({min: 0, max: 0xffff}))
  .map(units => String.fromCharCode(...units));

test('a character is a code point after NFC', () => {
  assert.equal(countCharacters('😀'.repeat(300)), 300);
  assert.equal(countCharacters('e\u0301'), 1);
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme'}),
      text => countCharacters(text.normalize('NFD')) === countCharacters(text),
    ),
    SEEDED,
  );
});

test('tidied text can be stored, and tidying it again changes nothing', () => {
  assert.equal(tidyText(' a\r\nb\0 😀 '), 'a\nb 😀');
  assert.equal(tidyLine('山田\u3000太郎 \n Jr'), '山田\u3000太郎 Jr');
  fc.assert(
    fc.property(
      anyCodeUnits,
      fc.constantFrom(tidyText, tidyLine),
      (text, tidy) => {
        const once = tidy(text);
        return (
          once.isWellFormed() && !once.includes('\0') && tidy(once) === once
        );
      },
    ),
    SEEDED,
  );
});

test('a pile of combining marks is normalised in short runs, and none is lost', () => {
  const runs = tidyText(`x${'\u0301\u0316'.repeat(5000)}`)
    .slice(1)
    .split('\u034f');
  assert.equal(Math.max(...runs.map(run => run.length)), 30);
  assert.equal(runs.join('').length, 10_000);
});

test('addresses compare trimmed, in lower case and without invisible marks', () => {
  assert.equal(
    normaliseEmail('\ufeff ANA@Example.com\u200f '),
    'ana@example.com',
  );
  assert.equal(normaliseEmail('INFO@example.com'), 'info@example.com');
});

test('an address cannot carry a second recipient or a header', () => {
  for (const good of [
    "o'neil+fair@example.co.uk",
    'jürgen@bücher.example',
    '山田@例え.jp',
  ]) {
    assert.ok(isEmail(good), good);
  }
  for (const bad of [
    'a@b',
    'a@b.de,c@d.de',
    'a@b.de\nbcc:c',
    'A <a@b.de>',
    'a..b@c.de',
    '@b.de',
    'a@b.de.',
  ]) {
    assert.ok(!isEmail(bad), bad);
  }
});

test('company names match whatever their case, width or spacing', () => {
  assert.equal(nameKey(' ＡＣＭＥ\u3000 GmbH'), nameKey('Acme gmbh'));
  assert.notEqual(nameKey('Müller'), nameKey('Muller'));
});

test('search ignores case, accents, width, vowel marks and spaces', () => {
  const pairs = [
    ['Jürgen Groß', 'jurgengross'],
    ['ｿｰﾗｰ パネル', 'ソーラーパネル'],
    ['مَعْرِض أثاث', 'معرضاثاث'],
    ['İSTANBUL', 'istanbul'],
  ];
  for (const [text, typed] of pairs) {
    assert.equal(foldForSearch(text), foldForSearch(typed));
  }
  assert.deepEqual(searchTerms('  Solar  Café '), ['solar', 'cafe']);
});

test('a regional tag gets its language', () => {
  assert.equal(matchLanguage(['xx', 'de-AT', 'en']), 'de');
  assert.equal(matchLanguage(['xx']), undefined);
});
