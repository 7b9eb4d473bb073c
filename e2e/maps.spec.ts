import AxeBuilder from '@axe-core/playwright';
import { PNG } from 'pngjs';

import { aPlace } from '@/testing/builders';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

const HOTSPOT = [255, 162, 62];
const RAIN = [61, 187, 91].map((channel) => channel * 0.75 + 26 * 0.25);
const HIGHLIGHT = [255, 255, 255];

/** Where on the page the map shows this colour. */
async function pixelsOf(page, color) {
  const box = await page.getByTestId('map').boundingBox();
  // Clear of the floating controls and the timeline.
  const clip = { x: box.x, y: box.y + 60, width: box.width - 60, height: box.height * 0.6 };
  const { data, width } = PNG.sync.read(await page.screenshot({ clip }));
  const found = [];
  for (let at = 0; at < data.length / 4; at++)
    if (color.every((channel, offset) => Math.abs(data[at * 4 + offset] - channel) < 5))
      found.push({ x: clip.x + (at % width), y: clip.y + Math.floor(at / width) });
  return found;
}

async function drawn(page, color) {
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false', { timeout: 40_000 });
  await expect.poll(async () => (await pixelsOf(page, color)).length).toBeGreaterThan(20);
  return pixelsOf(page, color);
}

const openMaps = (app, options) => app.open({ path: '/maps', places: [aPlace()], ...options });
const overlay = (page, name) => page.getByRole('switch', { name });

test('acceptance 7: Map layers', async ({ app, page }) => {
  app.answer(nwsMock());
  await openMaps(app);
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await overlay(page, 'Hotspots').click();
  await app.button('Show map').click();

  const [hotspot] = await drawn(page, HOTSPOT);
  await expect(page.getByText('Sample. No live fire data.')).toBeVisible();
  await page.mouse.click(hotspot.x, hotspot.y - 10);
  const sheet = page.getByTestId('feature-sheet');
  await expect(sheet).toContainText(/Detected.*\d:\d\d [AP]M/);
  await expect(sheet).toContainText(/Confidence(Low|Nominal|High|\d+%)/);
  await page.keyboard.press('Escape');

  await expect(page.getByTestId('timeline-start')).toHaveText('7:30 AM');
  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(page.getByTestId('timeline-start')).toHaveText('Tue 1:30 PM');
  await expect(page.getByTestId('timeline-end')).toHaveText('1:30 PM');
});

test('acceptance 8: Radar forecast frames', async ({ app, page }) => {
  app.answer(nwsMock());
  await openMaps(app);
  await page.getByRole('radio', { name: 'Radar' }).click();
  await app.button('Show map').click();

  const timeline = page.getByTestId('timeline');
  const rainNow = await drawn(page, RAIN);
  await expect(page.getByTestId('timeline-start')).toHaveText('11:30 AM');
  await expect(page.getByTestId('timeline-end')).toHaveText('2:30 PM');
  await expect(timeline).not.toContainText('Forecast');

  await timeline.evaluate((node) => {
    const seen = (window.framesSeen = {});
    const note = () =>
      (seen[node.querySelector('[data-testid=frame-time]').textContent] =
        node.textContent.includes('Forecast'));
    new MutationObserver(note).observe(node, { subtree: true, childList: true, characterData: true });
  });
  await app.button('Play').click();
  await page.waitForFunction(() => Object.keys(window.framesSeen).length === 19);
  const seen = Object.entries(await page.evaluate(() => window.framesSeen));
  const forecasts = seen.filter(([, forecast]) => forecast).map(([time]) => time);
  expect(forecasts.sort()).toEqual(['1:40 PM', '1:50 PM', '2:00 PM', '2:10 PM', '2:20 PM', '2:30 PM']);

  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 2, y: 20 } });
  await expect(page.getByTestId('frame-time')).toHaveText('11:30 AM');
  await app.button('Earlier frame').click();
  await expect(page.getByTestId('frame-time')).toHaveText('2:30 PM');
  expect(await drawn(page, RAIN)).not.toEqual(rainNow);
});

test('samples start off for a real place, and choices outlast a relaunch', async ({ app, page }) => {
  await openMaps(app);
  await expect(page.getByTestId('layer-smoke')).toContainText('Made up');
  await expect(overlay(page, 'Smoke')).not.toBeChecked();
  await overlay(page, 'Smoke').click();
  await page.getByRole('radio', { name: 'Wind' }).click();
  await page.reload();
  await expect(overlay(page, 'Smoke')).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Wind' })).toBeChecked();
});

test('a zone outline that fails can be retried, and its area opens the alert', async ({ app, page }) => {
  const { lat, lon } = aPlace();
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lon + x / 5, lat + y / 5]);
  const agency = nwsMock({ alerts: [nwsAlert()] });
  const zones = (reply) => (url) => url.pathname.startsWith('/zones/') && reply;
  app.answer(zones({ status: 404 }), agency);
  await openMaps(app);
  const retry = page.getByTestId('layer-warnings').getByRole('button', { name: 'Unavailable' });
  await expect(retry).toBeVisible();

  app.answer(zones({ body: { geometry: { type: 'Polygon', coordinates: [ring] } } }), agency);
  await retry.click();
  await expect(page.getByTestId('layer-warnings')).toContainText('1 alert for');
  await app.button('Show map').click();
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false', { timeout: 40_000 });
  await page.getByTestId('map').click();
  await expect(page.getByRole('heading', { name: 'Red Flag Warning' })).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Layers')).toBeVisible();
});

test('a base layer whose picture is missing says so, and can be retried', async ({ app, page }) => {
  await page.route('**/imagery/radar.png', (route) => route.abort());
  await openMaps(app, { settings: { defaultLayer: 'radar' } });
  const retry = app.button('Unavailable').first();
  await expect(page.getByRole('radio', { name: 'Radar' })).toBeChecked();
  await expect(app.button('Unavailable')).toHaveCount(2);
  await page.unroute('**/imagery/radar.png');
  await retry.click();
  await expect(page.getByText(/next hour • updated/)).toBeVisible();
});

test('links open the map itself, on a layer or a feature', async ({ app, page }) => {
  await openMaps(app, { path: '/maps?layer=smoke' });
  await app.button('Features in view').click();
  await page.getByTestId('feature-list').getByRole('button', { name: 'Heavy smoke' }).click();
  await expect(page.getByTestId('feature-sheet')).toContainText('Heavy');

  await page.goto('/maps?feature=sample-incident-0');
  await expect(page.getByTestId('feature-sheet')).toContainText('Sample Ridge Fire');
  await drawn(page, HIGHLIGHT);
});

test('the picker and the map have no serious access fault', async ({ app, page }) => {
  const faults = async () =>
    (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    );
  await openMaps(app, { places: [aPlace({ sample: true })], settings: { defaultLayer: 'satellite' } });
  await expect(overlay(page, 'Hotspots')).toBeChecked();
  expect(await faults()).toEqual([]);
  await app.button('Show map').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  expect(await faults()).toEqual([]);
});
