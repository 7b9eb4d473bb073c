import AxeBuilder from '@axe-core/playwright';

import { aPlace } from '@/testing/builders';
import { nwsMock } from '@/testing/nwsMock';

import { expect, test } from './support/app';
import { dragHours, hourPoint } from './support/chart';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('acceptance 5: Detail chart', async ({ app, page }) => {
  app.answer(nwsMock({ vary: (hour) => ({ rh: 20 + Math.abs(hour % 60) }) }));
  await app.open({ places: [aPlace()] });
  await app.button(/^Humidity/).click();

  await expect(page.getByRole('slider', { name: /^Humidity/ })).toHaveAttribute('aria-valuemax', '23');
  await expect(page.getByTestId('value')).toHaveText('20%');
  await dragHours(page, 0, 15);
  await expect(page.getByTestId('value')).toHaveText('35%');
  await expect(page.getByTestId('readout')).toContainText('Thu, 4 AM');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await tab(page, 'UV').click();
  await expect(page.getByText(/UV is estimated on this device/)).toBeVisible();
});

test('unknown hours are gaps, and the scrubber sits on a value between them', async ({ app, page }) => {
  app.answer(nwsMock({ vary: (hour) => (hour === 5 || hour === 7 ? { rh: null } : {}) }));
  await app.open({ path: '/chart?metric=humidity', places: [aPlace()] });
  const gap = await hourPoint(page, 5);
  await page.mouse.click(gap.x, gap.y);
  await expect(page.getByTestId('readout')).toContainText('–No data for this hour');

  await page.getByRole('slider').press('ArrowRight');
  const middle = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const [x, y] = await middle(page.getByTestId('chart-lines').locator('circle'));
  await expect
    .poll(() => middle(page.getByTestId('chart-dot')))
    .toEqual([expect.closeTo(x, 0), expect.closeTo(y, 0)]);
});

test('US pressure is fetched when its chart opens, and can be retried', async ({ app, page }) => {
  const isHistory = (url) => url.pathname.endsWith('/observations');
  app.answer((url) => isHistory(url) && { status: 500 }, nwsMock());
  await app.open({ path: '/chart?metric=wind', places: [aPlace()] });
  await expect(page.getByRole('slider')).toBeVisible();
  expect(app.requests.filter(({ url }) => isHistory(new URL(url)))).toEqual([]);

  await tab(page, 'Pressure').click();
  const retry = app.button('Unavailable — tap to retry');
  await expect(retry).toBeVisible();
  app.answer(nwsMock());
  await retry.click();
  await expect(page.getByTestId('value')).toHaveText('29.88 inHg');
  await expect(page.getByText(/what was observed at Chico Municipal Airport/)).toBeVisible();
});
