/** The ways in which an organiser narrows the list of stands. */
export const VIEWS = {
  all: () => true,
  unpublished: stand => !stand.published,
  unstaffed: stand => stand.staffCount === 0,
};
