/** An `open` for a visit: presses the button named by `key`, and waits for its sheet. */
export const opening = key => async (page, t) => {
  await page
    .getByRole('button', {name: t(key)})
    .first()
    .click();
  await page.getByRole('dialog').waitFor();
};
