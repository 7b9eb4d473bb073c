// Serves the app's own files from the cache. Provider requests match no route, so none is ever stored.
import { clientsClaim } from 'workbox-core';
import {
  createHandlerBoundToURL,
  precacheAndRoute,
  PrecacheController,
  type PrecacheEntry,
  PrecacheRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const BUILD_FILES: PrecacheEntry[];

const MAP_LANES = 8;
const isMapFile = ({ url }: PrecacheEntry): boolean => url.startsWith('/map/');

// No skipWaiting: a new version waits for every page to close, since an open one still needs its own chunks.
clientsClaim();
precacheAndRoute(BUILD_FILES.filter((file) => !isMapFile(file)));

// A controller downloads one file at a time, which would take minutes for the map's many small tiles.
for (let lane = 0; lane < MAP_LANES; lane++) {
  const controller = new PrecacheController({ cacheName: `map-${lane}` });
  controller.precache(BUILD_FILES.filter(isMapFile).filter((_, index) => index % MAP_LANES === lane));
  registerRoute(new PrecacheRoute(controller));
}

registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
