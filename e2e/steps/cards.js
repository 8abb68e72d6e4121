import fs from 'node:fs/promises';
import {PASSWORD} from '../../server/testing/show.js';
import {signIn} from '../support/index.js';

/** A signed-in page at `path` inside the show. `options` are those of `openPage`. */
export async function openAs(openPage, show, person, path, options) {
  const page = await openPage({path: `${show.path}${path}`, ...options});
  await signIn(page, person.email, PASSWORD);
  return page;
}

export const button = (page, name) =>
  page.getByRole('button', {name}).filter({visible: true}).last();

export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

export const showSection = (page, name) =>
  page.getByRole('radio', {name}).click();

/** Presses a button that starts a download, and gives the file's `name` and `bytes`. */
export async function downloadBy(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await fs.readFile(await file.path()),
  };
}
