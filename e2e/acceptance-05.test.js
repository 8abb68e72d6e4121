import assert from 'node:assert/strict';
import {createShow} from '../server/testing/show.js';
import {press} from './steps/console.js';
import {editorOf, field, pick} from './steps/stands.js';
import {assertAccessible, journey, see} from './support/index.js';

const LIMIT = 'This stand has reached its limit of 30 products.';

journey(
  'a stand with 30 products refuses another with the limit',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const add = name => staff.must('POST', `${staff.stand}/products`, {name});
    for (let number = 1; number < 30; number += 1) {
      await add(`Lens ${number}`);
    }
    const page = await editorOf(openPage, staff);
    await pick(page, 'Products');

    // A colleague takes the last place while this form is open.
    await press(page, 'Add product');
    await field(page, 'Product name').fill('One too many');
    await add('Lens 30');
    await press(page, 'Save product');
    await see(page, LIMIT);
    assert.equal(
      await field(page, 'Product name').inputValue(),
      'One too many',
    );

    await press(page, 'Back');
    await press(page, 'Discard');
    await see(page, '30 of 30 products');
    await press(page, 'Add product');
    await see(page, LIMIT);
    await assertAccessible(page);
    const {items} = await staff.must('GET', `${staff.stand}/products`);
    assert.equal(items.length, 30);
  },
);
