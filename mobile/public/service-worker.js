// Lets the web app open offline. The web build bundles this file and gives it the shell's files.
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** A proxy in front of a stopped backend answers too. */
const serverErrorsFail = {
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error(`The page was answered with ${response.status}.`);
    return response;
  },
};

// The page comes from the network, so it is never stale, unless that takes too long.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [serverErrorsFail, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(page));
precacheAndRoute(self.SHELL_FILES);

self.addEventListener('install', () => self.skipWaiting());
// Release 0.1.0 kept its files here.
self.addEventListener('activate', (event) => event.waitUntil(caches.delete('shell')));
