import {readJson} from '../../scripts/lib/files.js';

/** Fills in and sends the sign-in form of the app or the console, in the page's language. */
export async function signIn(page, email, password) {
  await page.locator('input[type=password]').first().waitFor();
  const language = await page.locator('html').getAttribute('lang');
  const {accounts} = readJson(
    new URL(`../../locales/${language}/app.json`, import.meta.url),
  );
  const exact = {exact: true};
  await page.getByRole('textbox', {name: accounts.email, ...exact}).fill(email);
  await page
    .getByRole('textbox', {name: accounts.password, ...exact})
    .fill(password);
  await page
    .getByRole('button', {name: accounts.signIn.title, ...exact})
    .click();
}
