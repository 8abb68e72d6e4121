/** Fills in and sends the sign-in form of the app or the console. */
export async function signIn(page, email, password) {
  await page.getByLabel(/^Email( address)?$/).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}
