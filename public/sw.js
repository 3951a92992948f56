/* global RELEASE, importScripts */
// The build puts `RELEASE`, which is `{id, files}`, above this line. Only those files are ever cached.
importScripts('/sw-notifications.js');

const CACHE = `release-${RELEASE.id}`;
const PAGE = '/index.html';
const SERVER_PATH = /^\/(api|socket\.io|r|invite|guide)(\/|$)/;

async function saveRelease() {
  const cache = await caches.open(CACHE);
  // One at a time, which leaves a slow connection to the person using the app.
  for (const file of RELEASE.files) await cache.add(file);
  await self.skipWaiting();
}

async function takeOver() {
  // The release before this one stays, since tabs that are still open load their screens from it.
  const earlier = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

const savedCopy = (path, cacheName) => caches.match(path, { cacheName, ignoreVary: true });

/** The page's security headers follow the host's settings, which can change without a new release. */
async function refreshPageHeaders() {
  const [saved, fresh] = await Promise.all([savedCopy(PAGE, CACHE), fetch(PAGE)]);
  if ((await saved.text()) === (await fresh.clone().text()))
    await (await caches.open(CACHE)).put(PAGE, fresh);
}

const answer = async (path, request) =>
  (await savedCopy(path, CACHE)) ?? (await savedCopy(path)) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(saveRelease()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_PATH.test(pathname)) return;
  const isPage = request.mode === 'navigate';
  event.respondWith(answer(isPage ? PAGE : pathname, request));
  // Offline, the saved headers do.
  if (isPage) event.waitUntil(refreshPageHeaders().catch(() => {}));
});
