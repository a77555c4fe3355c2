/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkFirst, NetworkOnly } from 'workbox-strategies';
import { registerPushHandlers } from './push-handlers';

declare const self: ServiceWorkerGlobalScope;

const NAVIGATION_TIMEOUT_SECONDS = 3;
const RUNTIME_CACHE_NAME = 'code';
const CODE_DESTINATIONS: RequestDestination[] = ['script', 'worker', 'style', 'font'];

// This worker caches only the app's own files. API responses are cached per user, in saved-cache.ts.

void self.skipWaiting();
clientsClaim();
registerPushHandlers(self);
precache(self.__WB_MANIFEST);

// The page comes from the network when possible, so a new release applies on the next load.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
      plugins: [
        { fetchDidSucceed: rejectServerError },
        new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
      ],
    }),
    { denylist: [/^\/api\//] },
  ),
);
addRoute();

// Large chunks are not precached. They are cached when first used.
registerRoute(
  ({ sameOrigin, request }) => sameOrigin && CODE_DESTINATIONS.includes(request.destination),
  new NetworkFirst({ cacheName: RUNTIME_CACHE_NAME }),
);
// A new release renames its chunks, which makes the cached ones obsolete.
self.addEventListener('activate', (event) => event.waitUntil(caches.delete(RUNTIME_CACHE_NAME)));

/** A proxy responds with a 5xx page while the server is down, and the cached app is more useful. */
async function rejectServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error(`Navigation failed with status ${response.status}`);
  return response;
}
