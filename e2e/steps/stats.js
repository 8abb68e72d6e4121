/** The tile of a figure, named as `12 Visits`. */
export const total = (page, name) =>
  page.getByRole('radio', {name, exact: typeof name === 'string'});
