// Lets the web app open offline. The network always comes first, so it is never stale.
self.importScripts('/shell-files.js');

const CACHE = 'shell';

self.addEventListener('install', (event) => {
  const refill = async () => {
    const cache = await caches.open(CACHE);
    await cache.addAll(self.SHELL_FILES);
    for (const request of await cache.keys()) {
      if (!self.SHELL_FILES.includes(new URL(request.url).pathname)) await cache.delete(request);
    }
    await self.skipWaiting();
  };
  event.waitUntil(refill());
});

self.addEventListener('fetch', (event) => {
  const path = event.request.mode === 'navigate' ? '/' : new URL(event.request.url).pathname;
  if (!self.SHELL_FILES.includes(path)) return;
  event.respondWith(fetch(event.request).catch(() => caches.match(path, { ignoreVary: true })));
});
