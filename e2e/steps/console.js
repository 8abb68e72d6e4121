// What an organiser does in the console, for any journey. The page must be in English, at desk width.
import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {see, signIn} from '../support/index.js';

export const press = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).click();

/** Presses a button of the topmost dialog. */
export const answer = (page, name) =>
  page
    .locator('[aria-modal=true]')
    .getByRole('button', {name, exact: true})
    .click();

/** Follows a link of the side bar. */
export const goTo = (page, name) =>
  page.getByRole('navigation').getByRole('link', {name, exact: true}).click();

/** Picks `option` in the select that is labelled `label`, searching for it if it is a long list. */
export async function choose(page, label, option, search) {
  await page
    .locator('[aria-haspopup]')
    .and(page.getByLabel(new RegExp(`^${label}: `)))
    .click();
  const sheet = page.getByRole('dialog', {name: label});
  if (search) {
    await sheet.getByLabel('Search', {exact: true}).fill(search);
  }
  await sheet.getByRole('radio', {name: option}).first().click();
}

/** Signs in with a one-time password, and replaces it with `chosen`. */
export async function signInFirstTime(page, email, issued, chosen) {
  await signIn(page, email, issued);
  await page.getByLabel('New password', {exact: true}).fill(chosen);
  await press(page, 'Save password');
}

/**
 * From the event list. `start` and `end` are typed in `zone`, as `2027-05-18T09:00`, and
 * `status` is its label. Ends on the overview, and gives the event's id.
 */
export async function createEvent(page, {name, zone, start, end, status}) {
  await press(page, 'New event');
  await page.getByLabel('Event name').fill(name);
  const city = zone.split('/').at(-1).replaceAll('_', ' ');
  await choose(page, 'Time zone', city, city);
  await page.getByLabel('Start', {exact: true}).fill(start);
  await page.getByLabel('End', {exact: true}).fill(end);
  if (status) {
    await page.getByRole('radio', {name: new RegExp(`^${status}`)}).click();
  }
  await press(page, 'Create event');
  await page.getByRole('heading', {name}).waitFor();
  return /events\/([^/]+)/.exec(page.url())[1];
}

/** On the import page. `content` is a string or a Buffer. */
export async function chooseFile(page, content, name = 'invitees.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: /^Choose (a|another) file$/}).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** Applies the preview that is on screen. */
export async function applyImport(page) {
  await page
    .getByRole('button', {name: /^Import [\d,]+ (person|people)$/})
    .click();
  await see(page, 'Import finished');
}

/** From any page of the event. */
export async function importInvitees(page, content) {
  await goTo(page, 'Import');
  await chooseFile(page, content);
  await applyImport(page);
}

/** Gives the text of the file that `start` makes the browser download. */
export async function downloadOf(page, start) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    start(),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** From any page of the event. Gives the file's rows by address: `{[email]: {password, code, …}}`. */
export async function issueCredentials(page, {reissue} = {}) {
  await goTo(page, 'Credentials');
  await press(page, reissue ? 'Reissue as a file' : 'Download as a file');
  const csv = await downloadOf(page, () => answer(page, 'Download'));
  const {data} = Papa.parse(csv, {header: true, skipEmptyLines: true});
  return Object.fromEntries(data.map(row => [row.email, row]));
}
