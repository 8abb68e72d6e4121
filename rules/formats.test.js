import assert from 'node:assert/strict';
import {test} from 'node:test';
import {tidyCode, tidyPhone} from './cards.js';
import {
  alphabetically,
  dotted,
  formatNumber,
  formatsFor,
  interpolated,
} from './formats.js';
import {isTranslated, matchLanguage, missingLanguages} from './languages.js';
import {integer, shape, validate} from './schema.js';
import {formatInstant} from './time.js';

const readerOf = (language, tags, hourCycle) => ({
  zone: 'Europe/Berlin',
  language,
  formats: formatsFor(language, tags, hourCycle),
});

const evening = (...device) =>
  formatInstant('2027-05-18T17:00Z', readerOf(...device)).replace(/\s/g, ' ');

test('a device gets the nearest language that is shipped', () => {
  const nearest = {
    'de-AT': 'de',
    'pt-PT': 'pt-BR',
    'zh-CN': 'zh-Hans',
    'zh-Hant-TW': 'zh-Hans',
    'es-419': 'es',
    iw_IL: 'he',
  };
  for (const [tag, language] of Object.entries(nearest)) {
    assert.equal(matchLanguage(['sv-SE', tag, 'en']), language, tag);
  }
  assert.equal(matchLanguage(['sv-SE', 'fil']), undefined);
});

test('dates follow the region of the language in use', () => {
  assert.equal(evening('en', ['en-US']), 'May 18, 2027, 7:00 PM');
  assert.equal(evening('en', ['en-GB']), '18 May 2027, 19:00');
  assert.equal(evening('en', ['ja-JP', 'en']), '18 May 2027, 19:00');
  assert.equal(evening('de', ['en-US']), '18. Mai 2027, 19:00');
  assert.equal(formatsFor('zh-Hans', ['zh-Hant-TW']), 'zh-CN');
  assert.equal(formatsFor('es', ['es-419']), 'es-419');
});

test("a phone's choice of 12 or 24 hours wins over its region's", () => {
  assert.equal(evening('en', ['en-US'], 'h23'), 'May 18, 2027, 19:00');
  assert.equal(evening('en', ['en-GB'], 'h12'), '18 May 2027, 7:00 pm');
});

test('a Saudi reader gets the Gregorian date, in their own digits', () => {
  assert.match(evening('ar', ['ar-SA']), /^١٨ مايو ٢٠٢٧/);
});

test('formats that were saved for another language are ignored', () => {
  assert.equal(
    formatNumber(1234.5, {language: 'de', formats: 'en-US'}),
    '1.234,5',
  );
  assert.equal(formatNumber(1234567, readerOf('hi', ['hi-IN'])), '12,34,567');
});

test("names are sorted in the reader's alphabet", () => {
  const sorted = (language, names) => names.sort(alphabetically({language}));
  assert.deepEqual(sorted('de', ['Zeller', 'Öz', 'Otto']), [
    'Otto',
    'Öz',
    'Zeller',
  ]);
  assert.deepEqual(sorted('pl', ['Łada', 'Lis']), ['Lis', 'Łada']);
  assert.deepEqual(sorted('en', ['Łada', 'Lis']), ['Łada', 'Lis']);
  assert.deepEqual(sorted('en', ['Hall 10', 'Hall 9']), ['Hall 9', 'Hall 10']);
});

test('only text that runs against its sentence is fenced off', () => {
  assert.equal(
    interpolated('Acme Inc.', {language: 'he'}),
    '\u2068Acme Inc.\u2069',
  );
  assert.equal(interpolated('نور', {language: 'en'}), '\u2068نور\u2069');
  assert.equal(interpolated('Acme Inc.', {language: 'en'}), 'Acme Inc.');
  assert.equal(interpolated('نور', {language: 'ar'}), 'نور');
});

test('facts on one line keep their own punctuation, whatever their directions', () => {
  assert.equal(dotted(['Buyer', false, '', 'Acme Inc.']), 'Buyer · Acme Inc.');
  assert.equal(dotted([undefined, 'متصل']), 'متصل');
  assert.equal(
    dotted(['متصل', 'Acme Inc.']),
    '\u2068متصل\u2069 · \u2068Acme Inc.\u2069',
  );
});

test('Arabic, Persian, Hindi and full-width digits are understood', () => {
  const input = shape({minutes: integer()});
  for (const digits of [
    '٠١٢٣٤٥٦٧٨٩',
    '۰۱۲۳۴۵۶۷۸۹',
    '०१२३४५६७८९',
    '０１２３４５６７８９',
  ]) {
    assert.deepEqual(validate(input, {minutes: digits}).value, {
      minutes: 123456789,
    });
    assert.equal(tidyPhone(`+${digits}`), '+0123456789');
    assert.equal(tidyCode(digits), '0123456789');
  }
  for (const minutes of ['', ' ', '٣ hours']) {
    assert.ok(validate(input, {minutes}).fields, minutes);
  }
});

test('editors learn what is missing, and readers what was translated', () => {
  const fields = ['name', 'description'];
  const lamp = {
    name: 'Lamp',
    description: 'Of oak',
    translations: {
      de: {name: 'Lampe', description: 'Aus Eiche'},
      fr: {name: 'Lampe'},
      nl: {name: 'Lamp'},
    },
  };
  assert.deepEqual(missingLanguages(lamp, fields, ['en', 'de', 'fr', 'ja']), [
    'fr',
    'ja',
  ]);
  assert.deepEqual(
    ['de', 'fr', 'nl', 'ja'].map(tag => isTranslated(lamp, fields, tag)),
    [true, true, false, false],
  );
});
