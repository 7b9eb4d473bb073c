import { DAY } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';
import { captureText, hasCaptures } from '@/testing/captures';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

test('acceptance 2: US alert ranking', async ({ app, page }) => {
  const minor = nwsAlert({ id: 'urn:smoke', event: 'Dense Smoke Advisory', severity: 'Minor' });
  app.answer(nwsMock({ alerts: [minor, nwsAlert()] }));
  await app.open({ places: [aPlace()] });

  const banner = page.getByTestId('alert-banner');
  await expect(banner).toContainText('Red Flag Warning');
  await expect(banner).toContainText('Severe • Until 7 PM • 1 more alert');
  await banner.click();

  await expect(page.getByRole('heading', { name: 'Red Flag Warning' })).toBeVisible();
  await expect(page.getByText('Gusty northeast wind with very low humidity.')).toBeVisible();
  await page.getByTestId('other-alerts').getByRole('button', { name: 'Dense Smoke Advisory' }).click();
  await expect(page.getByRole('heading', { name: 'Dense Smoke Advisory' })).toBeVisible();
  await expect(page.getByTestId('other-alerts')).toContainText('Red Flag Warning');
});

test('acceptance 4: daily fire chips', async ({ app, page }) => {
  // Hours from 1 PM today. Each day has one bad hour; two fall just either side of local midnight.
  const worst = {
    10: { rh: 20, windMs: 8 },
    11: { rh: 10, windMs: 12, tempC: 33 },
    50: { rh: 12, gustMs: 9, tempC: 33 },
    98: { rh: 30, windMs: 5 },
  };
  app.answer(nwsMock({ vary: (hour) => ({ rh: 60, tempC: 20, ...worst[hour] }) }));
  await app.open({ places: [aPlace()] });

  await expect(page.getByTestId('day')).toHaveText([
    /^Today.*Elevated$/,
    /^Thu.*Extreme$/,
    /^Fri.*Critical$/,
    /^Sat.*Low$/,
    /^Sun.*Moderate$/,
    /^Mon.*Low$/,
    /^Tue.*Low$/,
  ]);
  await expect(page.getByTestId('days')).toContainText('Fire levels are modelled estimates.');
});

test('acceptance 10: offline', async ({ app, page }) => {
  app.answer(nwsMock({ alerts: [nwsAlert()] }));
  await app.open({ places: [aPlace()] });
  await expect(page.getByTestId('temperature')).toHaveText('86°');
  await expect(page.getByTestId('alert-status')).toBeHidden();
  await expect(page.getByTestId('updated')).toBeHidden();

  app.answer();
  await page.reload();
  await expect(page.getByTestId('temperature')).toHaveText('86°');
  await expect(page.getByTestId('updated')).toHaveText(/^Last updated 1:3\d PM$/);
  await expect(page.getByTestId('alert-banner')).toContainText('Red Flag Warning');
  await expect(page.getByTestId('alert-status')).toContainText(
    /Could not check for alerts. Last checked 1:3\d PM/,
  );

  await page.clock.setSystemTime(NOW + DAY);
  await page.reload();
  await expect(page.getByTestId('updated')).toContainText(/Stale.*Last updated Wed 1:3\d PM/);
  await expect(page.getByTestId('current')).toContainText('Forecast for 1 PM');
  await expect(page.getByTestId('alert-banner')).toBeHidden();

  const retry = page.getByTestId('updated').getByRole('button', { name: 'Unavailable — tap to retry' });
  await expect(retry).toBeVisible();
  app.answer(nwsMock({ now: NOW + DAY }));
  await retry.click();
  await expect(page.getByTestId('updated')).toBeHidden();
  await expect(page.getByTestId('alert-status')).toContainText(/No alerts as of 1:3\d PM/);
});

test('after a week offline, days past the forecast say "No data"', async ({ app, page }) => {
  app.answer(nwsMock());
  await app.open({ places: [aPlace()] });
  await expect(page.getByTestId('temperature')).toHaveText('86°');

  app.answer();
  await page.clock.setSystemTime(NOW + 8 * DAY);
  await page.reload();
  await expect(page.getByTestId('updated')).toContainText(/Stale.*Last updated Aug 12/);
  await expect(page.getByTestId('temperature')).toHaveText('–');
  await expect(page.getByTestId('day')).toHaveText(Array(7).fill(/No data$/));
});

test('with no network, a forecast that cannot load offers the samples', async ({ app, page }) => {
  await app.open({ places: [aPlace()] });
  await expect(page.getByTestId('no-forecast')).toContainText('Unavailable — tap to retry');
  await app.button('Try sample places').click();

  await expect(page.getByText('Sample data, not real conditions').first()).toBeVisible();
  await expect(page.getByTestId('alert-banner')).toContainText('Red Flag Warning');
  await expect(page.getByTestId('day')).toHaveCount(7);
});

test('a place abroad has no live forecast or alerts, and shows a sample only when asked', async ({
  app,
  page,
}) => {
  await app.open({
    places: [aPlace({ name: 'Lisbon', lat: 38.72, lon: -9.13, zone: 'Europe/Lisbon', country: 'OTHER' })],
  });
  await expect(page.getByText('Alerts not available here.')).toBeVisible();
  await page.getByTestId('no-forecast').getByRole('button', { name: 'Show sample' }).click();

  await expect(page.getByText('Sample data, not real conditions')).toBeVisible();
  await expect(page.getByTestId('fire-card')).toContainText('Modelled estimate');
  await app.button('Hide sample').first().click();
  await expect(page.getByTestId('no-forecast')).toContainText('No live source');
  expect(app.requests).toEqual([]);
});

test('a link opens Home at its place, and an unknown one shows a way back', async ({ app, page }) => {
  await app.open({
    path: '/place/chico',
    places: [aPlace(), aPlace({ id: 'chico', name: 'Chico', order: 1 })],
  });
  await expect(app.button('Chico. Change place')).toBeVisible();

  await page.goto('/nowhere');
  await app.button('Back to the forecast').click();
  await expect(app.button('Chico. Change place')).toBeVisible();
});

test('a screen that throws shows a way back', async ({ app, page }) => {
  app.answer(nwsMock());
  await app.open({ places: [aPlace()] });
  await expect(page.getByTestId('day')).toHaveCount(7);

  await page.evaluate(() => {
    const { padStart } = String.prototype;
    window.mend = () => Object.assign(String.prototype, { padStart });
    Object.assign(String.prototype, { padStart: undefined });
    // In the same step, since any redraw may be the one that throws.
    document.querySelector('[aria-label=Refresh]').click();
  });
  await expect(page.getByText('This screen could not be shown.')).toBeVisible();

  await page.evaluate(() => void window.mend());
  await app.button('Back to the forecast').click();
  await expect(page.getByTestId('temperature')).toHaveText('86°');
});

test('the recorded Mt Elbert answers fill Home', async ({ app, page }) => {
  test.skip(!hasCaptures, 'The recorded responses are not here');
  const recordings = [
    [/^\/points\//, 'points'],
    [/33,107$/, 'gridpoint'],
    [/forecast$/, 'forecast'],
    [/hourly$/, 'hourly'],
    [/33,107\/stations$/, 'stations'],
  ];
  app.answer(({ pathname }) => {
    if (pathname === '/alerts/active') return { body: { features: [] } };
    const [, name] = recordings.find(([pattern]) => pattern.test(pathname)) ?? [];
    return name ? { body: captureText(`nws/${name}-mt-elbert-co-2022-05-13.json`) } : { status: 404 };
  });
  await app.open({
    now: Date.parse('2022-05-13T17:40Z'),
    places: [aPlace({ name: 'Mt Elbert', lat: 39.1177, lon: -106.4453 })],
  });

  const chips = ['Critical', 'Elevated', 'Critical', 'Critical', 'Elevated', 'Elevated', 'Elevated'];
  await expect(page.getByTestId('day')).toHaveText(chips.map((level) => new RegExp(`${level}$`)));
  await expect(page.getByTestId('current')).toContainText('National Weather Service • Forecast for 11 AM');
  await expect(page.getByTestId('fire-card')).toContainText('Haines');
});
