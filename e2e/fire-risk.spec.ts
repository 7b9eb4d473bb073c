import AxeBuilder from '@axe-core/playwright';

import { HOUR } from '@/domain/time';
import { aPlace, aSnapshot, NOW } from '@/testing/builders';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';
import { dragHours, hourPoint, swipe } from './support/chart';

const EXTREME = { rh: 9, gustMs: 15, tempC: 36 };

function openRedFlagDay(app, path = '/fire-risk') {
  app.answer(nwsMock({ alerts: [nwsAlert()], vary: (hour) => (hour === 3 ? EXTREME : {}) }));
  return app.open({ path, places: [aPlace()] });
}

test('acceptance 3: Modelled fire score', async ({ app, page }) => {
  const vary = (hour) => (hour === 3 ? { rh: 12, windMs: 9, tempC: 33 } : {});
  await app.open({
    places: [aPlace({ name: 'Mildura', country: 'OTHER', sampleForecast: true })],
    records: { 'forecast/paradise': aSnapshot({ provider: 'sample', source: 'model', vary }) },
  });
  await page.getByTestId('fire-card').getByRole('button').click();

  const readout = page.getByTestId('readout');
  await expect(readout).toContainText('Critical, 7 points');
  await dragHours(page, 3, 20);
  await expect(readout).toContainText('Low, 0 points');
  await dragHours(page, 20, 3);
  await expect(readout).toContainText('Today, 4 PM');
  await expect(readout).toContainText('Modelled estimateCritical, 7 points');
  await expect(page.getByTestId('driver-points')).toHaveText(['+3', '+2', '+2', '–', '0']);
  await expect(page.getByTestId('score')).toHaveText('7');
});

test('a red-flag hour shows both levels and links to its alert', async ({ app, page }) => {
  await openRedFlagDay(app);
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    'Today, 4 PM, Official, Critical, Red Flag Warning, Modelled estimate, Extreme, 8 points',
  );
  await expect(page.getByTestId('official-window')).toHaveCount(1);
  await expect(page.getByTestId('points')).toContainText('Haines indexnot published');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await app.button(/Read the alert/).click();
  await expect(page.getByRole('heading', { name: 'Red Flag Warning' })).toBeVisible();
});

test('the keyboard reaches every hour', async ({ app, page }) => {
  await openRedFlagDay(app);
  const chart = page.getByRole('slider');
  await expect(page.getByTestId('score')).toHaveText('8');
  for (const [key, hour] of [
    ['ArrowRight', /^Today, 5 PM/],
    ['End', /^Fri, 12 PM, Modelled estimate/],
    ['Home', /^Today, 1 PM/],
  ]) {
    await chart.press(key);
    await expect(chart).toHaveAttribute('aria-valuetext', hour);
  }
});

test('a day opens its own hours, and a past date the next 48', async ({ app, page }) => {
  await openRedFlagDay(app, '/fire-risk?date=2026-08-13');
  await expect(page.getByRole('slider', { name: /Thu, Aug 13/ })).toHaveAttribute('aria-valuemax', '23');
  await app.button('Show Today, Aug 12').click();
  await app.button('Show Next 48 hours').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '47');
  await page.goto('/fire-risk?date=2026-08-01');
  await expect(page.getByRole('slider', { name: /Next 48 hours/ })).toBeVisible();
});

test('an old forecast is marked stale, and unchecked alerts are owned up to', async ({ app, page }) => {
  const records = { 'forecast/paradise': aSnapshot({ now: NOW - 4 * HOUR }) };
  await app.open({ path: '/fire-risk', places: [aPlace()], records });
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByTestId('updated').filter({ visible: true })).toContainText('Stale');
  await expect(page.getByTestId('alert-status').filter({ visible: true })).toContainText(/could not check/i);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('sideways scrubs, and upward scrolls the page', async ({ app, page }) => {
    await openRedFlagDay(app);
    await expect(page.getByTestId('official-window')).toHaveCount(1);
    const chart = page.getByRole('slider');
    await swipe(page, await hourPoint(page, 10), await hourPoint(page, 30));
    await expect(chart).toHaveAttribute('aria-valuenow', '30');

    const start = await hourPoint(page, 12);
    await swipe(page, start, { x: start.x + 4, y: start.y - 200 });
    await expect.poll(async () => (await hourPoint(page, 12)).y).toBeLessThan(start.y - 100);
    await expect(chart).toHaveAttribute('aria-valuenow', '30');
  });
});
