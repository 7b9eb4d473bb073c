import AxeBuilder from '@axe-core/playwright';

import { aPlace, aSnapshot } from '@/testing/builders';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';

const hazyHours = (page) => page.getByRole('img', { name: /Hazy/ });

test('acceptance 11: Hazy sky', async ({ app, page }) => {
  // The sample place has AQI 150 from PM2.5; its stored forecast has 10 % cloud and no smoke of its own.
  await app.open({
    places: [aPlace({ sample: true })],
    records: { 'forecast/paradise': aSnapshot({ provider: 'sample', vary: () => ({ cloudPct: 10 }) }) },
  });
  await expect(page.getByTestId('air-card')).toContainText('150 Unhealthy for Sensitive Groups');
  await expect(page.getByTestId('air-card')).not.toContainText('Smoke or haze forecast');
  await expect(page.getByTestId('current')).toContainText('Hazy');
  await expect(hazyHours(page).first()).toContainText(/^Now.*Hazy/);
});

test('the screen gives advice and an outlook, and opens the smoke layer', async ({ app, page }) => {
  await app.open({ places: [aPlace({ sample: true })] });
  await app.button(/^Air quality, Sample, AQI 150/).click();
  await expect(page.getByTestId('air-now')).toContainText('Close the windows if');
  await expect(page.getByTestId('air-day')).toHaveCount(5);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  await app.button('Smoke on the map').click();
  await expect(page).toHaveURL(/\/maps/);
});

test('a real place shows what the agency says, and its sample never makes it hazy', async ({ app, page }) => {
  const alerts = [nwsAlert({ event: 'Air Quality Alert', severity: 'Unknown' })];
  app.answer(nwsMock({ alerts, vary: (hour) => (hour === 20 || hour === 21 ? { weather: 'smoke' } : {}) }));
  await app.open({ places: [aPlace()] });
  const card = page.getByTestId('air-card');
  await expect(card).toContainText('No live source');
  await expect(card).toContainText('Air Quality Alert • Until 7 PM');
  await expect(card).toContainText('Smoke or haze forecast from Thu 9 AM to Thu 11 AM');

  await card.getByRole('button', { name: 'Show sample' }).click();
  await expect(card).toContainText('112 Unhealthy for Sensitive GroupsSample');
  await expect(page.getByTestId('current')).not.toContainText('Hazy');
  await card.getByRole('button', { name: 'Hide sample' }).click();
  await expect(card).toContainText('No live source');
});
