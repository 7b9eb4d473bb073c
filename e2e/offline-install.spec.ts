import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { writeServiceWorker } from '@/scripts/web/offline';
import { aPlace, NOW } from '@/testing/builders';
import { nwsMock } from '@/testing/nwsMock';

import { test as base, expect } from './support/app';

const SCRIPTS = '_expo/static/js/web';

/** A server of the test's own, with a copy of the build, so that it can be stopped or updated. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  site: async ({}, provide, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('dist/web', folder, { recursive: true });
    const server = createServer(sirv(folder, { single: true, dev: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, stop, url: `http://127.0.0.1:${server.address().port}/` });
    stop();
    rmSync(folder, { recursive: true });
  },
});
test.use({ serviceWorkers: 'allow' });
// Storing the whole map takes a while on a slow machine.
test.describe.configure({ timeout: 300_000 });

async function install(app, site) {
  app.answer(nwsMock());
  await app.open({ path: site.url, places: [aPlace()] });
  await expect(app.page.getByTestId('temperature')).toContainText('86');
  await expect
    .poll(() => app.page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 180_000 })
    .toBe('activated');
}

test('starts with the server and the providers unreachable, and keeps no provider’s answer', async ({
  app,
  page,
  site,
}) => {
  await install(app, site);
  await page.clock.setSystemTime(NOW + 20 * 60_000);
  await app.button('Refresh').click();
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.filter((url) => !url.startsWith(site.url))).toEqual([]);
  expect(cached).toEqual(
    expect.arrayContaining(
      readdirSync(`${site.folder}/${SCRIPTS}`).map((file) => `${site.url}${SCRIPTS}/${file}`),
    ),
  );

  site.stop();
  app.answer();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.clock.setSystemTime(NOW + 90 * 60_000);
  await page.goto(`${site.url}settings`);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await app.goTo('Forecast');
  await expect(page.getByTestId('temperature')).toContainText(/\d/);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  expect(await page.evaluate(async () => (await fetch('/map/sprite.json')).status)).toBe(200);
});

test('an update leaves an open page its own files, and arrives once that page has closed', async ({
  app,
  page,
  site,
}) => {
  await install(app, site);
  const [chunk] = readdirSync(`${site.folder}/${SCRIPTS}`).filter(
    (file) => !readFileSync(`${site.folder}/index.html`, 'utf8').includes(file),
  );
  const content = readFileSync(`${site.folder}/${SCRIPTS}/${chunk}`, 'utf8');
  rmSync(`${site.folder}/${SCRIPTS}/${chunk}`);
  writeFileSync(`${site.folder}/index.html`, '<h1>Next version</h1>');
  writeServiceWorker(site.folder);

  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), `/${SCRIPTS}/${chunk}`)).toBe(content);

  await expect(async () => {
    await page.goto('/manifest.json');
    await page.waitForTimeout(500);
    await page.goto(site.url);
    expect(await page.content()).toContain('Next version');
  }).toPass();
});

test('the browser finds a valid manifest and its icons', async ({ app, page }) => {
  await app.open();
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Fire Weather', start_url: '/', display: 'standalone' });
  const sizes = await page.evaluate(async (icons) => {
    const images = icons.map(async ({ src }) => createImageBitmap(await (await fetch(src)).blob()));
    return (await Promise.all(images)).map(({ width, height }) => `${width}x${height}`);
  }, manifest.icons);
  expect(sizes).toEqual(['192x192', '512x512']);
});

test('the page cannot reach an address outside the allowed hosts', async ({ app, page, site }) => {
  await app.open();
  const reach = (url) =>
    page.evaluate(
      (url) =>
        fetch(url, { mode: 'no-cors' }).then(
          () => true,
          () => false,
        ),
      url,
    );
  expect(await reach('/manifest.json')).toBe(true);
  expect(await reach(`${site.url}manifest.json`)).toBe(false);
});
