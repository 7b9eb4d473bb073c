// Serves the app's own files from the cache. Provider requests match no route, so none is ever stored.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const BUILD_FILES: PrecacheEntry[];

// No skipWaiting: a new version waits for every page to close, since an open one still needs its own chunks.
clientsClaim();
precacheAndRoute(BUILD_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
