import fs from 'node:fs/promises';

export const button = (page, name) =>
  page.getByRole('button', {name}).filter({visible: true}).last();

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
