/** Dresses the sample's stands. `staff[i]` is a caller who works at `stands[i]` of the content. */
export async function dressSampleStands() {}
