import { aCanadianPlace, ecccAlert, ecccMock } from '@/testing/ecccMock';

import { expect, test } from './support/app';

const settings = { tempUnit: 'C', windUnit: 'kmh' };

test('a Canadian place shows its site, a modelled fire level and ranked alerts', async ({ app, page }) => {
  const heat = ecccAlert({ alert_name_en: 'heat warning', risk_colour_en: 'yellow' });
  app.answer(ecccMock({ alerts: [heat, ecccAlert()] }));
  await app.open({ places: [aCanadianPlace()], settings });

  await expect(page.getByTestId('temperature')).toHaveText('30°');
  await expect(page.getByTestId('current')).toContainText('Forecast for Kamloops, 10 km away');
  await expect(page.getByTestId('fire-card')).toContainText('ElevatedModelled estimate');
  await expect(page.getByTestId('fire-card')).toContainText('Humidity is estimated');
  await expect(page.getByText('Data Source: Environment and Climate Change Canada')).toBeAttached();
  await expect(app.button(/^Sat.*Wind not included/)).toBeAttached();
  expect(new Set(app.requests.map(({ url }) => new URL(url).host))).toEqual(new Set(['api.weather.gc.ca']));

  await page.getByTestId('alert-banner').click();
  await expect(page.getByRole('heading', { name: 'Air Quality Warning' })).toBeVisible();
  await expect(page.getByText('Orange Warning - Air Quality')).toBeVisible();
  await expect(page.getByText('Keep windows and doors closed.')).toBeVisible();
  await expect(page.getByTestId('other-alerts')).toContainText('Heat Warning');
});

test("when the alerts collection is down, the site's warnings are shown", async ({ app, page }) => {
  const outage = (url) => url.pathname.includes('weather-alerts') && { status: 503 };
  app.answer(outage, ecccMock({ warnings: [{ colour: 'red', title: 'RED WARNING - WIND' }] }));
  await app.open({ places: [aCanadianPlace()], settings });

  await expect(page.getByTestId('alert-banner')).toContainText('Red Warning - Wind');
  await expect(page.getByTestId('alert-status')).toContainText('Could not check');
  await expect(page.getByTestId('temperature')).toHaveText('30°');
});
