import { once } from 'node:events';
import { createServer } from 'node:http';

import open from 'open';
import sirv from 'sirv';

import { expo } from '@/app.json';

import { WEB_FOLDER } from './folders.mts';

/** A browser keeps saved places by address, so the port is never chosen at random. */
export const DEFAULT_PORT = 17451;

const servesThisApp = (url: string): Promise<boolean> =>
  fetch(`${url}manifest.json`, { signal: AbortSignal.timeout(2000), redirect: 'error' })
    .then((response) => response.json())
    .then((manifest) => manifest.name === expo.name)
    .catch(() => false);

/** Serves the browser build to this computer alone, and opens it. */
export async function openInBrowser(port: number): Promise<void> {
  const url = `http://127.0.0.1:${port}/`;
  const server = createServer(sirv(WEB_FOLDER, { single: true, dev: true }));
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    console.log(`${expo.name} is at ${url} (Ctrl+C stops it)`);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    if (!(await servesThisApp(url)))
      throw new Error(`Another program has port ${port}. Choose one with --port.`);
    console.log(`${expo.name} is already running at ${url}`);
  }
  // With no browser to open, the printed address still serves.
  (await open(url).catch(() => null))?.on('error', () => undefined);
}
