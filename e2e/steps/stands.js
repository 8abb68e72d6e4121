// What an exhibitor does in the Stand Editor, for any journey. The page must be in English.
import {plainPicture} from '../../server/testing/uploads.js';
import {PASSWORD} from '../../server/testing/show.js';
import {see, signIn} from '../support/index.js';
import {answer, choose, press} from './console.js';

export const field = (page, label) =>
  page.getByRole('textbox', {name: label, exact: true});

export const pick = (scope, name) =>
  scope.getByRole('radio', {name, exact: true}).click();

/** A file for `attach`. `picture` is `{width?, height?, background?}`. */
export const pngFile = async picture => ({
  name: 'picture.png',
  mimeType: 'image/png',
  buffer: await plainPicture(picture).png().toBuffer(),
});

/** From any tab. */
export async function openEditor(page) {
  await press(page, 'Menu');
  await answer(page, 'My stand');
  await page.getByRole('radiogroup', {name: 'Booth'}).waitFor();
}

/** A new page on which `staff`, from `show.join`, has the editor open. */
export async function editorOf(openPage, staff, options) {
  const page = await openPage(options);
  await signIn(page, staff.email, PASSWORD);
  await openEditor(page);
  return page;
}

/** Chooses `{name, mimeType, buffer}` in the file field `label`, and does not wait for the upload. */
export async function attach(page, label, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page
      .getByRole('button', {
        name: new RegExp(`^${label}: (Choose file|Replace)$`),
      })
      .click(),
  ]);
  await chooser.setFiles(file);
}

/** As `attach`, until the server has taken the file. */
export async function upload(page, label, file) {
  const taken = page.waitForResponse(
    reply => reply.url().endsWith('/uploads') && reply.ok(),
  );
  await attach(page, label, file);
  await taken;
  await page
    .getByRole('button', {name: 'Cancel upload'})
    .waitFor({state: 'detached'});
}

/**
 * In the editor: makes these changes, each optional, and publishes. `booth` and `category` are
 * names, `colours` is two codes, and `logo` and `banner` are files as `pngFile` gives.
 */
export async function editAndPublish(
  page,
  {booth, colours, logo, banner, category, description} = {},
) {
  if (booth) {
    await pick(page, booth);
  }
  if (colours) {
    await field(page, 'Main colour').fill(colours[0]);
    await field(page, 'Second colour').fill(colours[1]);
  }
  if (logo) {
    await upload(page, 'Logo', logo);
  }
  if (banner) {
    await upload(page, 'Banner', banner);
  }
  if (category) {
    await choose(page, 'Category', category);
  }
  if (description) {
    await field(page, 'Description').fill(description);
  }
  await press(page, 'Publish');
  await see(page, /^Published$/);
}
