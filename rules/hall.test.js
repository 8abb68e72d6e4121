import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  applyHallUpdate,
  byPosition,
  excerptOf,
  hallUpdate,
  positionLabel,
} from './hall.js';
import {indexStands, relatedStands, searchStands} from './standSearch.js';

const SEEDED = {seed: 3, numRuns: 300};

test('aisles are lettered past Z', () => {
  assert.deepEqual(
    [0, 25, 26, 399].map(gridY => positionLabel({gridX: 2, gridY})),
    ['A3', 'Z3', 'AA3', 'OJ3'],
  );
});

test('an excerpt is a short, whole start of its text', () => {
  assert.equal(excerptOf('Two\nlines'), 'Two lines');
  assert.equal(
    excerptOf('panels '.repeat(30)),
    `${'panels '.repeat(14).trim()}…`,
  );
  assert.equal(excerptOf('太'.repeat(50)), `${'太'.repeat(33)}…`);
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 80}), text => {
      const start = excerptOf(text).replace(/…$/, '');
      return (
        start.isWellFormed() &&
        new TextEncoder().encode(start).length <= 100 &&
        text.replace(/\s+/g, ' ').startsWith(start)
      );
    }),
    SEEDED,
  );
});

const few = fc.nat(5);
const list = fc
  .record({
    items: fc.uniqueArray(fc.record({id: few, gridY: few, template: few}), {
      selector: ({id}) => id,
    }),
    categories: fc.array(few, {maxLength: 1}),
    newProducts: fc.array(few, {maxLength: 1}),
  })
  .map(parts => {
    const items = parts.items
      .map(stand => ({...stand, gridX: stand.id}))
      .sort(byPosition);
    return {...parts, items, revision: JSON.stringify({...parts, items})};
  });

test('an update turns one list into the next, and only that one', () => {
  fc.assert(
    fc.property(list, list, (before, after) => {
      const update = hallUpdate(before, after);
      assert.deepEqual(applyHallUpdate(before, update), after);
      assert.equal(applyHallUpdate(after, update), after);
      assert.equal(applyHallUpdate({revision: 'older'}, update), undefined);
    }),
    SEEDED,
  );
});

const items = [
  {
    companyName: 'Wind & Co',
    excerpt: 'Turbines and solar roofs',
    category: 'energy',
  },
  {companyName: 'Nova Solar', category: 'energy'},
  {companyName: 'Jürgen Groß', newestProduct: {name: 'ソーラーパネル'}},
  {companyName: 'Solaris', category: 'light'},
  {companyName: 'مَعْرِض أثاث', category: 'energy'},
].map((stand, id) => ({id, gridX: id, gridY: 0, category: null, ...stand}));
const index = indexStands({
  items,
  categories: [
    {id: 'light', name: 'Lighting', translations: {ja: {name: '照明'}}},
  ],
});
const ids = stands => stands.map(({id}) => id);
const find = options => ids(searchStands(index, options));

test('search puts names first and the server’s matches last', () => {
  assert.deepEqual(find({query: 'SOLAR', serverMatches: [4, 1]}), [3, 1, 0, 4]);
  assert.deepEqual(find({query: 'solar', category: 'energy'}), [1, 0]);
  assert.deepEqual(find({query: ' '}), [0, 1, 2, 3, 4]);
  assert.deepEqual(find({query: 'solar nova'}), [1]);
});

test('search ignores accents, width, vowel marks and spaces, in every language', () => {
  const queries = {
    jurgengross: [2],
    ｿｰﾗｰ: [2],
    معرض: [4],
    照明: [3],
    coturbines: [],
  };
  for (const [query, expected] of Object.entries(queries)) {
    assert.deepEqual(find({query}), expected, query);
  }
});

test('related stands are of the same category, then the neighbours', () => {
  assert.deepEqual(ids(relatedStands(items, items[4], 3)), [1, 0, 3]);
  assert.deepEqual(ids(relatedStands(items, items[2])), [1, 3, 0, 4]);
});
