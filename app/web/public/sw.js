// The service worker only reads. What it finds was stored by the page: see
// src/platform/offlineCopy.web.js. It names no build, so it need not change with one.

// How long a stored page waits for the server's.
const PATIENCE = 3000;

// The console, the VR client and the 3D hall are pages of their own, and need the server.
const OTHER_PAGES = /^\/(api|assets|console|vr|hall3d)(\/|$)/;
const PICTURE = /^\/api\/t\/([^/]+)(\/files\/[^/]+)$/;

async function page(request) {
  const fresh = fetch(request);
  const stored = await caches.match('/', {cacheName: 'app'});
  if (!stored) {
    return fresh;
  }
  return Promise.race([
    // A proxy answers for a server that is down.
    fresh.then(
      response => (response.status >= 500 ? stored : response),
      () => stored,
    ),
    new Promise(resolve => setTimeout(resolve, PATIENCE, stored)),
  ]);
}

const asset = async request =>
  (await caches.match(request.url, {cacheName: 'app', ignoreVary: true})) ??
  fetch(request);

async function picture(request, {pathname, search}) {
  const [, token, file] = PICTURE.exec(pathname);
  const stored = await caches.match(file + search, {
    cacheName: 'pictures',
    ignoreVary: true,
  });
  return stored ?? (token === 'stored' ? Response.error() : fetch(request));
}

// Whatever is not answered here, such as the API and every stream, goes straight to the network.
self.addEventListener('fetch', event => {
  const {request} = event;
  const url = new URL(request.url);
  if (request.method !== 'GET' || url.origin !== self.location.origin) {
    return;
  }
  if (url.pathname.startsWith('/assets/')) {
    event.respondWith(asset(request));
  } else if (request.destination === 'image' && PICTURE.test(url.pathname)) {
    event.respondWith(picture(request, url));
  } else if (request.mode === 'navigate' && !OTHER_PAGES.test(url.pathname)) {
    event.respondWith(page(request));
  }
});

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

async function open(path) {
  const windows = await self.clients.matchAll({type: 'window'});
  const client = windows.find(
    ({url}) => !OTHER_PAGES.test(new URL(url).pathname),
  );
  if (!client) {
    return self.clients.openWindow(path);
  }
  client.postMessage({path});
  return client.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.path));
});
