/** Keeps every file of the web app on the device. The build bundles it as `/sw.js` and fills in the list. */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const APP_FILES: PrecacheEntry[];
declare const self: Worker & { skipWaiting(): Promise<void> };

const SERVER_PATHS = /^\/(api|auth|sync|media|health|verify)([/?]|$)/;

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATHS] }));
clientsClaim();

// A new version waits until the app is closed or the user asks, so that an open test keeps the files it began with.
self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
