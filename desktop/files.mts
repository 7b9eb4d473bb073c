import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { lookup } from 'mrmime';

export const START_URL = 'app://localhost/';

// WebView2 has no custom schemes, so on Windows the library gives the same files this address.
const OWN_ROOT = process.platform === 'win32' ? 'http://app.localhost/' : START_URL;

export const isOwnUrl = (url: string): boolean => url.startsWith(OWN_ROOT);

export const isWebLink = (url: string): boolean => /^https?:\/\//.test(url) && !isOwnUrl(url);

/** A file of the web build. An address with no file type is one of the app's screens. */
export async function serveFile(folder: string, url: string): Promise<Response> {
  try {
    const name = decodeURIComponent(new URL(url).pathname);
    // Normalising from the root drops any ".." that would leave the folder.
    const file = path.join(folder, path.extname(name) ? path.normalize(name) : 'index.html');
    return new Response(await readFile(file), {
      headers: { 'Content-Type': lookup(file) ?? 'application/octet-stream' },
    });
  } catch {
    return new Response('Not found', { status: 404 });
  }
}
