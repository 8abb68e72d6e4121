import assert from 'node:assert/strict';
import {MB} from '@exhibition/rules/limits';
import {createShow} from '../server/testing/show.js';
import {attach, editorOf, field, pngFile, upload} from './steps/stands.js';
import {assertAccessible, journey, see, seeNo} from './support/index.js';

journey(
  'a logo of 3 MB is refused with the size limit, before it is sent',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await editorOf(
      openPage,
      await show.join('exhibitor', {company: 'Lumen'}),
    );
    const sent = [];
    page.on(
      'request',
      request => request.url().endsWith('/uploads') && sent.push(request),
    );
    await field(page, 'Description').fill('Lenses since 1952');

    const picture = await pngFile();
    const padded = size => ({
      ...picture,
      buffer: Buffer.concat([picture.buffer], size),
    });
    await attach(page, 'Logo', padded(3 * MB));
    await see(page, 'This file is too large. The limit is 2 MB.');
    await assertAccessible(page);
    assert.equal(sent.length, 0);
    assert.equal(
      await field(page, 'Description').inputValue(),
      'Lenses since 1952',
    );

    await upload(page, 'Logo', padded(2 * MB));
    await seeNo(page, 'This file is too large');
    await page.getByRole('button', {name: 'Remove Logo'}).waitFor();
  },
);
