import { aCheck, aPlace, aSnapshot } from '@/testing/builders';

import { expect, test } from './support/app';

const places = [aPlace(), aPlace({ id: 'chico', name: 'Chico, CA', lat: 39.7285, lon: -121.8375, order: 1 })];
const records = {
  'forecast/paradise': aSnapshot(),
  'forecast/chico': aSnapshot({ locationId: 'chico', vary: () => ({ tempC: 30 }) }),
  'alerts/chico': aCheck(),
};

const published = (page) => page.evaluate(() => JSON.parse(localStorage.glance ?? '{}').data);
const expectWidget = (page, entry) =>
  expect.poll(async () => (await published(page))?.entries[0], { timeout: 15_000 }).toMatchObject(entry);

async function swipeAway(page, name) {
  const row = page.getByTestId('place').filter({ hasText: name });
  const { width, height } = await row.boundingBox();
  await row.hover({ position: { x: width - 40, y: height / 2 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(row).toBeHidden();
}

test('acceptance 12: delete a location, with its widget', async ({ app, page }) => {
  await app.open({ path: '/locations', places, records, settings: { glanceId: 'chico' } });
  await expectWidget(page, { title: 'Chico, CA', weather: { temperature: '86°' } });

  await swipeAway(page, 'Chico');
  await expectWidget(page, { title: 'Paradise, CA', weather: { temperature: '68°' } });
  expect(await app.storedKeys()).not.toContain('forecast/chico');
  expect(JSON.stringify(await published(page))).not.toMatch(/chico/i);

  await swipeAway(page, 'Paradise');
  await expectWidget(page, { status: 'Add a place', weather: null });
});

test("a widget's link opens Home at its place", async ({ app, page }) => {
  await app.open({ places, records, settings: { glanceId: 'chico' } });
  await expectWidget(page, { title: 'Chico, CA' });
  await page.goto((await published(page)).link.replace('fireweather:/', ''));
  await expect(page.getByTestId('temperature')).toHaveText('86°');
});

test('offline, the widget says that alerts could not be checked', async ({ app, page }) => {
  await app.open({ places, records });
  await expectWidget(page, { weather: { temperature: '68°', alertStatus: 'Could not check alerts' } });
});
