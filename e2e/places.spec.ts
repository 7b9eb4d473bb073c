import AxeBuilder from '@axe-core/playwright';

import { HOUR, MINUTE } from '@/domain/time';
import { aCheck, aPlace, aSnapshot, NOW } from '@/testing/builders';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

const PARADISE = aPlace();
const CHICO = aPlace({ id: 'chico', name: 'Chico, CA', lat: 39.7285, lon: -121.8375, order: 1 });
const REDDING = aPlace({ id: 'redding', name: 'Redding, CA', lat: 40.5865, lon: -122.3917, order: 2 });
const THREE = [PARADISE, CHICO, REDDING];

const rows = (page) => page.getByTestId('place');
const searchField = (page) => page.getByRole('textbox', { name: 'Add a place' });
const expectHomeOf = (app, name) => expect(app.button(`${name}. Change place`)).toBeVisible();
const expectOrder = (page, names) => expect(rows(page)).toHaveText(names.map((name) => new RegExp(name)));
const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function openList(app, options) {
  app.answer(nwsMock());
  await app.open({ path: '/locations', places: THREE, ...options });
  await expect(rows(app.page).first()).toContainText('°');
}

async function swipeLeft(page, row, distance = 220) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 40 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 1: First run with no location', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  app.answer(nwsMock());
  await app.open();
  await expect(page.getByText('Add a place or allow location.')).toBeVisible();

  await app.button('Use my location').click();
  await expect(page.getByText(/Location is off for this app. Add a place by search/)).toBeVisible();
  await expect(app.button('Use my location')).toBeHidden();

  await searchField(page).pressSequentially('paradise ca');
  await app.button('Paradise, California, United States').click();
  await expectHomeOf(app, 'Paradise, CA');
  await expect(page.getByTestId('temperature')).toHaveText('86°');
  expect(app.requests.map(({ url }) => url)).toContain('https://api.weather.gov/points/39.7596,-121.6219');
});

test('acceptance 12: Delete a location', async ({ app, page }) => {
  await openList(app, { settings: { selectedId: 'chico', glanceId: 'chico' } });
  const keysOfChico = async () => (await app.storedKeys()).filter((key) => key.endsWith('/chico'));
  await expect.poll(keysOfChico).toEqual(expect.arrayContaining(['place/chico', 'forecast/chico']));

  await swipeLeft(page, rows(page).nth(1));
  await expectOrder(page, ['Paradise', 'Redding']);
  await expect.poll(keysOfChico).toEqual([]);

  await app.goTo('Settings');
  await expect(app.button('Widgets and watch, Paradise, CA')).toBeVisible();
  await app.goTo('Forecast');
  await expectHomeOf(app, 'Paradise, CA');
});

test('with no network, one tap leads from the first run to a full Home', async ({ app, page }) => {
  await app.openSamples();
  await expect(page.getByTestId('day')).toHaveCount(7);
  expect(app.requests).toEqual([]);
});

test('a short drag neither deletes nor opens a place, and a delete can be undone', async ({ app, page }) => {
  await openList(app);
  await swipeLeft(page, rows(page).nth(2), 25);
  await swipeLeft(page, rows(page).nth(1));
  await expectOrder(page, ['Paradise', 'Redding']);

  await app.button('Undo').click();
  await expectOrder(page, ['Paradise', 'Chico.*86°', 'Redding']);
  await page.reload();
  await expectOrder(page, ['Paradise', 'Chico', 'Redding']);
});

test('a long press renames, within 1 to 40 characters', async ({ app, page }) => {
  await openList(app);
  await rows(page).nth(1).hover();
  await page.mouse.down();
  const name = page.getByRole('textbox', { name: 'Name' });
  await expect(name).toHaveValue('Chico, CA');
  await page.mouse.up();

  await name.fill('   ');
  await app.button('Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await name.fill('x'.repeat(41));
  await expect(page.getByText('A name can have up to 40 characters.')).toBeVisible();

  await name.fill(' Mum’s  <b>house ');
  await app.button('Back').click();
  await app.button('Cancel').click();
  await name.press('Enter');
  await expectOrder(page, ['Paradise', 'Mum’s <b>house', 'Redding']);
  await expect(name).toBeHidden();
});

test('the keyboard alone reorders, renames and deletes', async ({ app, page }) => {
  await openList(app);
  await app.button('Edit places').press('Enter');
  await app.button('Move Redding, CA up').press('Enter');
  await expect(app.button('Move Redding, CA up, 2 of 3')).toBeFocused();
  await page.keyboard.press('Enter');

  await app.button('Rename Chico, CA').press('Enter');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dropped');
  await app.button('Back').press('Enter');
  await app.button('Discard').press('Enter');
  await app.button('Delete Paradise, CA').press('Enter');
  await app.button('Done editing').press('Enter');
  await expectOrder(page, ['Redding', 'Chico']);
  await page.reload();
  await expectOrder(page, ['Redding', 'Chico']);
});

test('a row gives the temperature, the level with who set it, and the alert', async ({ app, page }) => {
  app.answer(nwsMock({ alerts: [nwsAlert()] }));
  await app.open({ path: '/locations', places: THREE });
  const chico = app.button(/^Chico, CA, Red Flag Warning, 86°, Fire risk today, Critical, Official/);
  await expect(chico).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await chico.click();
  await expectHomeOf(app, 'Chico, CA');
});

test('offline, a row says what is old and what could not be checked', async ({ app, page }) => {
  const then = NOW - 4 * HOUR;
  await app.open({
    path: '/locations',
    places: [PARADISE, CHICO],
    records: { 'forecast/paradise': aSnapshot({ now: then }), 'alerts/paradise': aCheck([], then) },
  });
  await expect(rows(page).first()).toContainText(/Last updated 4 h ago • Could not check alerts/);
  await expect(rows(page).last()).toContainText(/Forecast unavailable.*–.*No data/);
});

test('other places are fetched only while the list is in view', async ({ app, page }) => {
  app.answer(nwsMock());
  await app.open({ places: THREE });
  await expect(page.getByTestId('temperature')).toHaveText('86°');
  const askedAboutRedding = () => app.requests.some(({ url }) => url.includes('40.5865'));
  expect(askedAboutRedding()).toBe(false);
  await app.goTo('Locations');
  await expect.poll(askedAboutRedding).toBe(true);
});

test('typed coordinates add a place, and bad ones say what is wrong', async ({ app, page }) => {
  await app.open();
  await searchField(page).fill('-121.58, 50.23');
  await expect(page.getByText(/Put the latitude first/)).toBeVisible();
  await searchField(page).fill('Nowheresville');
  await expect(page.getByText(/No town of that name/)).toBeVisible();

  await searchField(page).fill('39°45′35″N 121°37′19″W');
  await searchField(page).press('Enter');
  await expectHomeOf(app, 'Near Paradise, CA');
});

test('the twenty-first place is refused, and the search is kept', async ({ app, page }) => {
  const places = Array.from({ length: 20 }, (_, order) =>
    aPlace({ id: `place-${order}`, name: `Place ${order}`, lat: 30 + order, order }),
  );
  await app.open({ path: '/locations', places });
  await searchField(page).fill('montreal');
  await app.button(/^Montréal, Quebec, Canada/).click();
  await expect(page.getByText('You can save up to 20 places. Delete one to add another.')).toBeVisible();
  await expect(searchField(page)).toHaveValue('montreal');
});

test.describe('the current position', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 39.759612, longitude: -121.621934 } });

  test.beforeEach(async ({ app, page }) => {
    app.answer(nwsMock());
    await app.open();
    await app.button('Use my location').click();
    await expectHomeOf(app, 'Near Paradise, CA');
    await expect(page.getByTestId('temperature')).toHaveText('86°');
  });

  test('follows a move, and keeps nothing of the old spot', async ({ app, page, context }) => {
    expect(await storedText(page)).toContain('39.7596');
    await context.setGeolocation({ latitude: 40.5865, longitude: -122.3917 });
    await page.clock.setSystemTime(NOW + 6 * MINUTE);
    await page.reload();
    await expectHomeOf(app, 'Near Redding, CA');
    await expect.poll(() => storedText(page)).not.toMatch(/39\.7596|Paradise/);
    expect(JSON.stringify([app.requests, app.logs])).not.toContain('39.75961');
  });

  test('is called "last known" when the device cannot tell', async ({ app, page, context }) => {
    await context.setGeolocation(null);
    await page.reload();
    await expectHomeOf(app, 'Near Paradise, CA (last known)');
  });

  test('goes when the permission is taken away', async ({ page, context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.reload();
    await expect(page.getByText(/Location is off for this app/)).toBeVisible();
    await expect.poll(() => storedText(page)).not.toContain('39.7596');
  });
});
