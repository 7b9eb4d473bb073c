import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from './support/desktop';

const send = (desktop, url, more) =>
  desktop.settle((request) => fireWeatherDesktop.send(request), { url, method: 'GET', headers: {}, ...more });

const REFUSED = { error: "The desktop's send failed" };

test('requests name the app, and carry no cookies', async ({ desktop }) => {
  desktop.answer(() => ({
    status: 201,
    headers: { 'Set-Cookie': 'visitor=1' },
    body: 'Montréal </script>\u2028',
  }));
  await desktop.open();
  await send(desktop, 'https://api.netatmo.com/first');
  const outcome = await send(desktop, 'https://api.netatmo.com/token', { method: 'POST', body: 'a=é' });

  expect(outcome).toEqual({ value: { status: 201, text: 'Montréal </script>\u2028' } });
  expect(desktop.requests[1]).toMatchObject({ method: 'POST', body: 'a=é' });
  expect(desktop.requests[1].headers['user-agent']).toMatch(/^FireWeatherForecast\/\d.* \(app\./);
  expect(desktop.requests[1].headers.cookie).toBeUndefined();
});

test('other hosts, redirects and slow answers fail, and say nothing of the address', async ({ desktop }) => {
  const moved = { status: 302, headers: { Location: `${desktop.address}/elsewhere` } };
  desktop.answer((url) => (url.pathname === '/slow' ? 'hang' : moved));
  await desktop.open();

  expect(await send(desktop, `${desktop.address}/not-allowed`)).toEqual(REFUSED);
  expect(await desktop.settle((url) => fetch(url), `${desktop.address}/direct`)).toHaveProperty('error');
  expect(await send(desktop, 'https://api.weather.com/moved?apiKey=k')).toEqual(REFUSED);
  expect(await send(desktop, 'https://api.weather.com/slow?apiKey=k')).toEqual(REFUSED);
  expect(desktop.requests.map(({ url }) => new URL(url).pathname)).toEqual(['/moved', '/slow']);
  expect(desktop.output).toBe('');
});

test('outside links open in the browser, never in the window', async ({ desktop, computer }) => {
  await desktop.open();
  await desktop.evaluate((url) => void (location.href = url), `${desktop.address}/same-window`);
  await expect.poll(() => computer.openedLinks()).toHaveLength(1);
  // As React Native's Linking does, from a click.
  await desktop.evaluate((url) => {
    addEventListener('click', () => window.open(url, '_blank', 'noopener'), { once: true, capture: true });
  }, `${desktop.address}/new-window`);
  computer.run('xdotool', 'mousemove', 1100, 700, 'click', 1);

  await expect
    .poll(() => computer.openedLinks())
    .toEqual([`${desktop.address}/same-window`, `${desktop.address}/new-window`]);
  expect(await desktop.evaluate(() => location.protocol)).toBe('app:');
  expect(desktop.requests).toEqual([]);
});

test('the window serves the web build and nothing beside it', async ({ desktop }) => {
  await desktop.open();
  const status = (path) => desktop.settle(async (path) => (await fetch(path)).status, path);
  expect(await status('/manifest.json')).toEqual({ value: 200 });
  expect(await status('/..%2Fdesktop%2Fmain.mjs')).toEqual({ value: 404 });
  expect(await status('/missing.pbf')).toEqual({ value: 404 });
});

test('the bridge outlives a reload of an inner screen, and writes the snapshot', async ({
  desktop,
  computer,
}) => {
  await desktop.open();
  await desktop.click('Settings');
  await expect.poll(() => desktop.evaluate(() => location.pathname)).toBe('/settings');
  await desktop.evaluate(() => void ((window.stale = true), location.reload()));
  await expect.poll(() => desktop.evaluate(() => !window.stale && document.readyState)).toBe('complete');
  await desktop.see(/Settings/);

  const file = `${computer.dataFolder}/snapshot.json`;
  await expect(async () => {
    await desktop.settle(() => fireWeatherDesktop.writeSnapshot('{"place":"Québec"}'));
    expect(readFileSync(file, 'utf8')).toBe('{"place":"Québec"}');
  }).toPass();
  expect(readdirSync(computer.dataFolder).sort()).toEqual(['snapshot.json', 'storage']);
});

test('the keyring is absent, working or locked, and a locked one never reads as empty', async ({
  desktop,
  computer,
}) => {
  const keyring = (method, ...args) =>
    desktop.settle((method, args) => fireWeatherDesktop.keyring[method](...args), method, args);
  await desktop.open();
  expect(await desktop.evaluate(() => fireWeatherDesktop.keyring === null)).toBe(true);
  await desktop.close();

  await computer.startKeyring();
  await desktop.open();
  await keyring('set', 'kept', 'clé');
  await keyring('set', 'dropped', 'other');
  await keyring('remove', 'dropped');
  expect(await keyring('get', 'kept')).toEqual({ value: 'clé' });
  expect(await keyring('get', 'dropped')).toEqual({ value: null });
  await desktop.close();

  await computer.startKeyring({ locked: true });
  await desktop.open();
  expect(await keyring('get', 'kept')).toEqual({ error: "The desktop's keyring.get failed" });
});
