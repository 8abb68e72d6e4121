// Stores what this page has loaded, for web/public/sw.js to serve offline. Nothing is fetched that
// the page has not asked for, so other languages and the big on-demand parts cost no data.

// Browsers offer both only over HTTPS and on localhost.
const {caches} = window;
const {serviceWorker} = window.navigator;

const MOST_PICTURES = 1000;
const LARGEST_PICTURE = 1024 * 1024;
const PICTURE = /^\/api\/t\/[^/]+(\/files\/[^/]+)$/;

const assets = new Set();
/** Addresses by their key, which leaves out the read token. */
const pictures = new Map();
let onLoaded;

new window.PerformanceObserver(list => {
  for (const {name, initiatorType} of list.getEntries()) {
    const {pathname, search} = new URL(name);
    const [, file] = PICTURE.exec(pathname) ?? [];
    if (pathname.startsWith('/assets/') && !assets.has(pathname)) {
      assets.add(pathname);
      onLoaded?.();
    } else if (file && initiatorType === 'img') {
      pictures.set(file + search, name);
      onLoaded?.();
    }
  }
}).observe({type: 'resource', buffered: true});

const pathOf = ({url}) => new URL(url).pathname;

/** The page is stored after all its parts, so an update that breaks off leaves the last copy whole. */
async function storePage(cache) {
  const page = await fetch('/');
  const html = await page.clone().text();
  const script = document.querySelector('script[type=module]');
  const isThisBuild = page.ok && html.includes(script.getAttribute('src'));
  const stored = await (await cache.match('/'))?.text();
  if (isThisBuild && stored !== html) {
    await cache.put('/', page);
    const outdated = (await cache.keys()).filter(
      request => pathOf(request) !== '/' && !assets.has(pathOf(request)),
    );
    await Promise.all(outdated.map(request => cache.delete(request)));
  }
}

async function storeAssets(cache) {
  const stored = new Set((await cache.keys()).map(pathOf));
  await cache.addAll([...assets].filter(path => !stored.has(path)));
}

async function storePictures(cache) {
  for (const [key, address] of pictures) {
    pictures.delete(key);
    if (!(await cache.match(key, {ignoreVary: true}))) {
      // It has just been shown, so this comes from the browser's own cache.
      const picture = await fetch(address, {cache: 'force-cache'});
      const size = Number(picture.headers.get('content-length'));
      if (picture.ok && size <= LARGEST_PICTURE) {
        await cache.put(key, picture);
      }
    }
  }
  const oldest = (await cache.keys()).slice(0, -MOST_PICTURES);
  await Promise.all(oldest.map(request => cache.delete(request)));
}

/** Call once every screen has loaded. Goes on until the function that it gives is called. */
export function keepOfflineCopy() {
  if (!serviceWorker || __DEV__) {
    return () => {};
  }
  // Opened once: after a sign-out has deleted it, a late write reaches nothing.
  const opened = Promise.all(
    ['app', 'pictures'].map(name => caches.open(name)),
  );
  let hasPage = false;
  let turn = Promise.resolve();
  let isDue = false;

  async function store() {
    isDue = false;
    const [app, shown] = await opened;
    await storePictures(shown);
    await storeAssets(app);
    if (!hasPage) {
      await serviceWorker.register('/sw.js');
      await storePage(app);
      hasPage = true;
    }
  }

  function storeSoon() {
    if (!isDue) {
      isDue = true;
      // Offline or on a full device, whatever loads next brings another try.
      turn = turn.then(store).catch(() => {});
    }
  }

  onLoaded = storeSoon;
  storeSoon();
  return () => {
    onLoaded = undefined;
  };
}

export async function forgetPictures() {
  pictures.clear();
  await caches?.delete('pictures').catch(() => {});
}

/** A browser stores no token. Until the server has given one, this reads the stored pictures. */
export const offlineReadToken = url =>
  serviceWorker?.controller && url?.startsWith('/api/files/')
    ? 'stored'
    : undefined;
