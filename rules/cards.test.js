import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  cardInput,
  dialAddress,
  isCode,
  mailAddress,
  mergeNotes,
  spacedCode,
  swapInput,
  tidyCode,
} from './cards.js';
import {tagsIn, typedLeadInput} from './cardsLeads.js';
import {
  SUGGESTION_COUNT,
  suggestPeople,
  suggestStands,
} from './cardsSuggestions.js';
import {validate} from './schema.js';

const check = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 5, numRuns: 200});

test('a code is the same however it is typed', () => {
  const toFullWidth = text =>
    text.replace(/\w/g, letter =>
      String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
    );
  check(fc.stringMatching(/^[A-Z2-9]{10}$/), code => {
    for (const typed of [
      ` ${code.toLowerCase()}\n`,
      spacedCode(code),
      `\u200f${toFullWidth(code)}`,
    ]) {
      assert.equal(tidyCode(typed), code);
    }
    assert.ok(isCode(code) && !isCode(code.slice(1)));
  });
});

test('a swap names exactly one way', () => {
  const toUserId = '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f';
  assert.ok(validate(swapInput, {toUserId}).value);
  assert.ok(validate(swapInput, {}).fields);
  assert.ok(validate(swapInput, {toUserId, code: 'ABCDEFGHJK'}).fields);
});

test('phone numbers keep their grouping, and dial from any keyboard', () => {
  for (const [typed, stored, dialled] of [
    ['\u202a+971 50 123 4567\u202c', '+971 50 123 4567', '+971501234567'],
    ['+٩٧١ ٥٠ ١٢٣', '+971 50 123', '+97150123'],
    ['０３ー１２３４ー５６７８', '03-1234-5678', '0312345678'],
    ['+49 (0)30 12/34', '+49 (0)30 12/34', '+49301234'],
    ['(555) 010-0199 ext. 12', '(555) 010-0199 ext. 12', '5550100199,12'],
  ]) {
    assert.equal(validate(cardInput, {phone: typed}).value.phone, stored);
    assert.equal(dialAddress(stored), `tel:${dialled}`);
  }
  for (const phone of ['12', '*21*555#', '=1+1', '1+234']) {
    assert.equal(validate(cardInput, {phone}).fields.phone.code, 'phone');
  }
});

test('an address cannot add anything to a mail', () => {
  assert.equal(
    mailAddress('a?bcc=x@example.com'),
    'mailto:a%3Fbcc%3Dx@example.com',
  );
});

test('merging notes loses no text, and a repeated write changes nothing', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'b', '\n'), maxLength: 4});
  check(text, text, text, (stored, base, note) => {
    const merged = mergeNotes(stored, {note, base});
    if (stored === base) {
      assert.equal(merged, note);
    } else {
      assert.ok(merged.includes(note) && merged.includes(stored));
      assert.ok(merged === base || mergeNotes(merged, {note, base}) === merged);
    }
  });
});

test('tags are parted by any comma, once each, and limited', () => {
  assert.deepEqual(tagsIn(' Retail,retail، 東京、大阪;; '), [
    'Retail',
    '東京',
    '大阪',
  ]);
  assert.deepEqual(tagsIn('a，b､c；d؛e'), [...'abcde']);
  for (const tags of ['x'.repeat(31), [...'abcdefghijk'].join()]) {
    assert.equal(validate(typedLeadInput, {tags}).fields.tags.code, 'tags');
  }
});

test('every suggestion has a true reason, and each category gets its turn', () => {
  const category = fc.constantFrom('a', 'b', 'c', 'd');
  const interests = fc.uniqueArray(category);
  const stands = fc.array(fc.record({category, hasNewProduct: fc.boolean()}), {
    maxLength: 30,
  });
  const people = fc.array(
    fc.record({interests, standCategory: fc.option(category)}),
  );
  check(interests, stands, people, (picked, allStands, allPeople) => {
    const [someStands, somePeople] = [
      suggestStands(picked, allStands),
      suggestPeople(picked, allPeople),
    ];
    for (const {reason} of [...someStands, ...somePeople]) {
      assert.ok(reason.categoryIds.length > 0);
      assert.ok(reason.categoryIds.every(id => picked.includes(id)));
    }
    assert.ok(
      Math.max(someStands.length, somePeople.length) <= SUGGESTION_COUNT,
    );
    const covered = list =>
      picked.filter(id => list.some(stand => stand.category === id));
    assert.deepEqual(covered(someStands), covered(allStands));
  });
});
