import assert from 'node:assert/strict';
import sharp from 'sharp';
import {PASSWORD, createShow} from '../../server/testing/show.js';
import {PDF, plainPicture, readFile} from '../../server/testing/uploads.js';
import {answer, choose, goTo, press} from '../steps/console.js';
import {
  attach,
  editAndPublish,
  editorOf,
  field,
  pick,
  pngFile,
  upload,
} from '../steps/stands.js';
import {
  assertAccessible,
  journey,
  see,
  seeNo,
  signIn,
} from '../support/index.js';

const DESK = {viewport: 'desk'};

const draftOf = staff => staff.must('GET', `${staff.stand}/draft`);

const hasValue = (page, label, value) =>
  field(page, label)
    .elementHandle()
    .then(input =>
      page.waitForFunction(([box, text]) => box.value === text, [input, value]),
    );

journey(
  'two colleagues who edit at once lose nothing',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const ada = await editorOf(openPage, staff, DESK);
    const ben = await editorOf(
      openPage,
      await show.join('exhibitor', {company: 'Lumen'}),
      DESK,
    );

    await field(ada, 'Description').fill('Lenses, by Ada');
    await pick(ada, 'Tower');
    await field(ben, 'Description').fill('Prisms, by Ben');
    await field(ben, 'Video link').fill('example.com/tour');
    await see(ben.getByRole('region', {name: 'Preview'}), 'Prisms, by Ben');
    await press(ben, 'Save draft');

    await hasValue(ada, 'Video link', 'https://example.com/tour');
    await press(ada, 'Compare');
    const both = ada.getByRole('group', {name: 'Description'});
    await see(both, 'Lenses, by Ada');
    await see(both, 'Prisms, by Ben');
    await assertAccessible(ada);
    await press(both, 'Keep mine');
    await editAndPublish(ada);

    await hasValue(ben, 'Description', 'Lenses, by Ada');
    const {template, description, videoUrl} = await draftOf(staff);
    assert.deepEqual(
      [template, description, videoUrl],
      [4, 'Lenses, by Ada', 'https://example.com/tour'],
    );
    await assertAccessible(ben);
  },
);

journey(
  'an upload can be cancelled and tried again with the form intact',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const page = await editorOf(openPage, staff);
    await field(page, 'Description').fill('Lenses since 1952');

    await page.route('**/uploads', () => {}, {times: 1});
    const held = page.waitForRequest('**/uploads');
    await attach(page, 'Logo', await pngFile({background: '#00000000'}));
    await held;
    await see(page, 'You can save once the upload has finished.');
    await assertAccessible(page);
    await press(page, 'Cancel upload');
    await see(page, 'Upload cancelled.');

    await page.route(
      '**/uploads',
      route => route.fulfill({status: 507, json: {error: 'storage_full'}}),
      {times: 1},
    );
    await press(page, 'Try again');
    await see(page, 'The server has no room for more files.');
    await press(page, 'Try again');
    await page.getByRole('button', {name: 'Remove Logo'}).waitFor();

    await press(page, 'Save and preview');
    await see(page.getByRole('dialog', {name: 'Preview'}), 'Lenses since 1952');
    await assertAccessible(page);
    const {bytes} = await readFile(staff, (await draftOf(staff)).logoUrl);
    assert.equal((await sharp(bytes).stats()).isOpaque, false);
  },
);

journey(
  'a bad file is refused with its cause, and a large photo is shrunk upright',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await editorOf(openPage, await show.openStand('Lumen'));
    const jpeg = buffer => ({name: 'a.jpg', mimeType: 'image/jpeg', buffer});
    const heic = Buffer.concat(
      [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
      4096,
    );
    const {buffer: png} = await pngFile();
    const refusals = [
      [jpeg(heic), 'This file is in HEIC format. Choose a JPG or PNG file.'],
      [jpeg(Buffer.alloc(0)), 'This file is empty.'],
      [jpeg(Buffer.from('only words')), 'This is not a JPG or PNG file'],
      [
        {name: 'a.pdf', mimeType: 'application/pdf', buffer: PDF},
        'This file is in PDF format.',
      ],
      [jpeg(png.subarray(0, 70)), 'This file is damaged'],
      [
        await pngFile({width: 8100, height: 8100}),
        'The limit is 64 megapixels.',
      ],
      [
        await pngFile({width: 20_001, height: 2}),
        'The limit is 20,000 pixels a side.',
      ],
    ];
    for (const [file, message] of refusals) {
      await attach(page, 'Banner', file);
      await see(page, message);
    }

    const onItsSide = await plainPicture({width: 4000, height: 3000})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();
    const reply = page.waitForResponse('**/uploads');
    await upload(page, 'Banner', {...jpeg(onItsSide), mimeType: 'image/jpg'});
    const {width, height} = await (await reply).json();
    assert.deepEqual([width, height], [1536, 2048]);
  },
);

journey(
  'offline, saving is blocked with a reason and typed text waits',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const staff = await show.openStand('Lumen');
    const page = await editorOf(openPage, staff);

    await page.context().setOffline(true);
    await see(page, 'You are offline, so nothing can be saved.');
    await field(page, 'Description').fill('Written in a tunnel');
    assert.ok(
      await page
        .getByRole('button', {name: 'Publish', exact: true})
        .isDisabled(),
    );
    await assertAccessible(page);
    await press(page, 'Back');
    await answer(page, 'Keep editing');
    await page.goBack();
    await answer(page, 'Keep editing');

    await page.context().setOffline(false);
    await seeNo(page, 'You are offline');
    await editAndPublish(page);
    assert.equal((await draftOf(staff)).description, 'Written in a tunnel');
  },
);

journey(
  'products and documents are added, translated, reordered by keyboard and deleted',
  async ({server, openPage}) => {
    const show = await createShow(server, {languages: ['en', 'de']});
    const staff = await show.openStand('Lumen');
    for (const name of ['Prism', 'Mirror']) {
      await staff.must('POST', `${staff.stand}/products`, {name});
    }
    const page = await editorOf(openPage, staff, {
      ...DESK,
      zone: 'America/Los_Angeles',
    });

    await pick(page, 'Products');
    await press(page, 'Add product');
    await field(page, 'Product name').fill('Lens');
    await upload(page, 'Picture', await pngFile());
    await page.getByRole('switch', {name: /^New product/}).click();
    await page.getByLabel('Launch date').pressSequentially('05');
    await pick(page, 'Missing: Deutsch');
    await field(page, 'Product name (Deutsch)').fill('Linse');
    await press(page, 'Save product');
    await see(page, 'Enter a valid date.');
    await assertAccessible(page);
    await page.getByLabel('Launch date').fill('2027-05-18');
    await press(page, 'Save product');
    await see(page, '3 of 30 products');
    await see(page, /18 May 2027|May 18, 2027/);

    await page.getByRole('button', {name: 'Move Lens up'}).focus();
    for (const place of [2, 1]) {
      const saved = page.waitForResponse('**/products/order');
      await page.keyboard.press('Enter');
      await see(page, `Lens is now number ${place} of 3.`);
      await saved;
    }
    await assertAccessible(page);
    await press(page, 'Edit Prism');
    await press(page, 'Delete product');
    await answer(page, 'Delete');
    await see(page, '2 of 30 products');

    await pick(page, 'Documents');
    await press(page, 'Add document');
    await upload(page, 'File', {
      name: 'Price_list.pdf',
      mimeType: 'application/pdf',
      buffer: PDF,
    });
    await assertAccessible(page);
    await press(page, 'Save document');
    await see(page.getByRole('list', {name: 'Documents'}), '1 KB');

    const {products, documents} = await draftOf(staff);
    assert.deepEqual(
      products.map(({name}) => name),
      ['Lens', 'Mirror'],
    );
    const [{isNew, launchDate, translations, imageUrl}] = products;
    assert.deepEqual(
      [isNew, launchDate, translations.de.name, Boolean(imageUrl)],
      [true, '2027-05-18', 'Linse', true],
    );
    assert.equal(documents[0].title, 'Price list');
  },
);

journey(
  'an organiser keeps the categories and removes a stand without staff',
  async ({server, openPage}) => {
    const show = await createShow(server, {languages: ['en', 'de']});
    const staff = await show.openStand('Lumen');
    const leaver = await show.invite('exhibitor', {company: 'Gone Ltd'});
    await show.organiser.must(
      'DELETE',
      `${show.path}/invitations/${leaver.invitationId}`,
    );
    const page = await openPage({
      ...DESK,
      path: `/console/events/${show.id}/categories`,
    });
    await signIn(page, show.organiser.email, PASSWORD);

    await press(page, 'Add category');
    await field(page, 'Name').fill('Optics');
    await answer(page, 'Add category');
    await see(page, 'Not translated');
    await press(page, 'Edit Optics');
    await pick(page, 'Missing: Deutsch');
    await field(page, 'Name (Deutsch)').fill('Optik');
    await assertAccessible(page);
    await answer(page, 'Save changes');
    await see(page.getByRole('table'), 'Optik');
    await press(page, 'Add category');
    await field(page, 'Name').fill('optics');
    await answer(page, 'Add category');
    await see(page, 'This name is already in use.');
    await answer(page, 'Close');
    await answer(page, 'Discard');

    const editor = await editorOf(openPage, staff);
    await choose(editor, 'Category', 'Optics');
    await editAndPublish(editor);
    await press(page, 'Delete Optics');
    await answer(page, 'Delete');
    await see(page, 'No categories yet');
    // The open form still names the deleted category.
    await editAndPublish(editor, {description: 'Lenses'});
    assert.equal((await draftOf(staff)).category, null);

    await press(editor, 'Unpublish');
    await answer(editor, 'Unpublish');
    await see(editor, 'Not published');

    await goTo(page, 'Stands');
    await see(page.getByRole('row', {name: /Lumen/}), 'Not published');
    await assertAccessible(page);
    assert.equal(
      await page.getByRole('button', {name: 'Delete Lumen'}).count(),
      0,
    );
    await press(page, 'Delete Gone Ltd');
    await answer(page, 'Delete');
    await seeNo(page.getByRole('table'), 'Gone Ltd');
  },
);
