/** Only browser tabs share their storage. */
export const onStoredElsewhere = () => () => {};
