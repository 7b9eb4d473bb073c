// The window's process. It tells main.mts that the app has loaded, or why it could not.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { writeFile } from 'atomically';
import open from 'open';

import { expo } from '@/app.json';
import type { DesktopBridge } from '@/device/desktopTypes';

import { answer, preloadScript } from './bridge.mts';
import { isOwnUrl, isWebLink, serveFile, START_URL } from './files.mts';
import { DATA_FOLDER, WEB_FOLDER } from './folders.mts';
import { send } from './http.mts';
import { openKeyring } from './keyring.mts';
import { explainFailure } from './whyNoWindow.mts';

export type WindowReport = { failure: string | null };

const report = (failure: string | null) => process.send?.({ failure } satisfies WindowReport);

function stayInApp(url: string): boolean {
  if (isWebLink(url)) open(url).catch(() => undefined);
  return isOwnUrl(url);
}

async function openWindow(): Promise<void> {
  const { Application } = await import('@webviewjs/webview');
  mkdirSync(DATA_FOLDER, { recursive: true, mode: 0o700 });
  const bridge: DesktopBridge = {
    send,
    keyring: await openKeyring(),
    writeSnapshot: (json) => writeFile(path.join(DATA_FOLDER, 'snapshot.json'), json),
  };

  const app = new Application();
  const window = app.createBrowserWindow({ title: expo.name, width: 1180, height: 800, logical: true });
  window.setMinSize(320, 480, true);
  window.setWindowIcon(readFileSync(path.join(WEB_FOLDER, 'icons/192.png')));
  window.registerProtocol('app', (request) => serveFile(WEB_FOLDER, request.url));

  const webview = window.createWebview({
    url: START_URL,
    webContext: app.createWebContext({ dataDirectory: path.join(DATA_FOLDER, 'storage') }),
    preload: preloadScript(bridge),
    navigationHandler: stayInApp,
    newWindowHandler: () => false,
    enableDevtools: false,
    clipboard: true,
    hotkeysZoom: true,
  });
  webview.setBackgroundColor(0, 0, 0, 255);
  webview.once('page-load-finished', () => report(null));
  webview.onIpcMessage(async ({ body }) => {
    const script = await answer(bridge, body.toString());
    if (!webview.isDisposed()) webview.evaluateScript(script);
  });

  const quit = () => {
    app.exit();
    process.exit();
  };
  app.on('application-close-requested', quit);
  process.on('disconnect', quit);
  app.run();
}

openWindow().catch((error: unknown) => report(explainFailure(error)));
