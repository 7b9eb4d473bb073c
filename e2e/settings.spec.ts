import AxeBuilder from '@axe-core/playwright';

import { aPlace } from '@/testing/builders';
import { nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

async function choose(app, setting, option) {
  await app.button(new RegExp(`^${setting},`)).click();
  await app.page.getByRole('radio', { name: option, exact: true }).click();
  await expect(app.button(`${setting}, ${option}`)).toBeVisible();
}

test('units and the clock change what Home shows, and are kept', async ({ app, page }) => {
  app.answer(nwsMock());
  await app.open({ path: '/settings', places: [aPlace()] });
  await choose(app, 'Temperature', '°C');
  await choose(app, 'Wind speed', 'm/s');
  await choose(app, 'Pressure', 'hPa');
  await choose(app, 'Time', '24-hour');

  await page.goto('/');
  await expect(page.getByTestId('temperature')).toHaveText('30°');
  await expect(app.button(/^Wind, NE 4(\.0)? m\/s/)).toBeAttached();
  await expect(app.button(/^Pressure, 1,?012 hPa/)).toBeAttached();
  await expect(page.getByText('14:00', { exact: true }).first()).toBeAttached();
});

test.describe('on a Canadian device', () => {
  test.use({ locale: 'en-CA' });

  test('the units start metric', async ({ app }) => {
    await app.open({ path: '/settings' });
    await expect(app.button('Temperature, °C')).toBeVisible();
    await expect(app.button('Wind speed, km/h')).toBeVisible();
  });
});

test('the map layer and the place on widgets are chosen and kept', async ({ app, page }) => {
  const places = [aPlace(), aPlace({ id: 'chico', name: 'Chico, CA', lat: 39.7285, order: 1 })];
  await app.open({ path: '/settings', places });
  await choose(app, 'Default map layer', 'Radar');
  await choose(app, 'Widgets and watch', 'Chico, CA');

  await page.goto('/settings/widgets');
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Chico, CA');
  await page.goto('/settings/layer');
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Radar');
});

test('colours invert', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('switch', { name: 'Invert colours' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('sample places come and go, and leave real ones alone', async ({ app, page }) => {
  await app.open({ path: '/settings', places: [aPlace()] });
  const placeKeys = async () => (await app.storedKeys()).filter((key) => key.startsWith('place/'));
  await page.getByRole('switch', { name: 'Sample places' }).click();
  await expect.poll(placeKeys).toHaveLength(4);
  await page.getByRole('switch', { name: 'Sample places' }).click();
  await expect.poll(placeKeys).toEqual(['place/paradise']);
});

test('an unknown settings page leads back to Settings', async ({ app }) => {
  await app.open({ path: '/settings/constructor' });
  await expect(app.button('Privacy')).toBeVisible();
});

for (const [path, words] of [
  ['/settings', /^\d+\.\d+\.\d+$/],
  ['/settings/wind', 'km/h'],
  ['/settings/privacy', /^No accounts, ads, analytics or tracking/],
  ['/settings/credits', 'Data Source: Environment and Climate Change Canada'],
]) {
  test(`${path} shows its content, with no serious accessibility fault`, async ({ app, page }) => {
    await app.open({ path });
    await expect(page.getByText(words)).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  });
}
