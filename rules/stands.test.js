import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {contrast, readableTextOn} from './colours.js';
import {isHttpsLink, tidyLink} from './links.js';
import {hasEdits, mergeEdits} from './merge.js';
import {validate} from './schema.js';
import {
  blankStand,
  draftInput,
  newProductInput,
  productChangeInput,
  standChecklist,
} from './stands.js';

const SEEDED = {seed: 3, numRuns: 500};

test('text is readable on every stand colour', () => {
  assert.equal(contrast('#000000', '#ffffff'), 21);
  assert.equal(contrast('#767676', '#FFFFFF').toFixed(2), '4.54');
  fc.assert(
    fc.property(fc.integer({min: 0, max: 0xffffff}), value => {
      const ground = `#${value.toString(16).padStart(6, '0')}`;
      return contrast(ground, readableTextOn(ground)) >= 4.5;
    }),
    SEEDED,
  );
});

test('a bare domain becomes an https link, and nothing else passes for one', () => {
  assert.equal(tidyLink(' example.com/a?b '), 'https://example.com/a?b');
  assert.equal(tidyLink('example.com:8443'), 'https://example.com:8443');
  assert.ok(isHttpsLink(tidyLink('HTTPS://例え.jp/動画')));
  for (const typed of [
    'http://example.com',
    'data:text/html,x',
    'mailto:a@example.com',
    'example.com@other.example',
    'https://example.com\\x',
    'two words.com',
    'localhost',
  ]) {
    assert.ok(!isHttpsLink(tidyLink(typed)), typed);
  }
  fc.assert(
    fc.property(
      fc.webUrl({validSchemes: ['https'], withQueryParameters: true}),
      link =>
        isHttpsLink(link) && tidyLink(link.slice('https://'.length)) === link,
    ),
    SEEDED,
  );
});

test('a draft names each bad field, and an emptied one is cleared', () => {
  assert.deepEqual(
    validate(draftInput, blankStand('Acme')).value,
    blankStand('Acme'),
  );
  assert.deepEqual(
    validate(draftInput, {videoUrl: ' ', logoUrl: '', category: ''}).value,
    {videoUrl: null, logoUrl: null, category: null},
  );
  const {fields} = validate(draftInput, {
    companyName: ' ',
    template: 7,
    colorPrimary: 'red',
    videoUrl: 'http://example.com',
    logoUrl: 'https://example.com/logo.png',
    description: '😀'.repeat(2000),
    translations: {de: {description: '😀'.repeat(2001)}},
  });
  assert.deepEqual(fields, {
    companyName: {code: 'required'},
    template: {code: 'too_large', max: 6},
    colorPrimary: {code: 'colour'},
    videoUrl: {code: 'link'},
    logoUrl: {code: 'unknown_file'},
    'translations.de.description': {code: 'too_long', max: 2000},
  });
});

test('a product needs a name, and a launch date that exists', () => {
  assert.deepEqual(
    validate(newProductInput, {launchDate: '2027-02-30'}).fields,
    {name: {code: 'required'}, launchDate: {code: 'date'}},
  );
  assert.deepEqual(validate(productChangeInput, {launchDate: ''}).value, {
    launchDate: null,
  });
  assert.deepEqual(validate(productChangeInput, {name: ''}).fields, {
    name: {code: 'required'},
  });
});

test('the checklist asks only for what the event offers', () => {
  const stand = {
    ...blankStand('Acme'),
    description: 'Anvils',
    translations: {de: {description: 'Ambosse'}},
    products: [{}],
    documents: [],
  };
  const missing = event =>
    standChecklist(stand, event)
      .filter(({done}) => !done)
      .map(({key}) => key);
  assert.deepEqual(missing({languages: ['en', 'de'], categories: []}), [
    'logo',
    'banner',
    'documents',
  ]);
  assert.deepEqual(missing({languages: ['en', 'de', 'ja'], categories: [{}]}), [
    'logo',
    'banner',
    'category',
    'documents',
    'translations',
  ]);
});

const value = fc.constantFrom('a', 'b', 'c', '', null);
const optional = fields => fc.record(fields, {requiredKeys: []});
const edit = fc.record({
  name: value,
  translations: optional({
    de: optional({name: value}),
    ja: optional({name: value}),
  }),
});
const at = (record, path) =>
  path.split('.').reduce((part, key) => part?.[key], record) ?? '';

test('a merge keeps every change, or reports both sides of it', () => {
  fc.assert(
    fc.property(edit, edit, edit, (base, mine, theirs) => {
      const {merged, conflicts} = mergeEdits(base, mine, theirs);
      for (const path of [
        'name',
        'translations.de.name',
        'translations.ja.name',
      ]) {
        const [before, my, their] = [base, mine, theirs].map(side =>
          at(side, path),
        );
        assert.equal(at(merged, path), my === before ? their : my);
        assert.deepEqual(
          conflicts.find(conflict => conflict.path === path),
          new Set([before, my, their]).size === 3
            ? {path, mine: my, theirs: their}
            : undefined,
        );
      }
      assert.ok(!hasEdits(theirs, mergeEdits(base, base, theirs).merged));
    }),
    SEEDED,
  );
});

test('an empty translation is no edit, and a cleared flag is one', () => {
  assert.ok(
    !hasEdits(
      {url: null, translations: {}},
      {url: '', translations: {de: {name: ''}}},
    ),
  );
  assert.ok(hasEdits({isNew: true}, {isNew: false}));
  assert.ok(hasEdits({translations: {de: {name: 'a'}}}, {translations: {}}));
});
