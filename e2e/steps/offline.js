/** The addresses in one of the web client's caches, `app` or `pictures`. */
export const storedKeys = (page, cacheName) =>
  page.evaluate(async name => {
    const requests = await (await caches.open(name)).keys();
    return requests.map(({url}) => url.replace(location.origin, ''));
  }, cacheName);

/** Waits until the service worker runs, and the cache has `key` with `text` in it. */
export const untilStored = (page, cacheName, key, text = '') =>
  page.evaluate(
    async wanted => {
      await navigator.serviceWorker.ready;
      const isStored = async () =>
        (
          await (
            await caches.match(wanted.key, {
              cacheName: wanted.cacheName,
              ignoreVary: true,
            })
          )?.text()
        )?.includes(wanted.text);
      while (!(await isStored())) {
        await new Promise(requestAnimationFrame);
      }
    },
    {cacheName, key, text},
  );
