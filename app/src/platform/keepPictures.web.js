/** Fetches pictures into the browser's cache, so that they show offline. */
export function keepPictures(uris) {
  for (const src of uris) {
    Object.assign(new window.Image(), {fetchPriority: 'low', src});
  }
}
