import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';

const WORKER = 'sw.js';
const HASH_IN_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Waits, so that the first forecast has the network to itself. The desktop window has its files already. */
export const REGISTER_WORKER = `addEventListener('load', () => window.fireWeatherDesktop ||
  setTimeout(() => navigator.serviceWorker?.register('/${WORKER}').catch(() => {}), 4000))`;

function precacheEntry(folder: string, file: string): PrecacheEntry {
  const content = readFileSync(path.join(folder, file));
  return {
    url: `/${file.replaceAll(path.sep, '/')}`,
    // With no revision, the worker may take the copy that the page has just downloaded.
    revision: HASH_IN_NAME.test(file) ? null : createHash('sha256').update(content).digest('base64url'),
  };
}

/** Adds a service worker that keeps every file now in `folder`. */
export function writeServiceWorker(folder: string): void {
  const entries = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file !== WORKER && statSync(path.join(folder, file)).isFile())
    .sort()
    .map((file) => precacheEntry(folder, file));
  buildSync({
    entryPoints: [path.join(__dirname, 'serviceWorker.ts')],
    outfile: path.join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(entries) },
  });
}
